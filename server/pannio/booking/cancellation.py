"""Ending a job without completing it. A function that takes `job` expects its row lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, union
from sqlalchemy.orm import Session

from pannio.core.errors import ValidationFailedError
from pannio.jobs.models import Actor, Job, JobStatus
from pannio.jobs.queries import lock_jobs
from pannio.jobs.service import notify_booked_workshop, notify_driver, transition_job
from pannio.jobs.transitions import Action
from pannio.offers.models import Offer, OfferStatus
from pannio.offers.queries import IS_OPEN_OFFER, list_open_offers
from pannio.offers.service import close_offer, expire_open_offers
from pannio.payments.service import get_held_payment, settle_payment


def cancel_job(session: Session, job: Job, actor: Actor, now: datetime, reason: str = "") -> None:
    if actor is Actor.WORKSHOP and not reason:
        raise ValidationFailedError("reason is required", fields={"reason": "required"})
    was_booked = job.status is not JobStatus.REQUESTED
    transition_job(session, job, Action.CANCEL, actor, now)
    job.cancel_reason = reason or None
    if not was_booked:
        expire_open_offers(session, job, now)
        return
    payment = get_held_payment(session, job.id)
    settle_payment(session, payment, refund_cents=payment.amount_cents, now=now)
    if actor is not Actor.DRIVER:
        notify_driver(session, job, "booking_refunded", now, amount_cents=payment.amount_cents)
    if actor is not Actor.WORKSHOP:
        notify_booked_workshop(session, job, "booking_cancelled", now)


def expire_request(session: Session, job: Job, now: datetime) -> None:
    transition_job(session, job, Action.EXPIRE, Actor.SYSTEM, now)
    expire_open_offers(session, job, now)
    notify_driver(session, job, "request_expired", now)


def cancel_unstarted_workshop_jobs(session: Session, workshop_id: UUID, now: datetime) -> None:
    """Withdraw the workshop's open offers and refund its `booked` jobs.

    The caller holds the workshop's row lock, so no offer or booking can be added meanwhile.
    """
    job_ids = union(
        select(Offer.job_id).where(Offer.workshop_id == workshop_id, IS_OPEN_OFFER),
        select(Job.id).where(Job.workshop_id == workshop_id, Job.status == JobStatus.BOOKED),
    )
    for job in lock_jobs(session, Job.id.in_(session.scalars(job_ids).all())):
        if job.status is JobStatus.BOOKED and job.workshop_id == workshop_id:
            cancel_job(session, job, Actor.SYSTEM, now)
        for offer in list_open_offers(session, job.id):
            if offer.workshop_id == workshop_id:
                close_offer(session, offer, OfferStatus.WITHDRAWN, now)


def cancel_unstarted_driver_jobs(session: Session, driver_id: UUID, now: datetime) -> None:
    """Cancel the driver's requests and refund their `booked` jobs, under the user's row lock."""
    is_unstarted = Job.status.in_([JobStatus.REQUESTED, JobStatus.BOOKED])
    for job in lock_jobs(session, Job.driver_id == driver_id, is_unstarted):
        cancel_job(session, job, Actor.SYSTEM, now)
