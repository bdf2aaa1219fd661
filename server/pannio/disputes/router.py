from uuid import UUID

from fastapi import APIRouter

from pannio.accounts.dependencies import CurrentReviewer
from pannio.core.dependencies import CurrentTime, DatabaseSession
from pannio.core.pagination import RequestedPage
from pannio.disputes import opening, resolution, statements, views
from pannio.disputes.models import DisputeStatus
from pannio.disputes.queries import get_visible_dispute, lock_dispute
from pannio.disputes.schemas import (
    DisputeDetail,
    DisputePage,
    OpenDisputeRequest,
    ResolveDisputeRequest,
    StatementRequest,
)
from pannio.jobs.access import get_job_access
from pannio.jobs.dependencies import LockedJob, VisibleJob
from pannio.jobs.transitions import Action

router = APIRouter(tags=["disputes"])


@router.post("/jobs/{job_id}/dispute", status_code=201)
def open_dispute(
    body: OpenDisputeRequest, access: LockedJob, session: DatabaseSession, now: CurrentTime
) -> DisputeDetail:
    access.require_action(Action.OPEN_DISPUTE, now)
    dispute = opening.open_dispute(session, access.job, body, now)
    detail = views.build_dispute_detail(session, dispute, access)
    session.commit()
    return detail


@router.get("/jobs/{job_id}/dispute")
def get_dispute(access: VisibleJob, session: DatabaseSession) -> DisputeDetail:
    return views.build_dispute_detail(session, get_visible_dispute(session, access), access)


@router.post("/jobs/{job_id}/dispute/statement")
def add_dispute_statement(
    body: StatementRequest, access: LockedJob, session: DatabaseSession, now: CurrentTime
) -> DisputeDetail:
    dispute = get_visible_dispute(session, access)
    statements.add_statement(session, dispute, access, body.statement, now)
    detail = views.build_dispute_detail(session, dispute, access)
    session.commit()
    return detail


@router.get("/disputes")
def list_disputes(
    _reviewer: CurrentReviewer,
    page: RequestedPage,
    session: DatabaseSession,
    status: DisputeStatus = DisputeStatus.OPEN,
) -> DisputePage:
    return views.list_disputes(session, status, page)


@router.post("/disputes/{dispute_id}/resolve")
def resolve_dispute(
    dispute_id: UUID,
    body: ResolveDisputeRequest,
    reviewer: CurrentReviewer,
    session: DatabaseSession,
    now: CurrentTime,
) -> DisputeDetail:
    dispute = lock_dispute(session, dispute_id)
    resolution.resolve_dispute(session, dispute, reviewer.id, body, now)
    access = get_job_access(session, dispute.job_id, reviewer, now)
    detail = views.build_dispute_detail(session, dispute, access)
    session.commit()
    return detail
