"""The one LISTEN connection of an API process."""

import asyncio
from uuid import UUID

import psycopg
import structlog
from pydantic import ValidationError
from sqlalchemy import make_url

from pannio.core.database import CONNECT_TIMEOUT_SECONDS
from pannio.core.events import EVENT_CHANNEL, LOGIN_REVOCATION_CHANNEL, EventEnvelope
from pannio.realtime.registry import CloseCode, SocketRegistry

APPLICATION_NAME = "pannio-listener"
RECONNECT_DELAY_SECONDS = 0.5
# The connection only reads, so nothing but TCP keepalive reveals a database host that is gone.
KEEPALIVE_OPTIONS = {"keepalives_idle": 10, "keepalives_interval": 5, "keepalives_count": 3}

logger = structlog.get_logger()


async def run_listener(database_url: str, registry: SocketRegistry) -> None:
    url = make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)
    while True:
        try:
            await listen_until_disconnected(url, registry)
        except psycopg.Error as error:
            logger.warning("listener_disconnected", error_type=type(error).__name__)
        registry.listening.clear()
        # Reconnecting makes each client authenticate and refetch, which covers what was missed.
        registry.close_sockets(registry.list_login_ids(), CloseCode.EVENTS_INTERRUPTED)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def listen_until_disconnected(url: str, registry: SocketRegistry) -> None:
    connection = await psycopg.AsyncConnection.connect(
        psycopg.conninfo.make_conninfo(url, **KEEPALIVE_OPTIONS),
        autocommit=True,
        application_name=APPLICATION_NAME,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )
    try:
        await connection.execute(f"LISTEN {EVENT_CHANNEL}; LISTEN {LOGIN_REVOCATION_CHANNEL}")
        registry.listening.set()
        async for message in connection.notifies():
            if message.channel == LOGIN_REVOCATION_CHANNEL:
                registry.close_sockets({UUID(message.payload)}, CloseCode.LOGIN_ENDED)
            else:
                dispatch_event(message.payload, registry)
    finally:
        await connection.close()


def dispatch_event(payload: str, registry: SocketRegistry) -> None:
    try:
        envelope = EventEnvelope.model_validate_json(payload)
    except ValidationError:
        # During a rolling upgrade, a newer process can publish an unknown event type.
        logger.warning("event_not_recognised")
        return
    registry.broadcast_frame(envelope.user_ids, envelope.event.model_dump_json())
