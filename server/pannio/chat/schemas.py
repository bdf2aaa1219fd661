from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from pannio.chat.access import Chat
from pannio.chat.models import Message, MessageKind
from pannio.core.schemas import ApiModel, IdempotencyKey, MultilineText
from pannio.media.schemas import MediaResponse
from pannio.media.signing import MediaSigner
from pannio.offers.schemas import OfferResponse, build_offer_response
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
    idempotency_key: str | None = Field(description="For the sender only.")
    media: MediaResponse | None
    offer: OfferResponse | None


class ChatSummary(ApiModel):
    workshop: WorkshopSummary
    is_read_only: bool
    unread_count: int
    last_message: MessagePreview | None


def build_message_response(
    message: Message, chat: Chat, signer: MediaSigner, now: datetime
) -> MessageResponse:
    return MessageResponse(
        **dict(MessagePreview.model_validate(message)),
        idempotency_key=message.idempotency_key if message.sender_id == chat.viewer_id else None,
        media=signer.sign_media(message.media) if message.media else None,
        offer=build_offer_response(message.offer, chat.viewer, now) if message.offer else None,
    )
