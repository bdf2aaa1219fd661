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
