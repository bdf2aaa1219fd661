"""A ping's statements are built once, because pings are the API's most frequent request."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pannio.core.distance import Position
from pannio.jobs.models import Job, JobStatus
from pannio.offers.models import Offer
from pannio.tracking.models import LocationPing
from pannio.workshops.models import Workshop

IS_TRACKED = and_(Job.mechanic_id == bindparam("mechanic_id"), Job.status == JobStatus.EN_ROUTE)

SELECT_DRIVE = (
    select(Job.driver_id, Workshop.lat, Workshop.lng, Job.lat, Job.lng, Offer.eta_min)
    .join(Job.workshop)
    .join(Offer, Offer.id == Job.accepted_offer_id)
    .where(Job.id == bindparam("job_id"), IS_TRACKED)
    .with_for_update(of=Job, read=True)
)

INSERT_PING = insert(LocationPing)
NEW_PING = INSERT_PING.excluded
UPSERT_PING = INSERT_PING.on_conflict_do_update(
    index_elements=[LocationPing.job_id],
    set_={
        "lat": NEW_PING.lat,
        "lng": NEW_PING.lng,
        "at": NEW_PING.at,
        "distance_km": NEW_PING.distance_km,
        "total_distance_km": func.greatest(
            LocationPing.total_distance_km, NEW_PING.total_distance_km
        ),
    },
    where=LocationPing.at < NEW_PING.at,
).returning(LocationPing)


class Drive(NamedTuple):
    driver_id: UUID
    origin: Position
    destination: Position
    offered_eta_min: int | None


def list_tracked_job_ids(session: Session, mechanic_id: UUID) -> list[UUID]:
    statement = select(Job.id).where(IS_TRACKED, Job.ended_at.is_(None)).order_by(Job.created_at)
    return list(session.scalars(statement, {"mechanic_id": mechanic_id}))


def lock_drive(session: Session, job_id: UUID, mechanic_id: UUID) -> Drive | None:
    """Take a shared lock, so that no ping is broadcast after the job has left `en_route`."""
    row = session.execute(SELECT_DRIVE, {"job_id": job_id, "mechanic_id": mechanic_id}).first()
    if row is None:
        return None
    driver_id, workshop_lat, workshop_lng, lat, lng, eta_min = row
    return Drive(driver_id, Position(workshop_lat, workshop_lng), Position(lat, lng), eta_min)


def upsert_ping(session: Session, ping: LocationPing) -> LocationPing | None:
    """Return the stored row, or None if the job already has a ping that is at least as recent."""
    values = {column.key: getattr(ping, column.key) for column in LocationPing.__table__.columns}
    return session.scalar(UPSERT_PING, values)
