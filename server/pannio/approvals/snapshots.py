"""Builds the rows of a submission, and carries earlier verdicts over to them."""

from collections.abc import Iterable
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from pannio.approvals.models import Application, ApplicationKind
from pannio.approvals.normalisation import build_address_key, build_name_key, split_normalised_words
from pannio.approvals.request_schemas import CertificateRequest
from pannio.approvals.schemas import BusinessDetails
from pannio.workshops.certificate_models import Certificate, CertificateKind, Verdict
from pannio.workshops.models import WorkshopMember

# The names printed on the documents, which are German whatever the applicant's language.
DEFAULT_TITLES = {
    CertificateKind.BUSINESS_REGISTRATION: "Gewerbeanmeldung",
    CertificateKind.LIABILITY_INSURANCE: "Betriebshaftpflicht",
    CertificateKind.TRADE_REGISTER: "Handwerkskarte",
    CertificateKind.QUALIFICATION: "Qualifikationsnachweis",
}


def build_application(
    member: WorkshopMember,
    kind: ApplicationKind,
    details: BusinessDetails,
    certificates: Iterable[CertificateRequest],
    now: datetime,
) -> Application:
    searchable_text = (
        f"{details.name} {details.address} {details.postcode} {details.city} {member.user.name}"
    )
    application = Application(
        **details.model_dump(mode="json", by_alias=False),
        workshop_id=member.workshop_id,
        member=member,
        kind=kind,
        submitted_at=now,
        applicant_name=member.user.name,
        previous_details=BusinessDetails.model_validate(member.workshop).model_dump(mode="json"),
        search_vector=" ".join(split_normalised_words(searchable_text)),
        certificates=build_certificates(member.id, certificates),
    )
    if kind is not ApplicationKind.MECHANIC:
        application.name_key = build_name_key(details.name)
        application.address_key = build_address_key(details.address, details.postcode)
    return application


def build_certificates(
    member_id: UUID, requests: Iterable[CertificateRequest]
) -> list[Certificate]:
    sorted_requests = sorted(
        requests, key=lambda request: list(CertificateKind).index(request.kind)
    )
    return [
        Certificate(
            member_id=member_id,
            media_id=request.media_id,
            sort_index=index,
            kind=request.kind,
            title=request.title or DEFAULT_TITLES[request.kind],
            issued_on=request.issued_on,
            expires_on=request.expires_on,
        )
        for index, request in enumerate(sorted_requests)
    ]


def get_content_key(certificate: Certificate) -> tuple[UUID, str, str, date, date | None]:
    """Return everything about `certificate` that a verdict vouches for."""
    return (
        certificate.media_id,
        certificate.kind,
        certificate.title,
        certificate.issued_on,
        certificate.expires_on,
    )


def carry_over_verdicts(session: Session, application: Application) -> None:
    """Verify each certificate whose latest verdict under the same name and address is `verified`.

    A qualification also needs the same applicant name. `application` must not be in `session` yet.
    """
    has_same_identity = (
        (Application.name == application.name)
        & (Application.address == application.address)
        & (Application.postcode == application.postcode)
        & (
            (Certificate.kind != CertificateKind.QUALIFICATION)
            | (Application.applicant_name == application.applicant_name)
        )
    )
    earlier_rows = session.execute(
        select(Certificate, has_same_identity)
        .join_from(Application, Application.certificates)
        .where(
            Application.member_id == application.member.id,
            Certificate.media_id.in_([item.media_id for item in application.certificates]),
        )
        .order_by(Application.submitted_at)
    ).all()
    earlier_keys = {get_content_key(certificate) for certificate, _ in earlier_rows}
    latest_verdicts = {
        get_content_key(certificate): certificate.verdict
        for certificate, is_comparable in earlier_rows
        if is_comparable
    }
    for certificate in application.certificates:
        content_key = get_content_key(certificate)
        certificate.is_new = content_key not in earlier_keys
        if latest_verdicts.get(content_key) is Verdict.VERIFIED:
            certificate.verdict = Verdict.VERIFIED
            certificate.is_carried_over = True
