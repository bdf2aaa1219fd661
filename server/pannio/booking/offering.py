"""A workshop's side of a request: availability, and sending or withdrawing an offer."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from pannio.accounts.models import User
from pannio.booking.errors import WorkshopNotApprovedError
from pannio.chat.offer_cards import add_offer_card
from pannio.core.errors import NotFoundError
from pannio.core.rate_limits import RateLimit, enforce_rate_limit
from pannio.jobs.access import lock_job_access
from pannio.jobs.dispatch import dispatch_open_requests
from pannio.jobs.models import Job
from pannio.jobs.service import notify_driver
from pannio.offers.models import Offer, OfferStatus
from pannio.offers.queries import get_offer
from pannio.offers.schemas import OfferRequest
from pannio.offers.service import (
    close_offer,
    create_offer,
    find_identical_offer,
    renew_offer,
    require_open_offer,
)
from pannio.workshops.models import WorkshopMember
from pannio.workshops.queries import lock_workshop
from pannio.workshops.visibility import is_member_approved, is_workshop_approved

OFFER_RATE_LIMIT = RateLimit("submit_offer", max_hits=20, window=timedelta(hours=1))


def require_approved_workshop(session: Session, workshop_id: UUID, now: datetime) -> None:
    if not is_workshop_approved(session, workshop_id, now):
        raise WorkshopNotApprovedError(f"workshop_id={workshop_id} is not approved")


def set_availability(
    session: Session, member: WorkshopMember, available: bool, now: datetime
) -> None:
    workshop = lock_workshop(session, member.workshop_id)
    require_approved_workshop(session, workshop.id, now)
    if not is_member_approved(session, member, now):
        raise NotFoundError(f"user_id={member.user_id} is not an approved mechanic")
    workshop.available = available
    if available:
        dispatch_open_requests(session, workshop, now)


def submit_offer(
    session: Session, job: Job, member: WorkshopMember, request: OfferRequest, now: datetime
) -> Offer:
    """Send an offer, or renew the open one if it has the same terms, as it has after a retry.

    The caller holds the row locks of the workshop and of `job`.
    """
    enforce_rate_limit(session, OFFER_RATE_LIMIT, f"{member.workshop_id}:{job.id}", now)
    if offer := find_identical_offer(session, job, member.workshop_id, request, now):
        renew_offer(session, offer, now)
        return offer
    offer = create_offer(session, job, member.workshop_id, request, now)
    add_offer_card(session, offer, member.user_id)
    notify_driver(session, job, "offer_received", now, amount_cents=offer.total_cents)
    return offer


def withdraw_offer(session: Session, offer_id: UUID, user: User, now: datetime) -> Offer:
    access = lock_job_access(session, get_offer(session, offer_id).job_id, user, now)
    offer = get_offer(session, offer_id)
    if access.member is None or offer.workshop_id != access.member.workshop_id:
        raise NotFoundError(f"user_id={user.id} has no offer_id={offer_id}")
    require_open_offer(offer, now)
    close_offer(session, offer, OfferStatus.WITHDRAWN, now)
    return offer
