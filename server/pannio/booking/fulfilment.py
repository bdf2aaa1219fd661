"""From a booked job to its released payment. Every caller holds the job's row lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from pannio.booking.errors import DeletionPendingError
from pannio.booking.offering import require_approved_workshop
from pannio.booking.schemas import MarkDoneRequest
from pannio.core.errors import ValidationFailedError
from pannio.core.local_time import get_local_date
from pannio.jobs.models import Actor, AttachmentPurpose, Job, JobStatus, JobStatusChange
from pannio.jobs.service import (
    notify_booked_workshop,
    notify_driver,
    replace_attachments,
    transition_job,
)
from pannio.jobs.transitions import Action
from pannio.media.models import MediaKind
from pannio.media.queries import get_owned_media
from pannio.payments.models import Payment
from pannio.payments.service import get_held_payment, settle_payment
from pannio.vehicles.models import ServiceRecord
from pannio.vehicles.queries import try_lock_vehicle_key
from pannio.workshops.models import WorkshopMember


def start_driving(session: Session, job: Job, member: WorkshopMember, now: datetime) -> None:
    assign_mechanic(session, job, member, now)
    transition_job(session, job, Action.START_DRIVING, Actor.WORKSHOP, now)
    notify_driver(session, job, "mechanic_on_the_way", now)


def start_work(session: Session, job: Job, member: WorkshopMember, now: datetime) -> None:
    is_work_in_shop = job.status is JobStatus.BOOKED
    if is_work_in_shop:
        assign_mechanic(session, job, member, now)
    transition_job(session, job, Action.START_WORK, Actor.WORKSHOP, now)
    notify_driver(session, job, "work_started" if is_work_in_shop else "mechanic_arrived", now)


def assign_mechanic(session: Session, job: Job, member: WorkshopMember, now: datetime) -> None:
    require_approved_workshop(session, member.workshop_id, now)
    if member.user.deletion_requested_at:
        raise DeletionPendingError(f"user_id={member.user_id} has requested deletion")
    job.mechanic_id = member.user_id


def mark_done(
    session: Session, job: Job, user_id: UUID, request: MarkDoneRequest, now: datetime
) -> None:
    photos = get_owned_media(session, request.media_ids, user_id, [MediaKind.PHOTO])
    if not photos:
        raise ValidationFailedError(
            "mediaIds must hold at least one photo", fields={"mediaIds": "required"}
        )
    replace_attachments(job, AttachmentPurpose.COMPLETION, photos)
    job.completion_note = request.note
    transition_job(session, job, Action.MARK_DONE, Actor.WORKSHOP, now)
    notify_driver(session, job, "job_marked_done", now)


def confirm_completion(session: Session, job: Job, actor: Actor, now: datetime) -> None:
    transition_job(session, job, Action.CONFIRM_COMPLETION, actor, now)
    amount_cents = settle_completed_job(session, job, refund_cents=0, now=now).released_cents
    notify_booked_workshop(session, job, "payment_released", now, amount_cents=amount_cents)
    if actor is Actor.SYSTEM:
        notify_driver(session, job, "job_auto_confirmed", now, amount_cents=amount_cents)


def settle_completed_job(session: Session, job: Job, refund_cents: int, now: datetime) -> Payment:
    """Release the payment less `refund_cents`, and add the job to the vehicle's history."""
    payment = get_held_payment(session, job.id)
    settle_payment(session, payment, refund_cents, now)
    if job.vehicle_id is not None and try_lock_vehicle_key(session, job.vehicle_id):
        marked_done = session.get(JobStatusChange, (job.id, JobStatus.COMPLETED_PENDING))
        session.add(
            ServiceRecord(
                vehicle_id=job.vehicle_id,
                job_id=job.id,
                category=job.category,
                date=get_local_date(marked_done.at if marked_done else now),
                mileage_km=job.vehicle_mileage_km,
                description=job.completion_note or "",
                amount_cents=payment.released_cents,
            )
        )
    return payment
