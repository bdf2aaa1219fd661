"""Who may see a job, and in which capacity. Anyone else gets a 404."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from pannio.accounts.models import Role, User
from pannio.core.errors import NotFoundError
from pannio.jobs.errors import ActionNotAllowedError
from pannio.jobs.models import Actor, Job, JobRecipient
from pannio.jobs.queries import lock_jobs
from pannio.jobs.transitions import Action, list_transitions
from pannio.workshops.models import WorkshopMember
from pannio.workshops.queries import find_membership, lock_workshop
from pannio.workshops.visibility import is_member_approved, is_workshop_approved


@dataclass(frozen=True)
class JobAccess:
    job: Job
    user: User
    actor: Actor
    # The caller's membership, if `actor` is the workshop.
    member: WorkshopMember | None = None
    # True for a workshop that received the request and can no longer win it.
    is_lost: bool = False

    @property
    def may_see_private_fields(self) -> bool:
        """Name, plate, position and the booking are hidden from all but the booked workshop."""
        return self.member is None or self.member.workshop_id == self.job.workshop_id

    def list_allowed_actions(self, now: datetime) -> list[Action]:
        is_assigned_to_colleague = (
            self.member is not None
            and not self.member.is_owner
            and self.job.mechanic_id not in {None, self.user.id}
        )
        if self.is_lost or is_assigned_to_colleague:
            return []
        return [transition.action for transition in list_transitions(self.job, self.actor, now)]

    def require_action(self, action: Action, now: datetime) -> None:
        if action not in self.list_allowed_actions(now):
            raise ActionNotAllowedError(
                f"user_id={self.user.id} may not apply action={action} to job_id={self.job.id}"
            )


def get_job_access(session: Session, job_id: UUID, user: User, now: datetime) -> JobAccess:
    job = session.get(Job, job_id)
    access = find_job_access(session, job, user, now) if job else None
    if access is None:
        raise NotFoundError(f"user_id={user.id} has no job_id={job_id}")
    return access


def lock_job_access(session: Session, job_id: UUID, user: User, now: datetime) -> JobAccess:
    """Like `get_job_access`, under the row locks of the caller's workshop and of the job."""
    if user.role is Role.WORKSHOP_MEMBER and (member := find_membership(session, user.id)):
        lock_workshop(session, member.workshop_id)
    lock_jobs(session, Job.id == job_id)
    return get_job_access(session, job_id, user, now)


def find_job_access(session: Session, job: Job, user: User, now: datetime) -> JobAccess | None:
    match user.role:
        case Role.DRIVER:
            return JobAccess(job, user, Actor.DRIVER) if job.driver_id == user.id else None
        case Role.REVIEWER:
            return JobAccess(job, user, Actor.REVIEWER) if job.disputed_at else None
        case Role.WORKSHOP_MEMBER:
            return find_workshop_access(session, job, user, now)


def find_workshop_access(session: Session, job: Job, user: User, now: datetime) -> JobAccess | None:
    member = find_membership(session, user.id)
    if member is None:
        return None
    # A mechanic whose approval ends during a job can still finish it.
    is_assigned = job.mechanic_id == user.id and job.workshop_id == member.workshop_id
    if not is_assigned and not is_member_approved(session, member, now):
        return None
    if job.workshop_id == member.workshop_id:
        return JobAccess(job, user, Actor.WORKSHOP, member)
    recipient = session.get(JobRecipient, (job.id, member.workshop_id))
    if recipient is None or not is_workshop_approved(session, member.workshop_id, now):
        return None
    return JobAccess(job, user, Actor.WORKSHOP, member, is_lost=not recipient.is_open)
