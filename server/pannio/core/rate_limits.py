"""Fixed-window rate limits, counted in PostgreSQL so that all processes share them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pannio.core.errors import RateLimitedError
from pannio.core.models import RateLimitCounter
from pannio.core.runtime import Runtime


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
    counter = RateLimitCounter
    is_current = counter.expires_at > now
    hit_count, expires_at = session.execute(
        insert(counter)
        .values(key=key, hit_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[counter.key],
            set_={
                "hit_count": case((is_current, counter.hit_count + 1), else_=1),
                "expires_at": case((is_current, counter.expires_at), else_=now + limit.window),
            },
        )
        .returning(counter.hit_count, counter.expires_at)
    ).one()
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
