import hashlib
from datetime import datetime, timedelta
from pathlib import Path, PureWindowsPath
from typing import BinaryIO
from urllib.parse import unquote
from uuid import UUID

from sqlalchemy.orm import Session

from pannio.accounts.logins import lock_signed_in_user
from pannio.accounts.models import Login
from pannio.media.converter_pool import convert_file
from pannio.media.file_types import check_file_size, detect_media_kind
from pannio.media.models import Media, PendingUpload
from pannio.providers.storage import Storage

PENDING_UPLOAD_TTL = timedelta(hours=1)
# Long enough for an application draft that waits for a missing document.
UNATTACHED_MEDIA_TTL = timedelta(days=30)
MAX_FILE_NAME_LENGTH = 120


def create_pending_upload(session: Session, now: datetime) -> UUID:
    """Return the id for `store_media`. The caller commits before it writes any file."""
    upload = PendingUpload(expires_at=now + PENDING_UPLOAD_TTL)
    session.add(upload)
    session.flush()
    return upload.id


def store_media(
    storage: Storage,
    media_id: UUID,
    owner_id: UUID,
    source: BinaryIO,
    file_name: str,
    now: datetime,
) -> Media:
    """Convert `source` into the directory of `media_id`, and return the row to insert."""
    kind = detect_media_kind(source)
    check_file_size(source, kind)
    source.seek(0)
    source_key = f"{media_id}/source"
    storage.save_file(source_key, source)
    source_path = storage.get_path(source_key)
    media = Media(
        id=media_id,
        owner_id=owner_id,
        kind=kind,
        file_name=sanitise_file_name(file_name),
        content_hash=compute_content_hash(source_path),
        created_at=now,
        check_attachment_at=now + UNATTACHED_MEDIA_TTL,
        **convert_file(kind, source_path),
    )
    source_path.unlink()
    return media


def complete_upload(session: Session, login: Login, media: Media) -> None:
    """Replace the pending upload, unless the account was anonymised during the transfer."""
    lock_signed_in_user(session, login)
    session.delete(session.get_one(PendingUpload, media.id, with_for_update=True))
    session.add(media)


def delete_media(session: Session, storage: Storage, media: Media | PendingUpload) -> None:
    """Delete the row and then the files, so that a foreign key violation loses no file."""
    session.delete(media)
    session.flush()
    storage.delete_directory(str(media.id))


def compute_content_hash(path: Path) -> str:
    with path.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()


def sanitise_file_name(file_name: str) -> str:
    # React Native percent-encodes the name of a form part.
    base_name = PureWindowsPath(unquote(file_name)).name
    return "".join(filter(str.isprintable, base_name))[-MAX_FILE_NAME_LENGTH:]
