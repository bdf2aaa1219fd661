import pytest

from tests.support.disputes import create_dispute


@pytest.fixture
def dispute(driver_client, workshop_client, reviewer_client):
    """An open dispute about €100, of which `reviewer_client` was notified."""
    return create_dispute(driver_client, workshop_client)


@pytest.fixture
def job_id(dispute):
    return dispute["jobId"]
