"""The reviewers' queue of pending applications, oldest first."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session, selectinload

from pannio.approvals.duplicates import build_duplicate_filter
from pannio.approvals.models import Application, ApplicationKind
from pannio.approvals.queries import IS_PENDING_APPLICATION, build_search_filter
from pannio.approvals.reviewer_schemas import (
    ApplicationQueue,
    ApplicationSummary,
    DecidedApplication,
)
from pannio.core.pagination import PageParams, fetch_page
from pannio.media.signing import MediaSigner


def build_queue(
    session: Session,
    kind: ApplicationKind | None,
    search: str,
    page: PageParams,
    signer: MediaSigner,
) -> ApplicationQueue:
    statement = (
        select(Application)
        .where(IS_PENDING_APPLICATION)
        .options(selectinload(Application.certificates))
    )
    if kind:
        statement = statement.where(Application.kind == kind)
    if search:
        statement = statement.where(build_search_filter(search))
    applications, next_cursor = fetch_page(
        session, statement, Application.submitted_at, page, descending=False
    )
    is_on_page = Application.id.in_([application.id for application in applications])
    duplicate_ids = set(
        session.scalars(select(Application.id).where(is_on_page, build_duplicate_filter()))
    )
    return ApplicationQueue(
        items=[build_summary(item, item.id in duplicate_ids, signer) for item in applications],
        next_cursor=next_cursor,
        counts=count_pending_applications(session),
    )


def count_pending_applications(session: Session) -> dict[ApplicationKind, int]:
    rows = session.execute(
        select(Application.kind, func.count())
        .where(IS_PENDING_APPLICATION)
        .group_by(Application.kind)
    )
    return dict.fromkeys(ApplicationKind, 0) | dict(rows.all())


def build_summary(
    application: Application, has_duplicates: bool, signer: MediaSigner
) -> ApplicationSummary:
    new_certificates = [item for item in application.certificates if item.is_new]
    return ApplicationSummary(
        id=application.id,
        workshop_id=application.workshop_id,
        kind=application.kind,
        name=application.name,
        applicant_name=application.applicant_name,
        postcode=application.postcode,
        city=application.city,
        submitted_at=application.submitted_at,
        is_resubmission=application.is_resubmission,
        certificate_count=len(application.certificates),
        new_certificate_count=len(new_certificates),
        has_duplicates=has_duplicates,
        preview=signer.sign_media((new_certificates or application.certificates)[0].media),
    )


def build_decided_application(
    session: Session, application: Application, next_kind: ApplicationKind | None
) -> DecidedApplication:
    """The next case follows `application` in the queue, so skipped ones return only at the end."""
    was_skipped = Application.submitted_at < application.submitted_at
    next_ids = (
        select(Application.id)
        .where(IS_PENDING_APPLICATION)
        .order_by(was_skipped, Application.submitted_at)
    )
    if next_kind:
        next_ids = next_ids.where(Application.kind == next_kind)
    return DecidedApplication(
        id=application.id,
        status=application.status,
        next_application_id=session.scalar(next_ids.limit(1)),
    )
