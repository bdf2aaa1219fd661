from dataclasses import replace
from unittest.mock import DEFAULT, Mock
from uuid import UUID

import pytest

from pannio.notifications.outbox import claim_batch
from pannio.notifications.push_delivery import PUSH_CHANNEL, deliver_pushes
from pannio.notifications.service import notify
from pannio.providers.push import InvalidDeviceTokenError
from tests.support.database import record_connection_counts
from tests.support.jobs import create_job
from tests.support.notifications import create_notification, list_notifications, register_device


@pytest.fixture
def push_sender(push_sender):
    return Mock(wraps=push_sender)


@pytest.fixture
def device_token(workshop_client):
    return register_device(workshop_client)


@pytest.fixture
def due_push(runtime, workshop_client, device_token):
    create_notification(runtime, workshop_client)


def list_addressed_tokens(push_sender):
    return [push.device_token for push in push_sender.list_pushes()]


def test_push_carries_the_ids_that_a_tap_opens(
    driver_client, workshop_client, device_token, push_sender, run_periodic_tasks
):
    job_id = create_job(driver_client)

    run_periodic_tasks()

    [entry] = list_notifications(workshop_client)
    [push] = push_sender.list_pushes(device_token)
    assert push.data == {"id": entry["id"], "kind": "emergency_requested", "jobId": job_id}


def test_push_is_in_the_language_of_its_recipient(runtime, create_workshop, push_sender):
    client = create_workshop(language="pl")
    register_device(client)
    create_notification(runtime, client, "emergency_requested")

    deliver_pushes(runtime)

    assert push_sender.list_pushes()[0].title == "Awaria w pobliżu"


def test_delivered_push_is_not_sent_again(runtime, clock, due_push, push_sender):
    deliver_pushes(runtime)
    clock.advance_time(minutes=5)

    deliver_pushes(runtime)

    assert push_sender.send_push.call_count == 1


def test_one_run_delivers_several_batches(
    runtime, clock, workshop_client, device_token, push_sender
):
    user_ids = [UUID(workshop_client.user_id)] * (PUSH_CHANNEL.batch_size + 1)
    with runtime.database.create_session.begin() as session:
        notify(session, user_ids, "emergency_requested", clock.now)

    deliver_pushes(runtime)

    assert len(push_sender.list_pushes(device_token)) == len(user_ids)


@pytest.mark.parametrize(("delay_seconds", "expected_count"), [(9, 0), (10, 1)])
def test_failed_push_is_retried_after_its_backoff(
    runtime, clock, due_push, push_sender, delay_seconds, expected_count
):
    push_sender.send_push.side_effect = [ConnectionError, DEFAULT]
    deliver_pushes(runtime)
    clock.advance_time(seconds=delay_seconds)

    deliver_pushes(runtime)

    assert len(push_sender.list_pushes()) == expected_count


@pytest.mark.parametrize(("delay_seconds", "expected_count"), [(59, 0), (60, 1)])
def test_push_claimed_by_another_worker_waits_for_its_lease(
    runtime, clock, due_push, push_sender, delay_seconds, expected_count
):
    claim_batch(runtime, PUSH_CHANNEL, clock.now)
    clock.advance_time(seconds=delay_seconds)

    deliver_pushes(runtime)

    assert len(push_sender.list_pushes()) == expected_count


def test_provider_call_holds_no_connection(runtime, database, due_push, push_sender):
    with record_connection_counts(database, push_sender, "send_push") as connection_counts:
        deliver_pushes(runtime)

    assert connection_counts == [0]


def test_push_older_than_an_hour_is_dropped(runtime, clock, due_push, push_sender):
    clock.advance_time(hours=1)

    deliver_pushes(runtime)

    assert push_sender.list_pushes() == []


def test_push_of_a_read_entry_is_dropped(runtime, workshop_client, due_push, push_sender):
    workshop_client.post("/notifications/mark-read", json={})

    deliver_pushes(runtime)

    assert push_sender.list_pushes() == []


def test_worker_without_push_sender_empties_the_outbox(runtime, clock, due_push, push_sender):
    deliver_pushes(replace(runtime, providers=replace(runtime.providers, push_sender=None)))
    clock.advance_time(minutes=5)

    deliver_pushes(runtime)

    assert push_sender.list_pushes() == []


def test_invalid_device_token_is_not_used_again(runtime, workshop_client, due_push, push_sender):
    push_sender.send_push.side_effect = InvalidDeviceTokenError
    deliver_pushes(runtime)
    create_notification(runtime, workshop_client)

    deliver_pushes(runtime)

    assert push_sender.send_push.call_count == 1


def test_logout_ends_pushes(runtime, workshop_client, due_push, push_sender):
    workshop_client.post("/auth/logout")

    deliver_pushes(runtime)

    assert push_sender.list_pushes() == []


def test_expired_login_receives_no_push(runtime, clock, reviewer_client, push_sender):
    register_device(reviewer_client)
    clock.advance_time(hours=12)
    create_notification(runtime, reviewer_client)

    deliver_pushes(runtime)

    assert push_sender.list_pushes() == []


def test_device_token_moves_to_the_next_user(
    runtime, driver_client, device_token, due_push, push_sender
):
    register_device(driver_client, device_token)
    create_notification(runtime, driver_client, "request_expired")

    deliver_pushes(runtime)

    assert [push.data["kind"] for push in push_sender.list_pushes()] == ["request_expired"]


def test_rotated_device_token_replaces_the_old_one(runtime, workshop_client, due_push, push_sender):
    rotated_token = register_device(workshop_client)

    deliver_pushes(runtime)

    assert list_addressed_tokens(push_sender) == [rotated_token]


@pytest.mark.parametrize(
    "malformed_token", ["", "a\x00b", "a" * 1025], ids=["empty", "nul", "long"]
)
def test_malformed_device_token_is_refused(driver_client, malformed_token):
    body = {"deviceToken": malformed_token, "platform": "ios"}

    response = driver_client.put("/me/push-token", json=body)

    assert list(response.json()["fields"]) == ["deviceToken"]
