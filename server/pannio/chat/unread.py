from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, false, func, select
from sqlalchemy.orm import Session

from pannio.chat.models import Message
from pannio.jobs.models import Actor, Job, JobStatus


def build_unread_filter(reader: Actor) -> ColumnElement[bool]:
    """Match the messages that wait for `reader`. None is addressed to a reviewer."""
    if reader is Actor.REVIEWER:
        return false()
    return Message.read_at.is_(None) & (Message.is_from_driver == (reader is Actor.WORKSHOP))


def count_unread_messages(
    session: Session, job_ids: Collection[UUID], reader_workshop_id: UUID | None
) -> dict[UUID, int]:
    """Return unread counts by job, for `reader_workshop_id` or, if it is None, for the driver."""
    reader = Actor.WORKSHOP if reader_workshop_id else Actor.DRIVER
    # After the request ends, a job's screen leads only to the booked workshop's chat.
    is_reachable = (Job.status == JobStatus.REQUESTED) | (Job.workshop_id == Message.workshop_id)
    statement = (
        select(Message.job_id, func.count())
        .join(Job)
        .where(Message.job_id.in_(job_ids), build_unread_filter(reader), is_reachable)
        .group_by(Message.job_id)
    )
    if reader_workshop_id:
        statement = statement.where(Message.workshop_id == reader_workshop_id)
    return dict(session.execute(statement).all())
