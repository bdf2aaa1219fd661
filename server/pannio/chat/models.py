from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pannio.accounts.models import User
from pannio.core.models import Entity
from pannio.jobs.models import Job
from pannio.media.models import Media
from pannio.offers.models import Offer
from pannio.workshops.models import Workshop


class MessageKind(StrEnum):
    TEXT = "text"
    PHOTO = "photo"
    VIDEO = "video"
    OFFER = "offer"


class Message(Entity):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("sender_id", "idempotency_key"),
        Index(None, "job_id", "workshop_id", "sent_at", "id"),
        Index(
            "ix_messages_unread", "job_id", "workshop_id", postgresql_where=text("read_at IS NULL")
        ),
    )

    job_id: Mapped[UUID] = mapped_column(ForeignKey(Job.id))
    workshop_id: Mapped[UUID] = mapped_column(ForeignKey(Workshop.id))
    sender_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    is_from_driver: Mapped[bool]
    idempotency_key: Mapped[str | None]
    kind: Mapped[MessageKind]
    body: Mapped[str | None]
    media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Media.id, ondelete="SET NULL"), index=True
    )
    offer_id: Mapped[UUID | None] = mapped_column(ForeignKey(Offer.id))
    sent_at: Mapped[datetime]
    # When the other side first opened the message.
    read_at: Mapped[datetime | None]

    media: Mapped[Media | None] = relationship()
    offer: Mapped[Offer | None] = relationship()
