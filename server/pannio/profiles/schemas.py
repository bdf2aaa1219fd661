from datetime import datetime
from uuid import UUID

from pannio.accounts.models import Role
from pannio.accounts.schemas import PersonName
from pannio.core.i18n import Language
from pannio.core.schemas import ApiModel


class UserResponse(ApiModel):
    id: UUID
    role: Role
    email: str
    name: str
    language: Language
    avatar_url: str | None
    has_password: bool
    created_at: datetime
    deletion_requested_at: datetime | None


class LoginResponse(ApiModel):
    token: str
    user: UserResponse


class UpdateProfileRequest(ApiModel):
    """Omitted fields keep their value. A null `avatarMediaId` removes the avatar."""

    name: PersonName | None = None
    language: Language | None = None
    avatar_media_id: UUID | None = None
