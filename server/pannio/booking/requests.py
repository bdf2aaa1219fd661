"""Creating and changing a request. A function that takes `job` expects its row lock."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, or_
from sqlalchemy.orm import Session

from pannio.accounts.models import User, UserStatus
from pannio.accounts.queries import lock_user
from pannio.booking.cancellation import cancel_job, expire_request
from pannio.booking.errors import DeletionPendingError
from pannio.booking.request_storage import attach_request_media, insert_request
from pannio.booking.request_validation import validate_request
from pannio.booking.schemas import CreateJobRequest, JobReference, UpdateJobRequest
from pannio.core.errors import ValidationFailedError
from pannio.core.rate_limits import RateLimit, enforce_rate_limit
from pannio.core.row_locks import build_lock_statement
from pannio.jobs.access import lock_job_access
from pannio.jobs.deadlines import has_timed_out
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
from pannio.jobs.service import list_attached_media, publish_job_event
from pannio.jobs.transitions import WIDENED_RADIUS_KM, Action
from pannio.offers.models import OfferStatus
from pannio.offers.queries import list_open_offers
from pannio.offers.service import close_offer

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


def create_request(
    session: Session, driver: User | UserStatus, request: CreateJobRequest, now: datetime
) -> JobReference:
    """Create and dispatch a job, unless `request` is a retry or a second emergency.

    The caller holds the row lock of `driver`.
    """
    if driver.deletion_requested_at:
        raise DeletionPendingError(f"user_id={driver.id} has requested deletion")
    if job := find_existing_job(session, driver.id, request.idempotency_key, request.type, now):
        return JobReference.model_validate(job)
    validate_request(request, now)
    enforce_rate_limit(session, REQUEST_RATE_LIMIT, driver.id, now)
    job_id = insert_request(session, driver.id, request, now)
    dispatch_request(session, job_id, request.type, now)
    return JobReference(id=job_id, status=JobStatus.REQUESTED)


def find_existing_job(
    session: Session, driver_id: UUID, idempotency_key: str, job_type: JobType, now: datetime
) -> Job | None:
    parameters = {"driver_id": driver_id, "idempotency_key": idempotency_key, "job_type": job_type}
    # The caller may have cancelled the ongoing emergency.
    session.flush()
    job_ids = session.connection().scalars(LOCK_EXISTING_JOB_IDS, parameters)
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
) -> JobReference:
    """Send `job_id` again as a new request. An overdue booking is cancelled first."""
    lock_user(session, driver.id)
    if jobs := lock_jobs(
        session, Job.driver_id == driver.id, Job.idempotency_key == idempotency_key
    ):
        return JobReference.model_validate(jobs[0])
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
    dispatch_request(session, job.id, job.type, now)


def widen_radius(session: Session, job: Job, now: datetime) -> None:
    job.radius_km = WIDENED_RADIUS_KM
    job.redispatch_at = now + REDISPATCH_DELAY
    publish_job_event(session, job, now)
    dispatch_request(session, job.id, job.type, now)
