"""The base class of request and response bodies, and field types that several of them share."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AwareDatetime, BaseModel, BeforeValidator, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_AMOUNT_CENTS = 5_000_000


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def collapse_whitespace(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value


# PostgreSQL cannot store NUL. Each field that uses a text type adds its own `max_length`.
MultilineText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
SingleLineText = Annotated[MultilineText, BeforeValidator(collapse_whitespace)]

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Cents = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT_CENTS)]
CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2100, 1, 1))]
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), le=datetime(2100, 1, 1, tzinfo=UTC))
]
IdempotencyKey = Annotated[SingleLineText, Field(min_length=1, max_length=100)]
