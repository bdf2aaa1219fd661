from uuid import UUID

from fastapi import APIRouter

from pannio.accounts.dependencies import CurrentUser
from pannio.core.dependencies import AppRuntime, CurrentTime, DatabaseSession
from pannio.core.distance import Position
from pannio.core.pagination import Page
from pannio.core.schemas import Latitude, Longitude
from pannio.workshop_views.link_router import link_router
from pannio.workshop_views.nearby import find_nearby_workshops
from pannio.workshop_views.profile import build_workshop_profile, get_approved_workshop
from pannio.workshop_views.schemas import NearbyWorkshop, WorkshopProfile

router = APIRouter(tags=["workshop_views"])
router.include_router(link_router)


@router.get("/workshops")
def list_nearby_workshops(
    lat: Latitude, lng: Longitude, _user: CurrentUser, session: DatabaseSession, now: CurrentTime
) -> Page[NearbyWorkshop]:
    """List the nearest 100 approved and available workshops within 40 km, nearest first."""
    return Page(items=find_nearby_workshops(session, Position(lat, lng), now))


@router.get("/workshops/{workshop_id}")
def get_workshop_profile(
    workshop_id: UUID,
    _user: CurrentUser,
    session: DatabaseSession,
    runtime: AppRuntime,
    now: CurrentTime,
) -> WorkshopProfile:
    workshop = get_approved_workshop(session, workshop_id, now)
    return build_workshop_profile(session, workshop, runtime.settings, now)
