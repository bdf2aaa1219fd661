"""The mechanism. Each feature's tests show which of its routes have a limit."""

from datetime import timedelta

import pytest

from pannio.core.errors import RateLimitedError
from pannio.core.rate_limits import RateLimit, enforce_rate_limit
from tests.support.clock import START_TIME

RATE_LIMIT = RateLimit("sample", max_hits=1, window=timedelta(minutes=1))


def is_hit_allowed(database, subject="first", elapsed_seconds=0):
    now = START_TIME + timedelta(seconds=elapsed_seconds)
    try:
        with database.create_session.begin() as session:
            enforce_rate_limit(session, RATE_LIMIT, subject, now)
    except RateLimitedError:
        return False
    return True


@pytest.fixture(autouse=True)
def exhausted_limit(runtime):
    assert is_hit_allowed(runtime.database)


@pytest.mark.parametrize(("elapsed_seconds", "is_allowed"), [(59, False), (60, True)])
def test_limit_ends_with_its_window(runtime, elapsed_seconds, is_allowed):
    assert is_hit_allowed(runtime.database, elapsed_seconds=elapsed_seconds) is is_allowed


def test_each_subject_has_its_own_counter(runtime):
    assert is_hit_allowed(runtime.database, subject="second")
