"""Route dependencies.

They are async so that resolving them costs no thread switch. They call `get_runtime` directly,
because FastAPI walks a dependency's subtree again at each use, even when its value is cached.
"""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from sqlalchemy.orm import Session
from starlette.requests import HTTPConnection

from pannio.core.runtime import Runtime


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


AppRuntime = Annotated[Runtime, Depends(get_runtime)]


async def get_session(connection: HTTPConnection) -> AsyncIterator[Session]:
    runtime = await get_runtime(connection)
    async with runtime.database.open_request_session() as session:
        yield session


async def get_current_time(connection: HTTPConnection) -> datetime:
    runtime = await get_runtime(connection)
    return runtime.providers.clock.get_current_time()


# The function scope returns the connection before the response is sent to a slow client.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
CurrentTime = Annotated[datetime, Depends(get_current_time)]
