from uuid import uuid4

from tests.support.client import read_json
from tests.support.jobs import create_job_with_status


def get_profile(client, workshop_id):
    return client.get(f"/workshops/{workshop_id}")


def test_unknown_workshop_has_no_profile(driver_client):
    assert get_profile(driver_client, uuid4()).status_code == 404


def test_unavailable_workshop_keeps_its_profile(driver_client, create_workshop):
    assert get_profile(driver_client, create_workshop(available=False).workshop_id).is_success


def test_profile_lists_certificates_without_files(driver_client, workshop_client):
    profile = read_json(get_profile(driver_client, workshop_client.workshop_id))

    field_names = {name for certificate in profile["certificates"] for name in certificate}
    assert field_names == {"id", "kind", "title", "issuedOn", "expiresOn"}


def test_profile_counts_only_approved_mechanics(driver_client, workshop_client, create_employee):
    create_employee()
    create_employee(status="pending")

    assert read_json(get_profile(driver_client, workshop_client.workshop_id))["mechanicCount"] == 2


def test_profile_counts_only_completed_jobs(driver_client, workshop_client):
    create_job_with_status(driver_client, workshop_client, "completed")
    create_job_with_status(driver_client, workshop_client, "booked")

    profile = read_json(get_profile(driver_client, workshop_client.workshop_id))

    assert profile["completedJobCount"] == 1


def test_share_url_uses_public_url(driver_client, workshop_client):
    profile = read_json(get_profile(driver_client, workshop_client.workshop_id))

    assert profile["shareUrl"] == f"http://localhost:8000/workshop/{workshop_client.workshop_id}"
