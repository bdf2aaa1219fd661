import pytest

from tests.support.teams import create_invitation


@pytest.fixture
def invitee_client(create_workshop):
    return create_workshop(has_workshop=False, name="Emre Aydın")


@pytest.fixture
def invitation_id(workshop_client, invitee_client):
    return create_invitation(workshop_client, invitee_client.email)
