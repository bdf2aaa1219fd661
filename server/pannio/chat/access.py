"""Which of a job's chats the caller may read, and which of those accept messages."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import Session

from pannio.chat.models import Message
from pannio.core.errors import NotFoundError
from pannio.jobs.access import JobAccess
from pannio.jobs.models import Actor, Job, JobRecipient
from pannio.workshops.models import Workshop
from pannio.workshops.visibility import build_approved_filter


@dataclass(frozen=True)
class Chat:
    """The chat between a job's driver and `workshop`, as `viewer` sees it."""

    job: Job
    workshop: Workshop
    viewer: Actor
    viewer_id: UUID
    is_read_only: bool

    def build_message_filter(self) -> ColumnElement[bool]:
        return (Message.job_id == self.job.id) & (Message.workshop_id == self.workshop.id)


def list_visible_chats(
    session: Session, access: JobAccess, now: datetime, *filters: ColumnElement[bool]
) -> list[Chat]:
    is_competing = JobRecipient.is_open & build_approved_filter(Workshop, now)
    statement = (
        select(Workshop, is_competing)
        .join_from(Workshop, JobRecipient)
        .where(JobRecipient.job_id == access.job.id, build_visibility_filter(access), *filters)
    )
    return [
        Chat(
            job=access.job,
            workshop=workshop,
            viewer=access.actor,
            viewer_id=access.user.id,
            is_read_only=is_chat_read_only(access, workshop, may_offer, now),
        )
        for workshop, may_offer in session.execute(statement)
    ]


def get_visible_chat(session: Session, access: JobAccess, workshop_id: UUID, now: datetime) -> Chat:
    chats = list_visible_chats(session, access, now, Workshop.id == workshop_id)
    if not chats:
        raise NotFoundError(f"job_id={access.job.id} has no chat with workshop_id={workshop_id}")
    return chats[0]


def build_visibility_filter(access: JobAccess) -> ColumnElement[bool]:
    if access.member:
        return Workshop.id == access.member.workshop_id
    is_booked = Workshop.id == access.job.workshop_id
    if access.actor is Actor.REVIEWER:
        return is_booked
    # A driver learns of a notified workshop only when it writes or offers.
    # PostgreSQL can answer EXISTS by hashing all of the job's messages. LIMIT reads only one.
    first_sent_at = (
        select(Message.sent_at)
        .where(Message.job_id == access.job.id, Message.workshop_id == Workshop.id)
        .order_by(Message.sent_at)
        .limit(1)
        .scalar_subquery()
    )
    return or_(is_booked, first_sent_at.is_not(None))


def is_chat_read_only(
    access: JobAccess, workshop: Workshop, may_offer: bool, now: datetime
) -> bool:
    job = access.job
    has_expired = job.expires_at is not None and job.expires_at <= now
    if access.actor is Actor.REVIEWER or job.ended_at or has_expired:
        return True
    return not may_offer and workshop.id != job.workshop_id
