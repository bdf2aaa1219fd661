"""Routes for a vehicle's documents and its service history."""

from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from pannio.core.dependencies import CurrentTime, DatabaseSession
from pannio.core.pagination import Page, RequestedPage, fetch_page
from pannio.media.signing import RequestMediaSigner
from pannio.vehicles import documents, service_records
from pannio.vehicles.dependencies import LockedVehicle, OwnedVehicle
from pannio.vehicles.models import ServiceRecord
from pannio.vehicles.schemas import (
    CreateServiceRecordRequest,
    ServiceRecordRequest,
    ServiceRecordResponse,
    VehicleDocumentRequest,
    VehicleDocumentResponse,
)

router = APIRouter(prefix="/vehicles/{vehicle_id}")


@router.get("/documents")
def list_vehicle_documents(
    vehicle: OwnedVehicle, signer: RequestMediaSigner, session: DatabaseSession
) -> Page[VehicleDocumentResponse]:
    rows = documents.list_documents(session, vehicle)
    return Page(items=[documents.build_document_response(row, signer) for row in rows])


@router.post("/documents", status_code=201)
def create_vehicle_document(
    body: VehicleDocumentRequest,
    vehicle: LockedVehicle,
    signer: RequestMediaSigner,
    session: DatabaseSession,
    now: CurrentTime,
) -> VehicleDocumentResponse:
    document = documents.create_document(session, vehicle, body, now)
    session.commit()
    return documents.build_document_response(document, signer)


@router.put("/documents/{document_id}")
def update_vehicle_document(
    document_id: UUID,
    body: VehicleDocumentRequest,
    vehicle: LockedVehicle,
    signer: RequestMediaSigner,
    session: DatabaseSession,
) -> VehicleDocumentResponse:
    document = documents.get_document(session, vehicle, document_id)
    documents.update_document(session, vehicle, document, body)
    session.commit()
    return documents.build_document_response(document, signer)


@router.delete("/documents/{document_id}", status_code=204)
def delete_vehicle_document(
    document_id: UUID, vehicle: LockedVehicle, session: DatabaseSession
) -> None:
    session.delete(documents.get_document(session, vehicle, document_id))
    session.commit()


@router.get("/service-records")
def list_service_records(
    vehicle: OwnedVehicle, page: RequestedPage, session: DatabaseSession
) -> Page[ServiceRecordResponse]:
    statement = select(ServiceRecord).where(ServiceRecord.vehicle_id == vehicle.id)
    records, next_cursor = fetch_page(session, statement, ServiceRecord.date, page, descending=True)
    items = [ServiceRecordResponse.model_validate(record) for record in records]
    return Page(items=items, next_cursor=next_cursor)


@router.post("/service-records", status_code=201)
def create_service_record(
    body: CreateServiceRecordRequest,
    vehicle: LockedVehicle,
    session: DatabaseSession,
    now: CurrentTime,
) -> ServiceRecordResponse:
    record = service_records.create_record(session, vehicle, body, now)
    session.commit()
    return ServiceRecordResponse.model_validate(record)


@router.put("/service-records/{record_id}")
def update_service_record(
    record_id: UUID,
    body: ServiceRecordRequest,
    vehicle: LockedVehicle,
    session: DatabaseSession,
    now: CurrentTime,
) -> ServiceRecordResponse:
    record = service_records.get_own_record(session, vehicle, record_id)
    service_records.update_record(record, body, now)
    session.commit()
    return ServiceRecordResponse.model_validate(record)


@router.delete("/service-records/{record_id}", status_code=204)
def delete_service_record(
    record_id: UUID, vehicle: LockedVehicle, session: DatabaseSession
) -> None:
    session.delete(service_records.get_own_record(session, vehicle, record_id))
    session.commit()
