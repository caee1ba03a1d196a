from pydantic import Field

from hirfa.schemas import RequestModel, ResponseModel
from hirfa.users.schemas import Account


class CodeRequestInput(RequestModel):
    # `\d` would also match Arabic-Indic digits.
    phone: str = Field(pattern=r"^\+[1-9][0-9]{7,14}$", description="E.164")


class CodeVerificationInput(CodeRequestInput):
    code: str = Field(pattern=r"^[0-9]{6}$")


class RequestedCode(ResponseModel):
    expires_in_seconds: int


class SignInResult(ResponseModel):
    token: str
    user: Account
