"""The contact view that both parties get after a hire or an accepted reply."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from hirfa.errors import NotFoundError
from hirfa.location import LocationMixin
from hirfa.schemas import ResponseModel
from hirfa.users.models import User


class ContactReveal(ResponseModel):
    """The other party's contact. The address is null when that party is the pro or the shop."""

    job_id: UUID | None
    request_id: UUID | None
    name: str
    phone: str
    address_text: str | None = None
    exact_lat: float | None = None
    exact_lng: float | None = None


async def reveal_contact(
    session: AsyncSession,
    party_id: UUID,
    *,
    job_id: UUID | None = None,
    request_id: UUID | None = None,
    location: LocationMixin | None = None,
) -> ContactReveal:
    """Return the contact of the user `party_id`. The caller has checked access."""
    party = await session.get_one(User, party_id)
    if party.deleted_at is not None:
        raise NotFoundError("Contact")

    name = party.shop.shop_name if party.shop else party.display_name
    contact = ContactReveal(job_id=job_id, request_id=request_id, name=name, phone=party.phone)
    if location is not None:
        contact.address_text = location.address_text
        contact.exact_lat = location.exact_lat
        contact.exact_lng = location.exact_lng
    return contact
