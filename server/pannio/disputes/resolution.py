"""Resolving a dispute and settling its payment. Every caller holds the job's row lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from pannio.accounts.queries import list_reviewer_ids
from pannio.booking.fulfilment import settle_completed_job
from pannio.core.errors import ValidationFailedError
from pannio.core.events import JobStatusEvent, publish_event
from pannio.disputes.errors import DisputeAlreadyResolvedError
from pannio.disputes.models import Dispute, DisputeOutcome, DisputeStatus
from pannio.disputes.queries import get_job_dispute
from pannio.disputes.schemas import ResolveDisputeRequest
from pannio.jobs.models import Actor, Job
from pannio.jobs.service import (
    notify_booked_workshop,
    notify_driver,
    transition_job,
)
from pannio.jobs.transitions import Action
from pannio.payments.service import get_held_payment, settle_payment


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
