from uuid import uuid4

import pytest
from sqlalchemy import update

from pannio.workshops.models import Workshop
from tests.support.client import read_json
from tests.support.jobs import create_job_with_status


def get_profile(client, workshop_id):
    return client.get(f"/workshops/{workshop_id}")


@pytest.mark.parametrize("status", ["pending", "rejected", "suspended"])
def test_unapproved_workshop_has_no_profile(driver_client, create_workshop, status):
    assert get_profile(driver_client, create_workshop(status=status).workshop_id).status_code == 404


def test_unknown_workshop_has_no_profile(driver_client):
    assert get_profile(driver_client, uuid4()).status_code == 404


def test_expired_approval_hides_profile_before_worker_runs(
    driver_client, workshop_client, engine, clock
):
    with engine.begin() as connection:
        connection.execute(update(Workshop).values(approval_expires_at=clock.now))

    assert get_profile(driver_client, workshop_client.workshop_id).status_code == 404


def test_unavailable_workshop_keeps_its_profile(driver_client, create_workshop):
    assert get_profile(driver_client, create_workshop(available=False).workshop_id).is_success


def test_profile_lists_certificates_without_files(driver_client, workshop_client):
    profile = read_json(get_profile(driver_client, workshop_client.workshop_id))

    field_names = {name for certificate in profile["certificates"] for name in certificate}
    assert field_names == {"id", "kind", "title", "issuedOn", "expiresOn"}


def test_profile_counts_only_approved_mechanics(driver_client, workshop_client, create_workshop):
    create_workshop(workshop_id=workshop_client.workshop_id)
    create_workshop(workshop_id=workshop_client.workshop_id, status="pending")

    assert read_json(get_profile(driver_client, workshop_client.workshop_id))["mechanicCount"] == 2


def test_profile_counts_only_completed_jobs(driver_client, workshop_client):
    create_job_with_status(driver_client, workshop_client, "completed")
    create_job_with_status(driver_client, workshop_client, "booked")

    profile = read_json(get_profile(driver_client, workshop_client.workshop_id))

    assert profile["completedJobCount"] == 1


def test_share_url_uses_public_url(driver_client, workshop_client):
    profile = read_json(get_profile(driver_client, workshop_client.workshop_id))

    assert profile["shareUrl"] == f"http://localhost:8000/workshop/{workshop_client.workshop_id}"
