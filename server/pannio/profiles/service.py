from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from pannio.accounts.models import User
from pannio.media.models import MediaKind
from pannio.media.queries import get_owned_media
from pannio.media.signing import MediaSigner
from pannio.media.variants import THUMBNAIL_VARIANT
from pannio.profiles.models import Avatar
from pannio.profiles.schemas import UpdateProfileRequest, UserResponse


def build_user_response(session: Session, user: User, signer: MediaSigner) -> UserResponse:
    avatar = session.get(Avatar, user.id)
    return UserResponse(
        id=user.id,
        role=user.role,
        email=user.email,
        name=user.name,
        language=user.language,
        avatar_url=signer.build_url(avatar.media_id, THUMBNAIL_VARIANT) if avatar else None,
        has_password=user.password_hash is not None,
        created_at=user.created_at,
        deletion_requested_at=user.deletion_requested_at,
    )


def update_profile(session: Session, user: User, request: UpdateProfileRequest) -> None:
    """The caller holds the user's row lock."""
    user.name = request.name or user.name
    user.language = request.language or user.language
    if "avatar_media_id" in request.model_fields_set:
        replace_avatar(session, user.id, request.avatar_media_id)


def replace_avatar(session: Session, user_id: UUID, media_id: UUID | None) -> None:
    session.execute(delete(Avatar).where(Avatar.user_id == user_id))
    if media_id is not None:
        [photo] = get_owned_media(session, [media_id], user_id, [MediaKind.PHOTO])
        session.add(Avatar(user_id=user_id, media_id=photo.id))
