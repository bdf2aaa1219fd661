"""Events are hints that make the app refetch. PostgreSQL delivers them on commit only."""

from collections.abc import Iterable
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from pannio.core.schemas import ApiModel

EVENT_CHANNEL = "pannio_events"
LOGIN_REVOCATION_CHANNEL = "pannio_login_revocations"
# A NOTIFY payload must be under 8,000 bytes, and each recipient takes 39.
MAX_RECIPIENTS_PER_PAYLOAD = 180


class MessageEvent(ApiModel):
    type: Literal["message"] = "message"
    job_id: UUID
    workshop_id: UUID


class OfferEvent(ApiModel):
    type: Literal["offer"] = "offer"
    job_id: UUID
    workshop_id: UUID
    offer_id: UUID


class JobStatusEvent(ApiModel):
    """The job's status or another of its fields changed."""

    type: Literal["job_status"] = "job_status"
    job_id: UUID


class PingEvent(ApiModel):
    type: Literal["ping"] = "ping"
    job_id: UUID
    lat: float
    lng: float
    at: datetime
    distance_km: float
    eta_min: int | None


class NotificationEvent(ApiModel):
    type: Literal["notification"] = "notification"
    kind: str
    job_id: UUID | None


class HeartbeatEvent(ApiModel):
    """Sent on an idle socket, because JavaScript cannot observe the protocol's ping frames."""

    type: Literal["heartbeat"] = "heartbeat"


Event = Annotated[
    MessageEvent | OfferEvent | JobStatusEvent | PingEvent | NotificationEvent | HeartbeatEvent,
    Field(discriminator="type"),
]


class EventEnvelope(ApiModel):
    user_ids: list[UUID]
    event: Event


def publish_event(session: Session, user_ids: Iterable[UUID], event: Event) -> None:
    """Send `event` to the sockets of `user_ids`, on every API process, when `session` commits."""
    recipient_ids = list(user_ids)
    for start in range(0, len(recipient_ids), MAX_RECIPIENTS_PER_PAYLOAD):
        batch = recipient_ids[start : start + MAX_RECIPIENTS_PER_PAYLOAD]
        payload = EventEnvelope(user_ids=batch, event=event).model_dump_json()
        session.execute(select(func.pg_notify(EVENT_CHANNEL, payload)))


def publish_login_revocation(session: Session, login_ids: Iterable[UUID]) -> None:
    """Close the sockets of `login_ids`, on every API process, when `session` commits."""
    for login_id in login_ids:
        session.execute(select(func.pg_notify(LOGIN_REVOCATION_CHANNEL, str(login_id))))
