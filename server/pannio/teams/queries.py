from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, contains_eager, joinedload

from pannio.accounts.models import User
from pannio.approvals.models import Application
from pannio.approvals.queries import IS_PENDING_APPLICATION
from pannio.core.errors import NotFoundError
from pannio.teams.models import Invitation
from pannio.workshops.models import MemberStatus, Workshop, WorkshopMember, WorkshopStatus
from pannio.workshops.queries import find_membership, lock_workshop

MAX_RECEIVED_INVITATIONS = 20


def select_received_invitations(email: str, now: datetime) -> Select[Invitation]:
    return (
        select(Invitation)
        .join(Invitation.workshop)
        .where(
            Invitation.email == email,
            Invitation.expires_at > now,
            Workshop.status != WorkshopStatus.CLOSED,
        )
        .options(contains_eager(Invitation.workshop))
    )


def list_received_invitations(session: Session, email: str, now: datetime) -> list[Invitation]:
    statement = select_received_invitations(email, now).order_by(Invitation.expires_at.desc())
    return list(session.scalars(statement.limit(MAX_RECEIVED_INVITATIONS)))


def get_received_invitation(
    session: Session, invitation_id: UUID, user: User, now: datetime
) -> Invitation:
    statement = select_received_invitations(user.email, now).where(Invitation.id == invitation_id)
    invitation = session.scalar(statement)
    if invitation is None:
        raise NotFoundError(f"user_id={user.id} has no invitation_id={invitation_id}")
    return invitation


def list_sent_invitations(session: Session, workshop_id: UUID, now: datetime) -> list[Invitation]:
    statement = select(Invitation).where(
        Invitation.workshop_id == workshop_id, Invitation.expires_at > now
    )
    return list(session.scalars(statement.order_by(Invitation.email)))


def list_members(session: Session, workshop_id: UUID) -> list[WorkshopMember]:
    statement = (
        select(WorkshopMember)
        .where(
            WorkshopMember.workshop_id == workshop_id, WorkshopMember.status != MemberStatus.REMOVED
        )
        .order_by(WorkshopMember.created_at)
        .options(joinedload(WorkshopMember.user, innerjoin=True))
    )
    return list(session.scalars(statement))


def list_pending_applicant_ids(session: Session, workshop_id: UUID) -> list[UUID]:
    """Return the ids of the members whose application waits for a reviewer."""
    statement = select(Application.member_id).where(
        Application.workshop_id == workshop_id, IS_PENDING_APPLICATION
    )
    return list(session.scalars(statement))


def lock_owned_workshop(session: Session, workshop_id: UUID, owner_id: UUID) -> Workshop:
    member = find_membership(session, owner_id)
    if member is None or member.workshop_id != workshop_id or not member.is_owner:
        raise NotFoundError(f"user_id={owner_id} does not own workshop_id={workshop_id}")
    return lock_workshop(session, workshop_id)


def has_removed_membership(session: Session, user_id: UUID) -> bool:
    statement = select(WorkshopMember.id).where(
        WorkshopMember.user_id == user_id, WorkshopMember.status == MemberStatus.REMOVED
    )
    return session.scalar(statement.limit(1)) is not None
