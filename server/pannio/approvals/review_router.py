from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from pannio.accounts.dependencies import CurrentReviewer
from pannio.approvals import decisions
from pannio.approvals.application_cases import build_application_case
from pannio.approvals.application_queue import build_decided_application, build_queue
from pannio.approvals.dependencies import SearchText
from pannio.approvals.models import ApplicationKind
from pannio.approvals.queries import get_application
from pannio.approvals.request_schemas import RejectionRequest
from pannio.approvals.reviewer_schemas import ApplicationCase, ApplicationQueue, DecidedApplication
from pannio.approvals.verdicts import set_verdict
from pannio.core.dependencies import CurrentTime, DatabaseSession
from pannio.core.pagination import RequestedPage
from pannio.media.signing import RequestMediaSigner
from pannio.workshops.certificate_models import Verdict

router = APIRouter()

NextKind = Annotated[
    ApplicationKind | None,
    Query(alias="nextKind", description="Limits `nextApplicationId` to this kind."),
]


@router.get("/applications")
def list_applications(
    _reviewer: CurrentReviewer,
    session: DatabaseSession,
    page: RequestedPage,
    signer: RequestMediaSigner,
    kind: ApplicationKind | None = None,
    search: SearchText = "",
) -> ApplicationQueue:
    return build_queue(session, kind, search, page, signer)


@router.get("/applications/{application_id}")
def get_application_case(
    application_id: UUID,
    _reviewer: CurrentReviewer,
    session: DatabaseSession,
    signer: RequestMediaSigner,
    now: CurrentTime,
) -> ApplicationCase:
    return build_application_case(session, get_application(session, application_id), signer, now)


@router.post("/applications/{application_id}/approve")
def approve_application(
    application_id: UUID,
    reviewer: CurrentReviewer,
    session: DatabaseSession,
    now: CurrentTime,
    next_kind: NextKind = None,
) -> DecidedApplication:
    application = decisions.approve_application(session, application_id, reviewer.id, now)
    session.commit()
    return build_decided_application(session, application, next_kind)


@router.post("/applications/{application_id}/reject")
def reject_application(
    application_id: UUID,
    body: RejectionRequest,
    reviewer: CurrentReviewer,
    session: DatabaseSession,
    now: CurrentTime,
    next_kind: NextKind = None,
) -> DecidedApplication:
    application = decisions.reject_application(session, application_id, body, reviewer.id, now)
    session.commit()
    return build_decided_application(session, application, next_kind)


@router.post("/certificates/{certificate_id}/verify")
def verify_certificate(
    certificate_id: UUID,
    reviewer: CurrentReviewer,
    session: DatabaseSession,
    signer: RequestMediaSigner,
    now: CurrentTime,
) -> ApplicationCase:
    application = set_verdict(session, certificate_id, Verdict.VERIFIED, reviewer.id, now)
    session.commit()
    return build_application_case(session, application, signer, now)


@router.post("/certificates/{certificate_id}/reject")
def reject_certificate(
    certificate_id: UUID,
    body: RejectionRequest,
    reviewer: CurrentReviewer,
    session: DatabaseSession,
    signer: RequestMediaSigner,
    now: CurrentTime,
) -> ApplicationCase:
    application = set_verdict(session, certificate_id, Verdict.REJECTED, reviewer.id, now, body)
    session.commit()
    return build_application_case(session, application, signer, now)


@router.post("/certificates/{certificate_id}/reopen")
def reopen_certificate(
    certificate_id: UUID,
    reviewer: CurrentReviewer,
    session: DatabaseSession,
    signer: RequestMediaSigner,
    now: CurrentTime,
) -> ApplicationCase:
    application = set_verdict(session, certificate_id, Verdict.PENDING, reviewer.id, now)
    session.commit()
    return build_application_case(session, application, signer, now)
