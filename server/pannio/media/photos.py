from pathlib import Path
from typing import BinaryIO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from pannio.media.conversion import (
    MediaProperties,
    check_pixel_count,
    save_jpeg,
    save_thumbnail,
)
from pannio.media.errors import FileTruncatedError, TooManyPixelsError
from pannio.media.variants import PHOTO_VARIANT

MAX_PHOTO_EDGE_PX = 2560
PHOTO_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")

register_heif_opener()


def convert_photo(source: BinaryIO, output_directory: Path) -> MediaProperties:
    photo = decode_upright_photo(source)
    save_jpeg(photo, output_directory / PHOTO_VARIANT)
    save_thumbnail(photo, output_directory)
    return MediaProperties(photo.width, photo.height)


def decode_upright_photo(source: BinaryIO) -> Image.Image:
    try:
        photo: Image.Image = Image.open(source, formats=PHOTO_FORMATS)
        check_pixel_count(photo.width, photo.height)
        photo = convert_to_8_bit_channels(photo)
        photo.thumbnail((MAX_PHOTO_EDGE_PX, MAX_PHOTO_EDGE_PX), reducing_gap=1)
        photo.load()
        ImageOps.exif_transpose(photo, in_place=True)
    except (Image.DecompressionBombError, TooManyPixelsError) as error:
        raise TooManyPixelsError(str(error)) from error
    except Exception as error:
        # Pillow has no common error class: corrupt EXIF data even raises IndexError.
        raise FileTruncatedError(f"photo decoding raised {type(error).__name__}") from error
    return photo


def convert_to_8_bit_channels(photo: Image.Image) -> Image.Image:
    """Convert the modes of scanners, which Pillow would clip to white or resize unfiltered."""
    match photo.mode:
        case "I;16":
            return photo.point(lambda value: value / 256).convert("L")
        case "1":
            return photo.convert("L")
        case "P":
            return photo.convert("RGBA")
    return photo
