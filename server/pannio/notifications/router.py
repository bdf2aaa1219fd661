from fastapi import APIRouter
from sqlalchemy import select

from pannio.accounts.dependencies import CurrentLogin, CurrentUser
from pannio.core.dependencies import CurrentTime, DatabaseSession
from pannio.core.pagination import Page, RequestedPage, fetch_page
from pannio.notifications.inbox import count_unread_notifications, mark_inbox_entries_read
from pannio.notifications.models import Notification
from pannio.notifications.push_tokens import replace_push_token
from pannio.notifications.schemas import (
    MarkReadRequest,
    NotificationResponse,
    PushTokenRequest,
    UnreadCountResponse,
    build_notification_response,
)

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
def list_notifications(
    user: CurrentUser, page: RequestedPage, session: DatabaseSession
) -> Page[NotificationResponse]:
    statement = select(Notification).where(Notification.user_id == user.id)
    rows, cursor = fetch_page(session, statement, Notification.created_at, page, descending=True)
    items = [build_notification_response(row, user.language) for row in rows]
    return Page(items=items, next_cursor=cursor)


@router.get("/notifications/unread-count")
def get_unread_notification_count(
    user: CurrentUser, session: DatabaseSession
) -> UnreadCountResponse:
    return UnreadCountResponse(count=count_unread_notifications(session, user.id))


@router.post("/notifications/mark-read", status_code=204)
def mark_notifications_read(
    body: MarkReadRequest, user: CurrentUser, session: DatabaseSession, now: CurrentTime
) -> None:
    column_values = body.model_dump(by_alias=False, exclude_none=True)
    mark_inbox_entries_read(session, [user.id], now, **column_values)
    session.commit()


@router.put("/me/push-token", status_code=204)
def register_push_token(
    body: PushTokenRequest, login: CurrentLogin, session: DatabaseSession
) -> None:
    replace_push_token(session, login.id, body)
    session.commit()
