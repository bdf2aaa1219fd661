"""A small PDF can take unbounded time and memory, so a child process with limits renders it."""

import json
import subprocess
import sys
from pathlib import Path
from typing import BinaryIO

from pannio.media import errors
from pannio.media.conversion import MEBIBYTE, MediaProperties, check_file_size
from pannio.media.models import MediaKind

MAX_PDF_BYTES = 20 * MEBIBYTE
TRAILER_BYTES = 4096
RENDER_TIMEOUT_SECONDS = 30
IMPORT_DIRECTORY = Path(__file__).parents[2]


def convert_pdf(source: BinaryIO, output_directory: Path) -> MediaProperties:
    check_file_size(source, MAX_PDF_BYTES, errors.PdfTooLargeError)
    content = source.read()
    # PDFium repairs a truncated file silently, which would hide pages from a reviewer.
    if b"%%EOF" not in content[-TRAILER_BYTES:]:
        raise errors.FileTruncatedError("PDF has no end-of-file marker")
    result = json.loads(run_renderer(content, output_directory))
    if "error_class" in result:
        raise getattr(errors, result["error_class"])(result["message"])
    return MediaProperties(MediaKind.PDF, result["width"], result["height"], result["page_count"])


def run_renderer(content: bytes, output_directory: Path) -> bytes:
    command = [sys.executable, "-m", "pannio.media.pdf_rendering", str(output_directory)]
    try:
        return subprocess.check_output(
            command,
            input=content,
            stderr=subprocess.DEVNULL,
            cwd=IMPORT_DIRECTORY,
            timeout=RENDER_TIMEOUT_SECONDS,
        )
    except subprocess.SubprocessError as error:
        raise errors.PdfTooComplexError(f"renderer ended with {type(error).__name__}") from error
