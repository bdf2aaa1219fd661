"""The driver's own entries in a service history. Every caller holds the owner's row lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from pannio.core.errors import NotFoundError, ValidationFailedError
from pannio.core.local_time import get_local_date
from pannio.vehicles.errors import ServiceRecordLimitReachedError
from pannio.vehicles.models import ServiceRecord, Vehicle
from pannio.vehicles.schemas import CreateServiceRecordRequest, ServiceRecordRequest

MAX_RECORDS_PER_VEHICLE = 500


def get_own_record(session: Session, vehicle: Vehicle, record_id: UUID) -> ServiceRecord:
    record = session.get(ServiceRecord, record_id)
    if record is None or record.vehicle_id != vehicle.id or record.job_id is not None:
        raise NotFoundError(f"vehicle_id={vehicle.id} has no editable record_id={record_id}")
    return record


def create_record(
    session: Session, vehicle: Vehicle, request: CreateServiceRecordRequest, now: datetime
) -> ServiceRecord:
    """A second request with the same idempotency key is a retry, and updates its record."""
    unique_fields = {"vehicle_id": vehicle.id, "idempotency_key": request.idempotency_key}
    record = session.scalar(select(ServiceRecord).filter_by(**unique_fields))
    if record is None:
        require_record_capacity(session, vehicle)
        record = ServiceRecord(**unique_fields)
    update_record(record, request, now)
    session.add(record)
    return record


def require_record_capacity(session: Session, vehicle: Vehicle) -> None:
    statement = select(func.count()).where(ServiceRecord.vehicle_id == vehicle.id)
    if session.scalars(statement).one() >= MAX_RECORDS_PER_VEHICLE:
        raise ServiceRecordLimitReachedError(
            f"vehicle_id={vehicle.id} already has {MAX_RECORDS_PER_VEHICLE} records"
        )


def update_record(record: ServiceRecord, request: ServiceRecordRequest, now: datetime) -> None:
    today = get_local_date(now)
    if request.date > today:
        raise ValidationFailedError(f"date is after today={today}", fields={"date": "in_future"})
    record.date = request.date
    record.mileage_km = request.mileage_km
    record.description = request.description
    record.amount_cents = request.amount_cents
