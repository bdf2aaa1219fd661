from datetime import datetime
from uuid import UUID

from pydantic import Field

from pannio.core.schemas import ApiModel
from pannio.jobs.models import Actor, JobStatus, JobType
from pannio.jobs.transitions import Action
from pannio.media.schemas import MediaResponse
from pannio.offers.schemas import OfferResponse
from pannio.payments.schemas import PaymentResponse
from pannio.workshops.schemas import WorkshopSummary


class JobVehicle(ApiModel):
    make: str
    model: str
    year: int
    mileage_km: int
    plate: str | None = None


class JobRequestFields(ApiModel):
    """What every workshop that received the request may see."""

    id: UUID
    type: JobType
    category: str | None
    description: str
    status: JobStatus
    vehicle: JobVehicle
    window_start: datetime | None
    window_end: datetime | None
    created_at: datetime
    expires_at: datetime | None = Field(
        description="For a service request, only the driver's job detail has it."
    )


class RequestSummary(JobRequestFields):
    distance_km: int
    has_open_offer: bool
    unread_message_count: int


class JobSummary(JobRequestFields):
    workshop: WorkshopSummary | None
    mechanic_id: UUID | None
    mechanic_name: str | None
    total_cents: int | None
    appointment_at: datetime | None
    open_offer_count: int
    unread_message_count: int


class BookedWorkshop(WorkshopSummary):
    address: str
    postcode: str
    city: str
    lat: float
    lng: float
    phone: str | None


class TimelineEntry(ApiModel):
    status: JobStatus
    at: datetime


class CompletionPhoto(MediaResponse):
    job_id: UUID
    taken_at: datetime = Field(description="The time of the upload, which a phone cannot falsify.")


class JobDetail(JobRequestFields):
    server_time: datetime
    allowed_actions: list[Action]
    media: list[MediaResponse]
    is_position_approximate: bool
    offers: list[OfferResponse] = Field(description="Oldest first. A workshop sees its own only.")

    # For a workshop.
    distance_km: int | None = None
    is_lost: bool = Field(default=False, description="The workshop can no longer win the request.")

    # For the driver.
    vehicle_id: UUID | None = None
    radius_km: int | None = None
    notified_workshop_count: int | None = None
    suggest_widening_at: datetime | None = None

    # For the driver, the booked workshop and a reviewer. A workshop gets the position only until
    # the job ends, and a reviewer never.
    lat: float | None = None
    lng: float | None = None
    driver_id: UUID | None = None
    driver_name: str | None = None
    accepted_offer_id: UUID | None = None
    workshop: BookedWorkshop | None = None
    mechanic_id: UUID | None = None
    mechanic_name: str | None = None
    appointment_at: datetime | None = None
    payment: PaymentResponse | None = None
    timeline: list[TimelineEntry] = []
    completion_note: str | None = None
    completion_photos: list[CompletionPhoto] = []
    auto_confirm_at: datetime | None = None
    disputed_at: datetime | None = None
    cancelled_by: Actor | None = None
    cancel_reason: str | None = None
