from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pannio.core.models import Entity
from pannio.jobs.models import Job, JobType
from pannio.workshops.models import Workshop

MAX_STARS = 5


class Review(Entity):
    """Its author is the job's driver, who is never shown."""

    __tablename__ = "reviews"
    __table_args__ = (
        CheckConstraint(f"stars BETWEEN 1 AND {MAX_STARS}", name="stars"),
        Index(None, "workshop_id", "created_at", "id"),
    )

    job_id: Mapped[UUID] = mapped_column(ForeignKey(Job.id), unique=True)
    workshop_id: Mapped[UUID] = mapped_column(ForeignKey(Workshop.id))
    stars: Mapped[int]
    text: Mapped[str]
    created_at: Mapped[datetime]

    job: Mapped[Job] = relationship()

    @property
    def job_type(self) -> JobType:
        return self.job.type

    @property
    def category(self) -> str | None:
        return self.job.category
