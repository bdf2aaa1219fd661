"""Requests that arrive while another transaction is deleting the rows that they depend on."""

from functools import partial
from uuid import UUID

import pytest
from sqlalchemy import delete

from pannio.accounts.models import Login
from pannio.accounts.queries import lock_user
from pannio.booking.fulfilment import confirm_completion
from pannio.jobs.models import Actor
from pannio.jobs.queries import lock_job
from pannio.media.models import Media
from pannio.privacy.anonymisation import anonymise_user
from tests.support.concurrency import wait_for_blocked_statement
from tests.support.jobs import create_job_with_status
from tests.support.media import build_photo, upload_file, upload_photo
from tests.support.vehicles import create_vehicle


@pytest.fixture
def send_during_deletion(runtime, engine, executor):
    """Return a function that commits `delete_rows` only once `send_request` waits for its locks."""

    def interleave_transactions(send_request, delete_rows):
        with runtime.database.create_session.begin() as session:
            delete_rows(session)
            future = executor.submit(send_request)
            wait_for_blocked_statement(engine)
        return future.result()

    return interleave_transactions


@pytest.fixture
def anonymise_driver(driver_client, storage, clock):
    def lock_and_anonymise(session):
        user = lock_user(session, UUID(driver_client.user_id))
        anonymise_user(session, storage, user, clock.now)

    return lock_and_anonymise


def test_vehicle_is_refused_during_anonymisation(
    driver_client, send_during_deletion, anonymise_driver
):
    response = send_during_deletion(partial(create_vehicle, driver_client), anonymise_driver)

    assert response.status_code == 401


def test_upload_is_refused_during_anonymisation(
    driver_client, send_during_deletion, anonymise_driver
):
    send_upload = partial(upload_file, driver_client, build_photo(), "photo.jpg")

    assert send_during_deletion(send_upload, anonymise_driver).status_code == 401


def test_review_is_refused_during_anonymisation(
    driver_client, workshop_client, send_during_deletion, anonymise_driver
):
    job_id = create_job_with_status(driver_client, workshop_client, "completed")
    send_review = partial(driver_client.post, f"/jobs/{job_id}/review", json={"stars": 5})

    assert send_during_deletion(send_review, anonymise_driver).status_code == 401


def test_push_token_is_refused_during_logout(driver_client, send_during_deletion):
    body = {"deviceToken": "device", "platform": "ios"}

    response = send_during_deletion(
        partial(driver_client.put, "/me/push-token", json=body),
        lambda session: session.execute(delete(Login)),
    )

    assert response.json()["code"] == "conflict"


def test_attachment_is_refused_while_its_upload_is_deleted(driver_client, send_during_deletion):
    body = {"avatarMediaId": upload_photo(driver_client)["id"]}

    response = send_during_deletion(
        partial(driver_client.patch, "/me", json=body),
        lambda session: session.execute(delete(Media)),
    )

    assert response.json()["code"] == "conflict"


def test_completion_and_vehicle_deletion_do_not_deadlock(
    driver_client, workshop_client, runtime, engine, executor, clock
):
    job_id = create_job_with_status(driver_client, workshop_client, "completed_pending")

    with runtime.database.create_session.begin() as session:
        job = lock_job(session, UUID(job_id))
        deletion = executor.submit(driver_client.delete, f"/vehicles/{driver_client.vehicle_id}")
        wait_for_blocked_statement(engine)
        confirm_completion(session, job, Actor.DRIVER, clock.now)

    assert deletion.result().status_code == 204
