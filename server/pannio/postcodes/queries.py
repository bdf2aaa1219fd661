import csv
import re
from functools import cache
from importlib.resources import files

from pannio.postcodes.errors import UnknownPostcodeError
from pannio.postcodes.schemas import Postcode

COUNTRY_PREFIX_PATTERN = re.compile(r"^DE?[-\u2010-\u2015]?", re.IGNORECASE)


@cache
def load_postcodes() -> dict[str, Postcode]:
    with (files("pannio.postcodes") / "postcodes.csv").open(encoding="utf-8") as file:
        return {row["postcode"]: Postcode.model_validate(row) for row in csv.DictReader(file)}


def resolve_postcode(text: str) -> Postcode:
    """Look up `text`, ignoring spaces and a country prefix such as `D-`."""
    postcode = load_postcodes().get(COUNTRY_PREFIX_PATTERN.sub("", "".join(text.split())))
    if postcode is None:
        raise UnknownPostcodeError(
            "postcode is not a known German postcode",
            fields={"postcode": UnknownPostcodeError.code},
        )
    return postcode
