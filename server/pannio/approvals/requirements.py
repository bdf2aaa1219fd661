"""Which certificates a workshop or an employed mechanic needs."""

from collections.abc import Collection, Iterable
from datetime import datetime

from pannio.approvals.models import Application, ApplicationKind
from pannio.approvals.schemas import CertificateRequirement
from pannio.workshops.certificate_models import Certificate, CertificateKind, Verdict
from pannio.workshops.models import ServiceCategory, WorkshopMember

TRADE_REGISTER_SERVICES = {
    ServiceCategory.BRAKES,
    ServiceCategory.INSPECTION,
    ServiceCategory.OTHER,
}
KINDS_WITH_REQUIRED_EXPIRY = {CertificateKind.LIABILITY_INSURANCE}


def list_accepted_kinds(application_kind: ApplicationKind) -> list[CertificateKind]:
    if application_kind is ApplicationKind.MECHANIC:
        return [CertificateKind.QUALIFICATION, CertificateKind.OTHER]
    return list(CertificateKind)


def list_required_kinds(
    application_kind: ApplicationKind, services: Collection[str]
) -> list[CertificateKind]:
    optional_kinds = {CertificateKind.OTHER}
    if TRADE_REGISTER_SERVICES.isdisjoint(services):
        optional_kinds.add(CertificateKind.TRADE_REGISTER)
    return [kind for kind in list_accepted_kinds(application_kind) if kind not in optional_kinds]


def list_requirements(
    application_kind: ApplicationKind, services: Collection[str]
) -> list[CertificateRequirement]:
    required_kinds = list_required_kinds(application_kind, services)
    return [
        CertificateRequirement(
            kind=kind,
            is_required=kind in required_kinds,
            is_expiry_required=kind in KINDS_WITH_REQUIRED_EXPIRY,
        )
        for kind in list_accepted_kinds(application_kind)
    ]


def get_next_application_kind(member: WorkshopMember | None) -> ApplicationKind:
    """Return the kind of the next application of `member`, or of a user without a workshop."""
    if member is None:
        return ApplicationKind.INITIAL
    if not member.is_owner:
        return ApplicationKind.MECHANIC
    return ApplicationKind.CHANGE if member.workshop.approved_at else ApplicationKind.INITIAL


def list_member_required_kinds(member: WorkshopMember) -> list[CertificateKind]:
    return list_required_kinds(get_next_application_kind(member), member.workshop.services)


def list_missing_kinds(
    required_kinds: Iterable[CertificateKind], certificates: Iterable[Certificate], now: datetime
) -> list[CertificateKind]:
    """Return the `required_kinds` for which no certificate is both verified and unexpired."""
    valid_kinds = {
        certificate.kind
        for certificate in certificates
        if certificate.verdict is Verdict.VERIFIED and not certificate.has_expired(now)
    }
    return [kind for kind in required_kinds if kind not in valid_kinds]


def is_approvable(application: Application, now: datetime) -> bool:
    """An optional certificate may be rejected, but none may be left without a verdict."""
    certificates = application.certificates
    if any(certificate.verdict is Verdict.PENDING for certificate in certificates):
        return False
    required_kinds = list_required_kinds(application.kind, application.services)
    return not list_missing_kinds(required_kinds, certificates, now)
