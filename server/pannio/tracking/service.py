import math
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.orm import Session

from pannio.accounts.dependencies import require_role
from pannio.accounts.logins import get_valid_login
from pannio.accounts.models import Role
from pannio.core.distance import compute_distance_km
from pannio.core.errors import NotFoundError
from pannio.core.events import PingEvent, publish_event
from pannio.jobs.access import JobAccess, get_job_access
from pannio.jobs.errors import ActionNotAllowedError
from pannio.jobs.models import JobStatus
from pannio.offers.models import Offer
from pannio.tracking.models import LocationPing
from pannio.tracking.queries import Ping, lock_drive, upsert_ping
from pannio.tracking.schemas import PingRequest

# Avoids a division by zero, and a full ETA for a mechanic who starts next to the vehicle.
MIN_TOTAL_DISTANCE_KM = 0.5


def record_ping(
    session: Session, job_id: UUID, login_id: UUID, request: PingRequest, now: datetime
) -> PingEvent | None:
    """Store and broadcast `request`. Return None if the stored ping is at least as recent."""
    drive = lock_drive(session, job_id, login_id, now)
    if drive is None:
        mechanic = require_role(get_valid_login(session, login_id, now).user, Role.WORKSHOP_MEMBER)
        # A caller who may not see the job gets a 404 here.
        job = get_job_access(session, job_id, mechanic, now).job
        raise ActionNotAllowedError(f"user_id={mechanic.id} is not en route to job_id={job.id}")
    distance_km = compute_distance_km(request, drive.destination)
    workshop_distance_km = compute_distance_km(drive.origin, drive.destination)
    ping = Ping(
        job_id=job_id,
        lat=request.lat,
        lng=request.lng,
        at=min(request.at, now).astimezone(UTC),
        first_ping_at=now,
        distance_km=distance_km,
        total_distance_km=max(distance_km, workshop_distance_km, MIN_TOTAL_DISTANCE_KM),
    )
    stored_ping = upsert_ping(session, ping)
    if stored_ping is None:
        return None
    event = build_ping_event(stored_ping, drive.offered_eta_min)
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
