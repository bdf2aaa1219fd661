from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pannio.core.models import Entity, build_deadline_index
from pannio.jobs.models import Job
from pannio.workshops.models import Workshop

CURRENCY = "EUR"


class PaymentStatus(StrEnum):
    # The provider call is in flight.
    PENDING = "pending"
    # The provider agreed but the booking did not happen. It becomes `failed` once cancelled.
    AUTHORISED = "authorised"
    FAILED = "failed"
    HELD = "held"
    RELEASED = "released"
    REFUNDED = "refunded"
    PARTIALLY_REFUNDED = "partially_refunded"


class OperationKind(StrEnum):
    RELEASE = "release"
    REFUND = "refund"
    CANCEL_AUTHORISATION = "cancel_authorisation"


class Payment(Entity):
    """One attempt to pay for an offer."""

    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint(
            "released_cents >= 0 AND refunded_cents >= 0"
            " AND released_cents + refunded_cents IN (0, amount_cents)",
            name="settled_in_full",
        ),
        Index(
            "uq_payments_active",
            "job_id",
            unique=True,
            postgresql_where=text("status IN ('pending', 'held')"),
        ),
        # Payout totals and filters read a workshop's whole history, from this index alone.
        Index(
            None,
            "workshop_id",
            "created_at",
            "id",
            postgresql_include=["job_id", "status", "amount_cents", "refunded_cents", "held_at"],
        ),
        build_deadline_index("timeout_at"),
    )

    job_id: Mapped[UUID] = mapped_column(ForeignKey(Job.id), index=True)
    offer_id: Mapped[UUID] = mapped_column(ForeignKey("offers.id"))
    workshop_id: Mapped[UUID] = mapped_column(ForeignKey(Workshop.id))
    amount_cents: Mapped[int]
    released_cents: Mapped[int] = mapped_column(default=0)
    refunded_cents: Mapped[int] = mapped_column(default=0)
    currency: Mapped[str] = mapped_column(default=CURRENCY)
    provider_ref: Mapped[str | None]
    status: Mapped[PaymentStatus]
    created_at: Mapped[datetime]
    # Set while the payment is pending.
    timeout_at: Mapped[datetime | None]
    held_at: Mapped[datetime | None]
    settled_at: Mapped[datetime | None]

    job: Mapped[Job] = relationship()


class PaymentOperation(Entity):
    """A provider call that the worker repeats until it succeeds. `id` is its idempotency key."""

    __tablename__ = "payment_operations"
    __table_args__ = (UniqueConstraint("payment_id", "kind"), build_deadline_index("due_at"))

    payment_id: Mapped[UUID] = mapped_column(ForeignKey(Payment.id))
    kind: Mapped[OperationKind]
    attempt_count: Mapped[int] = mapped_column(default=0)
    due_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]

    payment: Mapped[Payment] = relationship(lazy="joined", innerjoin=True)
