from uuid import UUID, uuid4

import pytest
from fastapi import WebSocketDisconnect

from pannio.core.events import JobStatusEvent, publish_event


def publish_marker_event(runtime, user_ids):
    """Publish a unique event and return it as a socket delivers it."""
    event = JobStatusEvent(job_id=uuid4())
    with runtime.database.create_session.begin() as session:
        publish_event(session, map(UUID, user_ids), event)
    return event.model_dump(mode="json")


def drain_events(runtime, client, socket):
    """Return the events committed so far. They arrive in order, so a marker ends the list."""
    marker = publish_marker_event(runtime, [client.user_id])
    return list(iter(socket.receive_json, marker))


def wait_for_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        list(iter(socket.receive_text, None))
    return disconnect.value.code
