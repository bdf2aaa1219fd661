from datetime import UTC, datetime, timedelta
from threading import Lock

START_TIME = datetime(2027, 1, 12, 9, 0, tzinfo=UTC)


class ManualClock:
    """Stands still, apart from one microsecond per reading, which keeps rows in creation order."""

    def __init__(self):
        self.now = START_TIME
        self._lock = Lock()

    def get_current_time(self):
        self.advance_time(microseconds=1)
        return self.now

    def advance_time(self, **duration):
        with self._lock:
            self.now += timedelta(**duration)
