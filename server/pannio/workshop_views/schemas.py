from datetime import date, datetime
from uuid import UUID

from pannio.core.schemas import ApiModel
from pannio.workshops.certificate_models import CertificateKind
from pannio.workshops.models import ServiceCategory
from pannio.workshops.schemas import WorkshopSummary


class PublicWorkshop(WorkshopSummary):
    address: str
    city: str
    lat: float
    lng: float
    services: list[ServiceCategory]


class NearbyWorkshop(PublicWorkshop):
    distance_km: float


class PublicCertificate(ApiModel):
    """A verified certificate without its file, which holds personal data."""

    id: UUID
    kind: CertificateKind
    title: str
    issued_on: date
    expires_on: date | None


class WorkshopProfile(PublicWorkshop):
    postcode: str
    description: str
    approved_at: datetime
    certificates: list[PublicCertificate]
    completed_job_count: int
    mechanic_count: int
    share_url: str
