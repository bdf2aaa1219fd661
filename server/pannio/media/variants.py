"""The names of an upload's files, in its storage directory and in its URLs."""

from pannio.media.models import MediaKind

ORIGINAL_VARIANTS = {
    MediaKind.PHOTO: "original.jpg",
    MediaKind.VIDEO: "original.mp4",
    MediaKind.PDF: "original.pdf",
}
THUMBNAIL_VARIANT = "thumbnail.jpg"


def build_page_variant(page_index: int) -> str:
    return f"page-{page_index + 1}.jpg"
