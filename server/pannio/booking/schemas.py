from typing import Annotated
from uuid import UUID

from pydantic import Field

from pannio.core.schemas import (
    ApiModel,
    Cents,
    IdempotencyKey,
    Latitude,
    Longitude,
    MultilineText,
    SingleLineText,
    Timestamp,
)
from pannio.jobs.models import EmergencyCategory, JobStatus, JobType
from pannio.workshops.models import ServiceCategory

MAX_ATTACHMENT_COUNT = 6

Note = Annotated[MultilineText, Field(max_length=1000)]
MediaIds = Annotated[list[UUID], Field(max_length=MAX_ATTACHMENT_COUNT)]


class CreateJobRequest(ApiModel):
    idempotency_key: IdempotencyKey
    type: JobType
    vehicle_id: UUID | None = Field(default=None, description="Defaults to the default vehicle.")
    lat: Latitude | None = None
    lng: Longitude | None = None
    is_position_approximate: bool = Field(default=False, description="A postcode implies it.")
    postcode: str | None = Field(default=None, max_length=20, description="Replaces lat and lng.")
    category: EmergencyCategory | ServiceCategory | None = None
    description: Note = ""
    media_ids: MediaIds = []
    window_start: Timestamp | None = None
    window_end: Timestamp | None = None


class UpdateJobRequest(ApiModel):
    """Omitted fields keep their value. A null `category` clears an emergency's problem."""

    category: EmergencyCategory | None = None
    description: Note | None = None
    media_ids: MediaIds | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None


class RepeatJobRequest(ApiModel):
    idempotency_key: IdempotencyKey


class CancelJobRequest(ApiModel):
    reason: Note = Field(default="", description="Required from a workshop.")


class MarkDoneRequest(ApiModel):
    media_ids: MediaIds
    note: Note = ""


class AcceptOfferRequest(ApiModel):
    card_token: SingleLineText = Field(min_length=1, max_length=2000)
    amount_cents: Cents = Field(description="The total that the driver saw.")


class Availability(ApiModel):
    available: bool


class JobReference(ApiModel):
    id: UUID
    status: JobStatus
