from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from pannio.core.pagination import Page
from pannio.core.schemas import ApiModel, Cents, MultilineText, SingleLineText
from pannio.disputes.models import DisputeOutcome, DisputeStatus
from pannio.jobs.models import Actor, JobType
from pannio.workshops.schemas import WorkshopSummary

Statement = Annotated[MultilineText, Field(min_length=1, max_length=2000)]


class OpenDisputeRequest(ApiModel):
    reason: SingleLineText = Field(
        min_length=1, max_length=100, description="A code that the app translates, or free text."
    )
    driver_statement: Statement


class StatementRequest(ApiModel):
    statement: Statement


class ResolveDisputeRequest(ApiModel):
    outcome: DisputeOutcome
    refund_cents: Cents | None = Field(default=None, description="Required for a partial refund.")
    reason: Statement


class DisputeFields(ApiModel):
    id: UUID
    job_id: UUID
    status: DisputeStatus
    opened_by: Actor
    opened_at: datetime
    reason: str
    driver_statement: str | None
    workshop_statement: str | None
    total_cents: int
    resolved_at: datetime | None
    outcome: DisputeOutcome | None
    refund_cents: int | None
    auto_refund_at: datetime | None = Field(
        default=None, description="For a reviewer: when a side's account deletion forces a refund."
    )


class DisputeDetail(DisputeFields):
    decision_reason: str | None
    is_auto_refunded: bool
    can_add_statement: bool = False
    message_count: int | None = Field(default=None, description="For a reviewer.")


class DisputedJob(ApiModel):
    type: JobType
    category: str | None
    workshop: WorkshopSummary


class DisputeSummary(DisputeFields):
    job: DisputedJob


class DisputePage(Page[DisputeSummary]):
    open_count: int
