from uuid import UUID

from pannio.core.schemas import ApiModel
from pannio.media.models import MediaKind


class MediaResponse(ApiModel):
    id: UUID
    kind: MediaKind
    file_name: str
    url: str
    thumbnail_url: str
    page_urls: list[str]
    width: int
    height: int
    duration_seconds: float | None
