from datetime import timedelta

from sqlalchemy import delete, select

from pannio.core.runtime import PeriodicTask, Runtime
from pannio.jobs.models import Job
from pannio.tracking.models import LocationPing

PING_RETENTION = timedelta(hours=24)


def delete_expired_pings(runtime: Runtime) -> None:
    now = runtime.providers.clock.get_current_time()
    # A correlated subquery reads one job per ping, where a join could scan all jobs.
    job_ended_at = select(Job.ended_at).where(Job.id == LocationPing.job_id).scalar_subquery()
    with runtime.database.create_session.begin() as session:
        session.execute(delete(LocationPing).where(job_ended_at <= now - PING_RETENTION))


PERIODIC_TASKS = [PeriodicTask(delete_expired_pings, interval_seconds=300)]
