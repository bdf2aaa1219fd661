from datetime import datetime

from pannio.chat.access import Chat
from pannio.chat.models import Message
from pannio.chat.schemas import MessagePreview, MessageResponse
from pannio.jobs.models import Actor
from pannio.media.signing import MediaSigner
from pannio.offers.schemas import build_offer_response


def build_message_response(
    message: Message, chat: Chat, signer: MediaSigner, now: datetime
) -> MessageResponse:
    is_driver_hidden = chat.viewer is Actor.WORKSHOP and chat.workshop.id != chat.job.workshop_id
    media = signer.sign_media(message.media) if message.media else None
    return MessageResponse(
        **dict(MessagePreview.model_validate(message)),
        job_id=message.job_id,
        sender_id=None if message.is_from_driver and is_driver_hidden else message.sender_id,
        idempotency_key=message.idempotency_key if message.sender_id == chat.viewer_id else None,
        media=media,
        media_url=media.url if media else None,
        offer=build_offer_response(message.offer, chat.viewer, now) if message.offer else None,
        offer_id=message.offer_id,
    )
