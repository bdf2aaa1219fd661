from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pannio.core.models import Entity


class Notification(Entity):
    """An inbox entry, which is also the outbox row of its push and its email."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[str]
    params: Mapped[dict[str, str | int]] = mapped_column(JSONB)
    job_id: Mapped[UUID | None]
    workshop_id: Mapped[UUID | None]
    application_id: Mapped[UUID | None]
    vehicle_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
    push_due_at: Mapped[datetime | None]
    email_due_at: Mapped[datetime | None]
