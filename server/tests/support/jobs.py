"""Requests that take a job through its statuses."""

from datetime import timedelta
from uuid import uuid4

from dev.fakes.payments import APPROVED_CARD_TOKEN
from tests.support.client import list_item_ids, read_json
from tests.support.clock import START_TIME
from tests.support.media import upload_photo

# The position of a workshop that `create_workshop` places without options.
BERLIN = {"lat": 52.52, "lng": 13.405}
KM_PER_DEGREE_OF_LATITUDE = 111.195
SERVICE_FIELDS = {
    "type": "service",
    "category": "brakes",
    "description": "The brakes squeal.",
    "windowStart": START_TIME.isoformat(),
    "windowEnd": (START_TIME + timedelta(days=7)).isoformat(),
}


def build_position(km_north):
    return BERLIN | {"lat": BERLIN["lat"] + km_north / KM_PER_DEGREE_OF_LATITUDE}


def request_job(driver_client, **overrides):
    body = {"idempotencyKey": str(uuid4()), "type": "emergency", **BERLIN}
    return driver_client.post("/jobs", json=body | overrides)


def create_job(driver_client, **overrides):
    """Return the id of a new emergency, or of a service job with `**SERVICE_FIELDS`."""
    return read_json(request_job(driver_client, **overrides))["id"]


def submit_offer(workshop_client, job_id, slot_start=None, **overrides):
    timing = {"slotStart": slot_start.isoformat()} if slot_start else {"etaMin": 15}
    body = {"partsCents": 4000, "labourCents": 6000, **timing}
    return workshop_client.post(f"/jobs/{job_id}/offers", json=body | overrides)


def create_offer(workshop_client, job_id, **options):
    return read_json(submit_offer(workshop_client, job_id, **options))


def accept_offer(driver_client, offer, card_token=APPROVED_CARD_TOKEN):
    body = {"cardToken": card_token, "amountCents": offer["totalCents"]}
    return driver_client.post(f"/offers/{offer['id']}/accept", json=body)


def cancel_job(client, job_id, reason=""):
    return client.post(f"/jobs/{job_id}/cancel", json={"reason": reason})


def create_booked_job(driver_client, workshop_client, slot_start=None):
    """Return the id of a booked emergency, or of a service job if `slot_start` is given."""
    job_fields = SERVICE_FIELDS | {"windowEnd": slot_start.isoformat()} if slot_start else {}
    job_id = create_job(driver_client, **job_fields)
    offer = create_offer(workshop_client, job_id, slot_start=slot_start)
    read_json(accept_offer(driver_client, offer))
    return job_id


def create_job_with_status(driver_client, workshop_client, status):
    """Return the id of an emergency in `status`, which is from `booked` to `completed`."""
    job_id = create_booked_job(driver_client, workshop_client)
    advance_booked_job(driver_client, workshop_client, job_id, status)
    return job_id


def advance_booked_job(driver_client, workshop_client, job_id, status):
    step = ["booked", "en_route", "in_progress", "completed_pending", "completed"].index(status)
    if step >= 1:
        read_json(workshop_client.post(f"/jobs/{job_id}/start-driving"))
    if step >= 2:
        read_json(workshop_client.post(f"/jobs/{job_id}/start-work"))
    if step >= 3:
        body = {"mediaIds": [upload_photo(workshop_client)["id"]], "note": "Replaced the terminal."}
        read_json(workshop_client.post(f"/jobs/{job_id}/mark-done", json=body))
    if step >= 4:
        read_json(driver_client.post(f"/jobs/{job_id}/confirm-completion"))


def get_job(client, job_id):
    return read_json(client.get(f"/jobs/{job_id}"))


def get_offer_status(client, offer):
    statuses = {item["id"]: item["status"] for item in get_job(client, offer["jobId"])["offers"]}
    return statuses[offer["id"]]


def list_request_ids(workshop_client):
    return list_item_ids(workshop_client, "/requests")


def list_map_workshop_ids(client):
    return list_item_ids(client, "/workshops", **BERLIN)
