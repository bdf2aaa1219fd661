"""A ping's statements are built once, because pings are the API's most frequent request."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pannio.accounts.logins import IS_VALID_LOGIN
from pannio.accounts.models import Login
from pannio.core.distance import Position
from pannio.jobs.models import Job, JobStatus
from pannio.offers.models import Offer
from pannio.tracking.models import LocationPing
from pannio.workshops.models import Workshop

IS_TRACKED = Job.status == JobStatus.EN_ROUTE

SELECT_DRIVE = (
    select(
        Job.driver_id, Login.user_id, Workshop.lat, Workshop.lng, Job.lat, Job.lng, Offer.eta_min
    )
    .join_from(Job, Job.workshop)
    .join(Offer, Offer.id == Job.accepted_offer_id)
    .join(Login, Login.user_id == Job.mechanic_id)
    .where(Job.id == bindparam("job_id"), IS_TRACKED, IS_VALID_LOGIN)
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
).returning(LocationPing.total_distance_km)


class Drive(NamedTuple):
    driver_id: UUID
    mechanic_id: UUID
    origin: Position
    destination: Position
    offered_eta_min: int | None


class Ping(NamedTuple):
    """The values of a `LocationPing`, without the cost of an ORM object."""

    job_id: UUID
    lat: float
    lng: float
    at: datetime
    first_ping_at: datetime
    distance_km: float
    total_distance_km: float


def list_tracked_job_ids(session: Session, mechanic_id: UUID) -> list[UUID]:
    statement = (
        select(Job.id)
        .where(Job.mechanic_id == mechanic_id, Job.ended_at.is_(None), IS_TRACKED)
        .order_by(Job.created_at)
    )
    return list(session.scalars(statement))


def lock_drive(session: Session, job_id: UUID, login_id: UUID, now: datetime) -> Drive | None:
    """Return the drive if `login_id` is a valid login of the mechanic who is en route.

    It takes a shared lock, so that no ping is broadcast after the job has left `en_route`.
    """
    parameters = {"job_id": job_id, "login_id": login_id, "now": now}
    row = session.connection().execute(SELECT_DRIVE, parameters).first()
    if row is None:
        return None
    driver_id, mechanic_id, workshop_lat, workshop_lng, lat, lng, eta_min = row
    origin = Position(workshop_lat, workshop_lng)
    return Drive(driver_id, mechanic_id, origin, Position(lat, lng), eta_min)


def upsert_ping(session: Session, ping: Ping) -> Ping | None:
    """Return `ping` with the stored total distance, or None unless it is the job's newest."""
    total_distance_km = session.connection().scalar(UPSERT_PING, ping._asdict())
    return None if total_distance_km is None else ping._replace(total_distance_km=total_distance_km)
