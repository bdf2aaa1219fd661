import hashlib
import re
from collections.abc import Callable
from dataclasses import asdict
from datetime import datetime, timedelta
from pathlib import Path, PureWindowsPath
from tempfile import TemporaryDirectory
from typing import BinaryIO
from urllib.parse import unquote
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from pannio.media.conversion import MEBIBYTE, MediaProperties
from pannio.media.errors import FileUnsupportedError
from pannio.media.models import Media
from pannio.media.pdfs import convert_pdf
from pannio.media.photos import convert_photo
from pannio.media.videos import convert_video
from pannio.providers.storage import Storage

# Long enough for an application draft that waits for a missing document.
UNATTACHED_MEDIA_TTL = timedelta(days=30)
MAX_FILE_NAME_LENGTH = 120
HEADER_BYTES = 1024

Converter = Callable[[BinaryIO, Path], MediaProperties]

# In this order, because HEIF and MP4 share the `ftyp` box.
CONVERTERS_BY_SIGNATURE: dict[bytes, Converter] = {
    rb"\xff\xd8\xff|\x89PNG|RIFF....WEBP|....ftyp(hei|hev|mif1|msf1)": convert_photo,
    rb"....(ftyp(?!avi)|moov|mdat|wide)|\x1a\x45\xdf\xa3": convert_video,
    rb".*%PDF-": convert_pdf,
}


def store_media(
    storage: Storage, owner_id: UUID, source: BinaryIO, file_name: str, now: datetime
) -> Media:
    """Convert `source`, save its files, and return the row for the caller to add to a session."""
    media_id = uuid4()
    convert_source = select_converter(source)
    content_hash = compute_content_hash(source)
    with TemporaryDirectory() as output_directory:
        properties = convert_source(source, Path(output_directory))
        save_directory(storage, media_id, Path(output_directory))
    return Media(
        id=media_id,
        owner_id=owner_id,
        file_name=sanitise_file_name(file_name),
        content_hash=content_hash,
        created_at=now,
        check_attachment_at=now + UNATTACHED_MEDIA_TTL,
        **asdict(properties),
    )


def delete_media(session: Session, storage: Storage, media: Media) -> None:
    """Delete the row and then the files, so that a foreign key violation loses no file."""
    session.delete(media)
    session.flush()
    storage.delete_directory(str(media.id))


def select_converter(source: BinaryIO) -> Converter:
    """Choose by content. The name and the declared type of an upload are not trusted."""
    source.seek(0)
    header = source.read(HEADER_BYTES)
    for signature, converter in CONVERTERS_BY_SIGNATURE.items():
        if re.match(signature, header, re.DOTALL):
            return converter
    raise FileUnsupportedError("expected JPEG, PNG, WebP, HEIF, MP4, QuickTime, WebM or PDF")


def compute_content_hash(source: BinaryIO) -> str:
    source.seek(0)
    digest = hashlib.sha256()
    while chunk := source.read(MEBIBYTE):
        digest.update(chunk)
    return digest.hexdigest()


def save_directory(storage: Storage, media_id: UUID, directory: Path) -> None:
    try:
        for path in directory.iterdir():
            with path.open("rb") as content:
                storage.save_file(f"{media_id}/{path.name}", content)
    except OSError:
        storage.delete_directory(str(media_id))
        raise


def sanitise_file_name(file_name: str) -> str:
    # React Native percent-encodes the name of a form part.
    base_name = PureWindowsPath(unquote(file_name)).name
    return "".join(filter(str.isprintable, base_name))[-MAX_FILE_NAME_LENGTH:]
