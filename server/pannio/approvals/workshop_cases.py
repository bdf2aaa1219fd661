"""The reviewers' list of workshops, and one workshop with its members and certificates."""

from datetime import datetime

from sqlalchemy import ColumnElement, any_, func, select
from sqlalchemy.orm import Session, joinedload

from pannio.approvals.decision_log import find_suspension
from pannio.approvals.models import Application
from pannio.approvals.queries import IS_PENDING_APPLICATION, build_search_filter
from pannio.approvals.requirements import list_member_required_kinds, list_missing_kinds
from pannio.approvals.responses import build_certificate_responses
from pannio.approvals.reviewer_schemas import MemberCase, WorkshopCase, WorkshopCaseSummary
from pannio.approvals.schemas import BusinessDetails
from pannio.core.pagination import Page, PageParams, fetch_page
from pannio.media.signing import MediaSigner
from pannio.workshops.certificate_queries import list_current_certificates, list_member_certificates
from pannio.workshops.models import MemberStatus, Workshop, WorkshopMember, WorkshopStatus

MAX_SORTED_MATCHES = 500
SAMPLE_SIZE = 200
MIN_COMMON_SAMPLE_MATCHES = 20


def list_workshop_cases(
    session: Session, status: WorkshopStatus | None, search: str, page: PageParams
) -> Page[WorkshopCaseSummary]:
    statement = select(Workshop).where(Workshop.status != WorkshopStatus.CLOSED)
    if status:
        statement = statement.where(Workshop.status == status)
    if search:
        statement = statement.where(build_workshop_search_filter(session, search))
    workshops, next_cursor = fetch_page(
        session, statement, Workshop.created_at, page, descending=True
    )
    items = [WorkshopCaseSummary.model_validate(workshop) for workshop in workshops]
    return Page(items=items, next_cursor=next_cursor)


def build_workshop_search_filter(session: Session, search: str) -> ColumnElement[bool]:
    """Search applications, which also finds a workshop by a former name or by a mechanic.

    Few matches are best sorted, and many best found in page order.
    """
    matches = select(Application.workshop_id).where(build_search_filter(search))
    if not has_many_matches(session, search):
        return Workshop.id == any_(func.array(matches.scalar_subquery()))
    own_matches = matches.where(Application.workshop_id == Workshop.id)
    return own_matches.limit(1).scalar_subquery().is_not(None)


def has_many_matches(session: Session, search: str) -> bool:
    """Count the matches up to a limit, since the planner cannot estimate those of a prefix.

    The text index reads all matches despite the limit, so a sample detects a common word first.
    """
    is_match = build_search_filter(search)
    sample = session.scalars(select(is_match).limit(SAMPLE_SIZE))
    if sum(sample) >= MIN_COMMON_SAMPLE_MATCHES:
        return True
    excess_match = select(Application.id).where(is_match).offset(MAX_SORTED_MATCHES).limit(1)
    return session.scalar(excess_match) is not None


def list_member_cases(
    session: Session, workshop: Workshop, signer: MediaSigner, now: datetime
) -> list[MemberCase]:
    """Return the owner first, then the employees in the order in which they joined."""
    is_member = (WorkshopMember.workshop_id == workshop.id) & (
        WorkshopMember.status != MemberStatus.REMOVED
    )
    members = session.scalars(
        select(WorkshopMember)
        .where(is_member)
        .order_by(WorkshopMember.user_id != workshop.owner_id, WorkshopMember.created_at)
        .options(joinedload(WorkshopMember.user))
    ).all()
    certificates = list_current_certificates(session, is_member)
    pending_applications = select(Application.member_id, Application.id).where(
        Application.workshop_id == workshop.id, IS_PENDING_APPLICATION
    )
    application_ids_by_member_id = dict(session.execute(pending_applications).all())
    return [
        MemberCase(
            id=member.id,
            name=member.user.name,
            email=member.user.email,
            status=member.status,
            certificates=build_certificate_responses(
                (certificate for certificate in certificates if certificate.member_id == member.id),
                list_member_required_kinds(member),
                signer,
                now,
            ),
            pending_application_id=application_ids_by_member_id.get(member.id),
        )
        for member in members
    ]


def build_workshop_case(
    session: Session, owner: WorkshopMember, signer: MediaSigner, now: datetime
) -> WorkshopCase:
    workshop = owner.workshop
    owner_case, *employee_cases = list_member_cases(session, workshop, signer, now)
    certificates = list_member_certificates(session, owner.id)
    summary = WorkshopCaseSummary.model_validate(workshop)
    case = WorkshopCase(
        **dict(summary) | dict(BusinessDetails.model_validate(workshop)),
        owner=owner_case,
        employees=employee_cases,
        missing_kinds=list_missing_kinds(list_member_required_kinds(owner), certificates, now),
        suspension=find_suspension(session, owner),
        allowed_actions=[],
    )
    if workshop.status is WorkshopStatus.APPROVED:
        case.allowed_actions = ["suspend"]
    elif workshop.status is WorkshopStatus.SUSPENDED and not case.missing_kinds:
        case.allowed_actions = ["reinstate"]
    return case
