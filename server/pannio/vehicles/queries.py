from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from pannio.accounts.queries import lock_user
from pannio.core.errors import NotFoundError
from pannio.vehicles.models import Vehicle


def list_owned_vehicles(session: Session, owner_id: UUID) -> list[Vehicle]:
    """Return the default vehicle first, then the others from oldest to newest."""
    statement = (
        select(Vehicle)
        .where(Vehicle.owner_id == owner_id)
        .order_by(Vehicle.is_default.desc(), Vehicle.created_at)
    )
    return list(session.scalars(statement))


def get_owned_vehicle(session: Session, vehicle_id: UUID, owner_id: UUID) -> Vehicle:
    vehicle = session.get(Vehicle, vehicle_id)
    if vehicle is None or vehicle.owner_id != owner_id:
        raise NotFoundError(f"owner_id={owner_id} has no vehicle_id={vehicle_id}")
    return vehicle


def lock_owned_vehicle(session: Session, vehicle_id: UUID, owner_id: UUID) -> Vehicle:
    """Like `get_owned_vehicle`, under the owner's row lock."""
    lock_user(session, owner_id)
    return get_owned_vehicle(session, vehicle_id, owner_id)


def try_lock_vehicle_key(session: Session, vehicle_id: UUID) -> bool:
    """Keep the vehicle from being deleted, or return False if its deletion has begun.

    A deletion waits for the vehicle's jobs, so waiting with a job's lock would deadlock.
    """
    statement = (
        select(Vehicle.id)
        .where(Vehicle.id == vehicle_id)
        .with_for_update(read=True, key_share=True, skip_locked=True)
    )
    return session.scalar(statement) is not None
