from uuid import UUID

from pannio.core.schemas import ApiModel
from pannio.payments.models import PaymentStatus


class PaymentResponse(ApiModel):
    id: UUID
    job_id: UUID
    status: PaymentStatus
    amount_cents: int
    released_cents: int
    refunded_cents: int
    currency: str
