"""The jobs that delay an anonymisation."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from pannio.booking.cancellation import cancel_job
from pannio.disputes.resolution import refund_disputed_job
from pannio.jobs.models import STARTED_STATUSES, Actor, Job, JobStatus
from pannio.jobs.queries import lock_jobs
from pannio.workshops.models import Workshop


def lock_unfinished_jobs(session: Session, user_id: UUID) -> list[Job]:
    """Lock the unfinished jobs whose driver, assigned mechanic or workshop owner is `user_id`."""
    owned_workshop_id = select(Workshop.id).where(Workshop.owner_id == user_id).scalar_subquery()
    involves_user = or_(
        Job.driver_id == user_id, Job.mechanic_id == user_id, Job.workshop_id == owned_workshop_id
    )
    return lock_jobs(session, involves_user, Job.ended_at.is_(None))


def refund_overdue_job(session: Session, job: Job, user_id: UUID, now: datetime) -> None:
    """Refund `job` if it cannot end without `user_id`, whose deletion can wait no longer.

    An employee's job stays with the workshop, and a job that is marked done ends by itself.
    """
    is_owner = job.workshop is not None and job.workshop.owner_id == user_id
    if not is_owner and job.driver_id != user_id:
        return
    if job.status in STARTED_STATUSES:
        cancel_job(session, job, Actor.SYSTEM, now)
    elif job.status is JobStatus.DISPUTED:
        refund_disputed_job(session, job, now)
