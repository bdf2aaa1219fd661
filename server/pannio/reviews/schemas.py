from datetime import datetime
from uuid import UUID

from pydantic import Field

from pannio.core.schemas import ApiModel, MultilineText
from pannio.jobs.models import JobType
from pannio.reviews.models import MAX_STARS, Review


class ReviewRequest(ApiModel):
    stars: int = Field(strict=True, ge=1, le=MAX_STARS)
    text: MultilineText = Field(default="", max_length=1000)


class ReviewResponse(ApiModel):
    id: UUID
    stars: int
    text: str
    job_type: JobType
    category: str | None
    created_at: datetime


class JobReviewResponse(ApiModel):
    review: ReviewResponse | None
    # Null unless the caller can review the job now.
    reviewable_until: datetime | None


def build_review_response(review: Review) -> ReviewResponse:
    return ReviewResponse(
        id=review.id,
        stars=review.stars,
        text=review.text,
        job_type=review.job.type,
        category=review.job.category,
        created_at=review.created_at,
    )
