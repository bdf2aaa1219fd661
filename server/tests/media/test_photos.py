from contextlib import suppress
from io import BytesIO
from warnings import catch_warnings

import pytest
from PIL import ExifTags, Image

from pannio.media.errors import FileTruncatedError
from pannio.media.file_types import MAX_PHOTO_BYTES
from pannio.media.photos import decode_upright_photo
from tests.support.client import read_json
from tests.support.media import (
    build_photo,
    build_two_tone_image,
    download_image,
    encode_image,
    get_upload_error_code,
    is_top_half_white,
    upload_file,
)

FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]
MARKER = "private-marker"


def upload_image(client, image, image_format, **options):
    return read_json(upload_file(client, encode_image(image, image_format, **options), "photo"))


@pytest.mark.parametrize("image_format", FORMATS)
def test_photo_is_stored_upright(driver_client, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    media = upload_image(driver_client, build_two_tone_image(), image_format, exif=exif.tobytes())

    assert (media["width"], media["height"]) == (48, 64)
    assert is_top_half_white(download_image(driver_client, media["url"]))


@pytest.mark.parametrize("image_format", FORMATS)
def test_photo_loses_gps_tags(driver_client, image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (52.0, 31.0, 12.0)}

    media = upload_image(driver_client, build_two_tone_image(), image_format, exif=exif.tobytes())

    assert not download_image(driver_client, media["url"]).getexif()


def test_photo_loses_comment_and_xmp(driver_client):
    media = upload_image(
        driver_client, build_two_tone_image(), "JPEG", comment=MARKER, xmp=MARKER.encode()
    )

    assert MARKER.encode() not in driver_client.get(media["url"]).content


def test_large_photo_is_downscaled(driver_client):
    media = upload_image(driver_client, Image.new("RGB", (5120, 320)), "JPEG")

    assert download_image(driver_client, media["url"]).size == (2560, 160)
    assert download_image(driver_client, media["thumbnailUrl"]).size == (640, 40)


@pytest.mark.parametrize("size", [(1, 2_000), (10_000, 1)])
def test_photo_too_narrow_to_downscale_is_refused(driver_client, size):
    content = encode_image(Image.new("RGB", size), "PNG")

    assert get_upload_error_code(driver_client, content) == "file_unsupported"


def test_transparent_pixels_become_white(driver_client):
    media = upload_image(driver_client, Image.new("RGBA", (8, 8)), "PNG")

    assert download_image(driver_client, media["url"]).getpixel((0, 0)) == (255, 255, 255)


def test_16_bit_scan_keeps_its_grey_level(driver_client):
    media = upload_image(driver_client, Image.new("I;16", (8, 8), 128 * 256), "PNG")

    assert download_image(driver_client, media["url"]).getpixel((0, 0)) == (128, 128, 128)


def test_photo_above_size_limit_is_refused(driver_client):
    content = build_photo().ljust(MAX_PHOTO_BYTES + 1, b"\0")

    assert get_upload_error_code(driver_client, content) == "photo_too_large"


@pytest.mark.parametrize("edge_px", [7_200, 14_000])
def test_photo_above_pixel_limit_is_refused(driver_client, edge_px):
    content = encode_image(Image.new("1", (edge_px, edge_px)), "PNG")

    assert get_upload_error_code(driver_client, content) == "too_many_pixels"


@pytest.mark.parametrize("image_format", FORMATS)
def test_truncated_photo_is_refused(driver_client, image_format):
    content = encode_image(Image.effect_noise((128, 128), 64).convert("RGB"), image_format)

    assert get_upload_error_code(driver_client, content[: len(content) // 2]) == "file_truncated"


def test_corrupt_exif_byte_raises_only_file_truncated_error():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    exif_bytes = exif.tobytes()
    sizes = set()

    for index in range(len(exif_bytes)):
        corrupt_exif = exif_bytes[:index] + b"\0" + exif_bytes[index + 1 :]
        content = encode_image(build_two_tone_image(), "JPEG", exif=corrupt_exif)
        with suppress(FileTruncatedError), catch_warnings(action="ignore"):
            sizes.add(decode_upright_photo(BytesIO(content)).size)

    assert sizes == {(48, 64), (64, 48)}
