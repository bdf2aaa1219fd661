import pytest

from tests.support.jobs import create_job, create_offer


@pytest.fixture
def job_id(driver_client, workshop_client):
    """An emergency request that `workshop_client` has received."""
    return create_job(driver_client)


@pytest.fixture
def open_offer(workshop_client, job_id):
    return create_offer(workshop_client, job_id)
