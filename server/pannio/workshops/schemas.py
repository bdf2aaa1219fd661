from uuid import UUID

from pannio.core.schemas import ApiModel


class WorkshopSummary(ApiModel):
    id: UUID
    name: str
    rating_avg: float | None
    rating_count: int
