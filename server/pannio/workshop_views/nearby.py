from datetime import datetime

from sqlalchemy import Float, cast, func, select
from sqlalchemy.orm import Session

from pannio.core.distance import Position, build_bounding_box_filter, build_distance_km
from pannio.workshop_views.schemas import NearbyWorkshop
from pannio.workshops.models import Workshop
from pannio.workshops.visibility import build_available_filter

MAP_RADIUS_KM = 40
MAX_MAP_WORKSHOPS = 100


def find_nearby_workshops(
    session: Session, centre: Position, now: datetime
) -> list[NearbyWorkshop]:
    distance_km = build_distance_km(Workshop.lat, Workshop.lng, centre).label("distance_km")
    statement = (
        select(
            Workshop.id,
            Workshop.name,
            Workshop.address,
            Workshop.city,
            Workshop.lat,
            Workshop.lng,
            Workshop.services,
            Workshop.rating_count,
            (cast(Workshop.rating_sum, Float) / func.nullif(Workshop.rating_count, 0)).label(
                "rating_avg"
            ),
            distance_km,
        )
        .where(
            build_available_filter(now),
            build_bounding_box_filter(Workshop.lat, Workshop.lng, centre, MAP_RADIUS_KM),
        )
        .order_by(distance_km, Workshop.id)
        .limit(MAX_MAP_WORKSHOPS)
    )
    # The corners of the box sort last. Dropping them here computes each distance only once.
    return [
        NearbyWorkshop.model_validate(row._asdict())
        for row in session.execute(statement)
        if row.distance_km <= MAP_RADIUS_KM
    ]
