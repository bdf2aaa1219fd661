from fastapi import APIRouter

from pannio.accounts.dependencies import CurrentUser
from pannio.core.dependencies import CurrentTime, DatabaseSession
from pannio.core.distance import Position
from pannio.core.pagination import Page
from pannio.core.schemas import Latitude, Longitude
from pannio.workshop_views.nearby import find_nearby_workshops
from pannio.workshop_views.schemas import NearbyWorkshop

router = APIRouter(tags=["workshop_views"])


@router.get("/workshops")
def list_nearby_workshops(
    lat: Latitude, lng: Longitude, _user: CurrentUser, session: DatabaseSession, now: CurrentTime
) -> Page[NearbyWorkshop]:
    """List the nearest 100 approved and available workshops within 40 km, nearest first."""
    return Page(items=find_nearby_workshops(session, Position(lat, lng), now))
