from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pannio.core.models import Base, Entity, build_deadline_index


class Notification(Entity):
    """An inbox entry, which is also the outbox row of its push and its email."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        Index(None, "job_id", "workshop_id", postgresql_where=text("workshop_id IS NOT NULL")),
        build_deadline_index("push_due_at"),
        build_deadline_index("email_due_at"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[str]
    params: Mapped[dict[str, str | int]] = mapped_column(JSONB)
    job_id: Mapped[UUID | None]
    workshop_id: Mapped[UUID | None]
    application_id: Mapped[UUID | None]
    vehicle_id: Mapped[UUID | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
    read_at: Mapped[datetime | None]
    push_due_at: Mapped[datetime | None]
    push_attempt_count: Mapped[int] = mapped_column(server_default="0")
    email_due_at: Mapped[datetime | None]
    email_attempt_count: Mapped[int] = mapped_column(server_default="0")


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class PushToken(Base):
    """A device's push address. It belongs to a login and is deleted with it."""

    __tablename__ = "push_tokens"

    device_token: Mapped[str] = mapped_column(primary_key=True)
    login_id: Mapped[UUID] = mapped_column(ForeignKey("logins.id", ondelete="CASCADE"), index=True)
    platform: Mapped[DevicePlatform]
