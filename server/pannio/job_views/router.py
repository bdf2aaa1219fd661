from fastapi import APIRouter

from pannio.accounts.dependencies import CurrentUser
from pannio.core.dependencies import CurrentTime, DatabaseSession
from pannio.core.pagination import Page, RequestedPage
from pannio.job_views import lists
from pannio.job_views.detail import build_job_detail
from pannio.job_views.schemas import JobDetail, JobSummary, RequestSummary
from pannio.jobs.dependencies import VisibleJob
from pannio.media.signing import RequestMediaSigner
from pannio.workshops.dependencies import CurrentMember

router = APIRouter(tags=["jobs"])


@router.get("/jobs")
def list_jobs(
    user: CurrentUser,
    page: RequestedPage,
    session: DatabaseSession,
    now: CurrentTime,
    group: lists.JobGroup | None = None,
) -> Page[JobSummary]:
    return lists.list_user_jobs(session, user, group, page, now)


@router.get("/jobs/{job_id}")
def get_job(
    access: VisibleJob, signer: RequestMediaSigner, session: DatabaseSession, now: CurrentTime
) -> JobDetail:
    return build_job_detail(session, access, signer, now)


@router.get("/requests")
def list_requests(
    member: CurrentMember, session: DatabaseSession, now: CurrentTime
) -> Page[RequestSummary]:
    """List at most 100 open requests: emergencies before service requests, each newest first."""
    return Page(items=lists.list_open_requests(session, member, now))


@router.get("/appointments")
def list_appointments(
    member: CurrentMember, page: RequestedPage, session: DatabaseSession, now: CurrentTime
) -> Page[JobSummary]:
    return lists.list_upcoming_appointments(session, member, page, now)
