"""What happens to applications when their applicant leaves."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from pannio.accounts.queries import list_reviewer_ids
from pannio.approvals.decision_log import APPLICATION_UPDATED_EVENT
from pannio.approvals.models import Application, ApplicationStatus, Decision
from pannio.approvals.queries import IS_PENDING_APPLICATION
from pannio.core.events import publish_event
from pannio.workshops.models import WorkshopMember


def withdraw_pending_applications(
    session: Session, member_ids: Collection[UUID], now: datetime
) -> None:
    """Take the applications of `member_ids` off the queue. The caller holds the workshop's lock."""
    session.execute(
        update(Application)
        .where(Application.member_id.in_(member_ids), IS_PENDING_APPLICATION)
        .values(status=ApplicationStatus.WITHDRAWN, decided_at=now)
    )
    publish_event(session, list_reviewer_ids(session), APPLICATION_UPDATED_EVENT)


def delete_applications(session: Session, user_id: UUID) -> None:
    """Delete the user's applications and certificates.

    The log keeps its entries but loses their free text, which can name the user.
    """
    member_ids = select(WorkshopMember.id).where(WorkshopMember.user_id == user_id)
    session.execute(update(Decision).where(Decision.member_id.in_(member_ids)).values(reason=""))
    session.execute(delete(Application).where(Application.member_id.in_(member_ids)))
