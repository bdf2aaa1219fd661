from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, contains_eager

from pannio.teams.models import Invitation
from pannio.workshops.models import Workshop, WorkshopMember, WorkshopStatus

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


def find_former_workshop_name(session: Session, user_id: UUID) -> str | None:
    return session.scalar(
        select(Workshop.name)
        .join(WorkshopMember)
        .where(WorkshopMember.user_id == user_id)
        .order_by(WorkshopMember.created_at.desc())
        .limit(1)
    )
