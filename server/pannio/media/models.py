from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pannio.core.models import Entity, build_deadline_index


class MediaKind(StrEnum):
    PHOTO = "photo"
    VIDEO = "video"
    PDF = "pdf"


class Media(Entity):
    """An upload. Other tables attach it through an indexed foreign key to `media.id`."""

    __tablename__ = "media"
    __table_args__ = (build_deadline_index("check_attachment_at"),)

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[MediaKind]
    file_name: Mapped[str]
    # SHA-256 of the uploaded bytes, which reveals a document that two workshops submit.
    content_hash: Mapped[str] = mapped_column(index=True)
    width: Mapped[int]
    height: Mapped[int]
    page_count: Mapped[int | None]
    duration_seconds: Mapped[float | None]
    created_at: Mapped[datetime]
    # When the worker next deletes the upload unless a row refers to it.
    check_attachment_at: Mapped[datetime | None]


class PendingUpload(Entity):
    """Names a storage directory from before its first file until its `Media` row replaces it."""

    __tablename__ = "pending_uploads"

    # When the worker deletes the directory, because the upload failed or its process died.
    expires_at: Mapped[datetime] = mapped_column(index=True)
