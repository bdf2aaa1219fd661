"""A driver who has vehicles has exactly one default. The user's row lock serialises changes."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from pannio.accounts.queries import lock_user
from pannio.core.errors import ValidationFailedError
from pannio.core.local_time import get_local_date
from pannio.vehicles.errors import VehicleLimitReachedError
from pannio.vehicles.models import Vehicle
from pannio.vehicles.queries import list_owned_vehicles, lock_owned_vehicle
from pannio.vehicles.schemas import VehicleRequest

MAX_VEHICLES_PER_DRIVER = 20


def create_vehicle(
    session: Session, owner_id: UUID, request: VehicleRequest, now: datetime
) -> Vehicle:
    lock_user(session, owner_id)
    other_vehicles = list_owned_vehicles(session, owner_id)
    if len(other_vehicles) >= MAX_VEHICLES_PER_DRIVER:
        raise VehicleLimitReachedError(
            f"owner_id={owner_id} already has {MAX_VEHICLES_PER_DRIVER} vehicles"
        )
    validate_vehicle(request, other_vehicles, now)
    vehicle = Vehicle(owner_id=owner_id, created_at=now)
    assign_fields(vehicle, request)
    session.add(vehicle)
    if request.is_default or not other_vehicles:
        set_default_vehicle(session, vehicle)
    return vehicle


def update_vehicle(
    session: Session, vehicle_id: UUID, owner_id: UUID, request: VehicleRequest, now: datetime
) -> Vehicle:
    vehicle = lock_owned_vehicle(session, vehicle_id, owner_id)
    other_vehicles = [other for other in list_owned_vehicles(session, owner_id) if other != vehicle]
    validate_vehicle(request, other_vehicles, now)
    assign_fields(vehicle, request)
    if request.is_default:
        set_default_vehicle(session, vehicle)
    return vehicle


def delete_vehicle(session: Session, vehicle_id: UUID, owner_id: UUID) -> None:
    """Delete the vehicle with its records. Its jobs keep their own copy of its details."""
    session.delete(lock_owned_vehicle(session, vehicle_id, owner_id))
    if remaining_vehicles := list_owned_vehicles(session, owner_id):
        set_default_vehicle(session, remaining_vehicles[0])


def set_default_vehicle(session: Session, vehicle: Vehicle) -> None:
    session.execute(
        update(Vehicle).where(Vehicle.owner_id == vehicle.owner_id).values(is_default=False)
    )
    vehicle.is_default = True


def validate_vehicle(request: VehicleRequest, other_vehicles: list[Vehicle], now: datetime) -> None:
    max_year = get_local_date(now).year + 1
    if request.year > max_year:
        raise ValidationFailedError(
            f"year exceeds max_year={max_year}", fields={"year": "too_large"}
        )
    if any(other.plate == request.plate for other in other_vehicles):
        raise ValidationFailedError(
            "plate belongs to another of the owner's vehicles", fields={"plate": "duplicate_plate"}
        )


def assign_fields(vehicle: Vehicle, request: VehicleRequest) -> None:
    vehicle.make = request.make
    vehicle.model = request.model
    vehicle.year = request.year
    vehicle.plate = request.plate
    vehicle.mileage_km = request.mileage_km
