from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.orm import Session

from pannio.core.errors import NotFoundError
from pannio.core.models import Base
from pannio.media.models import Media, MediaKind


def get_owned_media(
    session: Session, media_ids: Sequence[UUID], owner_id: UUID, kinds: Collection[MediaKind]
) -> list[Media]:
    """Return the uploads to attach, in the order of `media_ids` and without repetitions."""
    if not media_ids:
        return []
    statement = select(Media).where(
        Media.id.in_(media_ids), Media.owner_id == owner_id, Media.kind.in_(kinds)
    )
    media_by_id = {media.id: media for media in session.scalars(statement)}
    for media_id in media_ids:
        if media_id not in media_by_id:
            raise NotFoundError(
                f"owner_id={owner_id} has no media_id={media_id} of kinds={','.join(kinds)}"
            )
    return [media_by_id[media_id] for media_id in dict.fromkeys(media_ids)]


def is_media_attached(session: Session, media_id: UUID) -> bool:
    """Return whether any foreign key in the schema refers to `media_id`."""
    references = [
        exists().where(foreign_key.parent == media_id)
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is Media.__table__
    ]
    return bool(session.scalar(select(or_(*references))))
