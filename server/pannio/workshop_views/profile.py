from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from pannio.core.errors import NotFoundError
from pannio.core.settings import Settings
from pannio.jobs.models import Job, JobStatus
from pannio.workshop_views.schemas import PublicWorkshop, WorkshopProfile
from pannio.workshops.certificate_queries import list_public_certificates
from pannio.workshops.models import Workshop
from pannio.workshops.visibility import build_approved_filter, list_approved_mechanic_ids


def get_approved_workshop(session: Session, workshop_id: UUID, now: datetime) -> Workshop:
    workshop = session.scalar(
        select(Workshop).where(Workshop.id == workshop_id, build_approved_filter(Workshop, now))
    )
    if workshop is None:
        raise NotFoundError(f"workshop_id={workshop_id} is not an approved workshop")
    return workshop


def build_workshop_profile(
    session: Session, workshop: Workshop, settings: Settings, now: datetime
) -> WorkshopProfile:
    completed_job_count = session.scalar(
        select(func.count()).where(
            Job.workshop_id == workshop.id, Job.status == JobStatus.COMPLETED
        )
    )
    return WorkshopProfile(
        **dict(PublicWorkshop.model_validate(workshop)),
        postcode=workshop.postcode,
        description=workshop.description,
        approved_at=workshop.approved_at,
        certificates=list_public_certificates(session, workshop.id, now),
        completed_job_count=completed_job_count,
        mechanic_count=len(list_approved_mechanic_ids(session, [workshop.id], now)),
        share_url=f"{str(settings.public_url).rstrip('/')}/workshop/{workshop.id}",
    )
