from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from pannio.chat.access import list_visible_chats
from pannio.chat.models import Message
from pannio.chat.schemas import ChatSummary, MessagePreview
from pannio.chat.unread import build_unread_filter
from pannio.jobs.access import JobAccess
from pannio.workshops.models import Workshop
from pannio.workshops.schemas import WorkshopSummary


def build_chat_summaries(session: Session, access: JobAccess, now: datetime) -> list[ChatSummary]:
    """Return the job's chats that the caller may read, the most recently active first."""
    chats = list_visible_chats(session, access, now)
    workshop_ids = [chat.workshop.id for chat in chats]
    last_messages = find_last_messages(session, access.job.id, workshop_ids)
    unread_counts = count_unread_by_workshop(session, access)
    summaries = [
        ChatSummary(
            workshop=WorkshopSummary.model_validate(chat.workshop),
            is_read_only=chat.is_read_only,
            unread_count=unread_counts.get(chat.workshop.id, 0),
            last_message=last_messages.get(chat.workshop.id),
        )
        for chat in chats
    ]
    return sorted(
        summaries,
        key=lambda summary: summary.last_message.sent_at if summary.last_message else now,
        reverse=True,
    )


def find_last_messages(
    session: Session, job_id: UUID, workshop_ids: Collection[UUID]
) -> dict[UUID, MessagePreview]:
    # One index probe for each chat. DISTINCT ON would read every message of the job.
    last_message_id = (
        select(Message.id)
        .where(Message.job_id == job_id, Message.workshop_id == Workshop.id)
        .order_by(Message.sent_at.desc(), Message.id.desc())
        .limit(1)
        .correlate(Workshop)
        .scalar_subquery()
    )
    message_ids = select(last_message_id).where(Workshop.id.in_(workshop_ids))
    messages = session.scalars(select(Message).where(Message.id.in_(message_ids)))
    return {message.workshop_id: MessagePreview.model_validate(message) for message in messages}


def count_unread_by_workshop(session: Session, access: JobAccess) -> dict[UUID, int]:
    statement = (
        select(Message.workshop_id, func.count())
        .where(Message.job_id == access.job.id, build_unread_filter(access.actor))
        .group_by(Message.workshop_id)
    )
    return dict(session.execute(statement).all())
