from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pannio.core.models import Base
from pannio.jobs.models import Job


class LocationPing(Base):
    """The mechanic's latest position. Each ping overwrites it, so no route is ever stored."""

    __tablename__ = "location_pings"

    job_id: Mapped[UUID] = mapped_column(ForeignKey(Job.id), primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
    at: Mapped[datetime]
    # Indexed in place of `at`, so that a ping updates no index.
    first_ping_at: Mapped[datetime] = mapped_column(index=True)
    distance_km: Mapped[float]
    # The distance that the offered ETA stands for: the workshop's or the farthest ping's.
    total_distance_km: Mapped[float]
