"""Claims due notifications in batches, so that providers are called outside any transaction."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select, update
from sqlalchemy.orm import InstrumentedAttribute

from pannio.accounts.models import User
from pannio.core.due_rows import compute_retry_delay
from pannio.core.runtime import Runtime
from pannio.notifications.models import Notification

IS_IN_BATCH = Notification.id == any_(bindparam("ids", type_=ARRAY(Uuid)))
UPDATE_BATCH = update(Notification).where(IS_IN_BATCH).execution_options(synchronize_session=False)


@dataclass(frozen=True)
class Delivery:
    notification: Notification
    recipient: User


@dataclass(frozen=True)
class Channel:
    due_column: InstrumentedAttribute[datetime | None]
    attempt_count_column: InstrumentedAttribute[int]
    batch_size: int
    # A claimed row is due again after this time, in case its worker was killed.
    lease_duration: timedelta
    # Returns, for each delivery, whether it is finished. The others are retried with backoff.
    send_batch: Callable[[Runtime, Sequence[Delivery], datetime], list[bool]]


def drain_outbox(runtime: Runtime, channel: Channel) -> None:
    # Rows that become due meanwhile wait for the next run, so that a run always ends.
    started_at = runtime.providers.clock.get_current_time()
    while deliveries := claim_batch(runtime, channel, started_at):
        results = channel.send_batch(runtime, deliveries, started_at)
        record_results(runtime, channel, deliveries, results)


def claim_batch(runtime: Runtime, channel: Channel, due_by: datetime) -> list[Delivery]:
    statement = (
        select(Notification, User)
        .join(User)
        .where(channel.due_column <= due_by)
        .order_by(channel.due_column)
        .limit(channel.batch_size)
        .with_for_update(of=Notification, skip_locked=True)
    )
    lease_ends_at = runtime.providers.clock.get_current_time() + channel.lease_duration
    with runtime.database.create_session.begin() as session:
        deliveries = [Delivery(*row) for row in session.execute(statement)]
        if deliveries:
            attempt_count = channel.attempt_count_column
            values = {channel.due_column: lease_ends_at, attempt_count: attempt_count + 1}
            session.execute(
                UPDATE_BATCH.values(values),
                {"ids": [delivery.notification.id for delivery in deliveries]},
            )
    return deliveries


def record_results(
    runtime: Runtime, channel: Channel, deliveries: Sequence[Delivery], results: Sequence[bool]
) -> None:
    is_finished_by_id = {
        delivery.notification.id: is_finished
        for delivery, is_finished in zip(deliveries, results, strict=True)
    }
    # The rows are read again because some may have been deleted during the provider calls.
    statement = (
        select(Notification.id, channel.attempt_count_column)
        .where(IS_IN_BATCH)
        .order_by(Notification.id)
        .with_for_update()
    )
    now = runtime.providers.clock.get_current_time()
    with runtime.database.create_session.begin() as session:
        rows = session.execute(statement, {"ids": list(is_finished_by_id)})
        ids_by_due_at: dict[datetime | None, list[UUID]] = defaultdict(list)
        for notification_id, attempt_count in rows:
            is_finished = is_finished_by_id[notification_id]
            due_at = None if is_finished else now + compute_retry_delay(attempt_count)
            ids_by_due_at[due_at].append(notification_id)
        for due_at, notification_ids in ids_by_due_at.items():
            session.execute(
                UPDATE_BATCH.values({channel.due_column: due_at}), {"ids": notification_ids}
            )
