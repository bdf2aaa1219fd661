import json
from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi import status
from websockets import ConnectionClosed

from dev.processes import WAIT_TIMEOUT_SECONDS, wait_until
from pannio.accounts.passwords import PASSWORD_RATE_LIMIT
from pannio.api import UVICORN_OPTIONS
from pannio.realtime.registry import CloseCode
from system_tests.faults.cluster import JobObserver, run_cluster
from system_tests.faults.workload import JobRun
from tests.support.accounts import build_bearer_header
from tests.support.jobs import BERLIN
from tests.support.ledger import Balance, get_provider_balances, get_reconciled_balances

JOB_COUNT = 100
CONCURRENT_JOB_COUNT = 10
JOBS_BETWEEN_FAULTS = 15


@pytest.fixture(scope="module")
def cluster(tmp_path_factory, database_url):
    with run_cluster(tmp_path_factory.mktemp("cluster"), database_url) as cluster:
        yield cluster


@pytest.fixture(scope="module")
def workshop(cluster):
    return cluster.create_account("workshop_member")


@pytest.fixture(scope="module")
def observer(cluster, workshop):
    observer = JobObserver(cluster, workshop)
    with ThreadPoolExecutor(1) as executor:
        observation = executor.submit(observer.observe_jobs)
        yield observer
        observer.stop_requested.set()
        observation.result()


@pytest.fixture(scope="module")
def finished_runs(cluster, workshop, observer):
    """Complete the jobs while each kind of process is killed and restarted once."""
    runs = [JobRun(cluster, cluster.create_account("driver"), workshop) for _ in range(JOB_COUNT)]

    def wait_for_finished_jobs(expected_count):
        wait_until(lambda: sum(future.done() for future in futures) >= expected_count)

    with ThreadPoolExecutor(CONCURRENT_JOB_COUNT) as executor:
        futures = [executor.submit(run.complete_job) for run in runs]
        processes = [cluster.apis[0], cluster.worker, cluster.redis, cluster.postgres]
        for fault_number, process in enumerate(processes, start=1):
            wait_for_finished_jobs(fault_number * JOBS_BETWEEN_FAULTS)
            process.kill_process()
            process.start_process()
        for future in futures:
            future.result()
    return runs


def wait_for_close_code(socket):
    with pytest.raises(ConnectionClosed) as error_info:
        socket.recv(timeout=WAIT_TIMEOUT_SECONDS)
    return error_info.value.rcvd.code


def test_logout_closes_socket_on_other_process(cluster):
    driver = cluster.create_account("driver")

    with cluster.connect_socket(driver) as socket:
        headers = build_bearer_header(driver.token)
        cluster.client.post(f"{cluster.apis[1].url}/auth/logout", headers=headers)

        assert wait_for_close_code(socket) == CloseCode.LOGIN_ENDED


def test_processes_share_rate_limit(cluster):
    body = {"email": cluster.create_account("driver").email, "password": "incorrect"}
    for _ in range(PASSWORD_RATE_LIMIT.max_hits):
        cluster.client.post(f"{cluster.apis[0].url}/auth/login", json=body)

    response = cluster.client.post(f"{cluster.apis[1].url}/auth/login", json=body)

    assert response.status_code == 429


def test_oversized_frame_closes_socket(cluster):
    with cluster.connect_socket(cluster.create_account("driver")) as socket:
        socket.send("x" * (UVICORN_OPTIONS["ws_max_size"] + 1))

        assert wait_for_close_code(socket) == status.WS_1009_MESSAGE_TOO_BIG


def test_no_acknowledged_write_is_lost(finished_runs):
    assert [run.lost_writes for run in finished_runs] == [[]] * JOB_COUNT


def test_every_payment_settles_exactly_once(cluster, finished_runs):
    wait_until(
        lambda: not any(balance.held for balance in get_provider_balances(cluster.runtime).values())
    )

    assert get_reconciled_balances(cluster.runtime) == [Balance(released=10_000)] * JOB_COUNT


def test_socket_reconnects_after_api_and_database_faults(observer, finished_runs):
    assert observer.connection_count >= 3


def test_socket_client_catches_up(observer, finished_runs):
    wait_until(lambda: set(observer.statuses) == {"completed"})

    assert len(observer.statuses) == JOB_COUNT


def test_request_reaches_socket_while_broker_is_down(cluster):
    driver = cluster.create_account("driver")
    request = {"idempotencyKey": "tap", "type": "emergency", **BERLIN}
    cluster.redis.kill_process()

    with cluster.connect_socket(cluster.create_account("workshop_member")) as socket:
        job = cluster.fetch_json(driver, "POST", "/jobs", json=request)
        event = json.loads(socket.recv(timeout=WAIT_TIMEOUT_SECONDS))

    cluster.redis.start_process()
    assert event["jobId"] == job["id"]
