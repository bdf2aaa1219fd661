import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from typing import Concatenate, ParamSpec, TypeVar

from sqlalchemy import URL, create_engine, make_url
from sqlalchemy.orm import Session, sessionmaker
from starlette.concurrency import run_in_threadpool

Params = ParamSpec("Params")
Result = TypeVar("Result")

CONNECT_TIMEOUT_SECONDS = 5


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


class Database:
    def __init__(self, database_url: str, pool_size: int) -> None:
        self.engine = create_engine(
            parse_database_url(database_url),
            pool_size=pool_size,
            pool_pre_ping=True,
            # The last connection used is the likeliest to have the statement prepared.
            pool_use_lifo=True,
            # Bound parameters hold positions and personal data, which must not reach the logs.
            hide_parameters=True,
            connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
        )
        self.create_session = sessionmaker(self.engine, expire_on_commit=False)
        # Requests wait here, on the event loop. Waiting for the pool inside a worker thread
        # deadlocks once the requests that hold connections can get no thread to finish on.
        self._session_semaphore = asyncio.Semaphore(pool_size)

    @asynccontextmanager
    async def open_request_session(self) -> AsyncIterator[Session]:
        async with self._session_semaphore:
            session = self.create_session()
            try:
                yield session
            finally:
                # After a commit, the session holds no connection that it would have to return.
                if session.in_transaction():
                    await run_in_threadpool(session.close)

    async def run_transaction(
        self,
        function: Callable[Concatenate[Session, Params], Result],
        *args: Params.args,
        **kwargs: Params.kwargs,
    ) -> Result:
        """Call `function(session, ...)` in a thread, commit, and return the connection.

        For async routes that wait on a provider or a client and must hold no connection meanwhile.
        """

        def run_and_commit() -> Result:
            with self.create_session.begin() as session:
                return function(session, *args, **kwargs)

        async with self._session_semaphore:
            return await run_in_threadpool(run_and_commit)
