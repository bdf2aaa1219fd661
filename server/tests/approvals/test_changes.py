import pytest

from tests.support.applications import (
    approve_application,
    build_certificate,
    create_renewal,
    get_approval,
    get_case,
    get_workshop_case,
    reject_application,
    resubmit_application,
)
from tests.support.client import read_json
from tests.support.jobs import SERVICE_FIELDS, build_position, create_job, get_job


def get_profile(driver_client, workshop_client):
    return read_json(driver_client.get(f"/workshops/{workshop_client.workshop_id}"))


@pytest.fixture
def renaming_id(workshop_client):
    return read_json(resubmit_application(workshop_client, name="Spreetal GmbH"))["id"]


@pytest.mark.usefixtures("renaming_id")
def test_approved_values_stay_live_while_a_change_is_pending(workshop_client, driver_client):
    profile = get_profile(driver_client, workshop_client)

    assert (profile["name"], len(profile["certificates"])) == ("Kfz-Service Spreetal", 4)


def test_approved_change_goes_live(workshop_client, reviewer_client, driver_client, renaming_id):
    approve_application(reviewer_client, renaming_id)

    assert get_profile(driver_client, workshop_client)["name"] == "Spreetal GmbH"


def test_rejected_change_keeps_the_approval(
    workshop_client, reviewer_client, driver_client, renaming_id
):
    read_json(reject_application(reviewer_client, renaming_id))

    assert get_profile(driver_client, workshop_client)["name"] == "Kfz-Service Spreetal"


def test_change_keeps_a_radius_that_was_set_during_its_review(
    workshop_client, reviewer_client, renaming_id
):
    workshop_client.patch("/me/workshop", json={"radiusKm": 7}).raise_for_status()

    approve_application(reviewer_client, renaming_id)

    assert get_workshop_case(reviewer_client, workshop_client.workshop_id)["radiusKm"] == 7


def test_case_states_how_far_the_pin_moved(workshop_client, reviewer_client):
    application = read_json(resubmit_application(workshop_client, **build_position(km_north=3)))

    case = get_case(reviewer_client, application["id"])
    assert case["previousPinDistanceKm"] == pytest.approx(3, abs=0.01)


def test_change_without_a_difference_is_refused(workshop_client):
    assert resubmit_application(workshop_client).json()["code"] == "application_unchanged"


def test_added_service_requires_its_certificate(create_workshop):
    response = resubmit_application(create_workshop(services=["tyres"]), services=["brakes"])

    assert response.json()["fields"] == {"certificates.trade_register": "required"}


def test_added_service_brings_its_open_requests(create_workshop, reviewer_client, driver_client):
    client = create_workshop(services=["tyres"])
    job_id = create_job(driver_client, **SERVICE_FIELDS)
    entry = build_certificate(client, "trade_register")
    application = read_json(resubmit_application(client, entry, services=["tyres", "brakes"]))

    approve_application(reviewer_client, application["id"])

    assert get_job(client, job_id)["category"] == "brakes"


def test_renewal_replaces_the_certificate_in_force(expiring_client, reviewer_client):
    approve_application(reviewer_client, create_renewal(expiring_client))

    expiry_dates = [item["expiresOn"] for item in get_approval(expiring_client)["certificates"]]
    assert expiry_dates == [None, "2030-12-31", None, None]
