from dataclasses import dataclass
from typing import Self
from uuid import UUID

from hirfa.geo import ServiceArea
from hirfa.pros.models import Trade
from hirfa.users.models import User


@dataclass(frozen=True, slots=True)
class Provider:
    """The fields of a pro or a shop that the feed and the inbox match on. A shop has no trades."""

    id: UUID
    service_area: ServiceArea
    trades: list[Trade]

    @classmethod
    def from_user(cls, user: User) -> Self:
        return cls(user.id, user.get_service_area(), user.trades)
