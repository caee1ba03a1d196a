from hirfa.errors import ErrorCode, ForbiddenError
from hirfa.users.models import Role


def check_role(role: Role | None, *allowed_roles: Role) -> None:
    if role not in allowed_roles:
        raise ForbiddenError(
            ErrorCode.WRONG_ROLE, f"This route requires role {' or '.join(allowed_roles)}"
        )
