from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from pannio.core.runtime import Runtime
from pannio.notifications.models import Notification
from pannio.notifications.schemas import MAX_UNREAD_COUNT

INBOX_RETENTION = timedelta(days=90)


def count_unread_notifications(session: Session, user_id: UUID) -> int:
    unread_rows = (
        select(Notification.user_id)
        .where(Notification.user_id == user_id, Notification.read_at.is_(None))
        .limit(MAX_UNREAD_COUNT)
        .subquery()
    )
    return session.scalars(select(func.count()).select_from(unread_rows)).one()


def mark_inbox_entries_read(
    session: Session, user_ids: Collection[UUID], now: datetime, **column_values: UUID | str
) -> None:
    """Mark the unread entries of `user_ids` that match all of `column_values`."""
    # Delivery also locks several rows at once. Locking in id order on both sides avoids deadlocks.
    unread_ids = (
        select(Notification.id)
        .where(Notification.user_id.in_(user_ids))
        .filter_by(read_at=None, **column_values)
        .order_by(Notification.id)
        .with_for_update()
    )
    session.execute(update(Notification).where(Notification.id.in_(unread_ids)).values(read_at=now))


def delete_old_notifications(runtime: Runtime) -> None:
    cutoff = runtime.providers.clock.get_current_time() - INBOX_RETENTION
    with runtime.database.create_session.begin() as session:
        session.execute(delete(Notification).where(Notification.created_at < cutoff))
