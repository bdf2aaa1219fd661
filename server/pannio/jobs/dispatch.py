"""Fan-out of a request to the workshops within its reach."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import CTE, Select, bindparam, func, or_, select, true, update
from sqlalchemy.dialects.postgresql import array, insert
from sqlalchemy.orm import Session

from pannio.core.distance import build_bounding_box_filter, build_distance_km
from pannio.core.events import NotificationEvent, publish_event
from pannio.jobs.models import JOB_POSITION, Job, JobRecipient, JobType
from pannio.notifications.models import Notification
from pannio.notifications.service import (
    build_notification_insert,
    build_shared_parameters,
    notify_about_jobs,
)
from pannio.workshops.models import WORKSHOP_POSITION, ServiceCategory, Workshop, WorkshopMember
from pannio.workshops.visibility import (
    build_approved_filter,
    build_available_filter,
    list_approved_mechanic_ids,
)

# A request and a workshop that become visible in overlapping transactions miss each other. A
# second dispatch after this delay closes that gap without a lock on the request's path.
REDISPATCH_DELAY = timedelta(seconds=3)

IS_WITHIN_REACH = build_distance_km(JOB_POSITION, WORKSHOP_POSITION) <= func.least(
    Job.radius_km, Workshop.radius_km
)
OFFERS_REQUESTED_SERVICE = or_(
    Job.type == JobType.EMERGENCY,
    Job.category == ServiceCategory.OTHER.value,
    Workshop.services.contains(array([Job.category])),
)
SELECT_MATCHES = (
    select(Job.id, Workshop.id, true())
    .join(Workshop, IS_WITHIN_REACH)
    .where(build_available_filter(bindparam("now")), OFFERS_REQUESTED_SERVICE)
)


def build_recipient_upsert(matches: Select[UUID, UUID, bool]) -> CTE:
    """Make each of `matches` an open recipient, and return those that were not one yet."""
    return (
        insert(JobRecipient)
        .from_select(["job_id", "workshop_id", "is_open"], matches)
        .on_conflict_do_update(
            index_elements=["job_id", "workshop_id"],
            set_={"is_open": true()},
            where=~JobRecipient.is_open,
        )
        .returning(JobRecipient.job_id, JobRecipient.workshop_id)
        .cte()
    )


NEW_RECIPIENTS = build_recipient_upsert(
    SELECT_MATCHES.where(
        Job.id == bindparam("request_id"),
        build_bounding_box_filter(WORKSHOP_POSITION, JOB_POSITION, Job.radius_km),
    )
)
SELECT_NEW_MECHANICS = (
    select(WorkshopMember.user_id, NEW_RECIPIENTS.c.job_id)
    .join(NEW_RECIPIENTS, NEW_RECIPIENTS.c.workshop_id == WorkshopMember.workshop_id)
    .where(build_approved_filter(WorkshopMember, bindparam("now")))
)
DISPATCH_REQUEST = build_notification_insert(SELECT_NEW_MECHANICS).returning(Notification.user_id)

NEW_REQUESTS = build_recipient_upsert(
    SELECT_MATCHES.where(
        Workshop.id == bindparam("id"),
        Job.expires_at > bindparam("now"),
        build_bounding_box_filter(JOB_POSITION, WORKSHOP_POSITION, Workshop.radius_km),
    )
    .order_by(Job.id)
    .with_for_update(of=Job, key_share=True)
)
DISPATCH_OPEN_REQUESTS = select(Job.id, Job.type).join(
    NEW_REQUESTS, NEW_REQUESTS.c.job_id == Job.id
)


def dispatch_request(session: Session, job_id: UUID, job_type: JobType, now: datetime) -> None:
    """Notify the workshops within reach that do not have the job yet. The caller holds its lock."""
    kind = f"{job_type}_requested"
    parameters = {"request_id": job_id, "now": now, **build_shared_parameters(kind, now)}
    # The statement reads the job's position and radius, which the caller may have changed.
    session.flush()
    user_ids = session.connection().scalars(DISPATCH_REQUEST, parameters).all()
    publish_event(session, user_ids, NotificationEvent(kind=kind, job_id=job_id))


def dispatch_open_requests(session: Session, workshop: Workshop, now: datetime) -> None:
    """Send `workshop` the open requests within its reach.

    Call it after any change that can add requests: availability, approval, radius, pin, services.
    """
    jobs = session.execute(DISPATCH_OPEN_REQUESTS, {"id": workshop.id, "now": now}).all()
    user_ids = list_approved_mechanic_ids(session, [workshop.id], now)
    for job_type in JobType:
        job_ids = [job.id for job in jobs if job.type is job_type]
        notify_about_jobs(session, user_ids, f"{job_type}_requested", now, job_ids)


def close_unreachable_recipients(session: Session, job: Job) -> list[UUID]:
    """Take `job` from the workshops that its corrected position is out of reach for."""
    statement = (
        update(JobRecipient)
        .where(
            Job.id == job.id,
            JobRecipient.job_id == Job.id,
            JobRecipient.workshop_id == Workshop.id,
            ~IS_WITHIN_REACH,
        )
        .values(is_open=False)
        .returning(JobRecipient.workshop_id)
    )
    return list(session.scalars(statement))
