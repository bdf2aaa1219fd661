import hmac
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request

from pannio.core.dependencies import AppRuntime, CurrentTime
from pannio.core.errors import NotFoundError
from pannio.media.models import Media, MediaKind
from pannio.media.schemas import MediaResponse
from pannio.media.variants import (
    PDF_VARIANT,
    PHOTO_VARIANT,
    THUMBNAIL_VARIANT,
    VIDEO_VARIANT,
    build_page_variant,
)

SIGNED_URL_TTL = timedelta(hours=1)
ORIGINAL_VARIANTS = {
    MediaKind.PHOTO: PHOTO_VARIANT,
    MediaKind.VIDEO: VIDEO_VARIANT,
    MediaKind.PDF: PDF_VARIANT,
}


@dataclass(frozen=True)
class MediaSigner:
    """Grants access to files. Sign only media that the caller may see."""

    base_url: str
    secret_key: bytes
    now: datetime

    def sign_media(self, media: Media) -> MediaResponse:
        page_variants = map(build_page_variant, range(media.page_count or 0))
        return MediaResponse(
            id=media.id,
            kind=media.kind,
            file_name=media.file_name,
            url=self.build_url(media.id, ORIGINAL_VARIANTS[media.kind]),
            thumbnail_url=self.build_url(media.id, THUMBNAIL_VARIANT),
            page_urls=[self.build_url(media.id, variant) for variant in page_variants],
            width=media.width,
            height=media.height,
            duration_seconds=media.duration_seconds,
        )

    def build_url(self, media_id: UUID, variant: str) -> str:
        expires = int((self.now + SIGNED_URL_TTL).timestamp())
        signature = self.compute_signature(media_id, variant, expires)
        return f"{self.base_url}media/{media_id}/{variant}?expires={expires}&signature={signature}"

    def verify_signature(self, media_id: UUID, variant: str, expires: int, signature: str) -> None:
        expected_signature = self.compute_signature(media_id, variant, expires)
        is_authentic = hmac.compare_digest(signature.encode(), expected_signature.encode())
        if not is_authentic or expires < self.now.timestamp():
            raise NotFoundError(f"signature for media_id={media_id} is invalid or has expired")

    def compute_signature(self, media_id: UUID, variant: str, expires: int) -> str:
        message = f"media:{media_id}:{variant}:{expires}".encode()
        return hmac.digest(self.secret_key, message, "sha256").hex()


async def get_media_signer(request: Request, runtime: AppRuntime, now: CurrentTime) -> MediaSigner:
    secret_key = runtime.settings.secret_key.get_secret_value().encode()
    return MediaSigner(str(request.base_url), secret_key, now)


RequestMediaSigner = Annotated[MediaSigner, Depends(get_media_signer)]
