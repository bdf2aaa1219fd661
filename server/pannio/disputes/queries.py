from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, aliased

from pannio.accounts.models import User
from pannio.core.errors import NotFoundError
from pannio.disputes.models import Dispute
from pannio.jobs.access import JobAccess
from pannio.jobs.models import Job, JobStatus
from pannio.jobs.queries import lock_job
from pannio.workshops.models import Workshop

# One day less than the 30 days within which an account must be anonymised.
DELETION_REFUND_DELAY = timedelta(days=29)


def get_job_dispute(session: Session, job_id: UUID) -> Dispute:
    dispute = session.scalar(select(Dispute).where(Dispute.job_id == job_id))
    if dispute is None:
        raise NotFoundError(f"job_id={job_id} has no dispute")
    return dispute


def get_visible_dispute(session: Session, access: JobAccess) -> Dispute:
    if not access.may_see_private_fields:
        raise NotFoundError(f"user_id={access.user.id} has no dispute on job_id={access.job.id}")
    return get_job_dispute(session, access.job.id)


def lock_dispute(session: Session, dispute_id: UUID) -> Dispute:
    """Lock the dispute's job, then read the dispute."""
    job_id = session.scalar(select(Dispute.job_id).where(Dispute.id == dispute_id))
    if job_id is None:
        raise NotFoundError(f"dispute_id={dispute_id} does not exist")
    lock_job(session, job_id)
    return get_job_dispute(session, job_id)


def get_auto_refund_times(session: Session, job_ids: Collection[UUID]) -> dict[UUID, datetime]:
    """Map each disputed job whose driver or workshop owner asked for deletion to its deadline."""
    driver, owner = aliased(User), aliased(User)
    requested_at = func.least(driver.deletion_requested_at, owner.deletion_requested_at)
    rows = session.execute(
        select(Job.id, requested_at)
        .join(driver, driver.id == Job.driver_id)
        .join(Job.workshop)
        .join(owner, owner.id == Workshop.owner_id)
        .where(Job.id.in_(job_ids), Job.status == JobStatus.DISPUTED, requested_at.is_not(None))
    )
    return {job_id: request_time + DELETION_REFUND_DELAY for job_id, request_time in rows}
