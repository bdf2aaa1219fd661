from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pannio.accounts.models import User
from pannio.core.distance import SqlPosition
from pannio.core.models import Base, Entity, build_deadline_index
from pannio.media.models import Media
from pannio.vehicles.models import Vehicle
from pannio.workshops.models import Workshop


class JobType(StrEnum):
    EMERGENCY = "emergency"
    SERVICE = "service"


class EmergencyCategory(StrEnum):
    BATTERY = "battery"
    FLAT_TYRE = "flat_tyre"
    WONT_START = "wont_start"
    OUT_OF_FUEL = "out_of_fuel"
    LOCKED_OUT = "locked_out"
    OTHER = "other"


class JobStatus(StrEnum):
    REQUESTED = "requested"
    BOOKED = "booked"
    EN_ROUTE = "en_route"
    IN_PROGRESS = "in_progress"
    COMPLETED_PENDING = "completed_pending"
    COMPLETED = "completed"
    DISPUTED = "disputed"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


STARTED_STATUSES = (JobStatus.EN_ROUTE, JobStatus.IN_PROGRESS)
ONGOING_STATUSES = (JobStatus.REQUESTED, JobStatus.BOOKED, *STARTED_STATUSES)
FINAL_STATUSES = (JobStatus.COMPLETED, JobStatus.CANCELLED, JobStatus.EXPIRED)
# Literals let a prepared statement's generic plan use the partial index.
IS_ONGOING_EMERGENCY = text(
    "type = 'emergency' AND status IN ('requested', 'booked', 'en_route', 'in_progress')"
)


class Actor(StrEnum):
    DRIVER = "driver"
    WORKSHOP = "workshop"
    REVIEWER = "reviewer"
    SYSTEM = "system"


class AttachmentPurpose(StrEnum):
    REQUEST = "request"
    COMPLETION = "completion"


def build_unfinished_job_index(column_name: str) -> Index:
    """Return an index that finds a party's unfinished jobs without reading its history."""
    return Index(
        f"ix_jobs_unfinished_{column_name}",
        column_name,
        "created_at",
        "id",
        postgresql_where=text("ended_at IS NULL"),
    )


class Job(Entity):
    __tablename__ = "jobs"
    __table_args__ = (
        UniqueConstraint("driver_id", "idempotency_key"),
        Index(
            "uq_jobs_ongoing_emergency",
            "driver_id",
            unique=True,
            postgresql_where=IS_ONGOING_EMERGENCY,
        ),
        Index(
            "ix_jobs_request_position",
            text("point(lng, lat)"),
            postgresql_using="gist",
            postgresql_where=text("expires_at IS NOT NULL"),
        ),
        Index(None, "driver_id", "created_at", "id"),
        Index(None, "workshop_id", "created_at", "id"),
        Index(None, "workshop_id", "appointment_at", "id"),
        Index(None, "workshop_id", "status"),
        build_unfinished_job_index("driver_id"),
        build_unfinished_job_index("workshop_id"),
        build_unfinished_job_index("mechanic_id"),
        build_deadline_index("expires_at"),
        build_deadline_index("redispatch_at"),
        build_deadline_index("remind_at"),
        build_deadline_index("auto_cancel_at"),
        build_deadline_index("escalate_at"),
        build_deadline_index("auto_confirm_at"),
    )

    driver_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    idempotency_key: Mapped[str]
    type: Mapped[JobType]
    category: Mapped[str | None]
    description: Mapped[str]
    window_start: Mapped[datetime | None]
    window_end: Mapped[datetime | None]

    # A copy of the vehicle at request time, so the job stays readable when the vehicle is deleted.
    vehicle_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Vehicle.id, ondelete="SET NULL"), index=True
    )
    vehicle_make: Mapped[str]
    vehicle_model: Mapped[str]
    vehicle_year: Mapped[int]
    vehicle_plate: Mapped[str]
    vehicle_mileage_km: Mapped[int]

    lat: Mapped[float]
    lng: Mapped[float]
    is_position_approximate: Mapped[bool]
    radius_km: Mapped[int]

    status: Mapped[JobStatus]
    created_at: Mapped[datetime]
    disputed_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]

    # Copied from the accepted offer. An emergency's appointment is the promised arrival.
    accepted_offer_id: Mapped[UUID | None]
    workshop_id: Mapped[UUID | None] = mapped_column(ForeignKey(Workshop.id))
    total_cents: Mapped[int | None]
    appointment_at: Mapped[datetime | None]

    mechanic_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id), index=True)
    completion_note: Mapped[str | None]
    cancelled_by: Mapped[Actor | None]
    cancel_reason: Mapped[str | None]

    # Deadlines. Each is null unless it applies to the current status.
    expires_at: Mapped[datetime | None]
    redispatch_at: Mapped[datetime | None]
    remind_at: Mapped[datetime | None]
    auto_cancel_at: Mapped[datetime | None]
    escalate_at: Mapped[datetime | None]
    auto_confirm_at: Mapped[datetime | None]

    driver: Mapped[User] = relationship(foreign_keys=driver_id)
    mechanic: Mapped[User | None] = relationship(foreign_keys=mechanic_id)
    workshop: Mapped[Workshop | None] = relationship()
    attachments: Mapped[list["JobAttachment"]] = relationship(
        order_by="JobAttachment.sort_index", cascade="all, delete-orphan"
    )


JOB_POSITION = SqlPosition(Job.lat, Job.lng)


class JobRecipient(Base):
    """A workshop that received the request. It may offer and chat while `is_open`."""

    __tablename__ = "job_recipients"
    __table_args__ = (Index(None, "workshop_id", postgresql_where=text("is_open")),)

    job_id: Mapped[UUID] = mapped_column(ForeignKey(Job.id), primary_key=True)
    workshop_id: Mapped[UUID] = mapped_column(ForeignKey(Workshop.id), primary_key=True)
    is_open: Mapped[bool]


class JobStatusChange(Base):
    __tablename__ = "job_status_changes"

    job_id: Mapped[UUID] = mapped_column(ForeignKey(Job.id), primary_key=True)
    status: Mapped[JobStatus] = mapped_column(primary_key=True)
    at: Mapped[datetime]


class JobAttachment(Base):
    __tablename__ = "job_attachments"

    job_id: Mapped[UUID] = mapped_column(ForeignKey(Job.id), primary_key=True)
    purpose: Mapped[AttachmentPurpose] = mapped_column(primary_key=True)
    sort_index: Mapped[int] = mapped_column(primary_key=True)
    media_id: Mapped[UUID] = mapped_column(ForeignKey(Media.id, ondelete="CASCADE"), index=True)

    media: Mapped[Media] = relationship(lazy="joined", innerjoin=True)
