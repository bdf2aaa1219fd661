from datetime import datetime
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pannio.core.i18n import Language
from pannio.core.models import Base, Entity


class Role(StrEnum):
    DRIVER = "driver"
    WORKSHOP_MEMBER = "workshop_member"
    REVIEWER = "reviewer"


class User(Entity):
    __tablename__ = "users"

    role: Mapped[Role] = mapped_column(index=True)
    email: Mapped[str] = mapped_column(unique=True)
    # Empty once the account is anonymised.
    name: Mapped[str]
    # The name that a reviewer last compared with a mechanic's qualification. Drivers see only this.
    verified_name: Mapped[str] = mapped_column(server_default="")
    language: Mapped[Language]
    password_hash: Mapped[str | None]
    created_at: Mapped[datetime]
    # From this time on, the user can start nothing new.
    deletion_requested_at: Mapped[datetime | None]


class UserStatus(NamedTuple):
    """What authorises a `User` to start something, without the cost of an ORM object."""

    id: UUID
    role: Role
    deletion_requested_at: datetime | None


class Login(Entity):
    """One signed-in device. A bearer token is valid only while the row it names exists."""

    __tablename__ = "logins"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class EmailCode(Entity):
    """Proves access to a mailbox, which need not have an account yet."""

    __tablename__ = "email_codes"

    email: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class EmailCodeAttempts(Base):
    """Failed attempts are counted per client, so that a stranger cannot exhaust a code."""

    __tablename__ = "email_code_attempts"

    email_code_id: Mapped[UUID] = mapped_column(
        ForeignKey(EmailCode.id, ondelete="CASCADE"), primary_key=True
    )
    client_hash: Mapped[str] = mapped_column(primary_key=True)
    failure_count: Mapped[int]
