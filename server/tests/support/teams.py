from tests.support.client import read_json


def send_invitation(owner_client, email):
    path = f"/workshops/{owner_client.workshop_id}/invitations"
    return owner_client.post(path, json={"email": email})


def create_invitation(owner_client, email):
    """Return the id of a new invitation."""
    return read_json(send_invitation(owner_client, email))["id"]


def get_membership(client):
    return read_json(client.get("/me/workshop"))


def get_team(client):
    return read_json(client.get("/me/workshop/team"))


def remove_member(caller_client, member_client):
    return caller_client.delete(f"/members/{get_membership(member_client)['member']['id']}")
