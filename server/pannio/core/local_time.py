"""Calendar days of the market, which is Germany."""

from datetime import date, datetime, time
from zoneinfo import ZoneInfo

LOCAL_TIME_ZONE = ZoneInfo("Europe/Berlin")
REMINDER_TIME_OF_DAY = time(9)


def get_local_date(moment: datetime) -> date:
    return moment.astimezone(LOCAL_TIME_ZONE).date()


def get_start_of_day(day: date) -> datetime:
    return datetime.combine(day, time.min, LOCAL_TIME_ZONE)


def get_reminder_time(day: date) -> datetime:
    return datetime.combine(day, REMINDER_TIME_OF_DAY, LOCAL_TIME_ZONE)
