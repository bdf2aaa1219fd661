"""When each job status times out."""

from datetime import datetime, timedelta

from pannio.core.local_time import get_local_date, get_reminder_time
from pannio.jobs.models import STARTED_STATUSES, Job, JobStatus, JobType

REQUEST_TTL = timedelta(minutes=60)
STALLED_JOB_TIMEOUT = timedelta(days=7)
CONFIRMATION_TIMEOUT = timedelta(hours=72)


def reset_deadlines(job: Job, now: datetime) -> None:
    """Set the deadlines for the status that `job` has just entered."""
    job.expires_at = job.redispatch_at = job.remind_at = None
    job.auto_cancel_at = job.escalate_at = job.auto_confirm_at = None
    stalled_at = max(now, job.appointment_at or now) + STALLED_JOB_TIMEOUT
    if job.status is JobStatus.BOOKED:
        job.auto_cancel_at = stalled_at
        job.remind_at = compute_reminder_time(job, now)
    elif job.status in STARTED_STATUSES:
        job.escalate_at = stalled_at
    elif job.status is JobStatus.COMPLETED_PENDING:
        job.auto_confirm_at = now + CONFIRMATION_TIMEOUT


def compute_reminder_time(job: Job, now: datetime) -> datetime | None:
    """Return an emergency's promised arrival, or the morning before a service appointment."""
    if job.type is JobType.EMERGENCY or job.appointment_at is None:
        return job.appointment_at
    previous_day = get_local_date(job.appointment_at) - timedelta(days=1)
    remind_at = get_reminder_time(previous_day)
    return remind_at if remind_at > now else None


def has_timed_out(job: Job, now: datetime) -> bool:
    """Return whether the status has run out, even if the worker has not recorded it yet."""
    deadline = job.expires_at or job.auto_cancel_at or job.escalate_at or job.auto_confirm_at
    return deadline is not None and deadline <= now
