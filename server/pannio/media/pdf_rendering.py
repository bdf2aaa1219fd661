"""The child process of `convert_pdf`. It reads a PDF from stdin and prints the result as JSON."""

import json
import resource
import sys
from collections.abc import Iterator
from contextlib import closing, contextmanager
from dataclasses import asdict
from pathlib import Path

import pypdfium2 as pdfium
from PIL import Image

from pannio.core.errors import ApiError
from pannio.media.conversion import (
    MEBIBYTE,
    MediaProperties,
    check_pixel_count,
    save_jpeg,
    save_thumbnail,
)
from pannio.media.errors import (
    FileTruncatedError,
    PdfEncryptedError,
    TooManyPagesError,
    translate_full_disk,
)
from pannio.media.models import MediaKind
from pannio.media.variants import ORIGINAL_VARIANTS, build_page_variant

MAX_ADDRESS_SPACE_BYTES = 768 * MEBIBYTE
MAX_PAGE_COUNT = 20
PAGE_EDGE_PX = 2000
ENCRYPTION_ERROR_CODES = (pdfium.raw.FPDF_ERR_PASSWORD, pdfium.raw.FPDF_ERR_SECURITY)


def render_pdf(content: bytes, output_directory: Path) -> MediaProperties:
    with open_document(content) as document:
        page_count = len(document)
        if page_count > MAX_PAGE_COUNT:
            raise TooManyPagesError(f"page_count={page_count} exceeds {MAX_PAGE_COUNT}")
        first_page = render_page(document, 0, output_directory)
        for page_index in range(1, page_count):
            render_page(document, page_index, output_directory)
    save_thumbnail(first_page, output_directory)
    (output_directory / ORIGINAL_VARIANTS[MediaKind.PDF]).write_bytes(content)
    return MediaProperties(MediaKind.PDF, first_page.width, first_page.height, page_count)


@contextmanager
def open_document(content: bytes) -> Iterator[pdfium.PdfDocument]:
    try:
        with closing(pdfium.PdfDocument(content)) as document:
            # Authorities issue filled-in forms, whose fields are otherwise rendered blank.
            document.init_forms()
            yield document
    except pdfium.PdfiumError as error:
        if error.err_code in ENCRYPTION_ERROR_CODES:
            raise PdfEncryptedError("PDF requires a password") from error
        raise FileTruncatedError(f"PDFium failed with err_code={error.err_code}") from error


def render_page(
    document: pdfium.PdfDocument, page_index: int, output_directory: Path
) -> Image.Image:
    with closing(document[page_index]) as page:
        for embedded_image in page.get_objects(filter=[pdfium.raw.FPDF_PAGEOBJ_IMAGE]):
            check_pixel_count(*embedded_image.get_px_size())
        with closing(page.render(scale=PAGE_EDGE_PX / max(page.get_size()))) as bitmap:
            image: Image.Image = bitmap.to_pil().copy()
    save_jpeg(image, output_directory / build_page_variant(page_index))
    return image


def main() -> None:
    # macOS does not support this limit.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (MAX_ADDRESS_SPACE_BYTES, MAX_ADDRESS_SPACE_BYTES))
    try:
        with translate_full_disk():
            result = asdict(render_pdf(sys.stdin.buffer.read(), Path(sys.argv[1])))
    except ApiError as error:
        result = {"error_class": type(error).__name__, "message": str(error)}
    print(json.dumps(result))


if __name__ == "__main__":
    main()
