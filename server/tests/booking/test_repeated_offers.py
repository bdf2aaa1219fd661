from datetime import timedelta, timezone
from functools import partial

import pytest

from tests.support.chat import build_messages_path, list_messages
from tests.support.clock import START_TIME
from tests.support.concurrency import run_concurrently
from tests.support.jobs import SERVICE_FIELDS, create_job, create_offer, get_job, get_offer_status
from tests.support.notifications import list_notification_kinds

SLOT_START = START_TIME + timedelta(days=6)


def test_repeat_returns_the_open_offer(workshop_client, job_id, open_offer):
    assert create_offer(workshop_client, job_id)["id"] == open_offer["id"]


def test_repeat_adds_no_chat_card(driver_client, workshop_client, job_id, open_offer):
    create_offer(workshop_client, job_id)

    assert len(list_messages(driver_client, build_messages_path(job_id, workshop_client))) == 1


def test_repeat_adds_no_notification(driver_client, workshop_client, job_id, open_offer):
    create_offer(workshop_client, job_id)

    assert list_notification_kinds(driver_client) == ["offer_received"]


def test_concurrent_repeats_create_one_offer(driver_client, workshop_client, job_id):
    run_concurrently(*[partial(create_offer, workshop_client, job_id)] * 3)

    assert len(get_job(driver_client, job_id)["offers"]) == 1


def test_same_slot_in_another_time_zone_is_a_repeat(driver_client, workshop_client):
    job_id = create_job(driver_client, **SERVICE_FIELDS)
    offer = create_offer(workshop_client, job_id, slot_start=SLOT_START)
    local_slot_start = SLOT_START.astimezone(timezone(timedelta(hours=1)))

    assert create_offer(workshop_client, job_id, slot_start=local_slot_start)["id"] == offer["id"]


@pytest.mark.parametrize(("minutes", "expected_status"), [(19, "open"), (20, "expired")])
def test_repeat_restarts_the_validity_period(
    workshop_client, job_id, open_offer, run_worker_after, minutes, expected_status
):
    run_worker_after(minutes=19)

    create_offer(workshop_client, job_id)

    run_worker_after(minutes=minutes)
    assert get_offer_status(workshop_client, open_offer) == expected_status


def test_repeat_keeps_a_service_request_open(driver_client, workshop_client, run_worker_after):
    job_id = create_job(driver_client, **SERVICE_FIELDS)
    create_offer(workshop_client, job_id, slot_start=SLOT_START)
    run_worker_after(hours=47)

    create_offer(workshop_client, job_id, slot_start=SLOT_START)

    run_worker_after(hours=47)
    assert get_job(driver_client, job_id)["status"] == "requested"


def test_repeat_after_expiry_is_a_new_offer(workshop_client, job_id, open_offer, clock):
    clock.advance_time(minutes=20)

    assert create_offer(workshop_client, job_id)["id"] != open_offer["id"]


def test_same_terms_from_a_competitor_are_a_new_offer(driver_client, create_workshop):
    clients = [create_workshop(), create_workshop()]
    job_id = create_job(driver_client)

    assert len({create_offer(client, job_id)["id"] for client in clients}) == 2
