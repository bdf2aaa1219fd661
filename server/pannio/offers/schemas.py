from datetime import datetime
from uuid import UUID

from pydantic import Field

from pannio.core.distance import compute_distance_km
from pannio.core.schemas import ApiModel, Cents, SingleLineText, Timestamp
from pannio.jobs.models import Actor
from pannio.offers.models import Offer, OfferStatus
from pannio.workshops.schemas import WorkshopSummary

MAX_ETA_MINUTES = 240


class OfferRequest(ApiModel):
    parts_cents: Cents
    labour_cents: Cents
    eta_min: int | None = Field(default=None, strict=True, ge=1, le=MAX_ETA_MINUTES)
    slot_start: Timestamp | None = None
    note: SingleLineText = Field(default="", max_length=120)


class OfferResponse(ApiModel):
    id: UUID
    job_id: UUID
    workshop_id: UUID
    workshop: WorkshopSummary
    distance_km: float | None = Field(default=None, description="For the driver only.")
    parts_cents: int
    labour_cents: int
    total_cents: int
    eta_min: int | None
    slot_start: datetime | None
    note: str
    status: OfferStatus
    created_at: datetime
    expires_at: datetime


def build_offer_response(offer: Offer, viewer: Actor, now: datetime) -> OfferResponse:
    response = OfferResponse.model_validate(offer)
    response.status = offer.get_effective_status(now)
    # Anonymisation empties the name and erases the position.
    if viewer is Actor.DRIVER and offer.workshop.name:
        response.distance_km = round(compute_distance_km(offer.job, offer.workshop), 1)
    return response
