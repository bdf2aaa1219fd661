from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pannio.accounts.models import User
from pannio.core.distance import SqlPosition
from pannio.core.models import Entity, build_deadline_index

MAX_RADIUS_KM = 50


class ServiceCategory(StrEnum):
    OIL_CHANGE = "oil_change"
    BRAKES = "brakes"
    TYRES = "tyres"
    INSPECTION = "inspection"
    OTHER = "other"


class WorkshopStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    SUSPENDED = "suspended"
    # The owner asked for deletion. No reviewer can undo it.
    CLOSED = "closed"


class MemberStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    SUSPENDED = "suspended"
    REMOVED = "removed"


class Workshop(Entity):
    """A workshop's live values. Proposed changes stay in their application until approved."""

    __tablename__ = "workshops"
    __table_args__ = (
        CheckConstraint(f"radius_km BETWEEN 1 AND {MAX_RADIUS_KM}", name="radius_km"),
        Index(
            "ix_workshops_position",
            text("point(lng, lat)"),
            postgresql_using="gist",
            postgresql_where=text("status = 'approved' AND available"),
        ),
        Index(None, "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        build_deadline_index("approval_expires_at"),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    phone: Mapped[str | None]
    address: Mapped[str]
    postcode: Mapped[str]
    city: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    radius_km: Mapped[int]
    services: Mapped[list[str]] = mapped_column(ARRAY(Text))
    status: Mapped[WorkshopStatus]
    available: Mapped[bool] = mapped_column(default=False)
    approved_at: Mapped[datetime | None]
    # When the first required certificate runs out. Null if none of them expires.
    approval_expires_at: Mapped[datetime | None]
    rating_sum: Mapped[int] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]

    @property
    def rating_avg(self) -> float | None:
        return self.rating_sum / self.rating_count if self.rating_count else None


WORKSHOP_POSITION = SqlPosition(Workshop.lat, Workshop.lng)


class WorkshopMember(Entity):
    """A mechanic's membership. The owner has one too."""

    __tablename__ = "workshop_members"
    __table_args__ = (
        Index(None, "user_id", unique=True, postgresql_where=text("status <> 'removed'")),
        Index(None, "user_id", "created_at"),
        build_deadline_index("approval_expires_at"),
    )

    workshop_id: Mapped[UUID] = mapped_column(ForeignKey("workshops.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[MemberStatus]
    # When the mechanic's qualification runs out. Null if it does not expire.
    approval_expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    workshop: Mapped[Workshop] = relationship()
    user: Mapped[User] = relationship()

    @property
    def is_owner(self) -> bool:
        return self.workshop.owner_id == self.user_id
