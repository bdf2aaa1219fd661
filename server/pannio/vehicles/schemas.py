import re
import unicodedata
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from pannio.core.schemas import ApiModel, SingleLineText

MIN_YEAR = 1950
MAX_MILEAGE_KM = 5_000_000
PLATE_SEPARATOR_PATTERN = re.compile(r"[\s\-\u2010-\u2015:.·]+")
# Visitors break down too, so the pattern admits the plates of any European country.
PLATE_PATTERN = re.compile(r"[A-ZÄÖÜČŠŽ0-9 ]{2,12}")


def normalise_plate(plate: str) -> str:
    # A Turkish keyboard capitalises i as İ, which no plate contains.
    upper_case_plate = unicodedata.normalize("NFC", plate).upper().replace("İ", "I")
    normalised_plate = PLATE_SEPARATOR_PATTERN.sub(" ", upper_case_plate).strip()
    if not PLATE_PATTERN.fullmatch(normalised_plate):
        raise ValueError("plate must be 2 to 12 letters, digits and spaces")
    return normalised_plate


Plate = Annotated[str, Field(max_length=30), AfterValidator(normalise_plate)]
MileageKm = Annotated[int, Field(strict=True, ge=0, le=MAX_MILEAGE_KM)]


class VehicleRequest(ApiModel):
    make: SingleLineText = Field(min_length=1, max_length=40)
    model: SingleLineText = Field(min_length=1, max_length=40)
    year: int = Field(ge=MIN_YEAR, description="At most next year.")
    plate: Plate
    mileage_km: MileageKm
    is_default: bool = False


class VehicleResponse(ApiModel):
    id: UUID
    make: str
    model: str
    year: int
    plate: str
    mileage_km: int
    is_default: bool
