"""Types of the workshop fields that an application sets and the owner later changes at once."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, Field

from pannio.core.schemas import MultilineText
from pannio.workshops.models import MAX_RADIUS_KM

DEFAULT_CALLING_CODE = "+49"
# A number copied from a contacts app is wrapped in invisible direction marks.
PHONE_SEPARATOR_PATTERN = re.compile(r"[\s\-\u2010-\u2015./()\u200e\u200f\u202a-\u202e]+")
# "+49 (0)30 …" and "+49 030 …" keep a trunk prefix that is not dialled after a calling code.
TRUNK_PREFIX_PATTERN = re.compile(r"(?<=\d)\s*\(0\)")
GERMAN_PREFIX_PATTERN = re.compile(r"^(\+490|0)")
E164_PATTERN = re.compile(r"\+[1-9][0-9]{6,14}")


def normalise_phone(phone: str | None) -> str | None:
    """Return `phone` in E.164 format, or None if it is blank."""
    text = TRUNK_PREFIX_PATTERN.sub("", unicodedata.normalize("NFKC", phone or ""))
    number = re.sub("^00", "+", PHONE_SEPARATOR_PATTERN.sub("", text))
    if not number:
        return None
    number = GERMAN_PREFIX_PATTERN.sub(DEFAULT_CALLING_CODE, number)
    if not E164_PATTERN.fullmatch(number):
        raise ValueError("phone must have an area code or a calling code, and 7 to 15 digits")
    return number


Description = Annotated[MultilineText, Field(max_length=1000)]
Phone = Annotated[str | None, Field(max_length=40), AfterValidator(normalise_phone)]
RadiusKm = Annotated[int, Field(strict=True, ge=1, le=MAX_RADIUS_KM)]
