"""Requests that open, answer and resolve a dispute."""

from tests.support.client import read_json
from tests.support.jobs import create_job_with_status

DRIVER_STATEMENT = "The rear pads were in the offer but were not changed."
WORKSHOP_STATEMENT = "The rear pads were still good, so we left them."
DECISION_REASON = "The photos show the old rear pads."


def open_dispute(driver_client, job_id, **overrides):
    body = {"reason": "work_incomplete", "driverStatement": DRIVER_STATEMENT}
    return driver_client.post(f"/jobs/{job_id}/dispute", json=body | overrides)


def create_dispute(driver_client, workshop_client, job_status="in_progress"):
    """Return an open dispute about a new €100 emergency that was in `job_status`."""
    job_id = create_job_with_status(driver_client, workshop_client, job_status)
    return read_json(open_dispute(driver_client, job_id))


def add_statement(client, job_id, statement=WORKSHOP_STATEMENT):
    return client.post(f"/jobs/{job_id}/dispute/statement", json={"statement": statement})


def resolve_dispute(reviewer_client, dispute, outcome="release", **overrides):
    """A partial refund also needs `refundCents`."""
    body = {"outcome": outcome, "reason": DECISION_REASON}
    return reviewer_client.post(f"/disputes/{dispute['id']}/resolve", json=body | overrides)


def get_dispute(client, job_id):
    return read_json(client.get(f"/jobs/{job_id}/dispute"))
