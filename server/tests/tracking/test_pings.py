from datetime import datetime, timedelta

import pytest
from sqlalchemy import func, select

from pannio.tracking.models import LocationPing
from tests.support.client import read_json
from tests.support.clock import START_TIME
from tests.support.database import record_statements
from tests.support.disputes import open_dispute
from tests.support.jobs import build_position, cancel_job, create_booked_job, create_job_with_status
from tests.support.sockets import drain_events


@pytest.fixture
def workshop_client(create_workshop):
    return create_workshop(**build_position(km_north=6))


@pytest.fixture
def job_id(driver_client, workshop_client):
    """An emergency that is `en_route`, with an offered ETA of 15 minutes."""
    return create_job_with_status(driver_client, workshop_client, "en_route")


@pytest.fixture
def send_ping(clock):
    def post_ping(client, job_id, km_north=3, age_seconds=0):
        at = clock.get_current_time() - timedelta(seconds=age_seconds)
        body = build_position(km_north) | {"at": at.isoformat()}
        return client.post(f"/jobs/{job_id}/pings", json=body)

    return post_ping


def get_latest_ping(client, job_id):
    return read_json(client.get(f"/jobs/{job_id}/pings/latest"))


def count_stored_pings(engine):
    with engine.connect() as connection:
        return connection.scalar(select(func.count()).select_from(LocationPing))


def test_commits_after_a_ping_wait_for_the_flush(workshop_client, job_id, send_ping, runtime):
    engine = runtime.database.engine
    # The test database has it off. The pool hands this connection out next.
    with engine.begin() as connection:
        connection.execute(select(func.set_config("synchronous_commit", "on", False)))

    send_ping(workshop_client, job_id)

    with engine.connect() as connection:
        assert connection.scalar(select(func.current_setting("synchronous_commit"))) == "on"


def test_latest_ping_is_null_before_the_first_ping(driver_client, job_id):
    assert get_latest_ping(driver_client, job_id) is None


def test_driver_reads_the_newest_position(driver_client, workshop_client, job_id, send_ping):
    send_ping(workshop_client, job_id, km_north=5)
    send_ping(workshop_client, job_id, km_north=2.1)

    ping = get_latest_ping(driver_client, job_id)

    assert (ping["lat"], ping["distanceKm"]) == (build_position(2.1)["lat"], 2.1)


@pytest.mark.parametrize(("km_north", "expected_eta_min"), [(9, 15), (6, 15), (3, 8), (0, 1)])
def test_eta_scales_with_the_remaining_distance(
    workshop_client, job_id, send_ping, km_north, expected_eta_min
):
    ping = read_json(send_ping(workshop_client, job_id, km_north))

    assert ping["etaMin"] == expected_eta_min


def test_eta_scales_from_a_start_beyond_the_workshop(workshop_client, job_id, send_ping):
    send_ping(workshop_client, job_id, km_north=12)

    ping = read_json(send_ping(workshop_client, job_id, km_north=6))

    assert ping["etaMin"] == 8


def test_eta_is_one_minute_for_a_breakdown_at_the_workshop(
    driver_client, create_workshop, send_ping
):
    adjacent_client = create_workshop()
    job_id = create_job_with_status(driver_client, adjacent_client, "en_route")

    assert read_json(send_ping(adjacent_client, job_id, km_north=0))["etaMin"] == 1


def test_service_job_has_no_eta(driver_client, workshop_client, send_ping):
    job_id = create_booked_job(driver_client, workshop_client, START_TIME + timedelta(hours=1))
    workshop_client.post(f"/jobs/{job_id}/start-driving")

    assert read_json(send_ping(workshop_client, job_id))["etaMin"] is None


def test_future_time_is_capped_at_server_time(workshop_client, job_id, send_ping, clock):
    ping = read_json(send_ping(workshop_client, job_id, age_seconds=-3600))

    assert datetime.fromisoformat(ping["at"]) == clock.now


def test_older_ping_does_not_replace_a_newer_one(driver_client, workshop_client, job_id, send_ping):
    send_ping(workshop_client, job_id, km_north=2)

    read_json(send_ping(workshop_client, job_id, km_north=4, age_seconds=10))

    assert get_latest_ping(driver_client, job_id)["distanceKm"] == 2


def test_only_newer_pings_are_broadcast(runtime, driver_client, workshop_client, job_id, send_ping):
    with driver_client.connect_socket() as socket:
        send_ping(workshop_client, job_id, km_north=3)
        send_ping(workshop_client, job_id, km_north=4, age_seconds=10)
        send_ping(workshop_client, job_id, km_north=2)

        messages = drain_events(runtime, driver_client, socket)

    assert [message["distanceKm"] for message in messages if message["type"] == "ping"] == [3, 2]


def test_ping_takes_two_statements(database, workshop_client, job_id, send_ping):
    with record_statements(database) as statements:
        read_json(send_ping(workshop_client, job_id))

    assert len(statements) == 2


def test_ping_is_refused_after_a_logout(workshop_client, job_id, send_ping):
    workshop_client.post("/auth/logout").raise_for_status()

    assert send_ping(workshop_client, job_id).status_code == 401


def test_ping_is_refused_after_a_dispute(driver_client, workshop_client, job_id, send_ping):
    read_json(open_dispute(driver_client, job_id))

    assert send_ping(workshop_client, job_id).json()["code"] == "action_not_allowed"


@pytest.mark.parametrize("status", ["booked", "in_progress", "completed"])
def test_ping_is_refused_unless_en_route(driver_client, workshop_client, send_ping, status):
    job_id = create_job_with_status(driver_client, workshop_client, status)

    assert send_ping(workshop_client, job_id).json()["code"] == "action_not_allowed"


def test_ping_of_a_colleague_is_refused(job_id, send_ping, employee_client):
    assert send_ping(employee_client, job_id).json()["code"] == "action_not_allowed"


def test_ping_of_another_workshop_is_not_found(create_workshop, job_id, send_ping):
    assert send_ping(create_workshop(), job_id).status_code == 404


def test_ping_of_the_driver_is_forbidden(driver_client, job_id, send_ping):
    assert send_ping(driver_client, job_id).status_code == 403


def test_latest_ping_is_null_after_arrival(driver_client, workshop_client, job_id, send_ping):
    read_json(send_ping(workshop_client, job_id))

    workshop_client.post(f"/jobs/{job_id}/start-work")

    assert get_latest_ping(driver_client, job_id) is None


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(23.9, 1), (24, 0)])
def test_ping_is_deleted_24_hours_after_the_job_ends(
    workshop_client, job_id, send_ping, engine, elapsed_hours, expected_count, run_worker_after
):
    read_json(send_ping(workshop_client, job_id))
    read_json(cancel_job(workshop_client, job_id, "The van broke down."))

    run_worker_after(hours=elapsed_hours)

    assert count_stored_pings(engine) == expected_count


def test_ping_of_an_unfinished_job_is_kept(
    workshop_client, job_id, send_ping, engine, run_worker_after
):
    send_ping(workshop_client, job_id)

    run_worker_after(hours=25)

    assert count_stored_pings(engine) == 1
