from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pannio.accounts.models import User
from pannio.core.models import Entity, build_deadline_index


class DeletionStatus(StrEnum):
    RECEIVED = "received"
    DONE = "done"


class DeletionRequest(Entity):
    __tablename__ = "deletion_requests"
    __table_args__ = (
        CheckConstraint("(status = 'done') = (due_at IS NULL)", name="due_at"),
        build_deadline_index("due_at"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), unique=True)
    status: Mapped[DeletionStatus]
    requested_at: Mapped[datetime]
    # When the worker next tries to anonymise the account.
    due_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
