from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from pannio.core.events import JobStatusEvent, publish_event
from pannio.jobs.deadlines import reset_deadlines
from pannio.jobs.models import (
    FINAL_STATUSES,
    Actor,
    AttachmentPurpose,
    Job,
    JobAttachment,
    JobRecipient,
    JobStatus,
    JobStatusChange,
)
from pannio.jobs.queries import list_booked_mechanic_ids, list_open_recipient_ids
from pannio.jobs.transitions import Action, require_transition
from pannio.media.models import Media
from pannio.notifications.service import notify
from pannio.workshops.visibility import list_approved_mechanic_ids


def transition_job(session: Session, job: Job, action: Action, actor: Actor, now: datetime) -> None:
    """Apply `action`. Nothing else writes a job's status. The caller holds the job's row lock."""
    target = require_transition(job, action, actor, now).target
    if target is None:
        raise ValueError(f"action={action} has no target status")
    publish_job_event(session, job, now)
    if job.status is JobStatus.REQUESTED:
        session.execute(
            update(JobRecipient).where(JobRecipient.job_id == job.id).values(is_open=False)
        )
    job.status = target
    if target is JobStatus.DISPUTED:
        job.disputed_at = now
    if target is JobStatus.CANCELLED:
        job.cancelled_by = actor
    if target in FINAL_STATUSES:
        job.ended_at = now
    reset_deadlines(job, now)
    session.add(JobStatusChange(job_id=job.id, status=target, at=now))


def publish_job_event(session: Session, job: Job, now: datetime) -> None:
    user_ids: set[UUID] = {job.driver_id}
    if job.status is JobStatus.REQUESTED:
        recipient_ids = list_open_recipient_ids(session, job.id)
        user_ids.update(list_approved_mechanic_ids(session, recipient_ids, now))
    else:
        user_ids.update(list_booked_mechanic_ids(session, job, now))
    publish_event(session, user_ids, JobStatusEvent(job_id=job.id))


def notify_driver(
    session: Session, job: Job, kind: str, now: datetime, **params: str | int
) -> None:
    notify(session, [job.driver_id], kind, now, params=params, job_id=job.id)


def notify_booked_workshop(
    session: Session, job: Job, kind: str, now: datetime, **params: str | int
) -> None:
    user_ids = list_booked_mechanic_ids(session, job, now)
    notify(session, user_ids, kind, now, params=params, job_id=job.id)


def list_attached_media(job: Job, purpose: AttachmentPurpose) -> list[Media]:
    return [attachment.media for attachment in job.attachments if attachment.purpose is purpose]


def replace_attachments(job: Job, purpose: AttachmentPurpose, uploads: list[Media]) -> None:
    job.attachments = [
        *(attachment for attachment in job.attachments if attachment.purpose is not purpose),
        *(
            JobAttachment(purpose=purpose, sort_index=index, media=media)
            for index, media in enumerate(uploads)
        ),
    ]
