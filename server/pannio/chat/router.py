from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from pannio.chat.access import get_visible_chat
from pannio.chat.models import Message
from pannio.chat.responses import build_message_response
from pannio.chat.schemas import ChatSummary, MessageRequest, MessageResponse
from pannio.chat.service import add_message, mark_messages_read
from pannio.chat.summaries import build_chat_summaries
from pannio.core.dependencies import CurrentTime, DatabaseSession
from pannio.core.pagination import Page, RequestedPage, fetch_page
from pannio.jobs.dependencies import LockedJob, VisibleJob
from pannio.media.signing import RequestMediaSigner

router = APIRouter(prefix="/jobs/{job_id}", tags=["chat"])


@router.get("/chats")
def list_chats(access: VisibleJob, session: DatabaseSession, now: CurrentTime) -> Page[ChatSummary]:
    return Page(items=build_chat_summaries(session, access, now))


@router.get("/workshops/{workshop_id}/messages")
def list_messages(
    workshop_id: UUID,
    access: VisibleJob,
    page: RequestedPage,
    signer: RequestMediaSigner,
    session: DatabaseSession,
    now: CurrentTime,
) -> Page[MessageResponse]:
    """Newest first."""
    chat = get_visible_chat(session, access, workshop_id, now)
    statement = (
        select(Message)
        .where(chat.build_message_filter())
        .options(joinedload(Message.media), joinedload(Message.offer))
    )
    messages, cursor = fetch_page(session, statement, Message.sent_at, page, descending=True)
    items = [build_message_response(message, chat, signer, now) for message in messages]
    return Page(items=items, next_cursor=cursor)


@router.post("/workshops/{workshop_id}/messages", status_code=201)
def send_message(
    workshop_id: UUID,
    body: MessageRequest,
    access: LockedJob,
    signer: RequestMediaSigner,
    session: DatabaseSession,
    now: CurrentTime,
) -> MessageResponse:
    chat = get_visible_chat(session, access, workshop_id, now)
    message = add_message(session, chat, body, now)
    session.commit()
    return build_message_response(message, chat, signer, now)


@router.post("/workshops/{workshop_id}/messages/mark-read", status_code=204)
def mark_chat_read(
    workshop_id: UUID, access: VisibleJob, session: DatabaseSession, now: CurrentTime
) -> None:
    mark_messages_read(session, get_visible_chat(session, access, workshop_id, now), now)
    session.commit()
