from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from pannio.accounts.queries import list_reviewer_ids
from pannio.notifications.inbox import mark_inbox_entries_read
from pannio.notifications.service import notify
from pannio.workshops.models import Workshop, WorkshopMember
from pannio.workshops.visibility import list_approved_mechanic_ids


def notify_member(
    session: Session, member: WorkshopMember, kind: str, now: datetime, **params: str
) -> None:
    """Tell the subject of a decision or a reminder, by email too."""
    notify(
        session,
        [member.user_id],
        kind,
        now,
        params=params,
        workshop_id=member.workshop_id,
        send_email=True,
    )


def notify_owner(session: Session, workshop: Workshop, kind: str, now: datetime) -> None:
    notify(session, [workshop.owner_id], kind, now, workshop_id=workshop.id)


def notify_employees(session: Session, workshop: Workshop, kind: str, now: datetime) -> None:
    user_ids = set(list_approved_mechanic_ids(session, [workshop.id], now)) - {workshop.owner_id}
    notify(session, user_ids, kind, now, workshop_id=workshop.id)


def mark_reviewer_entries_read(session: Session, application_id: UUID, now: datetime) -> None:
    mark_inbox_entries_read(session, list_reviewer_ids(session), now, application_id=application_id)
