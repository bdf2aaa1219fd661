"""Status changes of a payment. Each one queues its provider calls in the same transaction."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from pannio.payments.errors import PaymentInProgressError
from pannio.payments.models import OperationKind, Payment, PaymentOperation, PaymentStatus
from pannio.payments.queries import find_booking_payment, lock_pending_payment


def has_payment_timed_out(payment: Payment, now: datetime) -> bool:
    return payment.timeout_at is not None and payment.timeout_at <= now


def add_pending_payment(session: Session, payment: Payment, now: datetime) -> None:
    """Insert `payment` as the job's only attempt in flight. The caller holds the job's lock."""
    if previous_payment := lock_pending_payment(session, Payment.job_id == payment.job_id):
        if not has_payment_timed_out(previous_payment, now):
            raise PaymentInProgressError(f"job_id={payment.job_id} has a pending payment")
        cancel_payment(session, previous_payment, now)
        session.flush()
    session.add(payment)


def hold_payment(payment: Payment, provider_ref: str, now: datetime) -> None:
    payment.status = PaymentStatus.HELD
    payment.provider_ref = provider_ref
    payment.timeout_at = None
    payment.held_at = now


def cancel_payment(session: Session, payment: Payment, now: datetime) -> None:
    """End a pending payment for which the provider has, or may have, secured money."""
    payment.status = PaymentStatus.AUTHORISED if payment.provider_ref else PaymentStatus.FAILED
    payment.timeout_at = None
    enqueue_operation(session, payment, OperationKind.CANCEL_AUTHORISATION, now)


def cancel_pending_payment(
    session: Session, payment_id: UUID, provider_ref: str | None, now: datetime
) -> None:
    if payment := lock_pending_payment(session, Payment.id == payment_id):
        payment.provider_ref = provider_ref
        cancel_payment(session, payment, now)


def record_declined_payment(session: Session, payment_id: UUID) -> None:
    if payment := lock_pending_payment(session, Payment.id == payment_id):
        payment.status = PaymentStatus.FAILED
        payment.timeout_at = None


def get_held_payment(session: Session, job_id: UUID) -> Payment:
    payment = find_booking_payment(session, job_id)
    if payment is None or payment.status is not PaymentStatus.HELD:
        raise ValueError(f"job_id={job_id} has no held payment")
    return payment


def settle_payment(session: Session, payment: Payment, refund_cents: int, now: datetime) -> None:
    """Refund `refund_cents` and release the rest. The caller holds the job's row lock."""
    payment.refunded_cents = refund_cents
    payment.released_cents = payment.amount_cents - refund_cents
    payment.settled_at = now
    if payment.refunded_cents == 0:
        payment.status = PaymentStatus.RELEASED
    elif payment.released_cents == 0:
        payment.status = PaymentStatus.REFUNDED
    else:
        payment.status = PaymentStatus.PARTIALLY_REFUNDED
    if payment.refunded_cents:
        enqueue_operation(session, payment, OperationKind.REFUND, now)
    if payment.released_cents:
        enqueue_operation(session, payment, OperationKind.RELEASE, now)


def enqueue_operation(
    session: Session, payment: Payment, kind: OperationKind, now: datetime
) -> None:
    session.add(PaymentOperation(payment=payment, kind=kind, due_at=now))
