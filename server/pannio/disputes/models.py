from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pannio.accounts.models import User
from pannio.core.models import Entity
from pannio.jobs.models import Actor, Job


class DisputeStatus(StrEnum):
    OPEN = "open"
    RESOLVED = "resolved"


class DisputeOutcome(StrEnum):
    RELEASE = "release"
    REFUND_FULL = "refund_full"
    REFUND_PARTIAL = "refund_partial"


class Dispute(Entity):
    """A job's only dispute. It changes under the job's row lock."""

    __tablename__ = "disputes"
    __table_args__ = (
        CheckConstraint("num_nulls(resolved_at, outcome, refund_cents) IN (0, 3)", name="decision"),
        Index(None, "opened_at", "id", postgresql_where=text("resolved_at IS NULL")),
        Index(None, "resolved_at", "id", postgresql_where=text("resolved_at IS NOT NULL")),
    )

    job_id: Mapped[UUID] = mapped_column(ForeignKey(Job.id), unique=True)
    opened_by: Mapped[Actor]
    opened_at: Mapped[datetime]
    reason: Mapped[str]
    # A dispute that the system opens starts without the driver's statement.
    driver_statement: Mapped[str | None]
    workshop_statement: Mapped[str | None]

    resolved_at: Mapped[datetime | None]
    outcome: Mapped[DisputeOutcome | None]
    refund_cents: Mapped[int | None]
    # Both stay null when the system refunds.
    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id), index=True)
    decision_reason: Mapped[str | None]

    job: Mapped[Job] = relationship()

    @property
    def status(self) -> DisputeStatus:
        return DisputeStatus.RESOLVED if self.resolved_at else DisputeStatus.OPEN

    @property
    def total_cents(self) -> int | None:
        return self.job.total_cents

    @property
    def is_auto_refunded(self) -> bool:
        return self.resolved_at is not None and self.reviewer_id is None
