"""The names of an upload's files, in its storage directory and in its URLs."""

PHOTO_VARIANT = "original.jpg"
VIDEO_VARIANT = "original.mp4"
PDF_VARIANT = "original.pdf"
THUMBNAIL_VARIANT = "thumbnail.jpg"


def build_page_variant(page_index: int) -> str:
    return f"page-{page_index + 1}.jpg"
