"""Finds other applicants who submitted the same name, address or file."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, or_, select
from sqlalchemy.orm import Session, aliased

from pannio.approvals.models import Application
from pannio.approvals.reviewer_schemas import DuplicateField, DuplicateWarning
from pannio.media.models import Media
from pannio.workshops.certificate_models import Certificate
from pannio.workshops.models import Workshop

MAX_MATCHES_PER_FIELD = 3


def build_match_statements() -> dict[DuplicateField, Select[UUID]]:
    """Return, for each field, the ids of the workshops that match a row of `Application`."""
    other_application = aliased(Application)
    other_certificate = aliased(Certificate)
    other_media = aliased(Media)
    other_workshop_ids = select(other_application.workshop_id).where(
        other_application.workshop_id != Application.workshop_id
    )
    return {
        # Comparing uploaders also reveals a mechanic who submits a colleague's file.
        "file": select(other_application.workshop_id)
        .join_from(Certificate, Certificate.media)
        .join(other_media, other_media.content_hash == Media.content_hash)
        .join(other_certificate, other_certificate.media_id == other_media.id)
        .join(other_application, other_application.id == other_certificate.application_id)
        .where(
            Certificate.application_id == Application.id, other_media.owner_id != Media.owner_id
        ),
        "name": other_workshop_ids.where(other_application.name_key == Application.name_key),
        "address": other_workshop_ids.where(
            other_application.address_key == Application.address_key
        ),
    }


def build_duplicate_filter() -> ColumnElement[bool]:
    return or_(*(statement.exists() for statement in build_match_statements().values()))


def list_duplicates(session: Session, application_id: UUID) -> list[DuplicateWarning]:
    fields_by_workshop: dict[Workshop, list[DuplicateField]] = {}
    for field, statement in build_match_statements().items():
        workshop_ids = (
            statement.where(Application.id == application_id)
            .distinct()
            .limit(MAX_MATCHES_PER_FIELD)
        )
        for workshop in session.scalars(select(Workshop).where(Workshop.id.in_(workshop_ids))):
            fields_by_workshop.setdefault(workshop, []).append(field)
    return [
        DuplicateWarning(
            workshop_id=workshop.id, name=workshop.name, status=workshop.status, fields=fields
        )
        for workshop, fields in fields_by_workshop.items()
    ]
