from uuid import uuid4

from tests.support.client import read_json


def build_messages_path(job_id, workshop_client):
    return f"/jobs/{job_id}/workshops/{workshop_client.workshop_id}/messages"


def send_message(client, messages_path, body="Where exactly are you?", **overrides):
    request = {"idempotencyKey": str(uuid4()), "kind": "text", "body": body}
    return client.post(messages_path, json=request | overrides)


def create_message(client, messages_path, *args, **overrides):
    return read_json(send_message(client, messages_path, *args, **overrides))


def list_messages(client, messages_path):
    return read_json(client.get(messages_path))["items"]


def list_chats(client, job_id):
    return read_json(client.get(f"/jobs/{job_id}/chats"))["items"]


def mark_chat_read(client, messages_path):
    client.post(f"{messages_path}/mark-read").raise_for_status()
