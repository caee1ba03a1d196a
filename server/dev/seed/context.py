"""The state that all seed steps share."""

from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from functools import cache
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from dev.seed.records import SAMPLE_MEDIA_DIRECTORY, Record
from hirfa.clock import get_current_date, get_current_time
from hirfa.config import Settings
from hirfa.database import Entity
from hirfa.location import LocationInput
from hirfa.media.models import Media
from hirfa.media.service import ConvertedUpload, convert_upload
from hirfa.media.storage import MediaStorage
from hirfa.users.models import User

CLOCK_STEP_RATIO = 0.2
MAX_CLOCK_STEP = timedelta(hours=3)


@cache
def convert_sample_file(file_name: str) -> ConvertedUpload:
    with (SAMPLE_MEDIA_DIRECTORY / file_name).open("rb") as file:
        return convert_upload(file)


@dataclass
class SeedContext:
    """`users` and `locations` are keyed by the user's table name in the data files."""

    session: AsyncSession
    settings: Settings
    simulated_time: datetime = field(default_factory=get_current_time)
    users: dict[str, User] = field(default_factory=dict)
    locations: dict[str, LocationInput] = field(default_factory=dict)

    def rewind_clock(self, age: timedelta) -> None:
        """Set `simulated_time` to `age` before the current time."""
        self.simulated_time = get_current_time() - age

    def advance_clock(self) -> None:
        """Advance `simulated_time` by a fraction of its age, so that it stays in the past."""
        age = get_current_time() - self.simulated_time
        self.simulated_time += min(age * CLOCK_STEP_RATIO, MAX_CLOCK_STEP)

    def backdate_row(self, _session: Session, row: object) -> None:
        if isinstance(row, Entity):
            row.created_at = self.simulated_time

    def get_future_date(self, day_count: int) -> date:
        return get_current_date(self.settings.time_zone) + timedelta(days=day_count)

    async def upload_file(self, file_name: str, owner: User) -> str:
        """Store a file of dev/media as an upload of `owner`, and return its media key."""
        # `store_upload` is not used here, because it commits the transaction.
        upload = convert_sample_file(file_name)
        key = uuid4().hex + upload.extension
        media = Media(key=key, owner_id=owner.id, duration_seconds=upload.duration_seconds)
        self.session.add(media)
        storage = MediaStorage(self.settings.media_directory)
        await storage.save_files(key, upload.content, upload.thumbnail)
        return key

    async def upload_photos(self, record: Record, owner: User) -> list[str]:
        return [await self.upload_file(name, owner) for name in record.get("photos", [])]

    async def upload_voice_note(self, record: Record, owner: User) -> str | None:
        return await self.upload_file(record["voice"], owner) if "voice" in record else None
