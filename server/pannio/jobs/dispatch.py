"""Fan-out of a request to the workshops within its reach."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, literal, select, true, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pannio.core.distance import build_bounding_box_filter, build_distance_km
from pannio.jobs.models import Job, JobRecipient, JobType
from pannio.jobs.queries import lock_jobs
from pannio.jobs.transitions import WIDENED_RADIUS_KM
from pannio.notifications.service import notify
from pannio.workshops.models import ServiceCategory, Workshop
from pannio.workshops.visibility import build_available_filter, list_approved_mechanic_ids

# A request and a workshop that become visible in overlapping transactions miss each other. A
# second dispatch after this delay closes that gap without a lock on the request's path.
REDISPATCH_DELAY = timedelta(seconds=3)


def build_reach_filter(
    model: type[Workshop] | type[Job], origin: Job | Workshop
) -> ColumnElement[bool]:
    """Match the rows of `model` whose distance from `origin` is within both radii."""
    max_radius_km = min(origin.radius_km, WIDENED_RADIUS_KM)
    distance_km = build_distance_km(model.lat, model.lng, origin)
    return and_(
        build_bounding_box_filter(model.lat, model.lng, origin, max_radius_km),
        distance_km <= func.least(model.radius_km, origin.radius_km),
    )


def dispatch_request(session: Session, job: Job, now: datetime) -> None:
    """Notify the workshops within reach that do not have `job` yet. The caller holds its lock."""
    workshops = select(literal(job.id), Workshop.id, true()).where(
        build_available_filter(now), build_reach_filter(Workshop, job)
    )
    if job.type is JobType.SERVICE and job.category != ServiceCategory.OTHER:
        workshops = workshops.where(Workshop.services.contains([job.category]))
    workshop_ids = session.scalars(
        insert(JobRecipient)
        .from_select(["job_id", "workshop_id", "is_open"], workshops)
        .on_conflict_do_update(
            index_elements=["job_id", "workshop_id"],
            set_={"is_open": True},
            where=~JobRecipient.is_open,
        )
        .returning(JobRecipient.workshop_id)
    ).all()
    if workshop_ids:
        user_ids = list_approved_mechanic_ids(session, workshop_ids, now)
        notify(session, user_ids, f"{job.type}_requested", now, job_id=job.id)


def dispatch_open_requests(session: Session, workshop: Workshop, now: datetime) -> None:
    """Send `workshop` the open requests within its reach.

    Call it after any change that can add requests: availability, approval, radius, pin, services.
    """
    for job in lock_jobs(session, Job.expires_at > now, build_reach_filter(Job, workshop)):
        dispatch_request(session, job, now)


def close_unreachable_recipients(session: Session, job: Job) -> list[UUID]:
    """Take `job` from the workshops that its corrected position is out of reach for."""
    statement = (
        update(JobRecipient)
        .where(
            JobRecipient.job_id == job.id,
            JobRecipient.workshop_id == Workshop.id,
            ~build_reach_filter(Workshop, job),
        )
        .values(is_open=False)
        .returning(JobRecipient.workshop_id)
    )
    return list(session.scalars(statement))
