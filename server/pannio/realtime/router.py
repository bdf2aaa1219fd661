import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from fastapi import APIRouter, FastAPI, WebSocket
from fastapi.security.utils import get_authorization_scheme_param
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from pannio.accounts.logins import authenticate_token
from pannio.core.dependencies import AppRuntime
from pannio.core.errors import UnauthenticatedError
from pannio.core.runtime import Runtime
from pannio.realtime.deadlines import run_deadline_checks
from pannio.realtime.listener import run_listener
from pannio.realtime.login_checks import run_login_checks
from pannio.realtime.registry import SocketRegistry
from pannio.realtime.sockets import serve_socket

LISTENER_TIMEOUT_SECONDS = 5
# An open socket holds about 200 objects, and a full collection stops the process while it visits
# them all. A threshold above the default makes collections correspondingly rarer.
GARBAGE_COLLECTION_THRESHOLD = 20_000


@asynccontextmanager
async def run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)
    runtime: Runtime = app.state.runtime
    registry = app.state.socket_registry = SocketRegistry()
    tasks = [
        asyncio.create_task(run_listener(runtime.settings.database_url, registry)),
        asyncio.create_task(run_login_checks(runtime, registry)),
        asyncio.create_task(run_deadline_checks(registry)),
    ]
    try:
        yield
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)


router = APIRouter(tags=["realtime"], lifespan=run_background_tasks)


@router.websocket("/ws")
async def stream_events(websocket: WebSocket, runtime: AppRuntime) -> None:
    registry: SocketRegistry = websocket.app.state.socket_registry
    try:
        user_id, login_id = await runtime.database.run_transaction(
            authenticate_handshake, runtime, websocket.headers.get("Authorization")
        )
        async with asyncio.timeout(LISTENER_TIMEOUT_SECONDS):
            await registry.listening.wait()
    except (UnauthenticatedError, OperationalError, TimeoutError):
        await websocket.close()
        return
    # Subscribing first leaves no gap between the client's refetch and its first event.
    with registry.open_subscription(user_id, login_id) as subscription:
        await websocket.accept()
        await serve_socket(websocket, subscription)


def authenticate_handshake(
    session: Session, runtime: Runtime, authorization: str | None
) -> tuple[UUID, UUID]:
    """Return the user id and the login id, so that an open socket keeps no ORM object alive."""
    scheme, token = get_authorization_scheme_param(authorization)
    if scheme.lower() != "bearer":
        raise UnauthenticatedError("bearer header is missing")
    now = runtime.providers.clock.get_current_time()
    login = authenticate_token(session, runtime.settings, token, now)
    return login.user_id, login.id
