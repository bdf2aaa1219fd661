"""Calendar days of the market, which is Germany."""

from datetime import date, datetime, time
from zoneinfo import ZoneInfo

LOCAL_TIME_ZONE = ZoneInfo("Europe/Berlin")


def get_local_date(moment: datetime) -> date:
    return moment.astimezone(LOCAL_TIME_ZONE).date()


def get_start_of_day(day: date) -> datetime:
    return datetime.combine(day, time.min, LOCAL_TIME_ZONE)
