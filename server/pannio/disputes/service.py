"""Opening, answering and resolving a dispute. Every caller holds the job's row lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from pannio.accounts.queries import list_reviewer_ids
from pannio.booking.fulfilment import settle_completed_job
from pannio.core.errors import ValidationFailedError
from pannio.core.events import JobStatusEvent, publish_event
from pannio.disputes.errors import DisputeAlreadyResolvedError, StatementAlreadySentError
from pannio.disputes.models import Dispute, DisputeOutcome, DisputeStatus
from pannio.disputes.queries import get_job_dispute
from pannio.disputes.schemas import OpenDisputeRequest, ResolveDisputeRequest
from pannio.jobs.access import JobAccess
from pannio.jobs.errors import ActionNotAllowedError
from pannio.jobs.models import Actor, Job
from pannio.jobs.service import (
    notify_booked_workshop,
    notify_driver,
    publish_job_event,
    transition_job,
)
from pannio.jobs.transitions import Action
from pannio.notifications.service import notify
from pannio.payments.service import get_held_payment, settle_payment

STALLED_REASON = "stalled"


def open_dispute(session: Session, job: Job, request: OpenDisputeRequest, now: datetime) -> Dispute:
    dispute = enqueue_dispute(session, job, Actor.DRIVER, request.reason, now)
    dispute.driver_statement = request.driver_statement
    notify_booked_workshop(session, job, "dispute_opened", now)
    return dispute


def escalate_job(session: Session, job: Job, now: datetime) -> None:
    enqueue_dispute(session, job, Actor.SYSTEM, STALLED_REASON, now)
    notify_driver(session, job, "job_escalated", now)
    notify_booked_workshop(session, job, "job_escalated", now)


def enqueue_dispute(
    session: Session, job: Job, actor: Actor, reason: str, now: datetime
) -> Dispute:
    transition_job(session, job, Action.OPEN_DISPUTE, actor, now)
    dispute = Dispute(job=job, opened_by=actor, opened_at=now, reason=reason)
    session.add(dispute)
    session.flush()
    notify(session, list_reviewer_ids(session), "dispute_queued", now, job_id=job.id)
    return dispute


def is_dispute_party(access: JobAccess) -> bool:
    """The owner and the assigned mechanic speak for the workshop."""
    if access.member is None:
        return access.actor is Actor.DRIVER
    return access.member.is_owner or access.job.mechanic_id == access.user.id


def get_statement(dispute: Dispute, actor: Actor) -> str | None:
    return dispute.driver_statement if actor is Actor.DRIVER else dispute.workshop_statement


def add_statement(
    session: Session, dispute: Dispute, access: JobAccess, statement: str, now: datetime
) -> None:
    """Store the caller's statement. It is final, so that a reviewer decides what they read."""
    if not is_dispute_party(access):
        raise ActionNotAllowedError(
            f"user_id={access.user.id} is no party to dispute_id={dispute.id}"
        )
    previous_statement = get_statement(dispute, access.actor)
    if previous_statement == statement:
        return
    require_open_dispute(dispute)
    if previous_statement is not None:
        raise StatementAlreadySentError(
            f"dispute_id={dispute.id} already has a statement from actor={access.actor}"
        )
    if access.actor is Actor.DRIVER:
        dispute.driver_statement = statement
        notify_booked_workshop(session, dispute.job, "dispute_answered", now)
    else:
        dispute.workshop_statement = statement
        notify_driver(session, dispute.job, "dispute_answered", now)
    reviewer_ids = list_reviewer_ids(session)
    notify(session, reviewer_ids, "dispute_answered", now, job_id=dispute.job_id)
    publish_job_event(session, dispute.job, now)
    publish_event(session, reviewer_ids, JobStatusEvent(job_id=dispute.job_id))


def resolve_dispute(
    session: Session,
    dispute: Dispute,
    reviewer_id: UUID,
    request: ResolveDisputeRequest,
    now: datetime,
) -> None:
    require_open_dispute(dispute)
    total_cents = get_held_payment(session, dispute.job_id).amount_cents
    refund_cents = compute_refund_cents(request, total_cents)
    settle_dispute(session, dispute, Actor.REVIEWER, request.outcome, refund_cents, now)
    dispute.reviewer_id = reviewer_id
    dispute.decision_reason = request.reason


def refund_disputed_job(session: Session, job: Job, now: datetime) -> None:
    """End the open dispute of `job` with a full refund, without a reviewer."""
    dispute = get_job_dispute(session, job.id)
    total_cents = get_held_payment(session, job.id).amount_cents
    settle_dispute(session, dispute, Actor.SYSTEM, DisputeOutcome.REFUND_FULL, total_cents, now)


def require_open_dispute(dispute: Dispute) -> None:
    if dispute.status is not DisputeStatus.OPEN:
        raise DisputeAlreadyResolvedError(f"dispute_id={dispute.id} has outcome={dispute.outcome}")


def compute_refund_cents(request: ResolveDisputeRequest, total_cents: int) -> int:
    if request.outcome is DisputeOutcome.REFUND_PARTIAL:
        if not request.refund_cents or request.refund_cents >= total_cents:
            raise ValidationFailedError(
                f"refundCents={request.refund_cents}, expected 1 to {total_cents - 1}",
                fields={"refundCents": "invalid_partial_refund"},
            )
        return request.refund_cents
    refund_cents = total_cents if request.outcome is DisputeOutcome.REFUND_FULL else 0
    if request.refund_cents not in {None, refund_cents}:
        raise ValidationFailedError(
            f"refundCents={request.refund_cents} contradicts outcome={request.outcome}",
            fields={"refundCents": "invalid"},
        )
    return refund_cents


def settle_dispute(
    session: Session,
    dispute: Dispute,
    actor: Actor,
    outcome: DisputeOutcome,
    refund_cents: int,
    now: datetime,
) -> None:
    job = dispute.job
    if outcome is DisputeOutcome.REFUND_FULL:
        transition_job(session, job, Action.REFUND_PAYMENT, actor, now)
        payment = get_held_payment(session, job.id)
        settle_payment(session, payment, refund_cents, now)
    else:
        transition_job(session, job, Action.RELEASE_PAYMENT, actor, now)
        payment = settle_completed_job(session, job, refund_cents, now)
    dispute.resolved_at, dispute.outcome, dispute.refund_cents = now, outcome, refund_cents
    amounts = {"refunded_cents": payment.refunded_cents, "released_cents": payment.released_cents}
    notify_driver(session, job, f"dispute_{outcome}", now, **amounts)
    notify_booked_workshop(session, job, f"dispute_{outcome}", now, **amounts)
    publish_event(session, list_reviewer_ids(session), JobStatusEvent(job_id=job.id))
