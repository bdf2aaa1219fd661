from uuid import UUID, uuid4

from sqlalchemy import func, select

from pannio.core.events import EVENT_CHANNEL, JobStatusEvent, publish_event
from pannio.realtime import registry
from tests.support.jobs import create_job, create_offer
from tests.support.sockets import drain_events, publish_marker_event


def test_emergency_reaches_the_socket_of_a_workshop(driver_client, workshop_client):
    with workshop_client.connect_socket() as socket:
        job_id = create_job(driver_client)

        event = socket.receive_json()

    assert event == {"type": "notification", "kind": "emergency_requested", "jobId": job_id}


def test_offer_event_carries_only_ids(runtime, driver_client, workshop_client):
    job_id = create_job(driver_client)
    with driver_client.connect_socket() as socket:
        offer = create_offer(workshop_client, job_id)

        events = drain_events(runtime, driver_client, socket)

    ids = {"jobId": job_id, "workshopId": workshop_client.workshop_id, "offerId": offer["id"]}
    assert {"type": "offer", **ids} in events


def test_event_reaches_each_socket_of_a_user(runtime, driver_client):
    with driver_client.connect_socket() as first, driver_client.connect_socket() as second:
        event = publish_marker_event(runtime, [driver_client.user_id])

        assert [first.receive_json(), second.receive_json()] == [event, event]


def test_event_does_not_reach_other_users(runtime, driver_client, create_driver):
    with driver_client.connect_socket() as socket:
        publish_marker_event(runtime, [create_driver().user_id])

        assert drain_events(runtime, driver_client, socket) == []


def test_event_reaches_the_last_of_1000_recipients(runtime, driver_client):
    user_ids = [*(str(uuid4()) for _ in range(999)), driver_client.user_id]
    with driver_client.connect_socket() as socket:
        event = publish_marker_event(runtime, user_ids)

        assert socket.receive_json() == event


def test_rolled_back_event_is_not_delivered(runtime, driver_client):
    with driver_client.connect_socket() as socket, runtime.database.create_session() as session:
        publish_event(session, [UUID(driver_client.user_id)], JobStatusEvent(job_id=uuid4()))
        session.rollback()

        assert drain_events(runtime, driver_client, socket) == []


def test_unknown_event_type_is_skipped(runtime, engine, driver_client):
    payload = f'{{"userIds": ["{driver_client.user_id}"], "event": {{"type": "unknown"}}}}'
    with driver_client.connect_socket() as socket:
        with engine.begin() as connection:
            connection.execute(select(func.pg_notify(EVENT_CHANNEL, payload)))

        assert drain_events(runtime, driver_client, socket) == []


def test_client_frames_are_ignored(runtime, driver_client):
    with driver_client.connect_socket() as socket:
        socket.send_text("not json")
        socket.send_bytes(b"\x00")

        assert drain_events(runtime, driver_client, socket) == []


def test_idle_socket_receives_a_heartbeat(monkeypatch, driver_client):
    monkeypatch.setattr(registry, "HEARTBEAT_INTERVAL_SECONDS", 0)

    with driver_client.connect_socket() as socket:
        assert socket.receive_json() == {"type": "heartbeat"}


def test_open_socket_holds_no_pooled_connection(runtime, driver_client):
    with driver_client.connect_socket():
        assert runtime.database.engine.pool.checkedout() == 0
