import pytest
from structlog.testing import capture_logs

from dev.fakes.payments import FakePaymentService
from pannio.core.due_rows import MAX_RETRY_DELAY
from pannio.payments.tasks import ERROR_LOG_ATTEMPT_COUNT, deliver_payment_operations
from tests.support.jobs import create_job_with_status
from tests.support.ledger import Balance


class UnreliablePaymentService(FakePaymentService):
    is_reachable = True
    loses_responses = False

    def release(self, **arguments):
        if not self.is_reachable:
            raise ConnectionError("provider is unreachable")
        super().release(**arguments)
        if self.loses_responses:
            raise ConnectionError("response was lost")


@pytest.fixture
def payment_service(engine):
    return UnreliablePaymentService(engine)


@pytest.fixture(autouse=True)
def completed_job(driver_client, workshop_client):
    create_job_with_status(driver_client, workshop_client, "completed")


def attempt_delivery(runtime, attempt_count):
    for _ in range(attempt_count):
        deliver_payment_operations(runtime)
        runtime.providers.clock.now += MAX_RETRY_DELAY


def test_release_is_retried_until_provider_recovers(runtime, payment_service, reconcile_ledgers):
    payment_service.is_reachable = False
    attempt_delivery(runtime, 30)

    payment_service.is_reachable = True

    assert reconcile_ledgers() == [Balance(released=10_000)]


def test_lost_response_releases_only_once(runtime, payment_service, reconcile_ledgers):
    payment_service.loses_responses = True

    attempt_delivery(runtime, 3)

    assert reconcile_ledgers() == [Balance(released=10_000)]


def test_persistent_failure_is_logged_as_error(runtime, payment_service):
    payment_service.is_reachable = False

    with capture_logs() as logs:
        attempt_delivery(runtime, ERROR_LOG_ATTEMPT_COUNT)

    assert (logs[-1]["event"], logs[-1]["log_level"]) == ("payment_operation_failed", "error")
