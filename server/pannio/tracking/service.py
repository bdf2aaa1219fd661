import math
from datetime import UTC, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.orm import Session

from pannio.accounts.dependencies import require_role
from pannio.accounts.logins import get_valid_login
from pannio.accounts.models import Role
from pannio.core.errors import NotFoundError
from pannio.core.events import PingEvent, publish_event
from pannio.jobs.access import JobAccess, get_job_access
from pannio.jobs.errors import ActionNotAllowedError
from pannio.jobs.models import JobStatus
from pannio.offers.models import Offer
from pannio.tracking.models import LocationPing
from pannio.tracking.queries import upsert_ping
from pannio.tracking.schemas import PingRequest


class Ping(NamedTuple):
    """The values of a `LocationPing`, without the cost of an ORM object."""

    job_id: UUID
    lat: float
    lng: float
    at: datetime
    distance_km: float
    total_distance_km: float


def record_ping(
    session: Session, job_id: UUID, login_id: UUID, request: PingRequest, now: datetime
) -> PingEvent | None:
    """Store and broadcast `request`. Return None if the stored ping is at least as recent."""
    at = min(request.at, now).astimezone(UTC)
    drive = upsert_ping(session, job_id, login_id, request, at, now)
    if drive is None:
        mechanic = require_role(get_valid_login(session, login_id, now).user, Role.WORKSHOP_MEMBER)
        # A caller who may not see the job gets a 404 here.
        job = get_job_access(session, job_id, mechanic, now).job
        raise ActionNotAllowedError(f"user_id={mechanic.id} is not en route to job_id={job.id}")
    if drive.total_distance_km is None:
        return None
    ping = Ping(job_id, request.lat, request.lng, at, drive.distance_km, drive.total_distance_km)
    event = build_ping_event(ping, drive.offered_eta_min)
    publish_event(session, [drive.driver_id, drive.mechanic_id], event)
    return event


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


def build_ping_event(ping: LocationPing | Ping, offered_eta_min: int | None) -> PingEvent:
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
