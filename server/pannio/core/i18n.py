"""Texts that the server shows to users: inbox, push, email and web pages.

Each table in `pannio/translations/*.toml` is named after its key and holds one Jinja template per
language. Parameters are inserted as plain text.
"""

import tomllib
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from functools import cache
from importlib.resources import files

from babel import dates, numbers
from jinja2 import Environment, StrictUndefined, Template, pass_context
from jinja2.runtime import Context

from pannio.core.local_time import LOCAL_TIME_ZONE


class Language(StrEnum):
    GERMAN = "de"
    ENGLISH = "en"
    TURKISH = "tr"
    POLISH = "pl"


LOCALES = {
    Language.GERMAN: "de_DE",
    Language.ENGLISH: "en_GB",
    Language.TURKISH: "tr_TR",
    Language.POLISH: "pl_PL",
}


@pass_context
def format_cents(context: Context, amount_cents: int) -> str:
    return numbers.format_currency(Decimal(amount_cents) / 100, "EUR", locale=context["locale"])


@pass_context
def format_date(context: Context, iso_date: str) -> str:
    return dates.format_date(date.fromisoformat(iso_date), locale=context["locale"])


@pass_context
def format_datetime(context: Context, iso_datetime: str) -> str:
    moment = datetime.fromisoformat(iso_datetime)
    return dates.format_datetime(moment, "short", LOCAL_TIME_ZONE, context["locale"])


@pass_context
def translate_key(context: Context, key: str) -> str:
    return render_text(key, context["language"])


template_environment = Environment(undefined=StrictUndefined)
template_environment.filters.update(
    format_cents=format_cents,
    format_date=format_date,
    format_datetime=format_datetime,
    translate_key=translate_key,
)


@cache
def load_translations() -> dict[str, dict[str, str]]:
    translations: dict[str, dict[str, str]] = {}
    for file in (files("pannio") / "translations").iterdir():
        translations |= tomllib.loads(file.read_text(encoding="utf-8"))
    return translations


@cache
def compile_template(key: str, language: Language) -> Template:
    return template_environment.from_string(load_translations()[key][language])


def render_text(key: str, language: Language, /, **params: object) -> str:
    template = compile_template(key, language)
    return template.render(params, language=language, locale=LOCALES[language])
