import hmac
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request

from pannio.core.dependencies import AppRuntime, CurrentTime
from pannio.media.models import Media
from pannio.media.schemas import MediaResponse

SIGNED_URL_TTL = timedelta(hours=1)


@dataclass(frozen=True)
class MediaSigner:
    """Grants access to files. Sign only media that the caller may see."""

    base_url: str
    secret_key: bytes
    now: datetime

    def sign_media(self, media: Media) -> MediaResponse:
        page_numbers = range(1, (media.page_count or 0) + 1)
        return MediaResponse(
            id=media.id,
            kind=media.kind,
            file_name=media.file_name,
            url=self.build_url(media.id, "original"),
            thumbnail_url=self.build_url(media.id, "thumbnail"),
            page_urls=[self.build_url(media.id, f"page-{number}") for number in page_numbers],
            width=media.width,
            height=media.height,
            duration_seconds=media.duration_seconds,
        )

    def build_url(self, media_id: UUID, variant: str) -> str:
        expires = int((self.now + SIGNED_URL_TTL).timestamp())
        signature = self.compute_signature(media_id, variant, expires)
        return f"{self.base_url}media/{media_id}/{variant}?expires={expires}&signature={signature}"

    def compute_signature(self, media_id: UUID, variant: str, expires: int) -> str:
        message = f"media:{media_id}:{variant}:{expires}".encode()
        return hmac.digest(self.secret_key, message, "sha256").hex()


async def get_media_signer(request: Request, runtime: AppRuntime, now: CurrentTime) -> MediaSigner:
    secret_key = runtime.settings.secret_key.get_secret_value().encode()
    return MediaSigner(str(request.base_url), secret_key, now)


RequestMediaSigner = Annotated[MediaSigner, Depends(get_media_signer)]
