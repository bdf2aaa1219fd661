import pytest

from tests.support.chat import build_messages_path, create_message
from tests.support.jobs import create_job


@pytest.fixture
def competitor_client(create_workshop):
    return create_workshop(workshop_name="Autohilfe Nord")


@pytest.fixture
def job_id(driver_client, workshop_client, competitor_client):
    return create_job(driver_client)


@pytest.fixture
def chat_path(job_id, workshop_client):
    return build_messages_path(job_id, workshop_client)


@pytest.fixture
def competitor_path(job_id, competitor_client):
    return build_messages_path(job_id, competitor_client)


@pytest.fixture
def question(workshop_client, chat_path):
    return create_message(workshop_client, chat_path, "Is it a diesel?")
