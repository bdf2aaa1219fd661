from datetime import datetime, timedelta

import pytest

from pannio.job_views import lists
from tests.support.client import list_item_ids, read_json
from tests.support.clock import START_TIME
from tests.support.jobs import (
    SERVICE_FIELDS,
    create_booked_job,
    create_job,
    create_job_with_status,
    list_request_ids,
)


def test_jobs_are_split_into_active_and_past(driver_client, workshop_client):
    past_job_id = create_job_with_status(driver_client, workshop_client, "completed")
    active_job_id = create_booked_job(driver_client, workshop_client)

    groups = [list_item_ids(driver_client, "/jobs", group=group) for group in ("active", "past")]

    assert groups == [[active_job_id], [past_job_id]]


@pytest.mark.parametrize(
    ("status", "expected_count"), [("booked", 1), ("in_progress", 1), ("completed_pending", 0)]
)
def test_emergency_is_running_until_marked_done(
    driver_client, workshop_client, status, expected_count
):
    create_job_with_status(driver_client, workshop_client, status)

    assert len(list_item_ids(workshop_client, "/jobs", group="running")) == expected_count


def test_service_job_is_running_only_during_the_drive(driver_client, workshop_client):
    slot_start = START_TIME + timedelta(days=2)
    create_booked_job(driver_client, workshop_client, slot_start)
    job_id = create_booked_job(driver_client, workshop_client, slot_start)

    workshop_client.post(f"/jobs/{job_id}/start-driving")

    assert list_item_ids(workshop_client, "/jobs", group="running") == [job_id]


def test_job_list_names_assigned_mechanic(driver_client, workshop_client, employee_client):
    job_id = create_booked_job(driver_client, workshop_client)

    employee_client.post(f"/jobs/{job_id}/start-driving")

    assert read_json(workshop_client.get("/jobs"))["items"][0]["mechanicName"] == "Piotr Nowak"


def test_workshop_job_list_holds_only_booked_jobs(driver_client, workshop_client):
    create_job(driver_client, **SERVICE_FIELDS)
    booked_job_id = create_booked_job(driver_client, workshop_client)

    assert list_item_ids(workshop_client, "/jobs") == [booked_job_id]


def test_cursor_continues_with_older_jobs(driver_client):
    job_ids = [create_job(driver_client, **SERVICE_FIELDS) for _ in range(3)]
    cursor = read_json(driver_client.get("/jobs", params={"limit": 2}))["nextCursor"]

    assert list_item_ids(driver_client, "/jobs", cursor=cursor) == [job_ids[0]]


def test_malformed_cursor_is_refused(driver_client):
    response = driver_client.get("/jobs", params={"cursor": "ä"})

    assert response.json()["fields"] == {"cursor": "invalid"}


def test_emergencies_are_listed_before_newer_service_requests(driver_client, workshop_client):
    emergency_id = create_job(driver_client)
    service_job_id = create_job(driver_client, **SERVICE_FIELDS)

    assert list_request_ids(workshop_client) == [emergency_id, service_job_id]


@pytest.mark.parametrize(
    ("now", "start_of_today"),
    [
        pytest.param("2027-01-15T00:30+01:00", "2027-01-15T00:00+01:00", id="00:30 in Berlin"),
        pytest.param("2027-03-28T12:00+02:00", "2027-03-28T00:00+01:00", id="summer time starts"),
        pytest.param("2027-10-31T23:30+01:00", "2027-10-31T00:00+02:00", id="summer time ends"),
    ],
)
def test_appointments_start_at_midnight_in_berlin(
    create_driver, create_workshop, clock, now, start_of_today
):
    midnight = datetime.fromisoformat(start_of_today)
    clock.now = midnight - timedelta(days=2)
    driver_client, workshop_client = create_driver(), create_workshop()
    create_booked_job(driver_client, workshop_client, midnight - timedelta(minutes=1))
    todays_job_id = create_booked_job(driver_client, workshop_client, midnight)

    clock.now = datetime.fromisoformat(now)

    assert list_item_ids(workshop_client, "/appointments") == [todays_job_id]


def test_unfinished_earlier_appointment_stays_in_jobs(driver_client, workshop_client, clock):
    job_id = create_booked_job(driver_client, workshop_client, START_TIME + timedelta(days=1))

    clock.advance_time(days=2)

    assert list_item_ids(workshop_client, "/jobs", group="active") == [job_id]


def test_request_limit_keeps_emergencies(driver_client, workshop_client, monkeypatch):
    monkeypatch.setattr(lists, "MAX_LISTED_REQUESTS", 1)
    emergency_id = create_job(driver_client)
    create_job(driver_client, **SERVICE_FIELDS)

    assert list_request_ids(workshop_client) == [emergency_id]
