"""Closes the sockets of logins that expired, or that were revoked during their handshake."""

import asyncio
from uuid import UUID

import structlog
from sqlalchemy import ARRAY, Uuid, any_, literal, select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session

from pannio.accounts.models import Login
from pannio.core.runtime import Runtime
from pannio.providers.clock import Clock
from pannio.realtime.registry import CloseCode, SocketRegistry

LOGIN_CHECK_INTERVAL_SECONDS = 60

logger = structlog.get_logger()


async def run_login_checks(runtime: Runtime, registry: SocketRegistry) -> None:
    while True:
        await asyncio.sleep(LOGIN_CHECK_INTERVAL_SECONDS)
        try:
            await close_sockets_of_ended_logins(runtime, registry)
        except SQLAlchemyError as error:
            logger.warning("login_check_failed", error_type=type(error).__name__)


async def close_sockets_of_ended_logins(runtime: Runtime, registry: SocketRegistry) -> None:
    ended_login_ids = await runtime.database.run_transaction(
        find_ended_login_ids, registry.list_login_ids(), runtime.providers.clock
    )
    registry.close_sockets(ended_login_ids, CloseCode.LOGIN_ENDED)


def find_ended_login_ids(session: Session, login_ids: set[UUID], clock: Clock) -> set[UUID]:
    statement = select(Login.id).where(
        # One array parameter, because IN would bind one parameter for each socket.
        Login.id == any_(literal(list(login_ids), ARRAY(Uuid))),
        Login.expires_at > clock.get_current_time(),
    )
    return login_ids.difference(session.scalars(statement))
