from collections.abc import Collection, Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Insert, Select, Uuid, bindparam, func, insert, select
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


def build_notification_insert(user_and_job_ids: Select[UUID, UUID]) -> Insert:
    """Insert one row for each of `user_and_job_ids`. Execute it with `build_shared_parameters`."""
    shared_values = [
        bindparam(f"shared_{column.key}", None, type_=column.type) for column in SHARED_COLUMNS
    ]
    return insert(Notification).from_select(
        [Notification.user_id, Notification.job_id, Notification.id, *SHARED_COLUMNS],
        user_and_job_ids.add_columns(func.gen_random_uuid(), *shared_values),
    )


def build_shared_parameters(kind: str, now: datetime, **column_values: object) -> dict[str, object]:
    values = {"kind": kind, "params": {}, "created_at": now, "push_due_at": now, **column_values}
    return {f"shared_{name}": value for name, value in values.items()}


# One row for each pair of user and job. Arrays keep the statement the same for any number of them.
INSERT_NOTIFICATIONS = build_notification_insert(
    select(
        func.unnest(bindparam("user_ids", type_=ARRAY(Uuid))),
        func.unnest(bindparam("job_ids", type_=ARRAY(Uuid))).column_valued(),
    )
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
    parameters = build_shared_parameters(kind, now, **column_values)
    session.connection().execute(
        INSERT_NOTIFICATIONS, {"user_ids": list(user_ids), "job_ids": list(job_ids), **parameters}
    )
    events = [NotificationEvent(kind=kind, job_id=job_id) for job_id in job_ids]
    publish_events(session, user_ids, events)
