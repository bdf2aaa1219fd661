"""Stores sample documents as uploads. Each is drawn and processed once per process."""

from dataclasses import dataclass
from datetime import UTC, datetime
from functools import lru_cache
from io import BytesIO
from pathlib import Path
from secrets import token_hex
from tempfile import TemporaryDirectory
from uuid import UUID, uuid4

from dev.documents import SampleDocument, render_document
from pannio.media.models import Media
from pannio.media.service import store_media
from pannio.providers.storage import DiskStorage, Storage


@dataclass(frozen=True)
class ProcessedDocument:
    media: Media
    contents_by_key: dict[str, bytes]


@lru_cache(maxsize=32)
def process_document(document: SampleDocument) -> ProcessedDocument:
    file_name, content = render_document(document)
    with TemporaryDirectory() as directory:
        root_directory = Path(directory)
        storage = DiskStorage(root_directory)
        media_id, owner_id, now = uuid4(), uuid4(), datetime.now(UTC)
        media = store_media(storage, media_id, owner_id, BytesIO(content), file_name, now)
        contents_by_key = {
            path.relative_to(root_directory).as_posix(): path.read_bytes()
            for path in root_directory.glob("*/*")
        }
    return ProcessedDocument(media, contents_by_key)


def store_document(
    storage: Storage, owner_id: UUID, document: SampleDocument, now: datetime
) -> Media:
    processed = process_document(document)
    media = Media(
        id=uuid4(),
        owner_id=owner_id,
        kind=processed.media.kind,
        file_name=processed.media.file_name,
        # With their real hash, all copies of a document would be reported as duplicates.
        content_hash=token_hex(32),
        width=processed.media.width,
        height=processed.media.height,
        page_count=processed.media.page_count,
        created_at=now,
    )
    for key, content in processed.contents_by_key.items():
        storage.save_file(key.replace(str(processed.media.id), str(media.id)), BytesIO(content))
    return media
