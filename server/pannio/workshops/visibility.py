"""The one predicate behind the map, the profile, dispatch, offering and accepting.

It compares certificate expiry with `now`, so the result does not depend on when the worker
records the suspension.
"""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, literal_column, or_, select
from sqlalchemy.orm import Session

from pannio.workshops.models import Workshop, WorkshopMember


def build_approved_filter(
    model: type[Workshop] | type[WorkshopMember], now: datetime
) -> ColumnElement[bool]:
    return and_(
        # A literal lets a prepared statement's generic plan use the partial index.
        model.status == literal_column("'approved'"),
        or_(model.approval_expires_at.is_(None), model.approval_expires_at > now),
    )


def build_available_filter(now: datetime) -> ColumnElement[bool]:
    """Match the workshops that appear on the map and receive requests."""
    return and_(build_approved_filter(Workshop, now), Workshop.available)


def is_workshop_approved(session: Session, workshop_id: UUID, now: datetime) -> bool:
    statement = select(Workshop.id).where(
        Workshop.id == workshop_id, build_approved_filter(Workshop, now)
    )
    return session.scalar(statement) is not None


def list_approved_mechanic_ids(
    session: Session, workshop_ids: Collection[UUID], now: datetime
) -> list[UUID]:
    """Return the user ids of the members of `workshop_ids` who may see its requests and jobs."""
    statement = select(WorkshopMember.user_id).where(
        WorkshopMember.workshop_id.in_(workshop_ids), build_approved_filter(WorkshopMember, now)
    )
    return list(session.scalars(statement))


def is_member_approved(session: Session, member: WorkshopMember, now: datetime) -> bool:
    return member.user_id in list_approved_mechanic_ids(session, [member.workshop_id], now)
