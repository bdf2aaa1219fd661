from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from pannio.jobs.models import Job, JobStatus
from pannio.notifications.service import notify
from pannio.reviews.errors import AlreadyReviewedError, JobNotReviewableError
from pannio.reviews.models import Review
from pannio.reviews.schemas import ReviewRequest
from pannio.workshops.models import WorkshopStatus
from pannio.workshops.queries import lock_workshop

REVIEW_PERIOD = timedelta(days=30)


def find_job_review(session: Session, job_id: UUID) -> Review | None:
    return session.scalar(select(Review).where(Review.job_id == job_id))


def find_review_deadline(job: Job, now: datetime) -> datetime | None:
    """Return the end of the review period, or None unless it is running at `now`."""
    if job.status is not JobStatus.COMPLETED or job.ended_at is None:
        return None
    if job.workshop and job.workshop.status is WorkshopStatus.CLOSED:
        return None
    deadline = job.ended_at + REVIEW_PERIOD
    return deadline if now < deadline else None


def create_review(session: Session, job: Job, request: ReviewRequest, now: datetime) -> Review:
    """Review `job` under its workshop's lock. A completed job is final, so it needs no lock."""
    if job.workshop_id is None or find_review_deadline(job, now) is None:
        raise JobNotReviewableError(
            f"job_id={job.id} has status={job.status} and ended_at={job.ended_at}"
        )
    workshop = lock_workshop(session, job.workshop_id)
    if find_job_review(session, job.id):
        raise AlreadyReviewedError(f"job_id={job.id} already has a review")
    review = Review(
        job=job, workshop_id=workshop.id, stars=request.stars, text=request.text, created_at=now
    )
    session.add(review)
    workshop.rating_sum += review.stars
    workshop.rating_count += 1
    notify(
        session,
        [workshop.owner_id],
        "review_received",
        now,
        params={"stars": review.stars},
        job_id=job.id,
    )
    return review
