import structlog
from sqlalchemy import update

from pannio.core.due_rows import compute_retry_delay, lock_due_row, process_due_rows
from pannio.core.runtime import PeriodicTask, Runtime
from pannio.payments.models import OperationKind, Payment, PaymentOperation, PaymentStatus
from pannio.payments.service import cancel_payment
from pannio.providers.payment import PaymentService

ERROR_LOG_ATTEMPT_COUNT = 5

logger = structlog.get_logger()


def cancel_timed_out_payments(runtime: Runtime) -> None:
    """Cancel the attempts whose API process ended before it recorded a result."""
    process_due_rows(runtime, Payment, Payment.timeout_at, cancel_payment)


def deliver_payment_operations(runtime: Runtime) -> None:
    while operation := claim_operation(runtime):
        try:
            call_provider(runtime.providers.payment_service, operation)
        except Exception as error:
            is_persistent = operation.attempt_count >= ERROR_LOG_ATTEMPT_COUNT
            write_log = logger.error if is_persistent else logger.warning
            write_log(
                "payment_operation_failed",
                operation_id=str(operation.id),
                payment_id=str(operation.payment_id),
                attempt_count=operation.attempt_count,
                error_type=type(error).__name__,
            )
        else:
            complete_operation(runtime, operation)


def claim_operation(runtime: Runtime) -> PaymentOperation | None:
    """Schedule the next due operation's retry before trying it, so the call needs no lock."""
    now = runtime.providers.clock.get_current_time()
    with runtime.database.create_session.begin() as session:
        operation = lock_due_row(session, PaymentOperation, PaymentOperation.due_at, now)
        if operation:
            operation.attempt_count += 1
            operation.due_at = now + compute_retry_delay(operation.attempt_count)
        return operation


def call_provider(payment_service: PaymentService | None, operation: PaymentOperation) -> None:
    if payment_service is None:
        raise RuntimeError("the setting PAYMENT_SERVICE names no implementation")
    payment = operation.payment
    idempotency_key = str(operation.id)
    match operation.kind:
        case OperationKind.RELEASE:
            payment_service.release(
                payment_id=payment.id,
                workshop_id=payment.workshop_id,
                amount_cents=payment.released_cents,
                idempotency_key=idempotency_key,
            )
        case OperationKind.REFUND:
            payment_service.refund(
                payment_id=payment.id,
                amount_cents=payment.refunded_cents,
                idempotency_key=idempotency_key,
            )
        case OperationKind.CANCEL_AUTHORISATION:
            payment_service.cancel_authorisation(
                payment_id=payment.id, idempotency_key=idempotency_key
            )


def complete_operation(runtime: Runtime, operation: PaymentOperation) -> None:
    now = runtime.providers.clock.get_current_time()
    with runtime.database.create_session.begin() as session:
        session.execute(
            update(PaymentOperation)
            .where(PaymentOperation.id == operation.id)
            .values(due_at=None, completed_at=now)
        )
        if operation.kind is OperationKind.CANCEL_AUTHORISATION:
            session.execute(
                update(Payment)
                .where(Payment.id == operation.payment_id)
                .values(status=PaymentStatus.FAILED)
            )


PERIODIC_TASKS = [
    PeriodicTask(cancel_timed_out_payments, interval_seconds=10),
    PeriodicTask(deliver_payment_operations, interval_seconds=2),
]
