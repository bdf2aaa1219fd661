import math
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pannio.accounts.models import User
from pannio.core.distance import Position, compute_distance_km
from pannio.core.errors import NotFoundError
from pannio.core.events import PingEvent, publish_event
from pannio.jobs.access import JobAccess, get_job_access
from pannio.jobs.errors import ActionNotAllowedError
from pannio.jobs.models import Job, JobStatus
from pannio.offers.models import Offer
from pannio.tracking.models import LocationPing
from pannio.tracking.schemas import PingRequest
from pannio.workshops.models import Workshop

# Avoids a division by zero, and a full ETA for a mechanic who starts next to the vehicle.
MIN_TOTAL_DISTANCE_KM = 0.5


def build_tracked_filter(mechanic_id: UUID) -> ColumnElement[bool]:
    return and_(Job.mechanic_id == mechanic_id, Job.status == JobStatus.EN_ROUTE)


def list_tracked_job_ids(session: Session, mechanic_id: UUID) -> list[UUID]:
    statement = select(Job.id).where(build_tracked_filter(mechanic_id)).order_by(Job.created_at)
    return list(session.scalars(statement))


def record_ping(
    session: Session, job_id: UUID, mechanic: User, request: PingRequest, now: datetime
) -> PingEvent | None:
    """Store and broadcast `request`. Return None if the stored ping is at least as recent."""
    # The shared lock keeps a ping from being broadcast after the job has left `en_route`.
    drive = session.execute(
        select(Job.driver_id, Job.lat, Job.lng, Workshop.lat, Workshop.lng, Offer.eta_min)
        .join(Job.workshop)
        .join(Offer, Offer.id == Job.accepted_offer_id)
        .where(Job.id == job_id, build_tracked_filter(mechanic.id))
        .with_for_update(of=Job, read=True)
    ).one_or_none()
    if drive is None:
        job = get_job_access(session, job_id, mechanic, now).job
        raise ActionNotAllowedError(f"user_id={mechanic.id} is not en route to job_id={job.id}")
    driver_id, job_lat, job_lng, workshop_lat, workshop_lng, offered_eta_min = drive
    destination = Position(job_lat, job_lng)
    origin = Position(workshop_lat, workshop_lng)
    ping = upsert_ping(session, job_id, request, origin, destination, now)
    if ping is None:
        return None
    event = build_ping_event(ping, offered_eta_min)
    publish_event(session, [driver_id, mechanic.id], event)
    return event


def upsert_ping(
    session: Session,
    job_id: UUID,
    request: PingRequest,
    origin: Position,
    destination: Position,
    now: datetime,
) -> LocationPing | None:
    distance_km = compute_distance_km(request, destination)
    at = min(request.at, now)
    values = {"lat": request.lat, "lng": request.lng, "at": at, "distance_km": distance_km}
    total_km = max(distance_km, compute_distance_km(origin, destination), MIN_TOTAL_DISTANCE_KM)
    updated_total_km = func.greatest(LocationPing.total_distance_km, total_km)
    return session.scalar(
        insert(LocationPing)
        .values(job_id=job_id, total_distance_km=total_km, **values)
        .on_conflict_do_update(
            index_elements=[LocationPing.job_id],
            set_={**values, "total_distance_km": updated_total_km},
            where=LocationPing.at < at,
        )
        .returning(LocationPing)
    )


def find_latest_ping(session: Session, access: JobAccess) -> PingEvent | None:
    job = access.job
    if not access.may_see_private_fields:
        raise NotFoundError(f"user_id={access.user.id} is no party to job_id={job.id}")
    if job.status is not JobStatus.EN_ROUTE:
        return None
    ping = session.get(LocationPing, job.id)
    if ping is None:
        return None
    return build_ping_event(ping, session.get_one(Offer, job.accepted_offer_id).eta_min)


def build_ping_event(ping: LocationPing, offered_eta_min: int | None) -> PingEvent:
    """A service job's offer has a slot, so `offered_eta_min` and the event's ETA are None."""
    eta_min = None
    if offered_eta_min is not None:
        remaining_fraction = ping.distance_km / ping.total_distance_km
        eta_min = max(1, math.ceil(offered_eta_min * remaining_fraction))
    return PingEvent(
        job_id=ping.job_id,
        lat=ping.lat,
        lng=ping.lng,
        at=ping.at,
        distance_km=round(ping.distance_km, 1),
        eta_min=eta_min,
    )
