from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.concurrency import PausablePaymentService


@pytest.fixture
def payment_service(engine):
    return PausablePaymentService(engine)


@pytest.fixture
def executor(anonymous_client, payment_service):
    with ThreadPoolExecutor(max_workers=60) as executor:
        yield executor
        payment_service.resume_calls()
