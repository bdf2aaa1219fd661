from uuid import UUID

from fastapi import APIRouter

from pannio.accounts.dependencies import CurrentWorkshopUser
from pannio.core.dependencies import CurrentTime, DatabaseSession
from pannio.core.events import PingEvent
from pannio.jobs.dependencies import VisibleJob
from pannio.tracking import service
from pannio.tracking.queries import list_tracked_job_ids
from pannio.tracking.schemas import PingRequest, TrackedJobs

router = APIRouter(tags=["tracking"])


@router.get("/me/tracked-jobs")
def get_tracked_jobs(
    mechanic: CurrentWorkshopUser, session: DatabaseSession, now: CurrentTime
) -> TrackedJobs:
    return TrackedJobs(job_ids=list_tracked_job_ids(session, mechanic.id), server_time=now)


@router.post("/jobs/{job_id}/pings")
def record_ping(
    job_id: UUID,
    body: PingRequest,
    mechanic: CurrentWorkshopUser,
    session: DatabaseSession,
    now: CurrentTime,
) -> PingEvent | None:
    """Return the stored ping, or null if it was ignored for not being the newest."""
    event = service.record_ping(session, job_id, mechanic, body, now)
    session.commit()
    return event


@router.get("/jobs/{job_id}/pings/latest")
def get_latest_ping(access: VisibleJob, session: DatabaseSession) -> PingEvent | None:
    """Return null before the first ping and whenever the job is not `en_route`."""
    return service.find_latest_ping(session, access)
