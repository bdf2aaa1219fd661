from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from pannio.accounts.dependencies import CurrentDriver, CurrentLogin, CurrentUser
from pannio.accounts.logins import lock_signed_in_user
from pannio.core.dependencies import CurrentTime, DatabaseSession
from pannio.core.errors import NotFoundError
from pannio.core.pagination import Page, RequestedPage, fetch_page
from pannio.jobs.dependencies import VisibleJob
from pannio.jobs.models import Actor, Job
from pannio.reviews import service
from pannio.reviews.models import Review
from pannio.reviews.schemas import JobReviewResponse, ReviewDetail, ReviewRequest, ReviewResponse
from pannio.workshops.visibility import is_workshop_approved

router = APIRouter(tags=["reviews"])


@router.post("/jobs/{job_id}/review", status_code=201)
def create_review(
    body: ReviewRequest,
    _driver: CurrentDriver,
    login: CurrentLogin,
    access: VisibleJob,
    session: DatabaseSession,
    now: CurrentTime,
) -> ReviewDetail:
    lock_signed_in_user(session, login)
    review = service.create_review(session, access.job, body, now)
    session.commit()
    return ReviewDetail.model_validate(review)


@router.get("/jobs/{job_id}/review")
def get_job_review(
    access: VisibleJob, session: DatabaseSession, now: CurrentTime
) -> JobReviewResponse:
    if not access.may_see_private_fields:
        raise NotFoundError(f"job_id={access.job.id} is not booked with the caller's workshop")
    if review := service.find_job_review(session, access.job.id):
        return JobReviewResponse(review=ReviewDetail.model_validate(review), reviewable_until=None)
    deadline = service.find_review_deadline(access.job, now)
    return JobReviewResponse(
        review=None, reviewable_until=deadline if access.actor is Actor.DRIVER else None
    )


@router.get("/workshops/{workshop_id}/reviews")
def list_workshop_reviews(
    workshop_id: UUID,
    page: RequestedPage,
    _user: CurrentUser,
    session: DatabaseSession,
    now: CurrentTime,
) -> Page[ReviewResponse]:
    """List the reviews of an approved workshop, newest first."""
    if not is_workshop_approved(session, workshop_id, now):
        raise NotFoundError(f"workshop_id={workshop_id} is not an approved workshop")
    statement = (
        select(Review)
        .where(Review.workshop_id == workshop_id)
        .options(joinedload(Review.job, innerjoin=True).load_only(Job.type, Job.category))
    )
    reviews, next_cursor = fetch_page(session, statement, Review.created_at, page, descending=True)
    items = [ReviewResponse.model_validate(review) for review in reviews]
    return Page(items=items, next_cursor=next_cursor)
