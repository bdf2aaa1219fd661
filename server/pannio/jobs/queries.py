from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from pannio.core.row_locks import build_lock_statement
from pannio.jobs.models import Job, JobRecipient
from pannio.workshops.visibility import list_approved_mechanic_ids


def lock_jobs(session: Session, *filters: ColumnElement[bool]) -> list[Job]:
    return list(session.scalars(build_lock_statement(Job, *filters)))


def lock_job(session: Session, job_id: UUID) -> Job:
    [job] = lock_jobs(session, Job.id == job_id)
    return job


def list_open_recipient_ids(session: Session, job_id: UUID) -> list[UUID]:
    statement = select(JobRecipient.workshop_id).where(
        JobRecipient.job_id == job_id, JobRecipient.is_open
    )
    return list(session.scalars(statement))


def list_booked_mechanic_ids(session: Session, job: Job, now: datetime) -> set[UUID]:
    """Return the users of the booked workshop who may see `job`."""
    if job.workshop_id is None:
        return set()
    user_ids = set(list_approved_mechanic_ids(session, [job.workshop_id], now))
    if job.mechanic_id:
        user_ids.add(job.mechanic_id)
    return user_ids


def has_unfinished_assignment(session: Session, mechanic_id: UUID) -> bool:
    statement = select(Job.id).where(Job.mechanic_id == mechanic_id, Job.ended_at.is_(None))
    return session.scalar(statement.limit(1)) is not None
