from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from pannio.payments.models import Payment, PaymentStatus


def lock_pending_payment(session: Session, payment_filter: ColumnElement[bool]) -> Payment | None:
    """Lock the matching payment if it is still pending. Payments are locked after their job."""
    return session.scalar(
        select(Payment)
        .where(payment_filter, Payment.status == PaymentStatus.PENDING)
        .with_for_update(key_share=True)
    )


def find_booking_payment(session: Session, job_id: UUID) -> Payment | None:
    """Return the payment that booked `job_id`, whether it is still held or settled."""
    return session.scalar(
        select(Payment).where(Payment.job_id == job_id, Payment.held_at.is_not(None))
    )
