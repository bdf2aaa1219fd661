"""Erases the texts, files and positions of jobs. Amounts, dates and statuses stay."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Text, cast, delete, select, update
from sqlalchemy.orm import Session

from pannio.chat.models import Message
from pannio.disputes.models import Dispute
from pannio.jobs.models import Actor, AttachmentPurpose, Job, JobAttachment
from pannio.media.models import Media
from pannio.offers.models import Offer
from pannio.reviews.models import Review
from pannio.tracking.models import LocationPing
from pannio.vehicles.models import ServiceRecord


def erase_driver_jobs(session: Session, driver_id: UUID, now: datetime) -> None:
    """Erase what both sides added, because a workshop's texts and photos describe the driver."""
    job_filter = Job.driver_id == driver_id
    job_ids = select(Job.id).where(job_filter)
    erase_job_reports(session, job_filter, now)
    erase_messages(session, Message.job_id.in_(job_ids), now)
    session.execute(update(Review).where(Review.job_id.in_(job_ids)).values(text=""))
    dispute_update = update(Dispute).where(Dispute.job_id.in_(job_ids))
    session.execute(dispute_update.values(driver_statement=None))
    session.execute(dispute_update.filter_by(opened_by=Actor.DRIVER).values(reason="other"))
    session.execute(
        update(Job)
        .where(job_filter)
        .values(
            idempotency_key=cast(Job.id, Text),
            description="",
            cancel_reason=None,
            vehicle_make="",
            vehicle_model="",
            vehicle_plate="",
            lat=0,
            lng=0,
        )
    )


def erase_job_reports(session: Session, job_filter: ColumnElement[bool], now: datetime) -> None:
    """Erase what the booked workshop and the reviewer recorded on the matching jobs."""
    job_ids = select(Job.id).where(job_filter)
    job_update = update(Job).where(job_filter)
    session.execute(job_update.values(completion_note=None))
    session.execute(job_update.filter_by(cancelled_by=Actor.WORKSHOP).values(cancel_reason=None))
    session.execute(
        update(ServiceRecord).where(ServiceRecord.job_id.in_(job_ids)).values(description="")
    )
    session.execute(
        update(Dispute)
        .where(Dispute.job_id.in_(job_ids))
        .values(workshop_statement=None, decision_reason=None)
    )
    session.execute(delete(LocationPing).where(LocationPing.job_id.in_(job_ids)))
    is_completion_photo = JobAttachment.purpose == AttachmentPurpose.COMPLETION
    delete_with_uploads(
        session, JobAttachment, JobAttachment.job_id.in_(job_ids) & is_completion_photo, now
    )


def erase_messages(session: Session, message_filter: ColumnElement[bool], now: datetime) -> None:
    """Delete the matching messages, and clear the note of each offer that one of them shows."""
    offer_ids = select(Message.offer_id).where(message_filter)
    session.execute(update(Offer).where(Offer.id.in_(offer_ids)).values(note=""))
    delete_with_uploads(session, Message, message_filter, now)


def delete_with_uploads(
    session: Session,
    model: type[Message] | type[JobAttachment],
    row_filter: ColumnElement[bool],
    now: datetime,
) -> None:
    """Delete the matching rows. The worker's next run deletes the uploads left unattached."""
    media_ids = select(model.media_id).where(row_filter)
    session.execute(update(Media).where(Media.id.in_(media_ids)).values(check_attachment_at=now))
    session.execute(delete(model).where(row_filter))
