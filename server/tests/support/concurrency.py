from concurrent.futures import ThreadPoolExecutor
from queue import Queue
from threading import Barrier, Event

from sqlalchemy import text

from dev.fakes.payments import FakePaymentService
from dev.processes import wait_until

WAIT_TIMEOUT_SECONDS = 60
PAUSED_CARD_TOKEN = "card_paused"


def run_concurrently(*functions):
    """Start `functions` at the same moment, each in its own thread, and return their results."""
    barrier = Barrier(len(functions))

    def wait_and_call(function):
        barrier.wait(WAIT_TIMEOUT_SECONDS)
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(wait_and_call, functions))


def wait_for_blocked_statement(engine):
    """Return once a statement in the database of `engine` waits for a lock."""
    statement = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        wait_until(lambda: connection.scalar(statement))


class PausablePaymentService(FakePaymentService):
    """Blocks each authorisation of `PAUSED_CARD_TOKEN` until `resume_calls`."""

    def __init__(self, engine):
        super().__init__(engine)
        self._paused_calls = Queue()
        self._resumed = Event()

    def authorise(self, **arguments):
        if arguments["card_token"] != PAUSED_CARD_TOKEN:
            return super().authorise(**arguments)
        self._paused_calls.put(arguments)
        try:
            self._resumed.wait(WAIT_TIMEOUT_SECONDS)
            return super().authorise(**arguments)
        finally:
            self._paused_calls.task_done()

    def wait_for_paused_call(self):
        self._paused_calls.get(timeout=WAIT_TIMEOUT_SECONDS)

    def resume_calls(self):
        """Let the paused calls succeed, and wait until they have."""
        self._resumed.set()
        self._paused_calls.join()
