from uuid import UUID

from fastapi import APIRouter

from pannio.accounts.dependencies import CurrentDriver, CurrentLogin
from pannio.accounts.logins import lock_signed_in_user
from pannio.core.dependencies import CurrentTime, DatabaseSession
from pannio.core.pagination import Page
from pannio.vehicles import service
from pannio.vehicles.queries import list_owned_vehicles
from pannio.vehicles.records_router import router as records_router
from pannio.vehicles.schemas import VehicleRequest, VehicleResponse

router = APIRouter(tags=["vehicles"])
router.include_router(records_router)


@router.get("/vehicles")
def list_vehicles(driver: CurrentDriver, session: DatabaseSession) -> Page[VehicleResponse]:
    vehicles = list_owned_vehicles(session, driver.id)
    return Page(items=[VehicleResponse.model_validate(vehicle) for vehicle in vehicles])


@router.post("/vehicles", status_code=201)
def create_vehicle(
    body: VehicleRequest,
    driver: CurrentDriver,
    login: CurrentLogin,
    session: DatabaseSession,
    now: CurrentTime,
) -> VehicleResponse:
    lock_signed_in_user(session, login)
    vehicle = service.create_vehicle(session, driver.id, body, now)
    session.commit()
    return VehicleResponse.model_validate(vehicle)


@router.put("/vehicles/{vehicle_id}")
def update_vehicle(
    vehicle_id: UUID,
    body: VehicleRequest,
    driver: CurrentDriver,
    session: DatabaseSession,
    now: CurrentTime,
) -> VehicleResponse:
    vehicle = service.update_vehicle(session, vehicle_id, driver.id, body, now)
    session.commit()
    return VehicleResponse.model_validate(vehicle)


@router.delete("/vehicles/{vehicle_id}", status_code=204)
def delete_vehicle(vehicle_id: UUID, driver: CurrentDriver, session: DatabaseSession) -> None:
    service.delete_vehicle(session, vehicle_id, driver.id)
    session.commit()
