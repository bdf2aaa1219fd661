"""Two API processes and a worker, on their own Redis and PostgreSQL."""

import json
import random
import sys
from contextlib import ExitStack, contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from threading import Event

from httpx2 import Client, TransportError
from pydantic import SecretStr
from websockets.exceptions import WebSocketException
from websockets.sync.client import connect

from dev.accounts import AccountOptions, create_account
from dev.environment import build_dev_settings, build_fake_providers
from dev.processes import (
    SERVER_DIRECTORY,
    ApiProcess,
    ChildProcess,
    RedisServer,
    build_server_environment,
    wait_until,
)
from pannio.core.database import Database
from pannio.core.migrations import upgrade_database
from pannio.core.runtime import Runtime
from system_tests.services import PostgresServer

PANNIO_COMMAND = [sys.executable, "-m", "pannio"]
RECONNECT_DELAY_SECONDS = 0.2


@dataclass
class Cluster:
    postgres: PostgresServer
    redis: RedisServer
    apis: list
    worker: ChildProcess
    runtime: Runtime
    client: Client

    def create_account(self, role, **options):
        return create_account(self.runtime, AccountOptions(role=role, **options))

    def try_request(self, account, method, path, **options):
        """Return the response of a random API process, or None if the result is unknown."""
        url = random.choice(self.apis).url + path
        headers = {"Authorization": f"Bearer {account.token}"}
        try:
            response = self.client.request(method, url, headers=headers, **options)
        except TransportError:
            return None
        return None if response.status_code == 503 else response

    def fetch_json(self, account, method, path, **options):
        response = wait_until(lambda: self.try_request(account, method, path, **options))
        return response.raise_for_status().json()

    def connect_socket(self, account):
        headers = {"Authorization": f"Bearer {account.token}"}
        return connect(self.apis[0].socket_url, additional_headers=headers, proxy=None)


class JobObserver:
    """Follows an account's jobs as the app does: it refetches on each connection and event."""

    def __init__(self, cluster, account):
        self._cluster = cluster
        self._account = account
        self.stop_requested = Event()
        self.connection_count = 0
        self.statuses = []

    def observe_jobs(self):
        while not self.stop_requested.wait(RECONNECT_DELAY_SECONDS):
            with (
                suppress(OSError, WebSocketException),
                self._cluster.connect_socket(self._account) as socket,
            ):
                self.connection_count += 1
                self._refetch_jobs()
                self._handle_events(socket)

    def _handle_events(self, socket):
        while not self.stop_requested.is_set():
            with suppress(TimeoutError):
                if json.loads(socket.recv(timeout=1))["type"] == "job_status":
                    self._refetch_jobs()

    def _refetch_jobs(self):
        page = self._cluster.fetch_json(self._account, "GET", "/jobs?limit=100")
        self.statuses = [job["status"] for job in page["items"]]


@contextmanager
def run_cluster(directory, ledger_database_url):
    """The provider's ledger is in another PostgreSQL instance, which no fault touches."""
    with ExitStack() as stack:
        postgres = stack.enter_context(PostgresServer())
        redis = stack.enter_context(RedisServer(directory))
        upgrade_database(postgres.url)
        environment = build_server_environment(
            postgres.url,
            directory,
            CELERY_BROKER_URL=redis.url,
            PYTHONPATH=str(SERVER_DIRECTORY),
            PAYMENT_SERVICE="dev.fakes.vendor:create_payment_service",
            LEDGER_DATABASE_URL=ledger_database_url,
        )
        worker = ChildProcess([*PANNIO_COMMAND, "worker"], environment, directory / "worker.log")
        apis = [
            ApiProcess([*PANNIO_COMMAND, "api"], environment, directory / f"api-{index}.log")
            for index in range(2)
        ]
        for process in [worker, *apis]:
            stack.enter_context(process)
        settings = build_dev_settings(ledger_database_url)
        settings.secret_key = SecretStr(environment["SECRET_KEY"])
        settings.media_directory = Path(environment["MEDIA_DIRECTORY"])
        runtime = Runtime(settings, build_fake_providers(settings), Database(postgres.url, 2))
        client = stack.enter_context(Client(timeout=30, trust_env=False))
        yield Cluster(postgres, redis, apis, worker, runtime, client)
