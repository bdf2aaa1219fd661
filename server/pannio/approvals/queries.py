from uuid import UUID

from sqlalchemy import ColumnElement, cast, literal_column, select
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import Session, selectinload

from pannio.approvals.errors import ApplicationAlreadyDecidedError
from pannio.approvals.models import Application, ApplicationStatus
from pannio.approvals.normalisation import split_normalised_words
from pannio.core.errors import NotFoundError
from pannio.workshops.models import Workshop, WorkshopMember, WorkshopStatus
from pannio.workshops.queries import lock_workshop

# A literal lets a prepared statement's generic plan use the partial indexes.
IS_PENDING_APPLICATION = Application.status == literal_column("'pending'")


def build_search_filter(search: str) -> ColumnElement[bool]:
    """Match the applications that have, for each word of `search`, a word starting with it."""
    query = " & ".join(f"{word}:*" for word in split_normalised_words(search))
    return Application.search_vector.bool_op("@@")(cast(query, TSQUERY))


def get_application(session: Session, application_id: UUID) -> Application:
    application = session.get(
        Application,
        application_id,
        options=[selectinload(Application.certificates)],
        populate_existing=True,
    )
    if application is None:
        raise NotFoundError(f"application_id={application_id} does not exist")
    return application


def lock_pending_application(session: Session, application_id: UUID) -> Application:
    """Lock the application's workshop, which serialises all its decisions, and reread it."""
    lock_workshop(session, get_application(session, application_id).workshop_id)
    application = get_application(session, application_id)
    if application.status is not ApplicationStatus.PENDING:
        raise ApplicationAlreadyDecidedError(
            f"application_id={application_id} has status={application.status}, expected pending"
        )
    return application


def find_pending_application(session: Session, member_id: UUID) -> Application | None:
    return session.scalar(
        select(Application).where(Application.member_id == member_id, IS_PENDING_APPLICATION)
    )


def list_latest_applications(session: Session, member_id: UUID, limit: int) -> list[Application]:
    statement = (
        select(Application)
        .where(Application.member_id == member_id)
        .order_by(Application.submitted_at.desc())
        .limit(limit)
        .options(selectinload(Application.certificates))
    )
    return list(session.scalars(statement))


def get_owner(session: Session, workshop_id: UUID) -> WorkshopMember:
    """Return the owner's membership. A closed workshop does not exist for reviewers."""
    owner = session.scalar(
        select(WorkshopMember)
        .join(WorkshopMember.workshop)
        .where(
            Workshop.id == workshop_id,
            Workshop.status != WorkshopStatus.CLOSED,
            WorkshopMember.user_id == Workshop.owner_id,
        )
    )
    if owner is None:
        raise NotFoundError(f"workshop_id={workshop_id} does not exist")
    return owner
