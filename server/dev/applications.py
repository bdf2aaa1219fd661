"""Gives a dev account the application, certificates and log entries behind its status.

Nothing here notifies anyone, so every account starts with an empty inbox.
"""

from datetime import date, datetime, timedelta

from sqlalchemy.orm import Session

from dev.document_uploads import store_document
from dev.documents import DocumentHolder, SampleDocument
from pannio.accounts.queries import list_reviewer_ids
from pannio.approvals.decisions import apply_approval, apply_rejection
from pannio.approvals.models import Application, Decision, DecisionAction
from pannio.approvals.request_schemas import CertificateRequest, RejectionRequest
from pannio.approvals.requirements import get_next_application_kind, list_member_required_kinds
from pannio.approvals.schemas import BusinessDetails
from pannio.approvals.snapshots import build_application
from pannio.approvals.verdicts import ACTIONS_BY_VERDICT
from pannio.providers.storage import Storage
from pannio.workshops.certificate_models import CertificateKind, RejectionReason, Verdict
from pannio.workshops.models import MemberStatus, WorkshopMember, WorkshopStatus

ISSUE_DATES = {
    CertificateKind.BUSINESS_REGISTRATION: date(2019, 3, 4),
    CertificateKind.LIABILITY_INSURANCE: date(2024, 1, 1),
    CertificateKind.TRADE_REGISTER: date(2019, 2, 18),
    CertificateKind.QUALIFICATION: date(2016, 7, 8),
}
REJECTION = RejectionRequest(
    reason_code=RejectionReason.ILLEGIBLE, reason="Please upload a sharp copy of the whole page."
)
SUSPENSION_REASON = "Two drivers reported being asked for cash on top of the fixed price."


def list_sample_documents(
    member: WorkshopMember, holder: DocumentHolder, expires_on: date | None
) -> list[SampleDocument]:
    """`expires_on` applies to an owner's insurance or to an employee's qualification."""
    default_expiry = date(member.created_at.year + 2, 12, 31)
    expiry_dates = (
        {CertificateKind.LIABILITY_INSURANCE: expires_on or default_expiry}
        if member.is_owner
        else {CertificateKind.QUALIFICATION: expires_on}
    )
    return [
        SampleDocument(kind, holder, ISSUE_DATES[kind], expiry_dates.get(kind))
        for kind in list_member_required_kinds(member)
    ]


def create_application(
    session: Session, storage: Storage, member: WorkshopMember, documents: list[SampleDocument]
) -> Application:
    certificates = []
    for document in documents:
        media = store_document(storage, member.user_id, document, member.created_at)
        session.add(media)
        certificates.append(
            CertificateRequest(
                kind=document.kind,
                media_id=media.id,
                title="Meisterbrief" if document.kind is CertificateKind.QUALIFICATION else None,
                issued_on=document.issued_on,
                expires_on=document.expires_on,
            )
        )
    details = BusinessDetails.model_validate(member.workshop)
    application = build_application(
        member, get_next_application_kind(member), details, certificates, member.created_at
    )
    session.add(application)
    session.flush()
    return application


def decide_application(
    session: Session, application: Application, status: WorkshopStatus, now: datetime
) -> None:
    """Take the subject of `application` to `status`, which is not `pending`."""
    for certificate in application.certificates:
        certificate.verdict = Verdict.VERIFIED
    if status is WorkshopStatus.REJECTED:
        qualification = application.certificates[-1]
        qualification.verdict = Verdict.REJECTED
        qualification.reason_code = REJECTION.reason_code
        qualification.reason = REJECTION.reason
        apply_rejection(application, REJECTION, now)
        decisions = [Decision(action=DecisionAction.APPLICATION_REJECTED, **dict(REJECTION))]
    else:
        apply_approval(session, application, now)
        decisions = [Decision(action=DecisionAction.APPLICATION_APPROVED)]

    member = application.member
    if member.is_owner:
        member.workshop.status = status
    if status is WorkshopStatus.SUSPENDED and member.is_owner:
        action = DecisionAction.WORKSHOP_SUSPENDED
        decisions.append(Decision(action=action, reason=SUSPENSION_REASON))
    elif status is WorkshopStatus.SUSPENDED:
        member.status = MemberStatus.SUSPENDED
        action = DecisionAction.MECHANIC_SUSPENDED
        decisions.append(Decision(action=action, reason_code=RejectionReason.EXPIRED))
    append_log_entries(session, application, decisions, now)


def append_log_entries(
    session: Session, application: Application, decisions: list[Decision], now: datetime
) -> None:
    """Log the verdicts and then `decisions`, in the name of a reviewer if one exists."""
    reviewer_id = next(iter(list_reviewer_ids(session)), None)
    verdicts = [
        Decision(
            action=ACTIONS_BY_VERDICT[certificate.verdict],
            certificate_kind=certificate.kind,
            reason_code=certificate.reason_code,
            reason=certificate.reason,
        )
        for certificate in application.certificates
    ]
    # Distinct times that end at `now` keep the entries in order, and before any later one.
    for index, decision in enumerate(reversed([*verdicts, *decisions])):
        decision.workshop_id = application.workshop_id
        decision.member_id = application.member_id
        decision.application_id = application.id
        decision.application_kind = application.kind
        decision.reviewer_id = reviewer_id
        decision.created_at = now - timedelta(microseconds=index)
        session.add(decision)
