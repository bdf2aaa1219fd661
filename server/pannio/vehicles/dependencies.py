from typing import Annotated
from uuid import UUID

from fastapi import Depends

from pannio.accounts.dependencies import CurrentDriver
from pannio.core.dependencies import DatabaseSession
from pannio.vehicles.models import Vehicle
from pannio.vehicles.queries import get_owned_vehicle, lock_owned_vehicle


def get_path_vehicle(vehicle_id: UUID, driver: CurrentDriver, session: DatabaseSession) -> Vehicle:
    return get_owned_vehicle(session, vehicle_id, driver.id)


def lock_path_vehicle(vehicle_id: UUID, driver: CurrentDriver, session: DatabaseSession) -> Vehicle:
    return lock_owned_vehicle(session, vehicle_id, driver.id)


OwnedVehicle = Annotated[Vehicle, Depends(get_path_vehicle)]
LockedVehicle = Annotated[Vehicle, Depends(lock_path_vehicle)]
