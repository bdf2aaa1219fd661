"""Files within the size limits whose decoding takes much time or memory."""

import sys
import zlib
from io import BytesIO

import av
import pytest
from PIL import Image

from pannio.media import converter_pool
from pannio.media.file_types import MEBIBYTE
from tests.support.media import (
    build_pdf,
    build_photo,
    encode_image,
    get_upload_error_code,
    upload_file,
    upload_photo,
)

REDUCED_MEMORY_BYTES = 256 * MEBIBYTE


@pytest.fixture
def reduced_memory_limit(monkeypatch):
    if sys.platform != "linux":
        pytest.skip("only Linux enforces RLIMIT_DATA")
    monkeypatch.setattr(converter_pool, "MAX_MEMORY_BYTES", REDUCED_MEMORY_BYTES)


def build_jpeg_with_repeated_scans(scan_count):
    """Each scan takes a few bytes, and makes the decoder visit every pixel."""
    content = encode_image(Image.new("L", (4_000, 4_000)), "JPEG", progressive=True)
    last_scan = content[content.rindex(b"\xff\xda") : -2]
    return content[:-2] + last_scan * scan_count + content[-2:]


def build_video_with_one_frame(edge_px):
    buffer = BytesIO()
    with av.open(buffer, "w", format="mp4") as container:
        stream = container.add_stream("mpeg4", rate=1, width=edge_px, height=edge_px)
        frame = av.VideoFrame.from_image(Image.new("RGB", (16, 16)))
        container.mux([*stream.encode(frame), *stream.encode()])
    return buffer.getvalue()


def build_pdf_that_inflates_to(byte_count):
    compressor = zlib.compressobj(level=1)
    chunks = [compressor.compress(b" " * MEBIBYTE) for _ in range(byte_count // MEBIBYTE)]
    stream = b"".join([*chunks, compressor.flush()])
    return (
        b"%%PDF-1.4\n1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj\n"
        b"2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 >> endobj\n"
        b"3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 9 9] /Contents 4 0 R >> endobj\n"
        b"4 0 obj << /Filter /FlateDecode /Length %d >> stream\n%s\nendstream endobj\n"
        b"trailer << /Root 1 0 R >>\n%%%%EOF"
    ) % (len(stream), stream)


def test_photo_above_time_limit_is_refused(driver_client, monkeypatch):
    monkeypatch.setattr(converter_pool, "TIMEOUT_SECONDS", 0.1)
    content = build_jpeg_with_repeated_scans(5_000)

    assert get_upload_error_code(driver_client, content) == "file_truncated"


def test_pdf_above_time_limit_is_refused(driver_client, monkeypatch):
    monkeypatch.setattr(converter_pool, "TIMEOUT_SECONDS", 0.000_001)

    assert get_upload_error_code(driver_client, build_pdf(page_count=20)) == "pdf_too_complex"


def test_photo_above_memory_limit_is_refused(driver_client, reduced_memory_limit):
    content = encode_image(Image.new("P", (7_000, 7_000)), "PNG")

    assert get_upload_error_code(driver_client, content) == "file_truncated"


def test_photo_above_pixel_limit_is_refused_without_decoding(driver_client, reduced_memory_limit):
    content = encode_image(Image.new("P", (7_200, 7_200)), "PNG")

    assert get_upload_error_code(driver_client, content) == "too_many_pixels"


def test_video_above_memory_limit_is_refused(driver_client, reduced_memory_limit, monkeypatch):
    # The decoded frame takes 70 MiB, which a reused process could find in its free heap.
    monkeypatch.setattr(converter_pool, "MAX_MEMORY_BYTES", 70 * MEBIBYTE)
    monkeypatch.setattr(converter_pool, "idle_processes", [])
    content = build_video_with_one_frame(edge_px=7_000)

    assert get_upload_error_code(driver_client, content) == "file_truncated"


def test_pdf_above_memory_limit_is_refused(driver_client, reduced_memory_limit):
    content = build_pdf_that_inflates_to(REDUCED_MEMORY_BYTES)

    assert get_upload_error_code(driver_client, content) == "pdf_too_complex"


def test_photo_at_pixel_limit_is_within_memory_limit(driver_client):
    content = encode_image(Image.new("P", (7_000, 7_000)), "PNG")

    assert upload_file(driver_client, content, "photo.png").is_success


def test_upload_succeeds_after_idle_converters_were_killed(driver_client):
    upload_photo(driver_client)
    for process in converter_pool.idle_processes:
        process.kill()
        process.wait()

    assert upload_file(driver_client, build_photo(), "photo.jpg").is_success


def test_converter_that_retains_memory_is_not_reused(
    driver_client, reduced_memory_limit, monkeypatch
):
    monkeypatch.setattr(converter_pool, "idle_processes", [])
    monkeypatch.setattr(converter_pool, "MAX_IDLE_MEMORY_BYTES", 0)

    upload_photo(driver_client)

    assert converter_pool.idle_processes == []
