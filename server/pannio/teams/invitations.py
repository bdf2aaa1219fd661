from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pannio.accounts.models import Role, User
from pannio.accounts.queries import lock_user
from pannio.booking.errors import DeletionPendingError
from pannio.booking.offering import require_approved_workshop
from pannio.core.errors import NotFoundError, ValidationFailedError
from pannio.core.i18n import render_text
from pannio.core.local_time import get_local_date
from pannio.core.rate_limits import RateLimit, enforce_rate_limit
from pannio.notifications.service import notify
from pannio.providers.mail import Email
from pannio.teams.errors import AlreadyMemberError, TeamLimitReachedError
from pannio.teams.models import Invitation
from pannio.teams.queries import (
    get_received_invitation,
    list_members,
    list_sent_invitations,
    lock_owned_workshop,
)
from pannio.workshops.models import MemberStatus, Workshop, WorkshopMember
from pannio.workshops.queries import find_membership, lock_workshop

INVITATION_TTL = timedelta(days=14)
MAX_TEAM_SIZE = 50
WORKSHOP_RATE_LIMIT = RateLimit("invite_mechanic", max_hits=60, window=timedelta(days=1))
# Counted per workshop and address, so that it reveals nothing about other workshops' invitations.
ADDRESS_RATE_LIMIT = RateLimit("invite_address", max_hits=5, window=timedelta(days=1))


def create_invitation(
    session: Session, workshop_id: UUID, owner: User, address: str, now: datetime
) -> tuple[Invitation, Email]:
    """Invite `address`, or extend its invitation. The caller sends the email after the commit."""
    workshop = lock_owned_workshop(session, workshop_id, owner.id)
    require_approved_workshop(session, workshop_id, now)
    require_invitable_address(session, workshop_id, address, now)
    enforce_rate_limit(session, WORKSHOP_RATE_LIMIT, workshop_id, now)
    enforce_rate_limit(session, ADDRESS_RATE_LIMIT, f"{workshop_id}:{address}", now)
    expires_at = now + INVITATION_TTL
    invitation = session.scalars(
        insert(Invitation)
        .values(workshop_id=workshop_id, email=address, expires_at=expires_at)
        .on_conflict_do_update(
            index_elements=["workshop_id", "email"], set_={"expires_at": expires_at}
        )
        .returning(Invitation)
        .execution_options(populate_existing=True)
    ).one()
    invitee = session.scalar(select(User).where(User.email == address))
    if (
        invitee
        and invitee.role is Role.WORKSHOP_MEMBER
        and not find_membership(session, invitee.id)
    ):
        notify(session, [invitee.id], "invitation_received", now)
    return invitation, build_invitation_email(invitation, workshop, owner, invitee)


def require_invitable_address(
    session: Session, workshop_id: UUID, address: str, now: datetime
) -> None:
    member_addresses = {member.user.email for member in list_members(session, workshop_id)}
    if address in member_addresses:
        raise ValidationFailedError(
            f"email belongs to a member of workshop_id={workshop_id}",
            fields={"email": "already_in_team"},
        )
    invited_addresses = {row.email for row in list_sent_invitations(session, workshop_id, now)}
    if len(member_addresses | invited_addresses | {address}) > MAX_TEAM_SIZE:
        raise TeamLimitReachedError(
            f"workshop_id={workshop_id} has max_team_size={MAX_TEAM_SIZE} members and invitations"
        )


def build_invitation_email(
    invitation: Invitation, workshop: Workshop, owner: User, invitee: User | None
) -> Email:
    language = (invitee or owner).language
    params = {
        "workshop_name": workshop.name,
        "owner_name": owner.name,
        "expires_on": get_local_date(invitation.expires_at).isoformat(),
    }
    return Email(
        to=invitation.email,
        subject=render_text("email.invitation.subject", language, **params),
        text=render_text("email.invitation.text", language, **params),
    )


def revoke_invitation(session: Session, invitation_id: UUID, workshop_id: UUID) -> None:
    lock_workshop(session, workshop_id)
    deleted_id = session.scalar(
        delete(Invitation)
        .where(Invitation.id == invitation_id, Invitation.workshop_id == workshop_id)
        .returning(Invitation.id)
    )
    if deleted_id is None:
        raise NotFoundError(f"workshop_id={workshop_id} has no invitation_id={invitation_id}")


def accept_invitation(session: Session, invitation_id: UUID, user_id: UUID, now: datetime) -> None:
    user = lock_user(session, user_id)
    workshop = consume_invitation(session, invitation_id, user, now)
    if user.deletion_requested_at:
        raise DeletionPendingError(f"user_id={user_id} has requested deletion")
    if find_membership(session, user_id):
        raise AlreadyMemberError(f"user_id={user_id} is already a member of a workshop")
    session.add(
        WorkshopMember(
            workshop_id=workshop.id, user_id=user_id, status=MemberStatus.PENDING, created_at=now
        )
    )
    notify(session, [workshop.owner_id], "team_invitation_accepted", now)


def decline_invitation(session: Session, invitation_id: UUID, user: User, now: datetime) -> None:
    workshop = consume_invitation(session, invitation_id, user, now)
    notify(session, [workshop.owner_id], "team_invitation_declined", now)


def consume_invitation(
    session: Session, invitation_id: UUID, user: User, now: datetime
) -> Workshop:
    """Delete the invitation of `user` under the lock of its workshop, and return that workshop."""
    workshop_id = get_received_invitation(session, invitation_id, user, now).workshop_id
    workshop = lock_workshop(session, workshop_id)
    # It may have been revoked while this transaction waited for the lock.
    session.delete(get_received_invitation(session, invitation_id, user, now))
    return workshop
