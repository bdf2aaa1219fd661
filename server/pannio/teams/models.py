from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pannio.core.models import Entity
from pannio.workshops.models import Workshop


class Invitation(Entity):
    """An open invitation to an address, which may have no account yet.

    The row is deleted when it is answered, revoked or expired, so the address is not kept.
    """

    __tablename__ = "invitations"
    __table_args__ = (UniqueConstraint("workshop_id", "email"),)

    workshop_id: Mapped[UUID] = mapped_column(ForeignKey("workshops.id"))
    email: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)

    workshop: Mapped[Workshop] = relationship()
