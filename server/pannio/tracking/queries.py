"""A ping's statement is built once, because pings are the API's most frequent request."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Double, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pannio.accounts.logins import IS_VALID_LOGIN
from pannio.accounts.models import Login
from pannio.core.distance import Located, SqlPosition, build_distance_km
from pannio.jobs.models import JOB_POSITION, Job, JobStatus
from pannio.offers.models import Offer
from pannio.tracking.models import LocationPing
from pannio.workshops.models import WORKSHOP_POSITION

# Avoids a division by zero, and a full ETA for a mechanic who starts next to the vehicle.
MIN_TOTAL_DISTANCE_KM = 0.5

IS_TRACKED = Job.status == JobStatus.EN_ROUTE
PING_POSITION = SqlPosition(
    bindparam("ping_lat", type_=Double), bindparam("ping_lng", type_=Double)
)

DRIVE = (
    select(
        Job.id,
        Job.driver_id,
        Login.user_id,
        Offer.eta_min,
        build_distance_km(PING_POSITION, JOB_POSITION).label("distance_km"),
        build_distance_km(WORKSHOP_POSITION, JOB_POSITION).label("workshop_distance_km"),
    )
    .join_from(Job, Job.workshop)
    .join(Offer, Offer.id == Job.accepted_offer_id)
    .join(Login, Login.user_id == Job.mechanic_id)
    .where(Job.id == bindparam("id"), IS_TRACKED, IS_VALID_LOGIN)
    .with_for_update(of=Job, read=True)
    .cte()
)
INSERT_PING = insert(LocationPing).from_select(
    ["job_id", "lat", "lng", "at", "first_ping_at", "distance_km", "total_distance_km"],
    select(
        DRIVE.c.id,
        *PING_POSITION,
        bindparam("ping_at"),
        bindparam("now"),
        DRIVE.c.distance_km,
        func.greatest(DRIVE.c.distance_km, DRIVE.c.workshop_distance_km, MIN_TOTAL_DISTANCE_KM),
    ),
)
NEW_PING = INSERT_PING.excluded
STORED_PING = (
    INSERT_PING.on_conflict_do_update(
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
    )
    .returning(LocationPing.total_distance_km)
    .cte()
)
# PostgreSQL commits transactions with a NOTIFY one at a time, so a disk flush for each ping would
# delay every dispatch. If a crash loses a ping, the next one replaces it.
SKIP_COMMIT_FLUSH = func.set_config("synchronous_commit", "off", True)
UPSERT_PING = select(
    DRIVE.c.driver_id,
    DRIVE.c.user_id,
    DRIVE.c.eta_min,
    DRIVE.c.distance_km,
    select(STORED_PING).scalar_subquery(),
    SKIP_COMMIT_FLUSH,
)


class Drive(NamedTuple):
    driver_id: UUID
    mechanic_id: UUID
    offered_eta_min: int | None
    distance_km: float
    # None if the ping was ignored for not being the job's newest.
    total_distance_km: float | None


def list_tracked_job_ids(session: Session, mechanic_id: UUID) -> list[UUID]:
    statement = (
        select(Job.id)
        .where(Job.mechanic_id == mechanic_id, Job.ended_at.is_(None), IS_TRACKED)
        .order_by(Job.created_at)
    )
    return list(session.scalars(statement))


def upsert_ping(
    session: Session, job_id: UUID, login_id: UUID, position: Located, at: datetime, now: datetime
) -> Drive | None:
    """Return None unless `login_id` is a valid login of the mechanic who is en route.

    It takes a shared lock, so that no ping is broadcast after the job has left `en_route`.
    """
    parameters = {
        "id": job_id,
        "login_id": login_id,
        "ping_lat": position.lat,
        "ping_lng": position.lng,
        "ping_at": at,
        "now": now,
    }
    row = session.connection().execute(UPSERT_PING, parameters).first()
    if row is None:
        return None
    *drive_values, _synchronous_commit = row
    return Drive(*drive_values)
