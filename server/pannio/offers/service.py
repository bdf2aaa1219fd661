"""Rules of an offer. Every caller holds the job's row lock."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from pannio.core.errors import ValidationFailedError
from pannio.core.events import OfferEvent, publish_event
from pannio.core.schemas import MAX_AMOUNT_CENTS
from pannio.jobs.deadlines import REQUEST_TTL
from pannio.jobs.models import Job, JobStatus, JobType
from pannio.offers.errors import OfferNotOpenError
from pannio.offers.models import Offer, OfferStatus
from pannio.offers.queries import IS_OPEN_OFFER, list_open_offers
from pannio.offers.schemas import OfferRequest
from pannio.workshops.visibility import list_approved_mechanic_ids

OFFER_TTLS = {JobType.EMERGENCY: timedelta(minutes=20), JobType.SERVICE: timedelta(hours=48)}
MAX_SLOT_LEAD_TIME = timedelta(days=180)


def find_identical_offer(
    session: Session, job: Job, workshop_id: UUID, request: OfferRequest, now: datetime
) -> Offer | None:
    """Return the unexpired open offer of `workshop_id` if it has the terms of `request`."""
    return session.scalar(
        select(Offer)
        .filter_by(job_id=job.id, workshop_id=workshop_id, **dict(request))
        .where(IS_OPEN_OFFER, Offer.expires_at > now)
    )


def create_offer(
    session: Session, job: Job, workshop_id: UUID, request: OfferRequest, now: datetime
) -> Offer:
    validate_offer(job, request, now)
    for open_offer in list_open_offers(session, job.id):
        if open_offer.workshop_id == workshop_id:
            close_offer(session, open_offer, OfferStatus.SUPERSEDED, now)
    offer = Offer(
        job=job,
        workshop_id=workshop_id,
        parts_cents=request.parts_cents,
        labour_cents=request.labour_cents,
        eta_min=request.eta_min,
        slot_start=request.slot_start,
        note=request.note,
        status=OfferStatus.OPEN,
        created_at=now,
        expires_at=compute_offer_expiry(job, request.slot_start, now),
    )
    session.add(offer)
    session.flush()
    update_request_expiry(session, job)
    publish_offer_event(session, offer, now)
    return offer


def renew_offer(session: Session, offer: Offer, now: datetime) -> None:
    offer.expires_at = compute_offer_expiry(offer.job, offer.slot_start, now)
    update_request_expiry(session, offer.job)
    publish_offer_event(session, offer, now)


def compute_offer_expiry(job: Job, slot_start: datetime | None, now: datetime) -> datetime:
    return min(now + OFFER_TTLS[job.type], slot_start or job.created_at + REQUEST_TTL)


def validate_offer(job: Job, request: OfferRequest, now: datetime) -> None:
    fields = {}
    total_cents = request.parts_cents + request.labour_cents
    if total_cents == 0:
        fields["labourCents"] = "too_small"
    if total_cents > MAX_AMOUNT_CENTS:
        fields["labourCents"] = "too_large"
    if job.type is JobType.EMERGENCY and request.eta_min is None:
        fields["etaMin"] = "required"
    elif job.type is JobType.SERVICE and request.slot_start is None:
        fields["slotStart"] = "required"
    elif request.eta_min is not None and request.slot_start is not None:
        fields["slotStart"] = "invalid"
    elif request.slot_start and request.slot_start <= now:
        fields["slotStart"] = "in_past"
    elif request.slot_start and request.slot_start > now + MAX_SLOT_LEAD_TIME:
        fields["slotStart"] = "too_far_ahead"
    if fields:
        raise ValidationFailedError(f"offer has invalid fields={fields}", fields=fields)


def require_open_offer(offer: Offer, now: datetime) -> None:
    status = offer.get_effective_status(now)
    if status is not OfferStatus.OPEN:
        raise OfferNotOpenError(f"offer_id={offer.id} has status={status}, expected open")


def close_offer(session: Session, offer: Offer, status: OfferStatus, now: datetime) -> None:
    offer.status = OfferStatus.EXPIRED if offer.expires_at <= now else status
    session.flush()
    update_request_expiry(session, offer.job)
    publish_offer_event(session, offer, now)


def expire_open_offers(session: Session, job: Job, now: datetime) -> None:
    for offer in list_open_offers(session, job.id):
        close_offer(session, offer, OfferStatus.EXPIRED, now)


def update_request_expiry(session: Session, job: Job) -> None:
    """Keep a service request open until its last open offer ends."""
    if job.type is JobType.SERVICE and job.status is JobStatus.REQUESTED:
        offer_expiries = [offer.expires_at for offer in list_open_offers(session, job.id)]
        job.expires_at = max([job.created_at + REQUEST_TTL, *offer_expiries])


def publish_offer_event(session: Session, offer: Offer, now: datetime) -> None:
    mechanic_ids = list_approved_mechanic_ids(session, [offer.workshop_id], now)
    event = OfferEvent(job_id=offer.job_id, workshop_id=offer.workshop_id, offer_id=offer.id)
    publish_event(session, [offer.job.driver_id, *mechanic_ids], event)
