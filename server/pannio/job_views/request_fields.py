from datetime import datetime
from typing import Any

from pannio.core.distance import compute_distance_km
from pannio.job_views.schemas import JobVehicle
from pannio.jobs.deadlines import has_timed_out
from pannio.jobs.models import Job, JobStatus, JobType
from pannio.workshops.models import Workshop


def build_request_fields(job: Job, now: datetime) -> dict[str, Any]:
    """Return the values of `JobRequestFields`."""
    has_expired = job.status is JobStatus.REQUESTED and has_timed_out(job, now)
    return {
        "id": job.id,
        "type": job.type,
        "category": job.category,
        "description": job.description,
        "status": JobStatus.EXPIRED if has_expired else job.status,
        "vehicle": JobVehicle(
            make=job.vehicle_make,
            model=job.vehicle_model,
            year=job.vehicle_year,
            mileage_km=job.vehicle_mileage_km,
        ),
        "window_start": job.window_start,
        "window_end": job.window_end,
        "created_at": job.created_at,
        # A service request lasts as long as its offers, so its expiry would reveal a competitor's.
        "expires_at": job.expires_at if job.type is JobType.EMERGENCY else None,
    }


def compute_rounded_distance_km(job: Job, workshop: Workshop) -> int:
    """Return whole kilometres, at least 1, which is too coarse to locate the driver."""
    return max(1, round(compute_distance_km(job, workshop)))
