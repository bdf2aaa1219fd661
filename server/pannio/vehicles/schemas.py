import re
import unicodedata
from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from pannio.core.schemas import ApiModel, CalendarDate, Cents, IdempotencyKey, SingleLineText
from pannio.media.schemas import MediaResponse
from pannio.vehicles.models import DocumentKind

MIN_YEAR = 1950
MAX_YEAR = 2100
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
    year: int = Field(ge=MIN_YEAR, le=MAX_YEAR, description="At most next year.")
    plate: Plate
    mileage_km: MileageKm
    is_default: bool = False


class VehicleResponse(ApiModel):
    id: UUID
    owner_id: UUID
    make: str
    model: str
    year: int
    plate: str
    mileage_km: int
    is_default: bool


class VehicleDocumentRequest(ApiModel):
    kind: DocumentKind
    media_id: UUID = Field(description="A photo or a PDF.")
    expires_on: CalendarDate | None = None


class VehicleDocumentResponse(ApiModel):
    id: UUID
    vehicle_id: UUID
    kind: DocumentKind
    media: MediaResponse
    file_url: str
    expires_on: date | None


class ServiceRecordRequest(ApiModel):
    date: CalendarDate = Field(description="At most today.")
    mileage_km: MileageKm
    description: SingleLineText = Field(min_length=1, max_length=200)
    amount_cents: Cents | None = None


class CreateServiceRecordRequest(ServiceRecordRequest):
    idempotency_key: IdempotencyKey


class ServiceRecordResponse(ApiModel):
    id: UUID
    vehicle_id: UUID
    job_id: UUID | None = Field(description="Null for the driver's own entry, which is editable.")
    category: str | None
    date: date
    mileage_km: int
    description: str
    amount_cents: int | None
