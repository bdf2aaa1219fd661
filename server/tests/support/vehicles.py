"""Requests for the records of a driver's default vehicle."""

from uuid import uuid4

from tests.support.media import upload_photo

CORSA = {"make": "Opel", "model": "Corsa", "year": 2020, "plate": "B OC 77", "mileageKm": 41_000}
SERVICE_RECORD = {
    "date": "2026-08-02",
    "mileageKm": 84_000,
    "description": "Wiper blades",
    "amountCents": 2490,
}


def create_vehicle(client, **overrides):
    return client.post("/vehicles", json=CORSA | overrides)


def create_document(client, **overrides):
    media_id = overrides.get("mediaId") or upload_photo(client)["id"]
    body = {"kind": "insurance", "mediaId": media_id}
    return client.post(f"/vehicles/{client.vehicle_id}/documents", json=body | overrides)


def create_service_record(client, **overrides):
    body = SERVICE_RECORD | {"idempotencyKey": str(uuid4())}
    return client.post(f"/vehicles/{client.vehicle_id}/service-records", json=body | overrides)
