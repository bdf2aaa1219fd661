from collections.abc import Collection, Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.orm import Session

from pannio.core.events import NotificationEvent, publish_event
from pannio.notifications.models import Notification


def notify(
    session: Session,
    user_ids: Collection[UUID],
    kind: str,
    now: datetime,
    *,
    params: Mapping[str, str | int] | None = None,
    job_id: UUID | None = None,
    workshop_id: UUID | None = None,
    application_id: UUID | None = None,
    vehicle_id: UUID | None = None,
    send_email: bool = False,
) -> None:
    """Add an inbox entry for each of `user_ids` and queue its push, in the caller's transaction.

    The texts are the translations `notification.<kind>.title` and `notification.<kind>.body`,
    rendered with `params`. They show on lock screens, so they hold no plate, position or chat
    content. The ids tell the app which screen a tap opens.
    """
    if not user_ids:
        return
    values = {
        "kind": kind,
        "params": params or {},
        "job_id": job_id,
        "workshop_id": workshop_id,
        "application_id": application_id,
        "vehicle_id": vehicle_id,
        "created_at": now,
        "push_due_at": now,
        "email_due_at": now if send_email else None,
    }
    session.execute(insert(Notification), [{"user_id": user_id, **values} for user_id in user_ids])
    publish_event(session, user_ids, NotificationEvent(kind=kind, job_id=job_id))
