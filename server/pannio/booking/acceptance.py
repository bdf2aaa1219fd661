"""Accepting an offer: two transactions around a provider call that holds no lock or connection."""

from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

import anyio
import structlog
from sqlalchemy.orm import Session

from pannio.booking.offering import require_approved_workshop
from pannio.booking.schemas import AcceptOfferRequest
from pannio.core.errors import ApiError, NotFoundError
from pannio.core.rate_limits import RateLimit, enforce_rate_limit
from pannio.core.runtime import Runtime
from pannio.jobs.models import Actor, Job
from pannio.jobs.queries import lock_job
from pannio.jobs.service import notify_booked_workshop, transition_job
from pannio.jobs.transitions import Action, require_transition
from pannio.notifications.service import notify
from pannio.offers.models import Offer, OfferStatus
from pannio.offers.queries import get_offer, list_open_offers
from pannio.offers.service import close_offer, expire_open_offers, require_open_offer
from pannio.payments import service as payments
from pannio.payments.errors import (
    AmountMismatchError,
    CardDeclinedError,
    PaymentFailedError,
    PaymentTimeoutError,
)
from pannio.payments.models import Payment, PaymentStatus
from pannio.payments.queries import lock_pending_payment
from pannio.providers.payment import PaymentDeclinedError, PaymentService
from pannio.workshops.queries import lock_workshop
from pannio.workshops.visibility import list_approved_mechanic_ids

PAYMENT_RATE_LIMIT = RateLimit("accept_offer", max_hits=30, window=timedelta(hours=1))

logger = structlog.get_logger()


async def accept_offer(
    runtime: Runtime,
    payment_service: PaymentService,
    driver_id: UUID,
    offer_id: UUID,
    request: AcceptOfferRequest,
) -> Job:
    run_transaction = runtime.database.run_transaction
    get_current_time = runtime.providers.clock.get_current_time
    timeout = timedelta(seconds=runtime.settings.payment_timeout_seconds)
    payment = await run_transaction(
        start_payment, driver_id, offer_id, request.amount_cents, get_current_time(), timeout
    )
    provider_ref = None
    try:
        provider_ref = await authorise_payment(
            payment_service, payment, request.card_token, timeout
        )
        return await run_transaction(book_job, driver_id, payment, provider_ref, get_current_time())
    except CardDeclinedError:
        await run_transaction(payments.record_declined_payment, payment.id)
        raise
    except ApiError:
        await run_transaction(
            payments.cancel_pending_payment, payment.id, provider_ref, get_current_time()
        )
        raise


def lock_acceptable_offer(
    session: Session, driver_id: UUID, offer_id: UUID, now: datetime
) -> Offer:
    offer = get_offer(session, offer_id)
    if offer.job.driver_id != driver_id:
        raise NotFoundError(f"driver_id={driver_id} has no offer_id={offer_id}")
    lock_workshop(session, offer.workshop_id)
    job = lock_job(session, offer.job_id)
    session.refresh(offer)
    require_open_offer(offer, now)
    require_transition(job, Action.ACCEPT_OFFER, Actor.DRIVER, now)
    require_approved_workshop(session, offer.workshop_id, now)
    return offer


def start_payment(
    session: Session,
    driver_id: UUID,
    offer_id: UUID,
    amount_cents: int,
    now: datetime,
    timeout: timedelta,
) -> Payment:
    enforce_rate_limit(session, PAYMENT_RATE_LIMIT, driver_id, now)
    offer = lock_acceptable_offer(session, driver_id, offer_id, now)
    if amount_cents != offer.total_cents:
        raise AmountMismatchError(f"amountCents={amount_cents}, expected {offer.total_cents}")
    payment = Payment(
        job_id=offer.job_id,
        offer_id=offer.id,
        workshop_id=offer.workshop_id,
        amount_cents=offer.total_cents,
        status=PaymentStatus.PENDING,
        created_at=now,
        timeout_at=now + timeout,
    )
    payments.add_pending_payment(session, payment, now)
    return payment


async def authorise_payment(
    payment_service: PaymentService, payment: Payment, card_token: str, timeout: timedelta
) -> str:
    call_provider = partial(
        payment_service.authorise,
        payment_id=payment.id,
        job_id=payment.job_id,
        amount_cents=payment.amount_cents,
        card_token=card_token,
        idempotency_key=str(payment.id),
    )
    try:
        with anyio.fail_after(timeout.total_seconds()):
            # With its own limiter, a hanging call takes none of the threads that serve routes.
            return await anyio.to_thread.run_sync(
                call_provider, abandon_on_cancel=True, limiter=anyio.CapacityLimiter(1)
            )
    except PaymentDeclinedError as error:
        raise CardDeclinedError(str(error), fields={"cardToken": error.reason}) from error
    except TimeoutError as error:
        raise PaymentTimeoutError(f"payment_id={payment.id} exceeded timeout={timeout}") from error
    except Exception as error:
        # A vendor's exception text can contain card data, so only its type is logged.
        logger.error(
            "authorisation_failed", payment_id=str(payment.id), error_type=type(error).__name__
        )
        raise PaymentFailedError(f"provider failed for payment_id={payment.id}") from error


def book_job(
    session: Session, driver_id: UUID, attempt: Payment, provider_ref: str, now: datetime
) -> Job:
    """Validate again, since anything may have changed during the authorisation, and book."""
    offer = lock_acceptable_offer(session, driver_id, attempt.offer_id, now)
    payment = lock_pending_payment(session, Payment.id == attempt.id)
    if payment is None or payments.has_payment_timed_out(payment, now):
        raise PaymentTimeoutError(f"payment_id={attempt.id} was authorised after its timeout")
    payments.hold_payment(payment, provider_ref, now)

    job = offer.job
    job.accepted_offer_id = offer.id
    job.workshop_id = offer.workshop_id
    job.total_cents = offer.total_cents
    job.appointment_at = (
        now + timedelta(minutes=offer.eta_min) if offer.eta_min else offer.slot_start
    )
    transition_job(session, job, Action.ACCEPT_OFFER, Actor.DRIVER, now)
    close_offer(session, offer, OfferStatus.ACCEPTED, now)
    notify_booked_workshop(session, job, "offer_accepted", now, amount_cents=offer.total_cents)
    notify_losing_workshops(session, job, now)
    expire_open_offers(session, job, now)
    return job


def notify_losing_workshops(session: Session, job: Job, now: datetime) -> None:
    workshop_ids = [offer.workshop_id for offer in list_open_offers(session, job.id)]
    user_ids = list_approved_mechanic_ids(session, workshop_ids, now)
    notify(session, user_ids, "offer_not_chosen", now, job_id=job.id)
