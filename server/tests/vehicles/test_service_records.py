from datetime import UTC, datetime

import pytest

from pannio.vehicles import service_records
from tests.support.client import read_json
from tests.support.jobs import create_job_with_status, get_job
from tests.support.vehicles import SERVICE_RECORD, create_document, create_service_record


def build_record_path(record):
    return f"/vehicles/{record['vehicleId']}/service-records/{record['id']}"


def get_history(client, **params):
    return read_json(client.get(f"/vehicles/{client.vehicle_id}/service-records", params=params))


def test_history_pages_from_newest_to_oldest(driver_client):
    for date in ["2025-03-01", "2026-11-20", "2024-06-15"]:
        create_service_record(driver_client, date=date)

    first_page = get_history(driver_client, limit=2)
    second_page = get_history(driver_client, cursor=first_page["nextCursor"])

    dates = [record["date"] for record in first_page["items"] + second_page["items"]]
    assert dates == ["2026-11-20", "2025-03-01", "2024-06-15"]


def test_retry_creates_no_second_record(driver_client):
    for _ in range(2):
        read_json(create_service_record(driver_client, idempotencyKey="key-1"))

    assert len(get_history(driver_client)["items"]) == 1


def test_update_can_clear_amount(driver_client):
    record = read_json(create_service_record(driver_client))

    driver_client.put(build_record_path(record), json=SERVICE_RECORD | {"amountCents": None})

    assert get_history(driver_client)["items"] == [record | {"amountCents": None}]


def test_deleted_record_leaves_history(driver_client):
    driver_client.delete(build_record_path(read_json(create_service_record(driver_client))))

    assert get_history(driver_client)["items"] == []


def test_future_date_is_refused(driver_client):
    response = create_service_record(driver_client, date="2027-01-13")

    assert response.json()["fields"] == {"date": "in_future"}


def test_today_starts_at_midnight_in_berlin(driver_client, clock):
    clock.now = datetime(2027, 1, 12, 23, 30, tzinfo=UTC)

    assert create_service_record(driver_client, date="2027-01-13").is_success


def test_record_count_is_limited(driver_client, monkeypatch):
    monkeypatch.setattr(service_records, "MAX_RECORDS_PER_VEHICLE", 1)
    read_json(create_service_record(driver_client))

    assert create_service_record(driver_client).json()["code"] == "service_record_limit_reached"


def test_record_is_not_reachable_through_another_vehicle(driver_client, create_driver):
    other_driver = create_driver()
    record = read_json(create_service_record(driver_client))

    path = build_record_path(record | {"vehicleId": other_driver.vehicle_id})

    assert other_driver.delete(path).status_code == 404


def test_completed_job_appears_in_history(driver_client, workshop_client):
    job_id = create_job_with_status(driver_client, workshop_client, "completed")

    [record] = get_history(driver_client)["items"]

    assert (record["jobId"], record["amountCents"]) == (job_id, 10_000)


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_record_of_job_cannot_be_changed(driver_client, workshop_client, method):
    create_job_with_status(driver_client, workshop_client, "completed")
    [record] = get_history(driver_client)["items"]

    response = driver_client.send_request(method, build_record_path(record), json=SERVICE_RECORD)

    assert response.status_code == 404


def test_job_stays_readable_after_vehicle_is_deleted(driver_client, workshop_client):
    job_id = create_job_with_status(driver_client, workshop_client, "completed")
    read_json(create_document(driver_client))

    driver_client.delete(f"/vehicles/{driver_client.vehicle_id}").raise_for_status()

    assert get_job(driver_client, job_id)["vehicle"]["plate"] == "B KM 2041"
