import asyncio
import math
from contextlib import ExitStack
from uuid import UUID, uuid4

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import text

from pannio.realtime import deadlines, sockets
from pannio.realtime.listener import APPLICATION_NAME
from pannio.realtime.login_checks import close_sockets_of_ended_logins
from pannio.realtime.registry import (
    MAX_QUEUED_FRAMES,
    MAX_SOCKETS_PER_USER,
    CloseCode,
    SocketRegistry,
)
from tests.support.accounts import create_second_login
from tests.support.sockets import drain_events, publish_marker_event, wait_for_close_code


@pytest.fixture
def registry(anonymous_client):
    return anonymous_client.app.state.socket_registry


@pytest.fixture
def check_logins(anonymous_client, runtime, registry):
    return lambda: anonymous_client.portal.call(close_sockets_of_ended_logins, runtime, registry)


def terminate_listener_connection(engine):
    statement = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = :name"
    )
    with engine.begin() as connection:
        connection.execute(statement, {"name": APPLICATION_NAME})


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
def test_handshake_without_valid_token_is_refused(anonymous_client, headers):
    with ExitStack() as stack, pytest.raises(WebSocketDisconnect):
        stack.enter_context(anonymous_client.websocket_connect("/ws", headers=dict(headers)))


def test_logout_closes_the_socket(driver_client):
    with driver_client.connect_socket() as socket:
        driver_client.post("/auth/logout")

        assert wait_for_close_code(socket) == CloseCode.LOGIN_ENDED


def test_logout_leaves_the_sockets_of_other_logins_open(runtime, anonymous_client, driver_client):
    other_headers = create_second_login(anonymous_client, driver_client)
    with driver_client.connect_socket() as socket:
        anonymous_client.post("/auth/logout", headers=other_headers)

        assert drain_events(runtime, driver_client, socket) == []


def test_login_check_closes_the_socket_of_an_expired_login(reviewer_client, clock, check_logins):
    with reviewer_client.connect_socket() as socket:
        clock.advance_time(hours=12)

        check_logins()

        assert wait_for_close_code(socket) == CloseCode.LOGIN_ENDED


def test_login_check_leaves_a_valid_login_connected(runtime, driver_client, check_logins):
    with driver_client.connect_socket() as socket:
        check_logins()

        assert drain_events(runtime, driver_client, socket) == []


def test_lost_listener_connection_closes_sockets(engine, driver_client):
    with driver_client.connect_socket() as socket:
        terminate_listener_connection(engine)

        assert wait_for_close_code(socket) == CloseCode.EVENTS_INTERRUPTED


def test_events_resume_after_the_listener_reconnects(runtime, engine, driver_client):
    with driver_client.connect_socket() as socket:
        terminate_listener_connection(engine)
        wait_for_close_code(socket)

    with driver_client.connect_socket() as socket:
        event = publish_marker_event(runtime, [driver_client.user_id])

        assert socket.receive_json() == event


def test_oldest_socket_is_closed_above_the_limit(driver_client):
    with ExitStack() as stack:
        oldest_socket = stack.enter_context(driver_client.connect_socket())
        for _ in range(MAX_SOCKETS_PER_USER):
            stack.enter_context(driver_client.connect_socket())

        assert wait_for_close_code(oldest_socket) == CloseCode.LIMIT_EXCEEDED


def test_socket_with_a_full_queue_is_closed(anonymous_client, registry, driver_client):
    def overflow_queue():
        for _ in range(MAX_QUEUED_FRAMES + 1):
            registry.broadcast_frame([UUID(driver_client.user_id)], "{}")

    with driver_client.connect_socket() as socket:
        anonymous_client.portal.call(overflow_queue)

        assert wait_for_close_code(socket) == CloseCode.LIMIT_EXCEEDED


class StalledWebSocket:
    """A client that stopped reading. The test client's own buffer is unbounded."""

    async def send_text(self, _frame):
        await asyncio.Future()

    async def close(self, _code):
        await asyncio.Future()

    async def receive(self):
        await asyncio.Future()


def test_socket_that_stops_reading_is_dropped(monkeypatch):
    monkeypatch.setattr(sockets, "SEND_TIMEOUT_SECONDS", 0)
    monkeypatch.setattr(deadlines, "DEADLINE_CHECK_INTERVAL_SECONDS", 0)

    async def count_unsent_frames():
        registry = SocketRegistry()
        deadline_task = asyncio.create_task(deadlines.run_deadline_checks(registry))
        with registry.open_subscription(uuid4(), uuid4()) as subscription:
            subscription.enqueue_frame("first")
            subscription.enqueue_frame("second")
            await sockets.serve_socket(StalledWebSocket(), subscription)
        deadline_task.cancel()
        return subscription.frames.qsize()

    assert asyncio.run(count_unsent_frames()) == 1


def test_finished_send_does_not_time_out(runtime, anonymous_client, registry, driver_client):
    with driver_client.connect_socket() as socket:
        drain_events(runtime, driver_client, socket)

        anonymous_client.portal.call(deadlines.check_deadlines, registry, math.inf)

        assert socket.receive_json() == {"type": "heartbeat"}
