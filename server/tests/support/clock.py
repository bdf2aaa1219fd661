from datetime import UTC, datetime, timedelta

START_TIME = datetime(2027, 1, 12, 9, 0, tzinfo=UTC)


class ManualClock:
    """Stands still, apart from one microsecond per reading, which keeps rows in creation order."""

    def __init__(self):
        self.now = START_TIME

    def get_current_time(self):
        self.now += timedelta(microseconds=1)
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)
