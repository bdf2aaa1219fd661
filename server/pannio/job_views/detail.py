"""Builds a job's detail by adding only the fields that the caller may see."""

from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from pannio.job_views.request_fields import build_request_fields, compute_rounded_distance_km
from pannio.job_views.schemas import BookedWorkshop, CompletionPhoto, JobDetail, TimelineEntry
from pannio.jobs.access import JobAccess
from pannio.jobs.models import (
    Actor,
    AttachmentPurpose,
    Job,
    JobRecipient,
    JobStatus,
    JobStatusChange,
)
from pannio.jobs.service import list_attached_media
from pannio.jobs.transitions import Action
from pannio.media.signing import MediaSigner
from pannio.offers.models import Offer
from pannio.offers.queries import list_offers
from pannio.offers.schemas import build_offer_response
from pannio.payments.queries import find_booking_payment
from pannio.payments.schemas import PaymentResponse

WIDENING_SUGGESTION_DELAY = timedelta(minutes=15)


def build_job_detail(
    session: Session, access: JobAccess, signer: MediaSigner, now: datetime
) -> JobDetail:
    job = access.job
    offers = list_visible_offers(session, access)
    detail = JobDetail(
        **build_request_fields(job, now),
        server_time=now,
        allowed_actions=access.list_allowed_actions(now),
        media=[*map(signer.sign_media, list_attached_media(job, AttachmentPurpose.REQUEST))],
        is_position_approximate=job.is_position_approximate,
        offers=[build_offer_response(offer, access.actor, now) for offer in offers],
        is_lost=access.is_lost,
    )
    # Anonymisation empties the name and erases the position.
    if access.member and job.driver.name:
        detail.distance_km = compute_rounded_distance_km(job, access.member.workshop)
    if access.is_lost and job.workshop_id:
        # A losing workshop does not learn how its competitor's job went.
        detail.status = JobStatus.BOOKED
    if access.actor is Actor.DRIVER:
        detail.vehicle_id = job.vehicle_id
        add_dispatch_fields(session, detail, job)
    if access.may_see_private_fields:
        add_booking_fields(session, detail, job, signer)
        if access.actor is Actor.DRIVER or (access.member and job.ended_at is None):
            detail.lat, detail.lng = job.lat, job.lng
    return detail


def list_visible_offers(session: Session, access: JobAccess) -> list[Offer]:
    if access.actor is Actor.DRIVER:
        return list_offers(session, access.job.id, workshop_id=None)
    workshop_id = access.member.workshop_id if access.member else access.job.workshop_id
    return list_offers(session, access.job.id, workshop_id)


def add_dispatch_fields(session: Session, detail: JobDetail, job: Job) -> None:
    recipient_count = select(func.count()).where(JobRecipient.job_id == job.id)
    if job.status is JobStatus.REQUESTED:
        recipient_count = recipient_count.where(JobRecipient.is_open)
    detail.expires_at = job.expires_at
    detail.radius_km = job.radius_km
    detail.notified_workshop_count = session.scalar(recipient_count)
    if Action.WIDEN_RADIUS in detail.allowed_actions:
        delay = WIDENING_SUGGESTION_DELAY if detail.notified_workshop_count else timedelta()
        detail.suggest_widening_at = job.created_at + delay


def add_booking_fields(session: Session, detail: JobDetail, job: Job, signer: MediaSigner) -> None:
    detail.driver_id = job.driver_id
    detail.driver_name = job.driver.name
    detail.vehicle.plate = job.vehicle_plate
    detail.timeline = build_timeline(session, job)
    detail.cancelled_by = job.cancelled_by
    detail.cancel_reason = job.cancel_reason
    if job.workshop is None:
        return
    detail.accepted_offer_id = job.accepted_offer_id
    detail.workshop = BookedWorkshop.model_validate(job.workshop)
    detail.mechanic_id = job.mechanic_id
    detail.mechanic_name = job.mechanic.verified_name if job.mechanic else None
    detail.appointment_at = job.appointment_at
    detail.payment = PaymentResponse.model_validate(find_booking_payment(session, job.id))
    detail.completion_note = job.completion_note
    detail.completion_photos = [
        CompletionPhoto(**dict(signer.sign_media(photo)), job_id=job.id, taken_at=photo.created_at)
        for photo in list_attached_media(job, AttachmentPurpose.COMPLETION)
    ]
    detail.auto_confirm_at = job.auto_confirm_at
    detail.disputed_at = job.disputed_at


def build_timeline(session: Session, job: Job) -> list[TimelineEntry]:
    changes = session.scalars(
        select(JobStatusChange).where(JobStatusChange.job_id == job.id).order_by(JobStatusChange.at)
    )
    requested = TimelineEntry(status=JobStatus.REQUESTED, at=job.created_at)
    return [requested, *(TimelineEntry.model_validate(change) for change in changes)]
