"""Keyset pagination: a page costs the same at any depth and is stable under inserts."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from pannio.core.errors import ValidationFailedError
from pannio.core.models import Entity
from pannio.core.schemas import ApiModel, CalendarDate, Timestamp

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

Item = TypeVar("Item")
Row = TypeVar("Row", bound=Entity)

Cursor = tuple[Timestamp | CalendarDate, UUID]
cursor_adapter: TypeAdapter[Cursor] = TypeAdapter(Cursor)


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None = None


@dataclass(frozen=True)
class PageParams:
    cursor: Cursor | None
    limit: int


def encode_cursor(cursor: Cursor) -> str:
    return urlsafe_b64encode(cursor_adapter.dump_json(cursor)).decode()


def decode_cursor(encoded_cursor: str) -> Cursor:
    try:
        return cursor_adapter.validate_json(urlsafe_b64decode(encoded_cursor))
    except ValueError as error:
        raise ValidationFailedError("cursor is malformed", fields={"cursor": "invalid"}) from error


async def get_page_params(
    cursor: Annotated[str | None, Query(max_length=200)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageParams:
    return PageParams(decode_cursor(cursor) if cursor else None, limit)


RequestedPage = Annotated[PageParams, Depends(get_page_params)]


def fetch_page(
    session: Session,
    statement: Select[Row],
    sort_column: InstrumentedAttribute[datetime | date | None],
    page: PageParams,
    *,
    descending: bool,
) -> tuple[list[Row], str | None]:
    """Return one page of `statement`, ordered by `sort_column` and id, and the next cursor."""
    columns = (sort_column, sort_column.class_.id)
    if page.cursor:
        sort_key = tuple_(*columns)
        statement = statement.where(
            sort_key < page.cursor if descending else sort_key > page.cursor
        )
    statement = statement.order_by(*(column.desc() if descending else column for column in columns))
    rows = list(session.scalars(statement.limit(page.limit + 1)))
    if len(rows) <= page.limit:
        return rows, None
    last_row = rows[page.limit - 1]
    return rows[: page.limit], encode_cursor((getattr(last_row, sort_column.key), last_row.id))
