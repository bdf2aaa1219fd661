from functools import partial

from tests.support.concurrency import run_concurrently
from tests.support.disputes import create_dispute, open_dispute, resolve_dispute
from tests.support.jobs import create_booked_job, create_job, create_job_with_status, get_job
from tests.support.ledger import Balance
from tests.support.notifications import list_notification_kinds

BALANCES_BY_STATUS = {
    "cancelled": Balance(refunded=10_000),
    "completed": Balance(released=10_000),
    "disputed": Balance(held=10_000),
    "en_route": Balance(held=10_000),
}


def list_status_codes(responses):
    return sorted(response.status_code for response in responses)


def test_concurrent_emergency_requests_create_one_job(driver_client):
    job_ids = run_concurrently(*[partial(create_job, driver_client)] * 20)

    assert len(set(job_ids)) == 1


def test_concurrent_emergency_requests_notify_workshop_once(driver_client, workshop_client):
    run_concurrently(*[partial(create_job, driver_client)] * 20)

    assert list_notification_kinds(workshop_client) == ["emergency_requested"]


def test_cancellation_and_departure_have_one_outcome(
    driver_client, workshop_client, reconcile_ledgers
):
    job_id = create_booked_job(driver_client, workshop_client)

    responses = run_concurrently(
        partial(driver_client.post, f"/jobs/{job_id}/cancel"),
        partial(workshop_client.post, f"/jobs/{job_id}/start-driving"),
    )

    assert list_status_codes(responses) == [200, 409]
    assert reconcile_ledgers() == [BALANCES_BY_STATUS[get_job(driver_client, job_id)["status"]]]


def test_confirmation_dispute_and_automatic_release_have_one_outcome(
    driver_client, workshop_client, clock, run_periodic_tasks, reconcile_ledgers
):
    job_id = create_job_with_status(driver_client, workshop_client, "completed_pending")

    def release_automatically():
        clock.advance_time(hours=72)
        run_periodic_tasks()

    run_concurrently(
        partial(driver_client.post, f"/jobs/{job_id}/confirm-completion"),
        partial(open_dispute, driver_client, job_id),
        release_automatically,
    )

    # The worker skips a job that a refused request has locked, and handles it on its next run.
    balances = reconcile_ledgers()
    job = get_job(driver_client, job_id)
    assert job["timeline"][-2]["status"] == "completed_pending"
    assert balances == [BALANCES_BY_STATUS[job["status"]]]


def test_confirmation_and_dispute_have_one_outcome(
    driver_client, workshop_client, reconcile_ledgers
):
    job_id = create_job_with_status(driver_client, workshop_client, "completed_pending")

    responses = run_concurrently(
        partial(driver_client.post, f"/jobs/{job_id}/confirm-completion"),
        partial(open_dispute, driver_client, job_id),
    )

    assert list_status_codes(responses) in ([200, 409], [201, 409])
    assert reconcile_ledgers() == [BALANCES_BY_STATUS[get_job(driver_client, job_id)["status"]]]


def test_two_workers_release_once(
    driver_client, workshop_client, clock, run_periodic_tasks, reconcile_ledgers
):
    create_job_with_status(driver_client, workshop_client, "completed_pending")
    clock.advance_time(hours=72)

    run_concurrently(run_periodic_tasks, run_periodic_tasks)

    assert list_notification_kinds(workshop_client).count("payment_released") == 1
    assert reconcile_ledgers() == [Balance(released=10_000)]


def test_two_reviewers_settle_dispute_once(
    driver_client, workshop_client, create_client, reconcile_ledgers
):
    dispute = create_dispute(driver_client, workshop_client)

    run_concurrently(
        partial(resolve_dispute, create_client(role="reviewer"), dispute, "release"),
        partial(resolve_dispute, create_client(role="reviewer"), dispute, "refund_full"),
    )

    status = get_job(driver_client, dispute["jobId"])["status"]
    assert status in {"completed", "cancelled"}
    assert reconcile_ledgers() == [BALANCES_BY_STATUS[status]]
