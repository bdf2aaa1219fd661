from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta

import structlog
from sqlalchemy import delete

from pannio.core.runtime import Runtime
from pannio.notifications.models import Notification, PushToken
from pannio.notifications.outbox import Channel, Delivery, drain_outbox
from pannio.notifications.push_tokens import group_push_tokens_by_user
from pannio.notifications.schemas import NotificationTarget, render_notification
from pannio.providers.push import InvalidDeviceTokenError, PushMessage, PushSender

# A request is open for this long, so a later push would announce something that is over.
PUSH_TTL = timedelta(hours=1)
MAX_CONCURRENT_PUSHES = 32

logger = structlog.get_logger()


def send_push_batch(runtime: Runtime, deliveries: Sequence[Delivery], now: datetime) -> list[bool]:
    sender = runtime.providers.push_sender
    if sender is None:
        return [True] * len(deliveries)
    with runtime.database.create_session() as session:
        user_ids = {delivery.recipient.id for delivery in deliveries}
        tokens_by_user_id = group_push_tokens_by_user(session, user_ids, now)

    def send_to_all_devices(delivery: Delivery) -> bool:
        if is_push_stale(delivery.notification, now):
            return True
        tokens = tokens_by_user_id[delivery.recipient.id]
        results = [send_to_device(runtime, sender, delivery, token) for token in tokens]
        return all(results)

    with ThreadPoolExecutor(MAX_CONCURRENT_PUSHES) as executor:
        return list(executor.map(send_to_all_devices, deliveries))


def is_push_stale(notification: Notification, now: datetime) -> bool:
    return notification.read_at is not None or notification.created_at + PUSH_TTL <= now


def send_to_device(
    runtime: Runtime, sender: PushSender, delivery: Delivery, token: PushToken
) -> bool:
    """Return False if the push must be retried."""
    try:
        sender.send_push(build_push_message(delivery, token))
    except InvalidDeviceTokenError:
        with runtime.database.create_session.begin() as session:
            session.execute(delete(PushToken).where(PushToken.device_token == token.device_token))
    except Exception as error:
        # A provider's error message can contain the device token.
        logger.warning(
            "push_failed",
            notification_id=str(delivery.notification.id),
            error_type=type(error).__name__,
        )
        return False
    return True


def build_push_message(delivery: Delivery, token: PushToken) -> PushMessage:
    title, body = render_notification(delivery.notification, delivery.recipient.language)
    target = NotificationTarget.model_validate(delivery.notification)
    return PushMessage(
        idempotency_key=f"{target.id}:{token.login_id}",
        device_token=token.device_token,
        platform=token.platform.value,
        title=title,
        body=body,
        data=target.model_dump(mode="json", exclude_none=True),
    )


PUSH_CHANNEL = Channel(
    due_column=Notification.push_due_at,
    attempt_count_column=Notification.push_attempt_count,
    batch_size=200,
    lease_duration=timedelta(minutes=1),
    send_batch=send_push_batch,
)


def deliver_pushes(runtime: Runtime) -> None:
    drain_outbox(runtime, PUSH_CHANNEL)
