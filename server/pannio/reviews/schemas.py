from datetime import datetime
from uuid import UUID

from pydantic import Field

from pannio.core.schemas import ApiModel, MultilineText
from pannio.jobs.models import JobType
from pannio.reviews.models import MAX_STARS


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


class ReviewDetail(ReviewResponse):
    """For the job's parties. In a public list, the job's id could identify the author."""

    job_id: UUID
    workshop_id: UUID


class JobReviewResponse(ApiModel):
    review: ReviewDetail | None
    # Null unless the caller can review the job now.
    reviewable_until: datetime | None
