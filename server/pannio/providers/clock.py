from datetime import UTC, datetime
from typing import Protocol


class Clock(Protocol):
    def get_current_time(self) -> datetime:
        """Return the current time as an aware datetime. Called on the event loop."""


class SystemClock:
    def get_current_time(self) -> datetime:
        return datetime.now(UTC)
