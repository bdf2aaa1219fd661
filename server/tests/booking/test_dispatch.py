import pytest

from tests.support.client import read_json
from tests.support.jobs import (
    SERVICE_FIELDS,
    build_position,
    create_job,
    get_job,
    get_offer_status,
    list_request_ids,
)
from tests.support.notifications import list_notifications


def set_availability(workshop_client, available):
    read_json(workshop_client.put("/me/workshop/availability", json={"available": available}))


@pytest.mark.parametrize(
    ("job_fields", "distance_km", "workshop_radius_km", "expected_count"),
    [
        ({}, 14.9, 50, 1),
        ({}, 15.1, 50, 0),
        ({}, 9.9, 10, 1),
        ({}, 10.1, 10, 0),
        (SERVICE_FIELDS, 24.9, 50, 1),
        (SERVICE_FIELDS, 25.1, 50, 0),
    ],
)
def test_reach_is_the_smaller_of_both_radii(
    driver_client, create_workshop, job_fields, distance_km, workshop_radius_km, expected_count
):
    create_workshop(**build_position(distance_km), radius_km=workshop_radius_km)

    job_id = create_job(driver_client, **job_fields)

    assert get_job(driver_client, job_id)["notifiedWorkshopCount"] == expected_count


def test_reach_includes_workshop_at_eastern_edge(driver_client, create_workshop):
    workshop_client = create_workshop(lat=52.52, lng=13.625)

    job_id = create_job(driver_client)

    assert list_request_ids(workshop_client) == [job_id]


def test_reach_excludes_corner_of_bounding_box(driver_client, create_workshop):
    workshop_client = create_workshop(lat=52.64, lng=13.6)

    create_job(driver_client)

    assert list_request_ids(workshop_client) == []


def test_unavailable_workshop_receives_no_request(driver_client, create_workshop):
    workshop_client = create_workshop(available=False)

    create_job(driver_client)

    assert list_request_ids(workshop_client) == []


@pytest.mark.parametrize(
    ("job_fields", "expected_count"),
    [
        (SERVICE_FIELDS | {"category": "brakes"}, 0),
        (SERVICE_FIELDS | {"category": "tyres"}, 1),
        (SERVICE_FIELDS | {"category": "other"}, 1),
        ({"category": "battery"}, 1),
    ],
)
def test_only_service_category_filters_workshops(
    driver_client, create_workshop, job_fields, expected_count
):
    workshop_client = create_workshop(services=["tyres"])

    create_job(driver_client, **job_fields)

    assert len(list_request_ids(workshop_client)) == expected_count


def test_workshop_that_becomes_available_receives_open_request(driver_client, create_workshop):
    workshop_client = create_workshop(available=False)
    job_id = create_job(driver_client)

    set_availability(workshop_client, True)

    assert list_request_ids(workshop_client) == [job_id]


def test_becoming_available_notifies_of_each_open_request(driver_client, create_workshop):
    workshop_client = create_workshop(available=False)
    expected_kinds = {
        create_job(driver_client): "emergency_requested",
        create_job(driver_client, **SERVICE_FIELDS): "service_requested",
        create_job(driver_client, **SERVICE_FIELDS): "service_requested",
    }

    set_availability(workshop_client, True)

    entries = list_notifications(workshop_client)
    assert {entry["jobId"]: entry["kind"] for entry in entries} == expected_kinds


def test_toggling_availability_notifies_only_once(workshop_client, job_id):
    set_availability(workshop_client, False)

    set_availability(workshop_client, True)

    assert len(list_notifications(workshop_client)) == 1


def test_redispatch_reaches_workshop_that_first_dispatch_missed(
    job_id, create_workshop, run_worker_after
):
    late_workshop_client = create_workshop()

    run_worker_after(seconds=3)

    assert list_request_ids(late_workshop_client) == [job_id]


def test_widening_reaches_workshops_within_40_km(driver_client, create_workshop):
    workshop_client = create_workshop(**build_position(39.9), radius_km=50)
    job_id = create_job(driver_client)

    driver_client.post(f"/jobs/{job_id}/widen-radius")

    assert list_request_ids(workshop_client) == [job_id]


def test_radius_widens_only_once(driver_client, job_id):
    read_json(driver_client.post(f"/jobs/{job_id}/widen-radius"))

    response = driver_client.post(f"/jobs/{job_id}/widen-radius")

    assert response.json()["code"] == "action_not_allowed"


def test_widening_is_suggested_after_15_minutes(driver_client, job_id):
    assert get_job(driver_client, job_id)["suggestWideningAt"].startswith("2027-01-12T09:15")


def test_widening_is_suggested_at_once_without_recipients(driver_client):
    job = get_job(driver_client, create_job(driver_client))

    assert job["suggestWideningAt"] == job["createdAt"]


def test_corrected_position_reaches_new_workshop(driver_client, create_workshop):
    workshop_client = create_workshop(**build_position(30))
    job_id = create_job(driver_client)

    driver_client.patch(f"/jobs/{job_id}", json=build_position(25))

    assert list_request_ids(workshop_client) == [job_id]


def test_corrected_position_expires_offer_that_is_out_of_reach(driver_client, job_id, open_offer):
    driver_client.patch(f"/jobs/{job_id}", json=build_position(25))

    assert get_offer_status(driver_client, open_offer) == "expired"
