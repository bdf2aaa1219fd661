from uuid import UUID, uuid4

from pannio.notifications.service import notify
from tests.support.client import read_json


def list_notifications(client):
    """Return the inbox, newest first."""
    return read_json(client.get("/notifications", params={"limit": 100}))["items"]


def list_notification_kinds(client):
    return [notification["kind"] for notification in list_notifications(client)]


def get_unread_count(client):
    return read_json(client.get("/notifications/unread-count"))["count"]


def register_device(client, device_token=None):
    """Register a push token for the client's login and return it."""
    body = {"deviceToken": device_token or uuid4().hex, "platform": "ios"}
    client.put("/me/push-token", json=body).raise_for_status()
    return body["deviceToken"]


def create_notification(runtime, client, kind="emergency_requested", **options):
    now = runtime.providers.clock.get_current_time()
    with runtime.database.create_session.begin() as session:
        notify(session, [UUID(client.user_id)], kind, now, **options)
