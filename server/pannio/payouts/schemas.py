from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from pannio.core.schemas import ApiModel
from pannio.jobs.models import JobType


class PayoutState(StrEnum):
    RELEASED = "released"
    HELD = "held"
    DISPUTED = "disputed"
    REFUNDED = "refunded"


class Payout(ApiModel):
    id: UUID
    job_id: UUID
    job_type: JobType
    category: str | None
    state: PayoutState
    amount_cents: int = Field(description="The price less `refundedCents`.")
    refunded_cents: int
    needs_statement: bool = Field(description="An open dispute lacks the workshop's statement.")
    booked_at: datetime


class PayoutTotals(ApiModel):
    """Each total is the sum of `amountCents` over the payouts in that state."""

    released_cents: int
    held_cents: int
    disputed_cents: int
