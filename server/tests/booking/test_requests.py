from datetime import timedelta

import pytest

from tests.support.client import read_json
from tests.support.clock import START_TIME
from tests.support.database import record_statements
from tests.support.jobs import SERVICE_FIELDS, create_job, get_job, request_job
from tests.support.media import upload_photo
from tests.support.vehicles import create_vehicle


def test_emergency_uses_default_vehicle(driver_client, job_id):
    assert get_job(driver_client, job_id)["vehicle"]["plate"] == "B KM 2041"


def test_request_uses_the_named_vehicle(driver_client):
    vehicle = read_json(create_vehicle(driver_client))

    job_id = create_job(driver_client, vehicleId=vehicle["id"])

    assert get_job(driver_client, job_id)["vehicle"]["plate"] == vehicle["plate"]


def test_request_attaches_its_photos(driver_client):
    photo_id = upload_photo(driver_client)["id"]

    job_id = create_job(driver_client, mediaIds=[photo_id])

    assert [media["id"] for media in get_job(driver_client, job_id)["media"]] == [photo_id]


@pytest.mark.usefixtures("workshop_client")
def test_emergency_takes_six_statements(database, driver_client):
    with record_statements(database) as statements:
        create_job(driver_client)

    assert len(statements) == 6


def test_request_is_refused_after_a_logout(driver_client):
    driver_client.post("/auth/logout").raise_for_status()

    assert request_job(driver_client).status_code == 401


def test_request_needs_a_vehicle(create_driver):
    assert request_job(create_driver(has_vehicle=False)).json()["code"] == "vehicle_required"


def test_request_cannot_name_another_drivers_vehicle(driver_client, create_driver):
    assert request_job(driver_client, vehicleId=create_driver().vehicle_id).status_code == 404


def test_second_emergency_returns_the_ongoing_one(driver_client, job_id):
    assert create_job(driver_client) == job_id


def test_timed_out_emergency_does_not_block_a_new_one(driver_client, job_id, clock):
    clock.advance_time(minutes=60)

    assert create_job(driver_client) != job_id


def test_retry_returns_the_same_service_job(driver_client):
    job_id = create_job(driver_client, **SERVICE_FIELDS, idempotencyKey="key")

    assert create_job(driver_client, **SERVICE_FIELDS, idempotencyKey="key") == job_id


def test_request_can_mark_its_position_as_approximate(driver_client):
    job_id = create_job(driver_client, isPositionApproximate=True)

    assert get_job(driver_client, job_id)["isPositionApproximate"] is True


def test_postcode_marks_position_as_approximate(driver_client):
    job_id = create_job(driver_client, lat=None, lng=None, postcode="10115")

    assert get_job(driver_client, job_id)["isPositionApproximate"] is True


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"category": None}, {"category": "required"}),
        ({"category": "battery"}, {"category": "invalid"}),
        ({"windowStart": None}, {"windowStart": "required"}),
        ({"windowEnd": "2027-01-20T10:00:00"}, {"windowEnd": "invalid"}),
        ({"windowEnd": "2027-01-01T10:00:00Z"}, {"windowEnd": "before_start"}),
        (
            {"windowEnd": (START_TIME + timedelta(days=181)).isoformat()},
            {"windowEnd": "too_far_ahead"},
        ),
        ({"lat": None}, {"postcode": "required"}),
        ({"description": "x" * 1001}, {"description": "too_long"}),
    ],
)
def test_invalid_service_request_names_its_field(driver_client, overrides, expected_fields):
    response = request_job(driver_client, **SERVICE_FIELDS | overrides)

    assert response.json()["fields"] == expected_fields


@pytest.mark.parametrize("payment_service", [None])
def test_request_is_refused_without_payment_service(driver_client):
    assert request_job(driver_client).json()["code"] == "payments_unavailable"


def test_added_note_keeps_the_problem(driver_client, workshop_client, job_id):
    driver_client.patch(f"/jobs/{job_id}", json={"category": "battery"})

    driver_client.patch(f"/jobs/{job_id}", json={"description": "It only clicks."})

    job = get_job(workshop_client, job_id)
    assert (job["category"], job["description"]) == ("battery", "It only clicks.")


def test_update_replaces_attached_photos(driver_client, workshop_client, job_id):
    first_id, second_id = (upload_photo(driver_client)["id"] for _ in range(2))
    driver_client.patch(f"/jobs/{job_id}", json={"mediaIds": [first_id, second_id]})

    driver_client.patch(f"/jobs/{job_id}", json={"mediaIds": [second_id]})

    assert [media["id"] for media in get_job(workshop_client, job_id)["media"]] == [second_id]
