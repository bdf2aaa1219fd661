"""The checks of an upload that need no decoder."""

import re
from io import SEEK_END
from typing import BinaryIO

from pannio.media.errors import (
    FileUnsupportedError,
    PdfTooLargeError,
    PhotoTooLargeError,
    VideoTooLargeError,
)
from pannio.media.models import MediaKind

MEBIBYTE = 1024 * 1024
MAX_PHOTO_BYTES = 10 * MEBIBYTE
MAX_VIDEO_BYTES = 100 * MEBIBYTE
MAX_PDF_BYTES = 20 * MEBIBYTE
HEADER_BYTES = 1024

# In this order, because HEIF and MP4 share the `ftyp` box.
KINDS_BY_SIGNATURE = {
    rb"\xff\xd8\xff|\x89PNG|RIFF....WEBP|....ftyp(hei|hev|mif1|msf1)": MediaKind.PHOTO,
    rb"....(ftyp(?!avi)|moov|mdat|wide)|\x1a\x45\xdf\xa3": MediaKind.VIDEO,
    rb".*%PDF-": MediaKind.PDF,
}
SIZE_LIMITS = {
    MediaKind.PHOTO: (MAX_PHOTO_BYTES, PhotoTooLargeError),
    MediaKind.VIDEO: (MAX_VIDEO_BYTES, VideoTooLargeError),
    MediaKind.PDF: (MAX_PDF_BYTES, PdfTooLargeError),
}


def detect_media_kind(source: BinaryIO) -> MediaKind:
    """Decide by content. The name and the declared type of an upload are not trusted."""
    source.seek(0)
    header = source.read(HEADER_BYTES)
    for signature, kind in KINDS_BY_SIGNATURE.items():
        if re.match(signature, header, re.DOTALL):
            return kind
    raise FileUnsupportedError("expected JPEG, PNG, WebP, HEIF, MP4, QuickTime, WebM or PDF")


def check_file_size(source: BinaryIO, kind: MediaKind) -> None:
    max_bytes, error_class = SIZE_LIMITS[kind]
    byte_count = source.seek(0, SEEK_END)
    if byte_count > max_bytes:
        raise error_class(f"byte_count={byte_count} exceeds max_bytes={max_bytes}")
