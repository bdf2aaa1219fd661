from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from pannio.core.models import Entity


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


class ServiceRecord(Entity):
    """A completed job, or the driver's own entry if `job_id` is null."""

    __tablename__ = "service_records"
    __table_args__ = (Index(None, "vehicle_id", "date", "id"),)

    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id", ondelete="CASCADE"))
    job_id: Mapped[UUID | None] = mapped_column(unique=True)
    category: Mapped[str | None]
    date: Mapped[date]
    mileage_km: Mapped[int]
    description: Mapped[str]
    amount_cents: Mapped[int | None]
