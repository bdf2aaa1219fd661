from collections.abc import Sequence
from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.orm import Session, joinedload

from pannio.accounts.models import Role, User
from pannio.chat.unread import count_unread_messages
from pannio.core.local_time import get_local_date, get_start_of_day
from pannio.core.pagination import Page, PageParams, fetch_page
from pannio.job_views.request_fields import build_request_fields, compute_rounded_distance_km
from pannio.job_views.schemas import JobSummary, RequestSummary
from pannio.jobs.models import ONGOING_STATUSES, Job, JobRecipient, JobStatus, JobType
from pannio.offers.models import Offer
from pannio.offers.queries import IS_OPEN_OFFER
from pannio.workshops.models import WorkshopMember
from pannio.workshops.queries import find_membership
from pannio.workshops.visibility import is_member_approved, is_workshop_approved

MAX_LISTED_REQUESTS = 100

SELECT_SUMMARY_JOBS = select(Job).options(joinedload(Job.workshop), joinedload(Job.mechanic))

JobGroup = Literal["active", "past", "running"]

GROUP_FILTERS: dict[JobGroup, ColumnElement[bool]] = {
    "active": Job.ended_at.is_(None),
    "past": Job.ended_at.is_not(None),
    # The active jobs whose driver is waiting at the vehicle.
    "running": and_(
        Job.ended_at.is_(None),
        Job.status.in_(ONGOING_STATUSES),
        or_(Job.type == JobType.EMERGENCY, Job.status == JobStatus.EN_ROUTE),
    ),
}


def list_user_jobs(
    session: Session, user: User, group: JobGroup | None, page: PageParams, now: datetime
) -> Page[JobSummary]:
    member = find_membership(session, user.id) if user.role is Role.WORKSHOP_MEMBER else None
    owner_filter = build_booked_filter(session, member, now) if member else Job.driver_id == user.id
    statement = SELECT_SUMMARY_JOBS.where(owner_filter)
    if group is not None:
        statement = statement.where(GROUP_FILTERS[group])
    jobs, next_cursor = fetch_page(session, statement, Job.created_at, page, descending=True)
    items = build_job_summaries(session, jobs, member.workshop_id if member else None, now)
    return Page(items=items, next_cursor=next_cursor)


def list_upcoming_appointments(
    session: Session, member: WorkshopMember, page: PageParams, now: datetime
) -> Page[JobSummary]:
    statement = SELECT_SUMMARY_JOBS.where(
        build_booked_filter(session, member, now),
        Job.type == JobType.SERVICE,
        Job.status.in_(ONGOING_STATUSES),
        Job.appointment_at >= get_start_of_day(get_local_date(now)),
    )
    jobs, next_cursor = fetch_page(session, statement, Job.appointment_at, page, descending=False)
    items = build_job_summaries(session, jobs, member.workshop_id, now)
    return Page(items=items, next_cursor=next_cursor)


def list_open_requests(
    session: Session, member: WorkshopMember, now: datetime
) -> list[RequestSummary]:
    """Return emergencies before service requests, each newest first."""
    workshop_id = member.workshop_id
    if not (
        is_workshop_approved(session, workshop_id, now) and is_member_approved(session, member, now)
    ):
        return []
    jobs = session.scalars(
        select(Job)
        .join(JobRecipient)
        .where(JobRecipient.workshop_id == workshop_id, JobRecipient.is_open, Job.expires_at > now)
        .order_by(Job.type != JobType.EMERGENCY, Job.created_at.desc())
        .limit(MAX_LISTED_REQUESTS)
    ).all()
    job_ids = [job.id for job in jobs]
    offer_counts = count_open_offers(session, job_ids, workshop_id, now)
    unread_counts = count_unread_messages(session, job_ids, workshop_id)
    return [
        RequestSummary(
            **build_request_fields(job, now),
            distance_km=compute_rounded_distance_km(job, member.workshop),
            has_open_offer=job.id in offer_counts,
            unread_message_count=unread_counts.get(job.id, 0),
        )
        for job in jobs
    ]


def build_booked_filter(
    session: Session, member: WorkshopMember, now: datetime
) -> ColumnElement[bool]:
    """Match the workshop's jobs. A mechanic who is not approved sees only their assigned ones."""
    is_booked = Job.workshop_id == member.workshop_id
    if is_member_approved(session, member, now):
        return is_booked
    return and_(is_booked, Job.mechanic_id == member.user_id)


def build_job_summaries(
    session: Session, jobs: Sequence[Job], viewer_workshop_id: UUID | None, now: datetime
) -> list[JobSummary]:
    job_ids = [job.id for job in jobs]
    offer_counts = count_open_offers(session, job_ids, viewer_workshop_id, now)
    unread_counts = count_unread_messages(session, job_ids, viewer_workshop_id)
    return [
        JobSummary(
            **build_request_fields(job, now),
            workshop=job.workshop,
            mechanic_id=job.mechanic_id,
            mechanic_name=job.mechanic.verified_name if job.mechanic else None,
            total_cents=job.total_cents,
            appointment_at=job.appointment_at,
            open_offer_count=offer_counts.get(job.id, 0),
            unread_message_count=unread_counts.get(job.id, 0),
        )
        for job in jobs
    ]


def count_open_offers(
    session: Session, job_ids: list[UUID], workshop_id: UUID | None, now: datetime
) -> dict[UUID, int]:
    statement = (
        select(Offer.job_id, func.count())
        .where(Offer.job_id.in_(job_ids), IS_OPEN_OFFER, Offer.expires_at > now)
        .group_by(Offer.job_id)
    )
    if workshop_id is not None:
        statement = statement.where(Offer.workshop_id == workshop_id)
    return dict(session.execute(statement).all())
