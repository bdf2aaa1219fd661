from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from pannio.accounts.queries import lock_user
from pannio.approvals.withdrawal import withdraw_pending_applications
from pannio.booking.cancellation import cancel_unstarted_driver_jobs
from pannio.disputes.queries import DELETION_REFUND_DELAY
from pannio.privacy.anonymisation import anonymise_user, anonymise_workshop
from pannio.privacy.memberships import close_workshop, end_membership, lock_membership
from pannio.privacy.models import DeletionRequest, DeletionStatus
from pannio.privacy.unfinished_jobs import lock_unfinished_jobs, refund_overdue_job
from pannio.providers.storage import Storage

RECHECK_INTERVAL = timedelta(minutes=1)


def request_deletion(session: Session, user_id: UUID, now: datetime) -> DeletionRequest:
    """Create the user's deletion request, or return it if this is a retry."""
    user = lock_user(session, user_id)
    if request := session.scalar(select(DeletionRequest).filter_by(user_id=user_id)):
        return request
    user.deletion_requested_at = now
    member = lock_membership(session, user_id)
    if member is None:
        cancel_unstarted_driver_jobs(session, user_id, now)
    elif member.is_owner:
        close_workshop(session, member.workshop, now)
    else:
        withdraw_pending_applications(session, [member.id], now)
    request = DeletionRequest(
        user_id=user_id, status=DeletionStatus.RECEIVED, requested_at=now, due_at=now
    )
    session.add(request)
    return request


def process_deletion_request(
    storage: Storage, session: Session, request: DeletionRequest, now: datetime
) -> None:
    """Anonymise the account, or postpone `request` while its jobs are unfinished."""
    user = lock_user(session, request.user_id)
    member = lock_membership(session, user.id)
    unfinished_jobs = lock_unfinished_jobs(session, user.id)
    if unfinished_jobs and now < request.requested_at + DELETION_REFUND_DELAY:
        request.due_at = now + RECHECK_INTERVAL
        return
    for job in unfinished_jobs:
        refund_overdue_job(session, job, user.id, now)
    if member:
        end_membership(session, member, now)
        if member.is_owner:
            anonymise_workshop(session, member.workshop, now)
    anonymise_user(session, storage, user, now)
    request.status, request.due_at, request.completed_at = DeletionStatus.DONE, None, now
