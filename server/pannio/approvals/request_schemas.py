from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator
from pydantic_core import PydanticKnownError

from pannio.approvals.models import ApplicationKind
from pannio.core.schemas import (
    ApiModel,
    CalendarDate,
    Latitude,
    Longitude,
    MultilineText,
    SingleLineText,
)
from pannio.workshops.certificate_models import CertificateKind, RejectionReason
from pannio.workshops.fields import Description, Phone, RadiusKm
from pannio.workshops.models import ServiceCategory

MAX_CERTIFICATE_COUNT = 10


def sort_services(services: list[ServiceCategory]) -> list[ServiceCategory]:
    return [category for category in ServiceCategory if category in services]


Services = Annotated[
    list[ServiceCategory],
    Field(min_length=1, max_length=len(ServiceCategory)),
    AfterValidator(sort_services),
]
Reason = Annotated[MultilineText, Field(max_length=500)]


class CertificateRequest(ApiModel):
    kind: CertificateKind
    media_id: UUID
    title: Annotated[SingleLineText, Field(max_length=80)] | None = None
    issued_on: CalendarDate
    expires_on: CalendarDate | None = None


class ApplicationRequest(ApiModel):
    """`mechanic` reads only `certificates`. `change` ignores description, phone and radius."""

    kind: ApplicationKind
    name: Annotated[SingleLineText, Field(min_length=1, max_length=80)] | None = None
    description: Description = ""
    phone: Phone = None
    address: Annotated[SingleLineText, Field(min_length=1, max_length=120)] | None = None
    postcode: Annotated[SingleLineText, Field(max_length=20)] | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    radius_km: RadiusKm | None = None
    services: Services | None = None
    certificates: list[CertificateRequest] = Field(
        max_length=MAX_CERTIFICATE_COUNT, description="The full set, unchanged ones included."
    )


class RejectionRequest(ApiModel):
    reason_code: RejectionReason = RejectionReason.OTHER
    reason: Reason = Field(
        default="", validate_default=True, description="Required if `reasonCode` is `other`."
    )

    @field_validator("reason")
    @classmethod
    def require_reason_without_preset(cls, reason: str, info: ValidationInfo) -> str:
        if not reason and info.data.get("reason_code") is RejectionReason.OTHER:
            raise PydanticKnownError("missing")
        return reason


class SuspensionRequest(ApiModel):
    reason: Reason = Field(min_length=1)


class ReinstatementRequest(ApiModel):
    reason: Reason = ""
