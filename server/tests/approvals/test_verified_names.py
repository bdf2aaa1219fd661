from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy.orm import Session

from pannio.accounts.queries import lock_user
from pannio.workshops.queries import lock_workshop
from tests.support.applications import (
    approve_application,
    check_certificates,
    create_renewal,
    list_unchecked_kinds,
    reject_application,
    request_approval,
    resubmit_application,
)
from tests.support.client import read_json
from tests.support.concurrency import wait_for_blocked_statement
from tests.support.jobs import create_job_with_status, get_job

VERIFIED_NAME = "Jonas Weber"
NEW_NAME = "Jonas Lindner"


def rename_user(client, name):
    return read_json(client.patch("/me", json={"name": name}))


def get_name_shown_to_driver(driver_client, mechanic_client):
    job_id = create_job_with_status(driver_client, mechanic_client, "en_route")
    return get_job(driver_client, job_id)["mechanicName"]


@pytest.fixture(params=["create_workshop", "create_employee"], ids=["owner", "employee"])
def renamed_client(request):
    client = request.getfixturevalue(request.param)(name=VERIFIED_NAME)
    rename_user(client, NEW_NAME)
    return client


def test_driver_sees_verified_name_after_renaming(driver_client, renamed_client):
    assert get_name_shown_to_driver(driver_client, renamed_client) == VERIFIED_NAME


def test_job_list_shows_verified_name_after_renaming(driver_client, renamed_client):
    create_job_with_status(driver_client, renamed_client, "en_route")

    assert read_json(driver_client.get("/jobs"))["items"][0]["mechanicName"] == VERIFIED_NAME


def test_profile_shows_new_name(renamed_client):
    assert read_json(renamed_client.get("/me"))["name"] == NEW_NAME


def test_new_name_resets_only_verdict_of_qualification(renamed_client):
    assert list_unchecked_kinds(resubmit_application(renamed_client)) == ["qualification"]


def test_approval_verifies_name_as_submitted(driver_client, renamed_client, reviewer_client):
    application_id = create_renewal(renamed_client, "qualification")
    rename_user(renamed_client, "Dr. Jonas Lindner")

    approve_application(reviewer_client, application_id)

    assert get_name_shown_to_driver(driver_client, renamed_client) == NEW_NAME


def test_rejection_keeps_verified_name(driver_client, renamed_client, reviewer_client):
    read_json(reject_application(reviewer_client, create_renewal(renamed_client, "qualification")))

    assert get_name_shown_to_driver(driver_client, renamed_client) == VERIFIED_NAME


def test_approval_locks_applicant_before_workshop(pending_client, reviewer_client, engine):
    check_certificates(reviewer_client, pending_client.application_id)

    with ThreadPoolExecutor(1) as executor, Session(engine) as session:
        lock_user(session, pending_client.user_id)
        approval = executor.submit(request_approval, reviewer_client, pending_client.application_id)
        wait_for_blocked_statement(engine)
        lock_workshop(session, pending_client.workshop_id)

    assert approval.result().is_success
