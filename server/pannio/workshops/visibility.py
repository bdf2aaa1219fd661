"""The one predicate behind the map, the profile, dispatch, offering and accepting.

It compares certificate expiry with `now`, so the result does not depend on when the worker
records the suspension.
"""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BindParameter,
    ColumnElement,
    Uuid,
    and_,
    any_,
    bindparam,
    literal_column,
    or_,
    select,
)
from sqlalchemy.orm import Session

from pannio.workshops.models import Workshop, WorkshopMember


def build_approved_filter(
    model: type[Workshop] | type[WorkshopMember], now: datetime | BindParameter[datetime]
) -> ColumnElement[bool]:
    return and_(
        # A literal lets a prepared statement's generic plan use the partial index.
        model.status == literal_column("'approved'"),
        or_(model.approval_expires_at.is_(None), model.approval_expires_at > now),
    )


def build_available_filter(now: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
    """Match the workshops that appear on the map and receive requests."""
    return and_(build_approved_filter(Workshop, now), Workshop.available)


SELECT_APPROVED_WORKSHOP_ID = select(Workshop.id).where(
    Workshop.id == bindparam("id"), build_approved_filter(Workshop, bindparam("now"))
)
SELECT_APPROVED_MECHANIC_IDS = select(WorkshopMember.user_id).where(
    WorkshopMember.workshop_id == any_(bindparam("workshop_ids", type_=ARRAY(Uuid))),
    build_approved_filter(WorkshopMember, bindparam("now")),
)


def is_workshop_approved(session: Session, workshop_id: UUID, now: datetime) -> bool:
    return session.scalar(SELECT_APPROVED_WORKSHOP_ID, {"id": workshop_id, "now": now}) is not None


def list_approved_mechanic_ids(
    session: Session, workshop_ids: Collection[UUID], now: datetime
) -> list[UUID]:
    """Return the user ids of the members of `workshop_ids` who may see its requests and jobs."""
    parameters = {"workshop_ids": list(workshop_ids), "now": now}
    return list(session.scalars(SELECT_APPROVED_MECHANIC_IDS, parameters))


def is_member_approved(session: Session, member: WorkshopMember, now: datetime) -> bool:
    return member.user_id in list_approved_mechanic_ids(session, [member.workshop_id], now)
