from datetime import date, datetime
from uuid import UUID

from pydantic import Field, StrictBool

from hirfa.jobs.models import JobStatus
from hirfa.media.schemas import VoiceKey
from hirfa.money import Amount
from hirfa.pagination import Page
from hirfa.pros.models import Trade
from hirfa.pros.schemas import ProSummary
from hirfa.quotes.models import QuoteStatus
from hirfa.schemas import Note, RequestModel, ResponseModel


class QuoteInput(RequestModel):
    price: Amount
    days: int = Field(ge=1, le=365, strict=True)
    visit_date: date | None = None
    includes_materials: StrictBool | None = None
    note: Note | None = None
    voice_key: VoiceKey | None = None


class QuoteDetails(ResponseModel):
    id: UUID
    job_id: UUID
    pro_id: UUID
    price: float
    currency: str
    days: int
    visit_date: date | None
    includes_materials: bool | None
    note: str | None
    voice_key: str | None
    voice_duration_seconds: int | None
    status: QuoteStatus = Field(validation_alias="effective_status")
    created_at: datetime


class JobSummary(ResponseModel):
    id: UUID
    trade: Trade
    title: str
    district: str
    status: JobStatus = Field(validation_alias="effective_status")


class QuoteWithPro(QuoteDetails):
    pro: ProSummary


class QuoteWithJob(QuoteDetails):
    job: JobSummary


class QuoteWithProPage(Page[QuoteWithPro]):
    pass


class QuoteWithJobPage(Page[QuoteWithJob]):
    pass
