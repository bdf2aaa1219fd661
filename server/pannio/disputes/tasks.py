from pannio.core.due_rows import process_due_rows
from pannio.core.runtime import PeriodicTask, Runtime
from pannio.disputes.opening import escalate_job
from pannio.jobs.models import Job


def escalate_stalled_jobs(runtime: Runtime) -> None:
    process_due_rows(runtime, Job, Job.escalate_at, escalate_job)


PERIODIC_TASKS = [PeriodicTask(escalate_stalled_jobs, interval_seconds=60)]
