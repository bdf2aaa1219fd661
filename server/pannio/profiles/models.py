from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pannio.accounts.models import User
from pannio.core.models import Base
from pannio.media.models import Media


class Avatar(Base):
    __tablename__ = "avatars"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    media_id: Mapped[UUID] = mapped_column(ForeignKey(Media.id, ondelete="CASCADE"), index=True)
