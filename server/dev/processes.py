"""Runs the production commands as child processes on loopback, for system tests and benchmarks."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Sequence
from contextlib import suppress
from pathlib import Path
from typing import Self, TypeVar

import httpx2

SERVER_DIRECTORY = Path(__file__).parents[1]
LOOPBACK_HOST = "127.0.0.1"
WAIT_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1

Result = TypeVar("Result")


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as server:
        return int(server.getsockname()[1])


def wait_until(get_result: Callable[[], Result]) -> Result:
    """Poll `get_result` and return its first truthy value."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_result} stayed falsy for {WAIT_TIMEOUT_SECONDS} seconds")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def build_server_environment(
    database_url: str, directory: Path, **overrides: str
) -> dict[str, str]:
    """Return every required setting. Broker and mail server point to unused loopback ports."""
    return {
        "DATABASE_URL": database_url,
        "CELERY_BROKER_URL": f"redis://{LOOPBACK_HOST}:{find_free_port()}",
        "SECRET_KEY": "pannio-child-process-key-0123456789-not-a-secret",
        "PUBLIC_URL": "https://api.pannio.example",
        "MEDIA_DIRECTORY": str(directory / "media"),
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(find_free_port()),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "Pannio <hello@pannio.example>",
        "PRIVACY_POLICY_URL": "https://pannio.example/privacy",
        "LEGAL_NOTICE_URL": "https://pannio.example/legal-notice",
        **overrides,
    }


class ChildProcess:
    """A process group whose output goes to `log_path`. As a context manager it runs until exit."""

    def __init__(
        self, command: Sequence[str | Path], environment: dict[str, str], log_path: Path
    ) -> None:
        self._command = command
        self._environment = environment
        self.log_path = log_path

    def __enter__(self) -> Self:
        self.start_process()
        return self

    def __exit__(self, *_exception_info: object) -> None:
        self.kill_process()

    def start_process(self) -> None:
        with self.log_path.open("ab") as log_file:
            self.process = subprocess.Popen(
                self._command,
                env=self._environment,
                cwd=self.log_path.parent,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )

    def kill_process(self) -> None:
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()


class RedisServer(ChildProcess):
    def __init__(self, directory: Path) -> None:
        port = find_free_port()
        self.url = f"redis://{LOOPBACK_HOST}:{port}"
        command = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(port), "--save", ""]
        super().__init__(command, dict(os.environ), directory / "redis.log")


class ApiProcess(ChildProcess):
    """Runs `command` with `--port` and waits until it is healthy."""

    def __init__(
        self, command: Sequence[str | Path], environment: dict[str, str], log_path: Path
    ) -> None:
        port = find_free_port()
        self.url = f"http://{LOOPBACK_HOST}:{port}"
        self.socket_url = f"ws://{LOOPBACK_HOST}:{port}/ws"
        super().__init__([*command, "--port", str(port)], environment, log_path)

    def start_process(self) -> None:
        super().start_process()
        wait_until(self.is_healthy)

    def is_healthy(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"the API process exited:\n{self.log_path.read_text()}")
        try:
            return httpx2.get(f"{self.url}/health", trust_env=False).is_success
        except httpx2.TransportError:
            return False
