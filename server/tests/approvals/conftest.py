from functools import partial

import pytest

from tests.support.applications import EXPIRY_DATE


@pytest.fixture
def applicant_client(create_workshop):
    return create_workshop(has_workshop=False)


@pytest.fixture
def pending_client(create_workshop):
    return create_workshop(status="pending")


@pytest.fixture
def expiring_client(create_workshop):
    """An approved workshop whose insurance ends on `EXPIRY_DATE`."""
    return create_workshop(certificate_expires_on=EXPIRY_DATE)


@pytest.fixture
def create_reviewer(create_client):
    """A reviewer's login lasts 12 hours, so a test that advances the clock needs a new one."""
    return partial(create_client, role="reviewer")
