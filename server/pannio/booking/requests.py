"""Creating and changing a request. A function that takes `job` expects its row lock."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, or_
from sqlalchemy.orm import Session

from pannio.accounts.models import User
from pannio.accounts.queries import lock_user
from pannio.booking.cancellation import cancel_job, expire_request
from pannio.booking.errors import DeletionPendingError
from pannio.booking.request_validation import (
    get_requested_vehicle,
    resolve_position,
    validate_request,
)
from pannio.booking.schemas import CreateJobRequest, UpdateJobRequest
from pannio.core.errors import ValidationFailedError
from pannio.core.rate_limits import RateLimit, enforce_rate_limit
from pannio.core.row_locks import build_lock_statement
from pannio.jobs.access import lock_job_access
from pannio.jobs.deadlines import REQUEST_TTL, has_timed_out
from pannio.jobs.dispatch import REDISPATCH_DELAY, close_unreachable_recipients, dispatch_request
from pannio.jobs.models import (
    IS_ONGOING_EMERGENCY,
    Actor,
    AttachmentPurpose,
    Job,
    JobStatus,
    JobType,
)
from pannio.jobs.queries import lock_job, lock_jobs
from pannio.jobs.service import list_attached_media, publish_job_event, replace_attachments
from pannio.jobs.transitions import WIDENED_RADIUS_KM, Action
from pannio.media.models import MediaKind
from pannio.media.queries import get_owned_media
from pannio.offers.models import OfferStatus
from pannio.offers.queries import list_open_offers
from pannio.offers.service import close_offer

INITIAL_RADII_KM = {JobType.EMERGENCY: 15, JobType.SERVICE: 25}
REQUEST_RATE_LIMIT = RateLimit("create_request", max_hits=30, window=timedelta(hours=1))
# Each new position notifies further workshops, as a new request does.
POSITION_RATE_LIMIT = RateLimit("correct_position", max_hits=30, window=timedelta(hours=1))

# Ids only, because there is usually no match and describing every column is not free.
LOCK_EXISTING_JOB_IDS = build_lock_statement(
    Job,
    Job.driver_id == bindparam("driver_id"),
    or_(
        Job.idempotency_key == bindparam("idempotency_key"),
        and_(Job.type == bindparam("job_type"), IS_ONGOING_EMERGENCY),
    ),
).with_only_columns(Job.id)


def create_request(session: Session, driver: User, request: CreateJobRequest, now: datetime) -> Job:
    """Create and dispatch a job, unless `request` is a retry or a second emergency."""
    if lock_user(session, driver.id).deletion_requested_at:
        raise DeletionPendingError(f"user_id={driver.id} has requested deletion")
    if job := find_existing_job(session, driver.id, request.idempotency_key, request.type, now):
        return job
    validate_request(request, now)
    enforce_rate_limit(session, REQUEST_RATE_LIMIT, driver.id, now)
    job = insert_request(session, driver.id, request, now)
    dispatch_request(session, job, now)
    return job


def insert_request(
    session: Session, driver_id: UUID, request: CreateJobRequest, now: datetime
) -> Job:
    vehicle = get_requested_vehicle(session, driver_id, request)
    position = resolve_position(request)
    job = Job(
        driver_id=driver_id,
        idempotency_key=request.idempotency_key,
        type=request.type,
        category=request.category and request.category.value,
        description=request.description,
        window_start=request.window_start,
        window_end=request.window_end,
        vehicle_id=vehicle.id,
        vehicle_make=vehicle.make,
        vehicle_model=vehicle.model,
        vehicle_year=vehicle.year,
        vehicle_plate=vehicle.plate,
        vehicle_mileage_km=vehicle.mileage_km,
        lat=position.lat,
        lng=position.lng,
        is_position_approximate=(
            request.is_position_approximate or request.lat is None or request.lng is None
        ),
        radius_km=INITIAL_RADII_KM[request.type],
        status=JobStatus.REQUESTED,
        created_at=now,
        expires_at=now + REQUEST_TTL,
        redispatch_at=now + REDISPATCH_DELAY,
    )
    attach_request_media(session, job, request.media_ids)
    session.add(job)
    session.flush()
    return job


def find_existing_job(
    session: Session, driver_id: UUID, idempotency_key: str, job_type: JobType, now: datetime
) -> Job | None:
    parameters = {"driver_id": driver_id, "idempotency_key": idempotency_key, "job_type": job_type}
    job_ids = session.scalars(LOCK_EXISTING_JOB_IDS, parameters)
    jobs = [lock_job(session, job_id) for job_id in job_ids]
    for job in jobs:
        if job.idempotency_key == idempotency_key:
            return job
    if jobs and jobs[0].status is JobStatus.REQUESTED and has_timed_out(jobs[0], now):
        expire_request(session, jobs[0], now)
        return None
    return jobs[0] if jobs else None


def repeat_request(
    session: Session, driver: User, job_id: UUID, idempotency_key: str, now: datetime
) -> Job:
    """Send `job_id` again as a new request. An overdue booking is cancelled first."""
    lock_user(session, driver.id)
    if jobs := lock_jobs(
        session, Job.driver_id == driver.id, Job.idempotency_key == idempotency_key
    ):
        return jobs[0]
    access = lock_job_access(session, job_id, driver, now)
    access.require_action(Action.REPEAT, now)
    source = access.job
    if source.status is JobStatus.BOOKED:
        cancel_job(session, source, Actor.DRIVER, now)
    request = CreateJobRequest.model_validate(source)
    request.idempotency_key = idempotency_key
    request.media_ids = [
        media.id for media in list_attached_media(source, AttachmentPurpose.REQUEST)
    ]
    return create_request(session, driver, request, now)


def update_request(session: Session, job: Job, request: UpdateJobRequest, now: datetime) -> None:
    if (request.lat is None) != (request.lng is None):
        raise ValidationFailedError("lat and lng must be set together", fields={"lat": "invalid"})
    # Published first, so that workshops which a new position excludes also refetch.
    publish_job_event(session, job, now)
    if "category" in request.model_fields_set and job.type is JobType.EMERGENCY:
        job.category = request.category and request.category.value
    if request.description is not None:
        job.description = request.description
    if request.media_ids is not None:
        attach_request_media(session, job, request.media_ids)
    if request.lat is not None and request.lng is not None:
        correct_position(session, job, request.lat, request.lng, now)


def correct_position(session: Session, job: Job, lat: float, lng: float, now: datetime) -> None:
    enforce_rate_limit(session, POSITION_RATE_LIMIT, job.driver_id, now)
    job.lat, job.lng, job.is_position_approximate = lat, lng, False
    unreachable_workshop_ids = close_unreachable_recipients(session, job)
    for offer in list_open_offers(session, job.id):
        if offer.workshop_id in unreachable_workshop_ids:
            close_offer(session, offer, OfferStatus.EXPIRED, now)
    job.redispatch_at = now + REDISPATCH_DELAY
    dispatch_request(session, job, now)


def widen_radius(session: Session, job: Job, now: datetime) -> None:
    job.radius_km = WIDENED_RADIUS_KM
    job.redispatch_at = now + REDISPATCH_DELAY
    publish_job_event(session, job, now)
    dispatch_request(session, job, now)


def attach_request_media(session: Session, job: Job, media_ids: list[UUID]) -> None:
    uploads = get_owned_media(session, media_ids, job.driver_id, [MediaKind.PHOTO, MediaKind.VIDEO])
    replace_attachments(job, AttachmentPurpose.REQUEST, uploads)
