import errno
from collections.abc import Iterator
from contextlib import contextmanager

import structlog

from pannio.core.errors import PayloadTooLargeError, ServiceUnavailableError, ValidationFailedError

logger = structlog.get_logger()


class PhotoTooLargeError(PayloadTooLargeError):
    code = "photo_too_large"


class VideoTooLargeError(PayloadTooLargeError):
    code = "video_too_large"


class PdfTooLargeError(PayloadTooLargeError):
    code = "pdf_too_large"


class VideoTooLongError(ValidationFailedError):
    code = "video_too_long"


class TooManyPixelsError(ValidationFailedError):
    code = "too_many_pixels"


class TooManyPagesError(ValidationFailedError):
    code = "too_many_pages"


class FileTruncatedError(ValidationFailedError):
    """The file has a supported type, but is incomplete or corrupt."""

    code = "file_truncated"


class PdfEncryptedError(ValidationFailedError):
    code = "pdf_encrypted"


class PdfTooComplexError(ValidationFailedError):
    code = "pdf_too_complex"


class FileUnsupportedError(ValidationFailedError):
    code = "file_unsupported"


class StorageFullError(ServiceUnavailableError):
    code = "storage_full"


@contextmanager
def translate_full_disk() -> Iterator[None]:
    """Raise `StorageFullError` for a write that fails for lack of space."""
    try:
        yield
    except OSError as error:
        if error.errno not in {errno.ENOSPC, errno.EDQUOT}:
            raise
        logger.error("media_disk_full", errno=error.errno)
        raise StorageFullError("no space left in the media or temporary directory") from error
