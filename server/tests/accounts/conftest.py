import pytest
from fastapi.testclient import TestClient


@pytest.fixture
def create_remote_client(app, anonymous_client):
    """Return a factory of in-process clients whose requests report `host` as their origin."""
    return lambda host: TestClient(app, client=(host, 50000))


@pytest.fixture
def stranger_client(create_remote_client):
    return create_remote_client("203.0.113.7")
