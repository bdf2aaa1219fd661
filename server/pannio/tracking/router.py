from uuid import UUID

from fastapi import APIRouter

from pannio.accounts.dependencies import ClaimedLoginId, CurrentWorkshopUser
from pannio.core.dependencies import AppRuntime, CurrentTime, DatabaseSession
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
async def record_ping(
    job_id: UUID, body: PingRequest, login_id: ClaimedLoginId, runtime: AppRuntime
) -> PingEvent | None:
    """Return the stored ping, or null if it was ignored for not being the newest."""
    now = runtime.providers.clock.get_current_time()
    return await runtime.database.run_transaction(service.record_ping, job_id, login_id, body, now)


@router.get("/jobs/{job_id}/pings/latest")
def get_latest_ping(access: VisibleJob, session: DatabaseSession) -> PingEvent | None:
    """Return null before the first ping and whenever the job is not `en_route`."""
    return service.find_latest_ping(session, access)
