"""Builds the responses that an applicant may see."""

from collections.abc import Collection, Iterable
from datetime import datetime

from sqlalchemy.orm import Session

from pannio.approvals.decision_log import find_suspension
from pannio.approvals.expiry import get_approval_subject, is_expiring_soon
from pannio.approvals.models import Application, ApplicationStatus
from pannio.approvals.queries import list_latest_applications
from pannio.approvals.requirements import (
    get_next_application_kind,
    list_member_required_kinds,
    list_missing_kinds,
    list_required_kinds,
)
from pannio.approvals.schemas import (
    ApplicationFields,
    ApplicationResponse,
    ApprovalResponse,
    CertificateResponse,
)
from pannio.media.signing import MediaSigner
from pannio.workshops.certificate_models import Certificate, CertificateKind
from pannio.workshops.certificate_queries import list_member_certificates
from pannio.workshops.models import WorkshopMember, WorkshopStatus

MAX_LISTED_APPLICATIONS = 5


def build_certificate_responses(
    certificates: Iterable[Certificate],
    required_kinds: Collection[CertificateKind],
    signer: MediaSigner,
    now: datetime,
) -> list[CertificateResponse]:
    return [build_certificate_response(item, required_kinds, signer, now) for item in certificates]


def build_certificate_response(
    certificate: Certificate,
    required_kinds: Collection[CertificateKind],
    signer: MediaSigner,
    now: datetime,
) -> CertificateResponse:
    media = signer.sign_media(certificate.media)
    return CertificateResponse(
        id=certificate.id,
        workshop_id=certificate.member.workshop_id,
        kind=certificate.kind,
        title=certificate.title,
        issued_on=certificate.issued_on,
        expires_on=certificate.expires_on,
        verdict=certificate.verdict,
        reason_code=certificate.reason_code,
        reason=certificate.reason,
        is_carried_over=certificate.is_carried_over,
        is_new=certificate.is_new,
        is_required=certificate.kind in required_kinds,
        is_expired=certificate.has_expired(now),
        is_expiring_soon=is_expiring_soon(certificate, now),
        media=media,
        file_url=media.url,
    )


def build_application_response(
    application: Application, signer: MediaSigner, now: datetime
) -> ApplicationResponse:
    required_kinds = list_required_kinds(application.kind, application.services)
    certificates = build_certificate_responses(
        application.certificates, required_kinds, signer, now
    )
    return ApplicationResponse(
        **dict(ApplicationFields.model_validate(application)), certificates=certificates
    )


def build_approval_response(
    session: Session, member: WorkshopMember | None, signer: MediaSigner, now: datetime
) -> ApprovalResponse:
    next_kind = get_next_application_kind(member)
    if member is None:
        return ApprovalResponse(allowed_application_kind=next_kind)
    applications = list_latest_applications(session, member.id, MAX_LISTED_APPLICATIONS)
    certificates = list_member_certificates(session, member.id)
    required_kinds = list_member_required_kinds(member)
    is_blocked = member.workshop.status is WorkshopStatus.CLOSED or any(
        application.status is ApplicationStatus.PENDING for application in applications
    )
    return ApprovalResponse(
        applications=[build_application_response(item, signer, now) for item in applications],
        certificates=build_certificate_responses(certificates, required_kinds, signer, now),
        missing_kinds=list_missing_kinds(required_kinds, certificates, now),
        approval_expires_at=get_approval_subject(member).approval_expires_at,
        suspension=find_suspension(session, member),
        allowed_application_kind=None if is_blocked else next_kind,
    )
