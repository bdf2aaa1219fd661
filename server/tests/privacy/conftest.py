import pytest

from tests.support.marketplace import create_marketplace
from tests.support.privacy import request_deletion


@pytest.fixture
def marketplace(create_client):
    return create_marketplace(create_client)


@pytest.fixture
def delete_account(run_periodic_tasks):
    def request_and_process_deletion(client):
        request_deletion(client)
        run_periodic_tasks()

    return request_and_process_deletion
