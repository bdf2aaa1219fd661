from datetime import datetime

from sqlalchemy.orm import Session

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
