"""Events are hints that make the app refetch. PostgreSQL delivers them on commit only."""

from collections.abc import Iterable
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.orm import Session

from pannio.core.schemas import ApiModel

EVENT_CHANNEL = "pannio_events"
LOGIN_REVOCATION_CHANNEL = "pannio_login_revocations"
# A NOTIFY payload must be under 8,000 bytes, and each recipient takes 39.
MAX_RECIPIENTS_PER_PAYLOAD = 180

# Compact JSON has no line break. Lines are cheaper to bind than an array, which needs escaping.
PAYLOAD_SEPARATOR = "\n"
PAYLOADS = func.unnest(func.string_to_array(bindparam("payloads", type_=Text), PAYLOAD_SEPARATOR))
SEND_PAYLOADS = select(func.pg_notify(bindparam("channel"), PAYLOADS))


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
    """Sent periodically, because JavaScript cannot observe the protocol's ping frames."""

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
    publish_events(session, user_ids, [event])


def publish_events(session: Session, user_ids: Iterable[UUID], events: Iterable[Event]) -> None:
    recipient_ids = list(user_ids)
    batches = [
        recipient_ids[start : start + MAX_RECIPIENTS_PER_PAYLOAD]
        for start in range(0, len(recipient_ids), MAX_RECIPIENTS_PER_PAYLOAD)
    ]
    payloads = [
        EventEnvelope(user_ids=batch, event=event).model_dump_json()
        for event in events
        for batch in batches
    ]
    send_payloads(session, EVENT_CHANNEL, payloads)


def publish_login_revocation(session: Session, login_ids: Iterable[UUID]) -> None:
    """Close the sockets of `login_ids`, on every API process, when `session` commits."""
    send_payloads(session, LOGIN_REVOCATION_CHANNEL, [str(login_id) for login_id in login_ids])


def send_payloads(session: Session, channel: str, payloads: list[str]) -> None:
    if payloads:
        parameters = {"channel": channel, "payloads": PAYLOAD_SEPARATOR.join(payloads)}
        session.connection().execute(SEND_PAYLOADS, parameters)
