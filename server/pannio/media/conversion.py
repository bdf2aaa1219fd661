"""What the photo, video and PDF converters share. Each one writes its files to a directory."""

from dataclasses import dataclass
from io import SEEK_END
from pathlib import Path
from typing import BinaryIO

from PIL import Image

from pannio.core.errors import PayloadTooLargeError
from pannio.media.errors import TooManyPixelsError
from pannio.media.models import MediaKind
from pannio.media.variants import THUMBNAIL_VARIANT

MEBIBYTE = 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
THUMBNAIL_EDGE_PX = 640
JPEG_QUALITY = 85


@dataclass(frozen=True)
class MediaProperties:
    kind: MediaKind
    width: int
    height: int
    page_count: int | None = None
    duration_seconds: float | None = None


def check_file_size(
    source: BinaryIO, max_bytes: int, error_class: type[PayloadTooLargeError]
) -> None:
    byte_count = source.seek(0, SEEK_END)
    source.seek(0)
    if byte_count > max_bytes:
        raise error_class(f"byte_count={byte_count} exceeds max_bytes={max_bytes}")


def check_pixel_count(width: int, height: int) -> None:
    if width * height > MAX_PIXEL_COUNT:
        raise TooManyPixelsError(f"size={width}x{height} exceeds {MAX_PIXEL_COUNT} pixels")


def save_jpeg(image: Image.Image, path: Path) -> None:
    """Save the pixels of `image` on white. Of its metadata, only an RGB colour profile is kept."""
    canvas = Image.new("RGB", image.size, "white")
    if image.has_transparency_data:
        image = image.convert("RGBA")
        canvas.paste(image, mask=image)
    else:
        canvas.paste(image)
    icc_profile = image.info.get("icc_profile") if image.mode == "RGB" else None
    canvas.save(path, "JPEG", quality=JPEG_QUALITY, icc_profile=icc_profile)


def save_thumbnail(image: Image.Image, output_directory: Path) -> None:
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX))
    save_jpeg(thumbnail, output_directory / THUMBNAIL_VARIANT)
