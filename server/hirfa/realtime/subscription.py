"""What one session receives: its new-work filter and its push preferences."""

from dataclasses import dataclass
from typing import Self

from hirfa.auth.models import AuthSession
from hirfa.geo import ServiceArea
from hirfa.notifications.models import EventType
from hirfa.pros.models import Trade
from hirfa.realtime.messages import NewWorkEvent


@dataclass(frozen=True, slots=True)
class Subscription:
    service_area: ServiceArea | None
    trades: tuple[Trade, ...]
    is_shop: bool
    push_token: str | None
    notify_new_work: bool
    notify_new_prices: bool
    notify_status_changes: bool

    @classmethod
    def from_auth_session(cls, auth_session: AuthSession) -> Self:
        user = auth_session.user
        return cls(
            service_area=user.get_service_area() if user.pro or user.shop else None,
            trades=tuple(user.trades),
            is_shop=user.shop is not None,
            push_token=auth_session.push_token,
            notify_new_work=user.notify_new_work,
            notify_new_prices=user.notify_new_prices,
            notify_status_changes=user.notify_status_changes,
        )

    def matches_new_work(self, event: NewWorkEvent) -> bool:
        is_relevant = self.is_shop if event.trade is None else event.trade in self.trades
        if not is_relevant or self.service_area is None:
            return False
        return self.service_area.contains_point(event.lat, event.lng)

    def is_push_enabled(self, event_type: EventType) -> bool:
        match event_type:
            case EventType.JOB_CREATED | EventType.REQUEST_CREATED:
                return self.notify_new_work
            case EventType.QUOTE_CREATED | EventType.REPLY_CREATED:
                return self.notify_new_prices
            case _:
                return self.notify_status_changes
