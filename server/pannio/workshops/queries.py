from uuid import UUID

from sqlalchemy import bindparam, literal_column, select
from sqlalchemy.orm import Session, joinedload

from pannio.core.row_locks import build_lock_statement
from pannio.workshops.models import Workshop, WorkshopMember

LOCK_WORKSHOP = build_lock_statement(Workshop, Workshop.id == bindparam("id"))
SELECT_MEMBERSHIP = (
    select(WorkshopMember)
    .where(
        WorkshopMember.user_id == bindparam("user_id"),
        WorkshopMember.status != literal_column("'removed'"),
    )
    .options(joinedload(WorkshopMember.workshop, innerjoin=True))
)


def lock_workshop(session: Session, workshop_id: UUID) -> Workshop:
    return session.scalars(LOCK_WORKSHOP, {"id": workshop_id}).one()


def find_membership(session: Session, user_id: UUID) -> WorkshopMember | None:
    return session.scalar(SELECT_MEMBERSHIP, {"user_id": user_id})
