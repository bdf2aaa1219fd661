"""Writes the row of a new request, and its attachments."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, func, insert, select
from sqlalchemy.orm import Session

from pannio.booking.errors import VehicleRequiredError
from pannio.booking.request_validation import resolve_position
from pannio.booking.schemas import CreateJobRequest
from pannio.core.errors import NotFoundError
from pannio.jobs.deadlines import REQUEST_TTL
from pannio.jobs.dispatch import REDISPATCH_DELAY
from pannio.jobs.models import AttachmentPurpose, Job, JobStatus, JobType
from pannio.jobs.service import replace_attachments
from pannio.media.models import MediaKind
from pannio.media.queries import get_owned_media
from pannio.vehicles.models import Vehicle

INITIAL_RADII_KM = {JobType.EMERGENCY: 15, JobType.SERVICE: 25}

SELECT_JOB_VALUES = select(
    Vehicle.owner_id.label("driver_id"),
    Vehicle.id.label("vehicle_id"),
    Vehicle.make.label("vehicle_make"),
    Vehicle.model.label("vehicle_model"),
    Vehicle.year.label("vehicle_year"),
    Vehicle.plate.label("vehicle_plate"),
    Vehicle.mileage_km.label("vehicle_mileage_km"),
    *(
        bindparam(column.key, type_=column.type).label(column.key)
        for column in [
            Job.id,
            Job.idempotency_key,
            Job.type,
            Job.category,
            Job.description,
            Job.window_start,
            Job.window_end,
            Job.lat,
            Job.lng,
            Job.is_position_approximate,
            Job.radius_km,
            Job.status,
            Job.created_at,
            Job.expires_at,
            Job.redispatch_at,
        ]
    ),
).where(
    Vehicle.owner_id == bindparam("owner_id"),
    # A null `requested_vehicle_id` selects the default vehicle.
    func.coalesce(Vehicle.id == bindparam("requested_vehicle_id"), Vehicle.is_default),
)
INSERT_JOB = (
    insert(Job)
    .from_select(SELECT_JOB_VALUES.selected_columns.keys(), SELECT_JOB_VALUES)
    .returning(Job.id)
)


def insert_request(
    session: Session, driver_id: UUID, request: CreateJobRequest, now: datetime
) -> UUID:
    """Insert a job with a copy of the requested vehicle, and return its id."""
    position = resolve_position(request)
    parameters = {
        "owner_id": driver_id,
        "requested_vehicle_id": request.vehicle_id,
        "id": uuid4(),
        "idempotency_key": request.idempotency_key,
        "type": request.type,
        "category": request.category and request.category.value,
        "description": request.description,
        "window_start": request.window_start,
        "window_end": request.window_end,
        "lat": position.lat,
        "lng": position.lng,
        "is_position_approximate": (
            request.is_position_approximate or request.lat is None or request.lng is None
        ),
        "radius_km": INITIAL_RADII_KM[request.type],
        "status": JobStatus.REQUESTED,
        "created_at": now,
        "expires_at": now + REQUEST_TTL,
        "redispatch_at": now + REDISPATCH_DELAY,
    }
    # The caller may have ended an emergency, which the unique index must no longer hold.
    session.flush()
    job_id = session.connection().scalar(INSERT_JOB, parameters)
    if job_id is None:
        if request.vehicle_id is None:
            raise VehicleRequiredError(f"driver_id={driver_id} has no vehicle")
        raise NotFoundError(f"driver_id={driver_id} has no vehicle_id={request.vehicle_id}")
    if request.media_ids:
        attach_request_media(session, session.get_one(Job, job_id), request.media_ids)
    return job_id


def attach_request_media(session: Session, job: Job, media_ids: list[UUID]) -> None:
    uploads = get_owned_media(session, media_ids, job.driver_id, [MediaKind.PHOTO, MediaKind.VIDEO])
    replace_attachments(job, AttachmentPurpose.REQUEST, uploads)
