from datetime import datetime
from uuid import UUID

from pydantic import Field

from pannio.core.schemas import ApiModel
from pannio.privacy.models import DeletionStatus


class DeletionRequestResponse(ApiModel):
    id: UUID
    user_id: UUID
    status: DeletionStatus
    requested_at: datetime
    is_deferred: bool = Field(description="A started job or a dispute must end first.")
