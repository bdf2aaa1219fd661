from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from pannio.chat.models import MessageKind
from pannio.core.schemas import ApiModel, IdempotencyKey, MultilineText
from pannio.media.schemas import MediaResponse
from pannio.offers.schemas import OfferResponse
from pannio.workshops.schemas import WorkshopSummary

MAX_MESSAGE_LENGTH = 2000


class MessageRequest(ApiModel):
    """A text needs `body`. A photo or a video needs `mediaId`."""

    idempotency_key: IdempotencyKey
    kind: Literal["text", "photo", "video"]
    body: MultilineText = Field(default="", max_length=MAX_MESSAGE_LENGTH)
    media_id: UUID | None = None


class MessagePreview(ApiModel):
    id: UUID
    kind: MessageKind
    body: str | None
    is_from_driver: bool
    sent_at: datetime
    read_at: datetime | None


class MessageResponse(MessagePreview):
    job_id: UUID
    sender_id: UUID | None = Field(description="A workshop gets the driver's only once booked.")
    idempotency_key: str | None = Field(description="For the sender only.")
    media: MediaResponse | None
    media_url: str | None
    offer: OfferResponse | None
    offer_id: UUID | None


class ChatSummary(ApiModel):
    workshop: WorkshopSummary
    is_read_only: bool
    unread_count: int
    last_message: MessagePreview | None
