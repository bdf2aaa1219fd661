from datetime import datetime, timedelta

import pytest

from tests.support.clock import START_TIME
from tests.support.jobs import (
    SERVICE_FIELDS,
    accept_offer,
    create_job,
    create_offer,
    get_job,
    get_offer_status,
    submit_offer,
)


@pytest.fixture
def service_job_id(driver_client, workshop_client):
    return create_job(driver_client, **SERVICE_FIELDS)


def test_total_is_parts_plus_labour(workshop_client, job_id):
    offer = create_offer(workshop_client, job_id, partsCents=4990, labourCents=6000)

    assert offer["totalCents"] == 10_990


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"partsCents": 0, "labourCents": 0}, {"labourCents": "too_small"}),
        ({"partsCents": -1}, {"partsCents": "too_small"}),
        ({"partsCents": 49.9}, {"partsCents": "invalid"}),
        ({"partsCents": 5_000_000}, {"labourCents": "too_large"}),
        ({"etaMin": True}, {"etaMin": "invalid"}),
        ({"etaMin": None}, {"etaMin": "required"}),
    ],
)
def test_invalid_offer_names_its_field(workshop_client, job_id, overrides, expected_fields):
    assert submit_offer(workshop_client, job_id, **overrides).json()["fields"] == expected_fields


def test_slot_must_be_in_the_future(workshop_client, service_job_id):
    response = submit_offer(workshop_client, service_job_id, slot_start=START_TIME)

    assert response.json()["fields"] == {"slotStart": "in_past"}


@pytest.mark.parametrize(
    "terms", [{"partsCents": 0}, {"labourCents": 10_000}, {"etaMin": 30}, {"note": "With towing"}]
)
def test_new_terms_supersede_the_open_offer(
    driver_client, workshop_client, job_id, open_offer, terms
):
    create_offer(workshop_client, job_id, **terms)

    assert get_offer_status(driver_client, open_offer) == "superseded"


def test_workshop_withdraws_its_offer(driver_client, workshop_client, open_offer):
    workshop_client.post(f"/offers/{open_offer['id']}/withdraw")

    assert get_offer_status(driver_client, open_offer) == "withdrawn"


def test_accepted_offer_cannot_be_withdrawn(driver_client, workshop_client, open_offer):
    accept_offer(driver_client, open_offer)

    response = workshop_client.post(f"/offers/{open_offer['id']}/withdraw")

    assert response.json()["code"] == "offer_not_open"


def test_emergency_offer_ends_with_its_request(driver_client, workshop_client, job_id, clock):
    clock.advance_time(minutes=50)

    offer = create_offer(workshop_client, job_id)

    assert offer["expiresAt"] == get_job(driver_client, job_id)["expiresAt"]


@pytest.mark.parametrize(("slot_hours", "expected_hours"), [(100, 48), (5, 5)])
def test_service_offer_ends_after_48_hours_or_at_its_slot(
    workshop_client, service_job_id, slot_hours, expected_hours
):
    slot_start = START_TIME + timedelta(hours=slot_hours)

    offer = create_offer(workshop_client, service_job_id, slot_start=slot_start)

    expires_at = datetime.fromisoformat(offer["expiresAt"]).replace(microsecond=0)
    assert expires_at == START_TIME + timedelta(hours=expected_hours)
