"""What both the applicant and the reviewer receive."""

from datetime import date, datetime
from uuid import UUID

from pannio.approvals.models import ApplicationKind, ApplicationStatus
from pannio.core.schemas import ApiModel
from pannio.media.schemas import MediaResponse
from pannio.workshops.certificate_models import CertificateKind, RejectionReason, Verdict
from pannio.workshops.models import ServiceCategory


class BusinessDetails(ApiModel):
    name: str
    description: str
    phone: str | None
    address: str
    postcode: str
    city: str
    lat: float
    lng: float
    radius_km: int
    services: list[ServiceCategory]


class CertificateRequirement(ApiModel):
    kind: CertificateKind
    is_required: bool
    is_expiry_required: bool


class CertificateResponse(ApiModel):
    id: UUID
    workshop_id: UUID
    kind: CertificateKind
    title: str
    issued_on: date
    expires_on: date | None
    verdict: Verdict
    reason_code: RejectionReason | None
    reason: str
    is_carried_over: bool
    is_new: bool
    is_required: bool
    is_expired: bool
    is_expiring_soon: bool
    media: MediaResponse
    file_url: str


class ApplicationFields(BusinessDetails):
    id: UUID
    workshop_id: UUID
    kind: ApplicationKind
    status: ApplicationStatus
    applicant_name: str
    is_resubmission: bool
    submitted_at: datetime
    decided_at: datetime | None
    reason_code: RejectionReason | None
    reason: str


class ApplicationResponse(ApplicationFields):
    certificates: list[CertificateResponse]


class SuspensionResponse(ApiModel):
    reason_code: RejectionReason | None
    reason: str
    created_at: datetime


class ApprovalResponse(ApiModel):
    """An owner's approval covers the workshop. An employee's covers only that mechanic."""

    applications: list[ApplicationResponse] = []
    certificates: list[CertificateResponse] = []
    missing_kinds: list[CertificateKind] = []
    approval_expires_at: datetime | None = None
    suspension: SuspensionResponse | None = None
    allowed_application_kind: ApplicationKind | None
