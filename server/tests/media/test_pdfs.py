from PIL import Image

from pannio.media.file_types import MAX_PDF_BYTES
from pannio.media.pdfs import MAX_PAGE_COUNT, PAGE_EDGE_PX
from tests.support.media import (
    build_pdf,
    download_image,
    encode_image,
    get_upload_error_code,
    upload_pdf,
)

# No password matches these hashes, the empty one included.
ENCRYPTION_ENTRY = b"/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <%s> /U <%s> >>" % (
    b"11" * 32,
    b"22" * 32,
)


def test_each_page_is_rendered(workshop_client):
    media = upload_pdf(workshop_client, page_count=3)

    heights = [download_image(workshop_client, url).height for url in media["pageUrls"]]
    assert heights == [PAGE_EDGE_PX] * 3


def test_original_is_kept_unchanged(workshop_client):
    media = upload_pdf(workshop_client)

    assert workshop_client.get(media["url"]).content == build_pdf()


def test_pdf_above_page_limit_is_refused(workshop_client):
    content = build_pdf(page_count=MAX_PAGE_COUNT + 1)

    assert get_upload_error_code(workshop_client, content) == "too_many_pages"


def test_pdf_above_size_limit_is_refused(workshop_client):
    content = build_pdf().ljust(MAX_PDF_BYTES + 1)

    assert get_upload_error_code(workshop_client, content) == "pdf_too_large"


def test_embedded_image_above_pixel_limit_is_refused(workshop_client):
    content = encode_image(Image.new("1", (7_200, 7_200)), "PDF")

    assert get_upload_error_code(workshop_client, content) == "too_many_pixels"


def test_truncated_pdf_is_refused(workshop_client):
    assert get_upload_error_code(workshop_client, build_pdf()[:-100]) == "file_truncated"


def test_pdf_without_objects_is_refused(workshop_client):
    assert get_upload_error_code(workshop_client, b"%PDF-1.4\n%%EOF") == "file_truncated"


def test_encrypted_pdf_is_refused(workshop_client):
    content = build_pdf().replace(b"/Root", ENCRYPTION_ENTRY + b" /Root")

    assert get_upload_error_code(workshop_client, content) == "pdf_encrypted"
