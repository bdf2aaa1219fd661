"""How periodic tasks claim the rows whose deadline column has passed."""

from collections.abc import Callable
from datetime import datetime, timedelta
from typing import TypeVar
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute, Session

from pannio.core.models import Entity
from pannio.core.runtime import Runtime

MAX_RETRY_DELAY = timedelta(minutes=10)

Row = TypeVar("Row", bound=Entity)

logger = structlog.get_logger()


def lock_due_row(
    session: Session,
    model: type[Row],
    due_column: InstrumentedAttribute[datetime | None],
    now: datetime,
    excluded_ids: list[UUID] | None = None,
) -> Row | None:
    """Lock the longest-overdue row that no other transaction has locked."""
    return session.scalar(
        select(model)
        .where(due_column <= now, model.id.not_in(excluded_ids or []))
        .order_by(due_column)
        .limit(1)
        .with_for_update(of=model, key_share=True, skip_locked=True)
    )


def process_due_rows(
    runtime: Runtime,
    model: type[Row],
    due_column: InstrumentedAttribute[datetime | None],
    handle_row: Callable[[Session, Row, datetime], None],
) -> None:
    """Call `handle_row` on each due row in its own transaction.

    `handle_row` must clear or postpone `due_column`. A row that fails is logged and left for the
    next run, so that it does not block the others.
    """
    now = runtime.providers.clock.get_current_time()
    failed_ids: list[UUID] = []
    while True:
        with runtime.database.create_session() as session:
            row = lock_due_row(session, model, due_column, now, failed_ids)
            if row is None:
                return
            row_id = row.id
            try:
                handle_row(session, row, now)
                session.commit()
            except Exception:
                logger.exception("due_row_failed", column=str(due_column), row_id=str(row_id))
                failed_ids.append(row_id)


def compute_retry_delay(attempt_count: int) -> timedelta:
    """Return the exponential backoff after `attempt_count` attempts: 10 s, 20 s, 40 s and so on."""
    return timedelta(seconds=min(5 * 2**attempt_count, MAX_RETRY_DELAY.total_seconds()))
