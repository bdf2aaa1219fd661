from collections.abc import Sequence
from datetime import datetime, timedelta

import structlog

from pannio.core.i18n import render_text
from pannio.core.runtime import Runtime
from pannio.notifications.models import Notification
from pannio.notifications.outbox import Channel, Delivery, drain_outbox
from pannio.notifications.schemas import render_notification
from pannio.providers.mail import Email, Mailer

EMAIL_RETRY_PERIOD = timedelta(days=3)

logger = structlog.get_logger()


def send_email_batch(runtime: Runtime, deliveries: Sequence[Delivery], now: datetime) -> list[bool]:
    return [send_to_mailbox(runtime.providers.mailer, delivery, now) for delivery in deliveries]


def send_to_mailbox(mailer: Mailer, delivery: Delivery, now: datetime) -> bool:
    """Return False if the email must be retried."""
    try:
        mailer.send_email(build_email(delivery))
    except Exception as error:
        notification = delivery.notification
        log = logger.bind(notification_id=str(notification.id), error_type=type(error).__name__)
        if now < notification.created_at + EMAIL_RETRY_PERIOD:
            log.warning("email_failed")
            return False
        log.error("email_abandoned")
    return True


def build_email(delivery: Delivery) -> Email:
    language = delivery.recipient.language
    title, body = render_notification(delivery.notification, language)
    text = render_text("notification_email.text", language, name=delivery.recipient.name, body=body)
    return Email(to=delivery.recipient.email, subject=title, text=text)


EMAIL_CHANNEL = Channel(
    due_column=Notification.email_due_at,
    attempt_count_column=Notification.email_attempt_count,
    batch_size=10,
    lease_duration=timedelta(minutes=10),
    send_batch=send_email_batch,
)


def deliver_emails(runtime: Runtime) -> None:
    drain_outbox(runtime, EMAIL_CHANNEL)
