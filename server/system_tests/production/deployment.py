"""An installed server outside the checkout, with a real SMTP server and Redis."""

import re
import shutil
import subprocess
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from email import message_from_bytes, policy
from pathlib import Path

from aiosmtpd.controller import Controller
from httpx2 import Client

from dev.api_client import ApiClient
from dev.processes import (
    LOOPBACK_HOST,
    SERVER_DIRECTORY,
    ApiProcess,
    ChildProcess,
    RedisServer,
    build_server_environment,
    find_free_port,
)
from system_tests.services import PostgresServer


class Mailbox:
    def __init__(self):
        self.codes_by_address = {}

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        text = message_from_bytes(envelope.content, policy=policy.default).get_content()
        if match := re.search(r"code=(\w{8})", text):
            self.codes_by_address[envelope.rcpt_tos[0]] = match[1]
        return "250 OK"


@dataclass
class Deployment:
    executable: Path
    environment: dict
    api: ApiProcess
    worker: ChildProcess
    mailbox: Mailbox
    client: Client
    issued_tokens: list

    def run_command(self, *arguments):
        subprocess.run([self.executable, *arguments], env=self.environment, check=True)

    def verify_email_code(self, email, **profile):
        body = {"email": email, "code": self.mailbox.codes_by_address[email], **profile}
        token = self.client.post("/auth/email-link/verify", json=body).json()["token"]
        self.issued_tokens.append(token)
        return ApiClient(self.client, token)

    def create_account(self, email, role):
        self.client.post("/auth/email-link", json={"email": email}).raise_for_status()
        return self.verify_email_code(email, name="Jonas Weber", role=role)


@contextmanager
def run_deployment(executable, directory, ledger_database_url):
    # The operator's payment implementation lives outside the installed package.
    shutil.copytree(SERVER_DIRECTORY / "dev/fakes", directory / "vendor/dev/fakes")
    mailbox = Mailbox()
    smtp_server = Controller(mailbox, hostname=LOOPBACK_HOST, port=find_free_port())
    with ExitStack() as stack:
        smtp_server.start()
        stack.callback(smtp_server.stop)
        environment = build_server_environment(
            stack.enter_context(PostgresServer()).url,
            directory,
            CELERY_BROKER_URL=stack.enter_context(RedisServer(directory)).url,
            SMTP_PORT=str(smtp_server.port),
            PYTHONPATH=str(directory / "vendor"),
            PAYMENT_SERVICE="dev.fakes.vendor:create_payment_service",
            LEDGER_DATABASE_URL=ledger_database_url,
        )
        subprocess.run([executable, "migrate"], env=environment, cwd=directory, check=True)
        api = stack.enter_context(
            ApiProcess([executable, "api"], environment, directory / "api.log")
        )
        worker = stack.enter_context(
            ChildProcess([executable, "worker"], environment, directory / "worker.log")
        )
        client = stack.enter_context(Client(base_url=api.url, timeout=60, trust_env=False))
        yield Deployment(executable, environment, api, worker, mailbox, client, [])
