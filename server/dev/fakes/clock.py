from datetime import UTC, datetime, timedelta

from sqlalchemy import Engine, delete, func, insert, select

from dev.fakes.tables import clock_offsets


class OffsetClock:
    """The system time plus an offset that the dev routes set."""

    def __init__(self, engine: Engine) -> None:
        self._engine = engine

    def get_current_time(self) -> datetime:
        with self._engine.connect() as connection:
            offset_seconds = connection.scalar(select(func.sum(clock_offsets.c.seconds)))
        return datetime.now(UTC) + timedelta(seconds=offset_seconds or 0)

    def advance_time(self, seconds: float) -> None:
        with self._engine.begin() as connection:
            connection.execute(insert(clock_offsets).values(seconds=seconds))

    def reset_time(self) -> None:
        with self._engine.begin() as connection:
            connection.execute(delete(clock_offsets))
