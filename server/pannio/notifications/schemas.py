from datetime import datetime
from uuid import UUID

from pydantic import Field

from pannio.core.i18n import Language, render_text
from pannio.core.schemas import ApiModel
from pannio.notifications.models import DevicePlatform, Notification

MAX_UNREAD_COUNT = 100


class NotificationTarget(ApiModel):
    """What the app needs to open the right screen. It is also the data of a push."""

    id: UUID
    kind: str
    job_id: UUID | None
    workshop_id: UUID | None
    application_id: UUID | None
    vehicle_id: UUID | None


class NotificationResponse(NotificationTarget):
    title: str
    body: str
    created_at: datetime
    read_at: datetime | None


class UnreadCountResponse(ApiModel):
    count: int = Field(description=f"Counting stops at {MAX_UNREAD_COUNT}.")


class MarkReadRequest(ApiModel):
    """Each given field narrows the selection. An empty body selects the whole inbox."""

    id: UUID | None = None
    job_id: UUID | None = None


class PushTokenRequest(ApiModel):
    device_token: str = Field(min_length=1, max_length=1024, pattern=r"^[!-~]+$")
    platform: DevicePlatform


def render_notification(notification: Notification, language: Language) -> tuple[str, str]:
    """Return the title and the body."""
    key = f"notification.{notification.kind}"
    return (
        render_text(f"{key}.title", language, **notification.params),
        render_text(f"{key}.body", language, **notification.params),
    )


def build_notification_response(
    notification: Notification, language: Language
) -> NotificationResponse:
    title, body = render_notification(notification, language)
    return NotificationResponse(
        **dict(NotificationTarget.model_validate(notification)),
        title=title,
        body=body,
        created_at=notification.created_at,
        read_at=notification.read_at,
    )
