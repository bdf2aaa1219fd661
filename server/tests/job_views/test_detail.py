import pytest

from tests.support.client import read_json
from tests.support.jobs import (
    SERVICE_FIELDS,
    accept_offer,
    build_position,
    create_booked_job,
    create_job,
    create_job_with_status,
    create_offer,
    get_job,
)
from tests.support.media import upload_photo


def get_private_fields(client, job_id):
    job = get_job(client, job_id)
    return [job["driverName"], job["vehicle"]["plate"], job["lat"], job["lng"]]


@pytest.fixture
def losing_client(create_workshop):
    return create_workshop()


@pytest.fixture
def lost_job_id(driver_client, workshop_client, losing_client):
    job_id = create_job(driver_client)
    create_offer(losing_client, job_id, labourCents=9000)
    read_json(accept_offer(driver_client, create_offer(workshop_client, job_id)))
    return job_id


def test_request_hides_name_plate_and_position(driver_client, workshop_client):
    assert get_private_fields(workshop_client, create_job(driver_client)) == [None] * 4


def test_request_shows_distance_in_whole_kilometres(driver_client, workshop_client):
    job_id = create_job(driver_client, **build_position(2.4))

    assert get_job(workshop_client, job_id)["distanceKm"] == 2


def test_service_request_hides_its_expiry_from_workshops(driver_client, workshop_client):
    job_id = create_job(driver_client, **SERVICE_FIELDS)

    assert get_job(workshop_client, job_id)["expiresAt"] is None


def test_own_offer_reveals_no_exact_distance(driver_client, workshop_client):
    assert create_offer(workshop_client, create_job(driver_client))["distanceKm"] is None


def test_booked_workshop_sees_name_plate_and_position(driver_client, workshop_client):
    job_id = create_booked_job(driver_client, workshop_client)

    private_fields = get_private_fields(workshop_client, job_id)

    assert private_fields == ["Lena Krüger", "B KM 2041", 52.52, 13.405]


def test_request_hides_ids_of_driver_and_vehicle(workshop_client, job_id):
    job = get_job(workshop_client, job_id)

    assert (job["driverId"], job["vehicleId"]) == (None, None)


def test_driver_sees_ids_of_driver_and_vehicle(driver_client, job_id):
    job = get_job(driver_client, job_id)

    assert (job["driverId"], job["vehicleId"]) == (driver_client.user_id, driver_client.vehicle_id)


def test_driver_gets_phone_number_of_booked_workshop(driver_client, create_workshop):
    job_id = create_booked_job(driver_client, create_workshop(phone="+49301234567"))

    assert get_job(driver_client, job_id)["workshop"]["phone"] == "+49301234567"


def test_completion_photo_has_its_job_and_upload_time(driver_client, workshop_client, clock):
    job_id = create_job_with_status(driver_client, workshop_client, "in_progress")
    clock.advance_time(minutes=10)
    body = {"mediaIds": [upload_photo(workshop_client)["id"]]}
    clock.advance_time(minutes=5)

    read_json(workshop_client.post(f"/jobs/{job_id}/mark-done", json=body))

    [photo] = get_job(driver_client, job_id)["completionPhotos"]
    assert (photo["jobId"], photo["takenAt"][:16]) == (job_id, "2027-01-12T09:10")


def test_workshop_loses_position_when_job_ends(driver_client, workshop_client):
    job_id = create_job_with_status(driver_client, workshop_client, "completed")

    assert get_job(workshop_client, job_id)["lat"] is None


def test_losing_workshop_sees_no_private_field(losing_client, lost_job_id):
    assert get_private_fields(losing_client, lost_job_id) == [None] * 4


def test_losing_workshop_sees_only_its_own_price(losing_client, lost_job_id):
    job = get_job(losing_client, lost_job_id)

    assert ([offer["totalCents"] for offer in job["offers"]], job["payment"]) == ([13_000], None)


def test_losing_workshop_has_no_allowed_action(losing_client, lost_job_id):
    assert get_job(losing_client, lost_job_id)["allowedActions"] == []
