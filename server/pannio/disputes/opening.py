"""Opening a dispute. Every caller holds the job's row lock."""

from datetime import datetime

from sqlalchemy.orm import Session

from pannio.accounts.queries import list_reviewer_ids
from pannio.disputes.models import Dispute
from pannio.disputes.schemas import OpenDisputeRequest
from pannio.jobs.models import Actor, Job
from pannio.jobs.service import (
    notify_booked_workshop,
    notify_driver,
    transition_job,
)
from pannio.jobs.transitions import Action
from pannio.notifications.service import notify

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
