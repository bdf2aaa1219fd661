from uuid import UUID

from sqlalchemy import literal_column, select
from sqlalchemy.orm import Session, joinedload

from pannio.workshops.models import Workshop, WorkshopMember


def lock_workshop(session: Session, workshop_id: UUID) -> Workshop:
    """Lock and reread the workshop's row. The lock order is user, workshop, job."""
    return session.get_one(
        Workshop, workshop_id, with_for_update={"key_share": True}, populate_existing=True
    )


def find_membership(session: Session, user_id: UUID) -> WorkshopMember | None:
    return session.scalar(
        select(WorkshopMember)
        .where(
            WorkshopMember.user_id == user_id,
            WorkshopMember.status != literal_column("'removed'"),
        )
        .options(joinedload(WorkshopMember.workshop, innerjoin=True))
    )
