"""What only reviewers receive."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pannio.approvals.models import ApplicationKind, ApplicationStatus, DecisionAction
from pannio.approvals.schemas import (
    ApplicationResponse,
    BusinessDetails,
    CertificateResponse,
    SuspensionResponse,
)
from pannio.core.pagination import Page
from pannio.core.schemas import ApiModel
from pannio.media.schemas import MediaResponse
from pannio.postcodes.schemas import Postcode
from pannio.workshops.certificate_models import CertificateKind, RejectionReason
from pannio.workshops.models import MemberStatus, WorkshopStatus
from pannio.workshops.schemas import WorkshopSummary

DuplicateField = Literal["name", "address", "file"]


class ApplicationSummary(ApiModel):
    id: UUID
    workshop_id: UUID
    kind: ApplicationKind
    name: str
    applicant_name: str
    postcode: str
    city: str
    submitted_at: datetime
    is_resubmission: bool
    certificate_count: int
    new_certificate_count: int
    has_duplicates: bool
    preview: MediaResponse


class ApplicationQueue(Page[ApplicationSummary]):
    counts: dict[ApplicationKind, int]


class DuplicateWarning(ApiModel):
    workshop_id: UUID
    name: str
    status: WorkshopStatus
    fields: list[DuplicateField]


class DecisionResponse(ApiModel):
    id: UUID
    action: DecisionAction
    application_id: UUID | None
    application_kind: ApplicationKind | None
    certificate_kind: CertificateKind | None
    reviewer_name: str | None
    mechanic_name: str | None
    reason_code: RejectionReason | None
    reason: str
    created_at: datetime


class ApplicationCase(ApplicationResponse):
    applicant_email: str
    decision: DecisionResponse | None
    workshop_status: WorkshopStatus
    postcode_centre: Postcode
    pin_distance_km: float
    is_pin_plausible: bool
    previous_pin_distance_km: float
    previous_details: BusinessDetails
    duplicates: list[DuplicateWarning]
    earlier_decisions: list[DecisionResponse]
    allowed_actions: list[Literal["check_certificates", "approve", "reject"]]


class DecidedApplication(ApiModel):
    id: UUID
    status: ApplicationStatus
    next_application_id: UUID | None


class WorkshopCaseSummary(WorkshopSummary):
    status: WorkshopStatus
    address: str
    postcode: str
    city: str
    approved_at: datetime | None


class MemberCase(ApiModel):
    id: UUID
    name: str
    email: str
    status: MemberStatus
    certificates: list[CertificateResponse]
    pending_application_id: UUID | None


class WorkshopCase(WorkshopCaseSummary, BusinessDetails):
    owner: MemberCase
    employees: list[MemberCase]
    missing_kinds: list[CertificateKind]
    suspension: SuspensionResponse | None
    allowed_actions: list[Literal["suspend", "reinstate"]]
