"""Each side's statement. Every caller that changes one holds the job's row lock."""

from datetime import datetime

from sqlalchemy.orm import Session

from pannio.accounts.queries import list_reviewer_ids
from pannio.core.events import JobStatusEvent, publish_event
from pannio.disputes.errors import StatementAlreadySentError
from pannio.disputes.models import Dispute
from pannio.disputes.resolution import require_open_dispute
from pannio.jobs.access import JobAccess
from pannio.jobs.errors import ActionNotAllowedError
from pannio.jobs.models import Actor
from pannio.jobs.service import (
    notify_booked_workshop,
    notify_driver,
    publish_job_event,
)
from pannio.notifications.service import notify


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
