from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body

from pannio.accounts.dependencies import CurrentReviewer
from pannio.approvals import suspension, workshop_cases
from pannio.approvals.decision_log import select_decisions
from pannio.approvals.dependencies import SearchText
from pannio.approvals.models import Decision
from pannio.approvals.queries import get_owner
from pannio.approvals.request_schemas import ReinstatementRequest, SuspensionRequest
from pannio.approvals.reviewer_schemas import DecisionResponse, WorkshopCase, WorkshopCaseSummary
from pannio.core.dependencies import CurrentTime, DatabaseSession
from pannio.core.pagination import Page, RequestedPage, fetch_page
from pannio.media.signing import RequestMediaSigner
from pannio.workshops.models import WorkshopStatus

router = APIRouter()


@router.get("/workshop-cases")
def list_workshop_cases(
    _reviewer: CurrentReviewer,
    session: DatabaseSession,
    page: RequestedPage,
    status: WorkshopStatus | None = None,
    search: SearchText = "",
) -> Page[WorkshopCaseSummary]:
    return workshop_cases.list_workshop_cases(session, status, search, page)


@router.get("/workshop-cases/{workshop_id}")
def get_workshop_case(
    workshop_id: UUID,
    _reviewer: CurrentReviewer,
    session: DatabaseSession,
    signer: RequestMediaSigner,
    now: CurrentTime,
) -> WorkshopCase:
    return workshop_cases.build_workshop_case(session, get_owner(session, workshop_id), signer, now)


@router.get("/workshop-cases/{workshop_id}/decisions")
def list_decisions(
    workshop_id: UUID, _reviewer: CurrentReviewer, session: DatabaseSession, page: RequestedPage
) -> Page[DecisionResponse]:
    decisions, next_cursor = fetch_page(
        session, select_decisions(workshop_id), Decision.created_at, page, descending=True
    )
    items = [DecisionResponse.model_validate(decision) for decision in decisions]
    return Page(items=items, next_cursor=next_cursor)


@router.post("/workshops/{workshop_id}/suspend")
def suspend_workshop(
    workshop_id: UUID,
    body: SuspensionRequest,
    reviewer: CurrentReviewer,
    session: DatabaseSession,
    signer: RequestMediaSigner,
    now: CurrentTime,
) -> WorkshopCase:
    owner = get_owner(session, workshop_id)
    suspension.suspend_workshop(session, owner, body.reason, reviewer.id, now)
    session.commit()
    return workshop_cases.build_workshop_case(session, owner, signer, now)


@router.post("/workshops/{workshop_id}/reinstate")
def reinstate_workshop(
    workshop_id: UUID,
    body: Annotated[ReinstatementRequest, Body(default_factory=ReinstatementRequest)],
    reviewer: CurrentReviewer,
    session: DatabaseSession,
    signer: RequestMediaSigner,
    now: CurrentTime,
) -> WorkshopCase:
    owner = get_owner(session, workshop_id)
    suspension.reinstate_workshop(session, owner, body.reason, reviewer.id, now)
    session.commit()
    return workshop_cases.build_workshop_case(session, owner, signer, now)
