from datetime import timedelta

from sqlalchemy import delete, select

from pannio.core.runtime import PeriodicTask, Runtime
from pannio.jobs.models import Job
from pannio.tracking.models import LocationPing

PING_RETENTION = timedelta(hours=24)


def delete_expired_pings(runtime: Runtime) -> None:
    cutoff = runtime.providers.clock.get_current_time() - PING_RETENTION
    # A correlated subquery reads one job per ping, where a join could scan all jobs.
    job_ended_at = select(Job.ended_at).where(Job.id == LocationPing.job_id).scalar_subquery()
    # The first ping precedes the end of its job, so its index narrows the search.
    statement = delete(LocationPing).where(
        LocationPing.first_ping_at <= cutoff, job_ended_at <= cutoff
    )
    with runtime.database.create_session.begin() as session:
        session.execute(statement)


PERIODIC_TASKS = [PeriodicTask(delete_expired_pings, interval_seconds=300)]
