"""A vehicle's documents. A function that changes them expects the owner's row lock."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from pannio.core.errors import ConflictError, NotFoundError
from pannio.core.local_time import get_reminder_time
from pannio.media.models import MediaKind
from pannio.media.queries import get_owned_media
from pannio.media.signing import MediaSigner
from pannio.vehicles.errors import DocumentLimitReachedError
from pannio.vehicles.models import Vehicle, VehicleDocument
from pannio.vehicles.schemas import VehicleDocumentRequest, VehicleDocumentResponse

MAX_DOCUMENTS_PER_VEHICLE = 50
REMINDER_LEAD_TIME = timedelta(days=30)


def list_documents(session: Session, vehicle: Vehicle) -> list[VehicleDocument]:
    """Return the documents in order of expiry, then those without one from newest to oldest."""
    statement = (
        select(VehicleDocument)
        .where(VehicleDocument.vehicle_id == vehicle.id)
        .order_by(VehicleDocument.expires_on, VehicleDocument.created_at.desc())
    )
    return list(session.scalars(statement))


def get_document(session: Session, vehicle: Vehicle, document_id: UUID) -> VehicleDocument:
    document = session.get(VehicleDocument, document_id)
    if document is None or document.vehicle_id != vehicle.id:
        raise NotFoundError(f"vehicle_id={vehicle.id} has no document_id={document_id}")
    return document


def find_document_by_media(
    session: Session, vehicle: Vehicle, media_id: UUID
) -> VehicleDocument | None:
    statement = select(VehicleDocument).filter_by(vehicle_id=vehicle.id, media_id=media_id)
    return session.scalar(statement)


def create_document(
    session: Session, vehicle: Vehicle, request: VehicleDocumentRequest, now: datetime
) -> VehicleDocument:
    """A second request for the same upload is a retry, and updates its document."""
    document = find_document_by_media(session, vehicle, request.media_id)
    if document is None:
        if len(list_documents(session, vehicle)) >= MAX_DOCUMENTS_PER_VEHICLE:
            raise DocumentLimitReachedError(
                f"vehicle_id={vehicle.id} already has {MAX_DOCUMENTS_PER_VEHICLE} documents"
            )
        document = VehicleDocument(vehicle_id=vehicle.id, created_at=now)
    update_document(session, vehicle, document, request)
    session.add(document)
    return document


def update_document(
    session: Session, vehicle: Vehicle, document: VehicleDocument, request: VehicleDocumentRequest
) -> None:
    if find_document_by_media(session, vehicle, request.media_id) not in (None, document):
        raise ConflictError(f"media_id={request.media_id} belongs to another document")
    [document.media] = get_owned_media(
        session, [request.media_id], vehicle.owner_id, [MediaKind.PHOTO, MediaKind.PDF]
    )
    document.kind = request.kind
    # Saving an unchanged date must not schedule a second reminder.
    if request.expires_on != document.expires_on:
        document.expires_on = request.expires_on
        document.remind_at = compute_reminder_time(request.expires_on)


def compute_reminder_time(expires_on: date | None) -> datetime | None:
    if expires_on is None:
        return None
    return get_reminder_time(expires_on - REMINDER_LEAD_TIME)


def build_document_response(
    document: VehicleDocument, signer: MediaSigner
) -> VehicleDocumentResponse:
    media = signer.sign_media(document.media)
    return VehicleDocumentResponse(
        id=document.id,
        vehicle_id=document.vehicle_id,
        kind=document.kind,
        media=media,
        file_url=media.url,
        expires_on=document.expires_on,
    )
