"""Each chat has at most one inbox entry per user, and it never holds a message's content."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from pannio.chat.access import Chat
from pannio.notifications.inbox import mark_inbox_entries_read
from pannio.notifications.models import Notification
from pannio.notifications.service import notify

NOTIFICATION_KIND = "chat_message"
# While an entry is unread and younger than this, further messages cause no push.
MIN_NOTIFICATION_INTERVAL = timedelta(minutes=2)


def notify_of_message(session: Session, chat: Chat, user_ids: set[UUID], now: datetime) -> None:
    statement = (
        select(Notification)
        .filter_by(kind=NOTIFICATION_KIND, job_id=chat.job.id, workshop_id=chat.workshop.id)
        .where(Notification.user_id.in_(user_ids))
    )
    recently_notified_ids = set()
    for entry in session.scalars(statement):
        if entry.read_at is None and now < entry.created_at + MIN_NOTIFICATION_INTERVAL:
            recently_notified_ids.add(entry.user_id)
        else:
            session.delete(entry)
    notify(
        session,
        user_ids - recently_notified_ids,
        NOTIFICATION_KIND,
        now,
        params={"sender": chat.viewer.value},
        job_id=chat.job.id,
        workshop_id=chat.workshop.id,
    )


def mark_chat_notification_read(session: Session, chat: Chat, now: datetime) -> None:
    mark_inbox_entries_read(
        session, [chat.viewer_id], now, job_id=chat.job.id, workshop_id=chat.workshop.id
    )
