from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from pannio.chat.access import Chat
from pannio.chat.errors import ChatReadOnlyError
from pannio.chat.models import Message, MessageKind
from pannio.chat.notifications import mark_chat_notification_read, notify_of_message
from pannio.chat.schemas import MessageRequest
from pannio.chat.unread import build_unread_filter
from pannio.core.errors import ConflictError, ValidationFailedError
from pannio.core.events import MessageEvent, publish_event
from pannio.core.rate_limits import RateLimit, enforce_rate_limit
from pannio.jobs.models import Actor
from pannio.jobs.queries import list_booked_mechanic_ids
from pannio.media.models import MediaKind
from pannio.media.queries import get_owned_media
from pannio.workshops.visibility import list_approved_mechanic_ids

MESSAGE_RATE_LIMIT = RateLimit("messages", max_hits=60, window=timedelta(minutes=1))


def add_message(session: Session, chat: Chat, request: MessageRequest, now: datetime) -> Message:
    """Add the viewer's message, or return it if it is a retry. The caller holds the job's lock."""
    # The counter's row lock also serialises one sender's requests to different jobs.
    enforce_rate_limit(session, MESSAGE_RATE_LIMIT, chat.viewer_id, now)
    # A retry succeeds even if the chat has closed since the first attempt.
    if sent_message := find_sent_message(session, chat, request.idempotency_key):
        return sent_message
    if chat.is_read_only:
        raise ChatReadOnlyError(
            f"chat of job_id={chat.job.id} and workshop_id={chat.workshop.id} is read-only"
        )
    message = build_message(session, chat, request, now)
    session.add(message)
    driver_ids, mechanic_ids = {chat.job.driver_id}, list_chat_mechanic_ids(session, chat, now)
    publish_chat_event(session, chat, driver_ids | mechanic_ids)
    notify_of_message(session, chat, mechanic_ids if message.is_from_driver else driver_ids, now)
    return message


def find_sent_message(session: Session, chat: Chat, idempotency_key: str) -> Message | None:
    message = session.scalar(
        select(Message).filter_by(sender_id=chat.viewer_id, idempotency_key=idempotency_key)
    )
    if message and (message.job_id, message.workshop_id) != (chat.job.id, chat.workshop.id):
        raise ConflictError(f"idempotency_key belongs to message_id={message.id} of another chat")
    return message


def build_message(session: Session, chat: Chat, request: MessageRequest, now: datetime) -> Message:
    message = Message(
        job_id=chat.job.id,
        workshop_id=chat.workshop.id,
        sender_id=chat.viewer_id,
        is_from_driver=chat.viewer is Actor.DRIVER,
        idempotency_key=request.idempotency_key,
        kind=MessageKind(request.kind),
        sent_at=now,
    )
    if message.kind is MessageKind.TEXT:
        if not request.body:
            raise ValidationFailedError("kind=text needs a body", fields={"body": "required"})
        message.body = request.body
    else:
        if request.media_id is None:
            raise ValidationFailedError(
                f"kind={request.kind} needs a mediaId", fields={"mediaId": "required"}
            )
        kinds = [MediaKind(request.kind)]
        [message.media] = get_owned_media(session, [request.media_id], chat.viewer_id, kinds)
    return message


def mark_messages_read(session: Session, chat: Chat, now: datetime) -> None:
    """Mark what the other side wrote. One mechanic reads for the whole workshop."""
    statement = (
        update(Message)
        .where(chat.build_message_filter(), build_unread_filter(chat.viewer))
        .values(read_at=now)
        .returning(Message.id)
    )
    if session.scalars(statement).all():
        user_ids = {chat.job.driver_id, *list_chat_mechanic_ids(session, chat, now)}
        publish_chat_event(session, chat, user_ids)
    mark_chat_notification_read(session, chat, now)


def list_chat_mechanic_ids(session: Session, chat: Chat, now: datetime) -> set[UUID]:
    if chat.workshop.id == chat.job.workshop_id:
        return list_booked_mechanic_ids(session, chat.job, now)
    return set(list_approved_mechanic_ids(session, [chat.workshop.id], now))


def publish_chat_event(session: Session, chat: Chat, user_ids: set[UUID]) -> None:
    publish_event(session, user_ids, MessageEvent(job_id=chat.job.id, workshop_id=chat.workshop.id))
