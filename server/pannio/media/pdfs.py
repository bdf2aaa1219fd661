from collections.abc import Iterator
from contextlib import closing, contextmanager
from pathlib import Path
from typing import BinaryIO

import pypdfium2 as pdfium
from PIL import Image

from pannio.media.conversion import (
    MediaProperties,
    check_pixel_count,
    save_jpeg,
    save_thumbnail,
)
from pannio.media.errors import (
    FileTruncatedError,
    PdfEncryptedError,
    TooManyPagesError,
)
from pannio.media.variants import PDF_VARIANT, build_page_variant

TRAILER_BYTES = 4096
MAX_PAGE_COUNT = 20
PAGE_EDGE_PX = 2000
ENCRYPTION_ERROR_CODES = (pdfium.raw.FPDF_ERR_PASSWORD, pdfium.raw.FPDF_ERR_SECURITY)


def convert_pdf(source: BinaryIO, output_directory: Path) -> MediaProperties:
    content = source.read()
    # PDFium repairs a truncated file silently, which would hide pages from a reviewer.
    if b"%%EOF" not in content[-TRAILER_BYTES:]:
        raise FileTruncatedError("PDF has no end-of-file marker")
    with open_document(content) as document:
        page_count = len(document)
        if page_count > MAX_PAGE_COUNT:
            raise TooManyPagesError(f"page_count={page_count} exceeds {MAX_PAGE_COUNT}")
        first_page = render_page(document, 0, output_directory)
        for page_index in range(1, page_count):
            render_page(document, page_index, output_directory)
    save_thumbnail(first_page, output_directory)
    (output_directory / PDF_VARIANT).write_bytes(content)
    return MediaProperties(first_page.width, first_page.height, page_count)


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
