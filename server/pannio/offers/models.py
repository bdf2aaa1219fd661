from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pannio.core.models import Entity
from pannio.jobs.models import Job
from pannio.workshops.models import Workshop


class OfferStatus(StrEnum):
    OPEN = "open"
    ACCEPTED = "accepted"
    WITHDRAWN = "withdrawn"
    SUPERSEDED = "superseded"
    EXPIRED = "expired"


class Offer(Entity):
    """Only `status` and `expires_at` change, and only under the job's row lock."""

    __tablename__ = "offers"
    __table_args__ = (
        CheckConstraint(
            "parts_cents >= 0 AND labour_cents >= 0 AND parts_cents + labour_cents > 0",
            name="amounts",
        ),
        CheckConstraint("(eta_min IS NULL) <> (slot_start IS NULL)", name="eta_or_slot"),
        Index(
            "uq_offers_open",
            "workshop_id",
            "job_id",
            unique=True,
            postgresql_where=text("status = 'open'"),
        ),
        Index(None, "expires_at", postgresql_where=text("status = 'open'")),
    )

    job_id: Mapped[UUID] = mapped_column(ForeignKey(Job.id), index=True)
    workshop_id: Mapped[UUID] = mapped_column(ForeignKey(Workshop.id))
    parts_cents: Mapped[int]
    labour_cents: Mapped[int]
    eta_min: Mapped[int | None]
    slot_start: Mapped[datetime | None]
    note: Mapped[str]
    status: Mapped[OfferStatus]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]

    job: Mapped[Job] = relationship()
    workshop: Mapped[Workshop] = relationship()

    @property
    def total_cents(self) -> int:
        return self.parts_cents + self.labour_cents

    def get_effective_status(self, now: datetime) -> OfferStatus:
        has_expired = self.status is OfferStatus.OPEN and self.expires_at <= now
        return OfferStatus.EXPIRED if has_expired else self.status
