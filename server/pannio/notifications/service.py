from collections.abc import Collection, Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, bindparam, func, insert, select
from sqlalchemy.orm import Session

from pannio.core.events import NotificationEvent, publish_events
from pannio.notifications.models import Notification

SHARED_COLUMNS = [
    Notification.kind,
    Notification.params,
    Notification.workshop_id,
    Notification.application_id,
    Notification.vehicle_id,
    Notification.created_at,
    Notification.push_due_at,
    Notification.email_due_at,
]
# One row for each pair of user and job. Arrays keep the statement the same for any number of them.
INSERT_NOTIFICATIONS = insert(Notification).from_select(
    [Notification.id, Notification.user_id, Notification.job_id, *SHARED_COLUMNS],
    select(
        func.gen_random_uuid(),
        func.unnest(bindparam("user_ids", type_=ARRAY(Uuid))),
        func.unnest(bindparam("job_ids", type_=ARRAY(Uuid))).column_valued(),
        *(bindparam(f"shared_{column.key}", None, type_=column.type) for column in SHARED_COLUMNS),
    ),
)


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
    notify_about_jobs(
        session,
        user_ids,
        kind,
        now,
        [job_id],
        params=params or {},
        workshop_id=workshop_id,
        application_id=application_id,
        vehicle_id=vehicle_id,
        email_due_at=now if send_email else None,
    )


def notify_about_jobs(
    session: Session,
    user_ids: Collection[UUID],
    kind: str,
    now: datetime,
    job_ids: Collection[UUID | None],
    **column_values: object,
) -> None:
    """Like `notify` for each of `job_ids`, in two statements."""
    if not user_ids or not job_ids:
        return
    values = {"kind": kind, "params": {}, "created_at": now, "push_due_at": now, **column_values}
    parameters = {f"shared_{name}": value for name, value in values.items()}
    session.connection().execute(
        INSERT_NOTIFICATIONS, {"user_ids": list(user_ids), "job_ids": list(job_ids), **parameters}
    )
    events = [NotificationEvent(kind=kind, job_id=job_id) for job_id in job_ids]
    publish_events(session, user_ids, events)
