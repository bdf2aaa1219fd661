"""A reviewer's verdict on one certificate of a pending application."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from pannio.approvals.decision_log import record_decision
from pannio.approvals.errors import VerdictChangedError
from pannio.approvals.models import Application, DecisionAction
from pannio.approvals.queries import lock_pending_application
from pannio.approvals.request_schemas import RejectionRequest
from pannio.core.errors import NotFoundError
from pannio.workshops.certificate_models import Certificate, Verdict

ACTIONS_BY_VERDICT = {
    Verdict.VERIFIED: DecisionAction.CERTIFICATE_VERIFIED,
    Verdict.REJECTED: DecisionAction.CERTIFICATE_REJECTED,
    Verdict.PENDING: DecisionAction.CERTIFICATE_REOPENED,
}


def set_verdict(
    session: Session,
    certificate_id: UUID,
    verdict: Verdict,
    reviewer_id: UUID,
    now: datetime,
    rejection: RejectionRequest | None = None,
) -> Application:
    """A verdict must be reset to `pending` before another, so none is overwritten unseen."""
    certificate = session.get(Certificate, certificate_id)
    if certificate is None:
        raise NotFoundError(f"certificate_id={certificate_id} does not exist")
    application = lock_pending_application(session, certificate.application_id)
    if (certificate.verdict is Verdict.PENDING) == (verdict is Verdict.PENDING):
        raise VerdictChangedError(
            f"certificate_id={certificate_id} has verdict={certificate.verdict}, "
            f"which cannot become {verdict}"
        )
    certificate.verdict = verdict
    certificate.reason_code = rejection.reason_code if rejection else None
    certificate.reason = rejection.reason if rejection else ""
    certificate.is_carried_over = False
    record_decision(
        session,
        ACTIONS_BY_VERDICT[verdict],
        application.member,
        reviewer_id,
        now,
        application=application,
        certificate_kind=certificate.kind,
        reason_code=certificate.reason_code,
        reason=certificate.reason,
    )
    return application
