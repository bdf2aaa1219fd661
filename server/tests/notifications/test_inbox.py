from uuid import uuid4

from pannio.notifications.schemas import MAX_UNREAD_COUNT
from tests.support.client import read_json
from tests.support.notifications import (
    create_notification,
    get_unread_count,
    list_notification_kinds,
    list_notifications,
)


def list_unread_kinds(client):
    return [entry["kind"] for entry in list_notifications(client) if entry["readAt"] is None]


def test_inbox_pages_from_newest_to_oldest(runtime, workshop_client):
    create_notification(runtime, workshop_client, "emergency_requested")
    create_notification(runtime, workshop_client, "service_requested")
    first_page = read_json(workshop_client.get("/notifications", params={"limit": 1}))

    params = {"cursor": first_page["nextCursor"]}
    second_page = read_json(workshop_client.get("/notifications", params=params))

    kinds = [entry["kind"] for entry in first_page["items"] + second_page["items"]]
    assert kinds == ["service_requested", "emergency_requested"]


def test_entry_is_rendered_in_the_current_language(runtime, driver_client):
    create_notification(runtime, driver_client, "emergency_requested")

    read_json(driver_client.patch("/me", json={"language": "de"}))

    assert list_notifications(driver_client)[0]["title"] == "Panne in Ihrer Nähe"


def test_inbox_excludes_entries_of_other_users(runtime, driver_client, workshop_client):
    create_notification(runtime, workshop_client)

    assert list_notifications(driver_client) == []


def test_unread_count_stops_at_its_limit(runtime, driver_client):
    for _ in range(MAX_UNREAD_COUNT + 1):
        create_notification(runtime, driver_client)

    assert get_unread_count(driver_client) == MAX_UNREAD_COUNT


def test_mark_read_by_id_leaves_other_entries_unread(runtime, driver_client):
    create_notification(runtime, driver_client, "emergency_requested")
    create_notification(runtime, driver_client, "service_requested")
    newest_id = list_notifications(driver_client)[0]["id"]

    driver_client.post("/notifications/mark-read", json={"id": newest_id})

    assert list_unread_kinds(driver_client) == ["emergency_requested"]


def test_mark_read_by_job_leaves_other_jobs_unread(runtime, driver_client):
    job_id = uuid4()
    create_notification(runtime, driver_client, "emergency_requested", job_id=job_id)
    create_notification(runtime, driver_client, "service_requested", job_id=uuid4())

    driver_client.post("/notifications/mark-read", json={"jobId": str(job_id)})

    assert list_unread_kinds(driver_client) == ["service_requested"]


def test_mark_read_without_selection_clears_the_count(runtime, driver_client):
    create_notification(runtime, driver_client)
    create_notification(runtime, driver_client)

    driver_client.post("/notifications/mark-read", json={})

    assert get_unread_count(driver_client) == 0


def test_other_user_cannot_mark_an_entry_read(runtime, driver_client, workshop_client):
    create_notification(runtime, workshop_client)
    [entry] = list_notifications(workshop_client)

    driver_client.post("/notifications/mark-read", json={"id": entry["id"]})

    assert get_unread_count(workshop_client) == 1


def test_entries_are_deleted_after_90_days(runtime, clock, driver_client, run_worker_after):
    create_notification(runtime, driver_client, "emergency_requested")
    clock.advance_time(days=1)
    create_notification(runtime, driver_client, "service_requested")

    run_worker_after(days=89)

    assert list_notification_kinds(driver_client) == ["service_requested"]
