from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pannio.core.models import Entity, build_deadline_index
from pannio.media.models import Media


class DocumentKind(StrEnum):
    REGISTRATION = "registration"
    INSURANCE = "insurance"
    INSPECTION = "inspection"
    INVOICE = "invoice"
    OTHER = "other"


class Vehicle(Entity):
    __tablename__ = "vehicles"
    __table_args__ = (
        CheckConstraint("mileage_km >= 0", name="mileage_km"),
        Index("uq_vehicles_default", "owner_id", unique=True, postgresql_where=text("is_default")),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    make: Mapped[str]
    model: Mapped[str]
    year: Mapped[int]
    plate: Mapped[str]
    mileage_km: Mapped[int]
    is_default: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class VehicleDocument(Entity):
    __tablename__ = "vehicle_documents"
    __table_args__ = (UniqueConstraint("vehicle_id", "media_id"), build_deadline_index("remind_at"))

    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey(Vehicle.id, ondelete="CASCADE"))
    kind: Mapped[DocumentKind]
    media_id: Mapped[UUID] = mapped_column(ForeignKey(Media.id, ondelete="CASCADE"), index=True)
    expires_on: Mapped[date | None]
    remind_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    vehicle: Mapped[Vehicle] = relationship()
    media: Mapped[Media] = relationship(lazy="joined", innerjoin=True)


class ServiceRecord(Entity):
    """A completed job, or the driver's own entry if `job_id` is null."""

    __tablename__ = "service_records"
    __table_args__ = (
        Index(None, "vehicle_id", "date", "id"),
        UniqueConstraint("vehicle_id", "idempotency_key"),
    )

    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id", ondelete="CASCADE"))
    job_id: Mapped[UUID | None] = mapped_column(unique=True)
    idempotency_key: Mapped[str | None]
    category: Mapped[str | None]
    date: Mapped[date]
    mileage_km: Mapped[int]
    description: Mapped[str]
    amount_cents: Mapped[int | None]
