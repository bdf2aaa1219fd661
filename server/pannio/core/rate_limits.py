"""Fixed-window rate limits, counted in PostgreSQL so that all processes share them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pannio.core.errors import RateLimitedError
from pannio.core.models import RateLimitCounter
from pannio.core.runtime import Runtime

IS_CURRENT_WINDOW = RateLimitCounter.expires_at > bindparam("now")
COUNT_HIT = (
    insert(RateLimitCounter)
    .values(key=bindparam("key_hash"), hit_count=1, expires_at=bindparam("window_end"))
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.key],
        set_={
            "hit_count": case((IS_CURRENT_WINDOW, RateLimitCounter.hit_count + 1), else_=1),
            "expires_at": case(
                (IS_CURRENT_WINDOW, RateLimitCounter.expires_at), else_=bindparam("window_end")
            ),
        },
    )
    .returning(RateLimitCounter.hit_count, RateLimitCounter.expires_at)
)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_hits: int
    window: timedelta


def enforce_rate_limit(
    session: Session, limit: RateLimit, subject: UUID | str, now: datetime
) -> None:
    """Count one hit of `subject` and raise `RateLimitedError` above `limit.max_hits`.

    The hit is part of the caller's transaction. To count failed attempts, commit before trying.
    """
    key = hashlib.sha256(f"{limit.name}:{subject}".encode()).hexdigest()
    parameters = {"key_hash": key, "now": now, "window_end": now + limit.window}
    hit_count, expires_at = session.connection().execute(COUNT_HIT, parameters).one()
    if hit_count > limit.max_hits:
        retry_after_seconds = math.ceil((expires_at - now).total_seconds())
        raise RateLimitedError(
            f"limit={limit.name} allows max_hits={limit.max_hits} per window={limit.window}",
            headers={"Retry-After": str(retry_after_seconds)},
        )


def delete_expired_rate_limit_counters(runtime: Runtime) -> None:
    now = runtime.providers.clock.get_current_time()
    with runtime.database.create_session.begin() as session:
        session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))
