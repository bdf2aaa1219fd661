from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from pannio.workshops.certificate_models import Certificate
from pannio.workshops.models import WorkshopMember
from pannio.workshops.visibility import build_approved_filter


def list_current_certificates(
    session: Session, *member_filters: ColumnElement[bool]
) -> list[Certificate]:
    """Return the certificates in force, expired or not, of the members that match the filters."""
    statement = (
        select(Certificate)
        .join(Certificate.member)
        .where(Certificate.is_current, *member_filters)
        .order_by(WorkshopMember.created_at, Certificate.sort_index)
    )
    return list(session.scalars(statement))


def list_member_certificates(session: Session, member_id: UUID) -> list[Certificate]:
    return list_current_certificates(session, WorkshopMember.id == member_id)


def list_public_certificates(
    session: Session, workshop_id: UUID, now: datetime
) -> list[Certificate]:
    """Return the certificates whose kind, title and dates drivers may see, but not their files."""
    certificates = list_current_certificates(
        session,
        WorkshopMember.workshop_id == workshop_id,
        build_approved_filter(WorkshopMember, now),
    )
    return [certificate for certificate in certificates if not certificate.has_expired(now)]
