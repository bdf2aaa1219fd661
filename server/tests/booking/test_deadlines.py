from datetime import UTC, datetime, timedelta

import pytest

from tests.support.clock import START_TIME
from tests.support.jobs import (
    SERVICE_FIELDS,
    create_booked_job,
    create_job,
    create_job_with_status,
    create_offer,
    get_job,
    submit_offer,
)
from tests.support.ledger import Balance
from tests.support.notifications import list_notification_kinds

SLOT_START = START_TIME + timedelta(days=3)


@pytest.mark.parametrize(("minutes", "expected_status"), [(59, "requested"), (60, "expired")])
def test_request_expires_after_60_minutes(driver_client, job_id, clock, minutes, expected_status):
    clock.advance_time(minutes=minutes)

    assert get_job(driver_client, job_id)["status"] == expected_status


def test_expiry_notifies_driver(driver_client, job_id, run_worker_after):

    run_worker_after(minutes=60)

    assert list_notification_kinds(driver_client) == ["request_expired"]


def test_expired_request_refuses_offer_before_worker_runs(workshop_client, job_id, clock):
    clock.advance_time(minutes=60)

    assert submit_offer(workshop_client, job_id).json()["code"] == "action_not_allowed"


@pytest.mark.parametrize(("hours", "expected_status"), [(47, "requested"), (48, "expired")])
def test_service_request_lasts_as_long_as_its_open_offer(
    driver_client, workshop_client, hours, expected_status, run_worker_after
):
    job_id = create_job(driver_client, **SERVICE_FIELDS)
    create_offer(workshop_client, job_id, slot_start=SLOT_START)

    run_worker_after(hours=hours)

    assert get_job(driver_client, job_id)["status"] == expected_status


@pytest.mark.parametrize(
    ("hours", "expected_balance"), [(71, Balance(held=10_000)), (72, Balance(released=10_000))]
)
def test_payment_is_released_after_72_hours(
    driver_client, workshop_client, clock, reconcile_ledgers, hours, expected_balance
):
    create_job_with_status(driver_client, workshop_client, "completed_pending")

    clock.advance_time(hours=hours)

    assert reconcile_ledgers() == [expected_balance]


@pytest.mark.parametrize(
    ("days", "expected_balance"), [(9, Balance(held=10_000)), (10, Balance(refunded=10_000))]
)
def test_stalled_booking_is_refunded_7_days_after_its_appointment(
    driver_client, workshop_client, clock, reconcile_ledgers, days, expected_balance
):
    create_booked_job(driver_client, workshop_client, SLOT_START)

    clock.advance_time(days=days)

    assert reconcile_ledgers() == [expected_balance]


@pytest.mark.parametrize("client_name", ["driver_client", "workshop_client"])
def test_reminder_arrives_once_on_the_day_before(
    driver_client, workshop_client, clock, run_periodic_tasks, request, client_name
):
    create_booked_job(driver_client, workshop_client, SLOT_START)
    clock.now = datetime(2027, 1, 14, 8, 0, tzinfo=UTC)

    run_periodic_tasks()
    run_periodic_tasks()

    kinds = list_notification_kinds(request.getfixturevalue(client_name))
    assert kinds.count("appointment_reminder") == 1


def test_driver_is_told_when_nobody_set_off(driver_client, workshop_client, run_worker_after):
    create_booked_job(driver_client, workshop_client)

    run_worker_after(minutes=15)

    assert "mechanic_overdue" in list_notification_kinds(driver_client)
