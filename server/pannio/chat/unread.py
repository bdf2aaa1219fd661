from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from pannio.chat.models import Message


def count_unread_messages(
    session: Session, job_ids: Collection[UUID], reader_workshop_id: UUID | None
) -> dict[UUID, int]:
    """Return unread counts by job, for `reader_workshop_id` or, if it is None, for the driver."""
    statement = (
        select(Message.job_id, func.count())
        .where(Message.job_id.in_(job_ids), Message.read_at.is_(None))
        .group_by(Message.job_id)
    )
    if reader_workshop_id is None:
        statement = statement.where(~Message.is_from_driver)
    else:
        statement = statement.where(
            Message.is_from_driver, Message.workshop_id == reader_workshop_id
        )
    return dict(session.execute(statement).all())
