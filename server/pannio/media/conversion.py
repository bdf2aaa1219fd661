"""What the photo, video and PDF converters share. Each one writes its files to a directory."""

from dataclasses import dataclass
from pathlib import Path

from PIL import Image

from pannio.media.errors import FileUnsupportedError, TooManyPixelsError
from pannio.media.variants import THUMBNAIL_VARIANT

MAX_PIXEL_COUNT = 50_000_000
THUMBNAIL_EDGE_PX = 640
JPEG_QUALITY = 85


@dataclass(frozen=True)
class MediaProperties:
    width: int
    height: int
    page_count: int | None = None
    duration_seconds: float | None = None


def check_pixel_count(width: int, height: int) -> None:
    if width * height > MAX_PIXEL_COUNT:
        raise TooManyPixelsError(f"size={width}x{height} exceeds {MAX_PIXEL_COUNT} pixels")


def save_jpeg(image: Image.Image, path: Path) -> None:
    """Save the pixels of `image` on white. Of its metadata, only an RGB colour profile is kept."""
    # Downscaling rounds the short edge of a very narrow image to zero.
    if 0 in image.size:
        raise FileUnsupportedError(f"size={image.width}x{image.height} after downscaling")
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
