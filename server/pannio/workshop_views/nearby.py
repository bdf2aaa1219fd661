from collections.abc import Iterable
from datetime import datetime
from typing import Any

from sqlalchemy import Double, Row, bindparam, cast, func, select
from sqlalchemy.orm import Session

from pannio.core.distance import (
    Position,
    SqlPosition,
    build_bounding_box_filter,
    build_distance_km,
    build_point,
)
from pannio.workshop_views.schemas import NearbyWorkshop
from pannio.workshops.models import WORKSHOP_POSITION, Workshop
from pannio.workshops.visibility import build_available_filter

MAP_RADIUS_KM = 40
MAX_MAP_WORKSHOPS = 100
ROUNDING_MARGIN_KM = 0.001

CENTRE = SqlPosition(bindparam("lat", type_=Double), bindparam("lng", type_=Double))
DISTANCE_KM = build_distance_km(CENTRE, WORKSHOP_POSITION).label("distance_km")
IS_AVAILABLE = build_available_filter(bindparam("now"))

# The index orders by degrees, not by kilometres, so its first rows are not quite the nearest.
# The farthest of them still bounds the search, which keeps it as cheap in a city as elsewhere.
CANDIDATES = (
    select(DISTANCE_KM)
    .where(IS_AVAILABLE)
    .order_by(build_point(WORKSHOP_POSITION).op("<->")(build_point(CENTRE)))
    .limit(bindparam("limit"))
    .subquery()
)
SELECT_SEARCH_RADIUS = select(
    func.least(func.max(CANDIDATES.c.distance_km) + ROUNDING_MARGIN_KM, MAP_RADIUS_KM)
)
SELECT_NEAREST_WORKSHOPS = (
    select(
        Workshop.id,
        Workshop.name,
        Workshop.address,
        Workshop.city,
        Workshop.lat,
        Workshop.lng,
        Workshop.services,
        Workshop.rating_count,
        (cast(Workshop.rating_sum, Double) / func.nullif(Workshop.rating_count, 0)).label(
            "rating_avg"
        ),
        DISTANCE_KM,
    )
    .where(IS_AVAILABLE)
    .order_by(DISTANCE_KM, Workshop.id)
    .limit(bindparam("limit"))
)
SELECT_NEAREST_WORKSHOPS_IN_BOX = SELECT_NEAREST_WORKSHOPS.where(
    build_bounding_box_filter(WORKSHOP_POSITION, CENTRE, bindparam("radius_km", type_=Double))
)


def find_nearby_workshops(
    session: Session, centre: Position, now: datetime
) -> list[NearbyWorkshop]:
    parameters = build_map_parameters(centre, now)
    parameters["radius_km"] = session.scalar(SELECT_SEARCH_RADIUS, parameters)
    return build_map_items(session.execute(SELECT_NEAREST_WORKSHOPS_IN_BOX, parameters))


def build_map_parameters(centre: Position, now: datetime) -> dict[str, object]:
    return {"lat": centre.lat, "lng": centre.lng, "now": now, "limit": MAX_MAP_WORKSHOPS}


def build_map_items(rows: Iterable[Row[*tuple[Any, ...]]]) -> list[NearbyWorkshop]:
    # The corners of the box sort last. Dropping them here computes each distance only once.
    return [
        NearbyWorkshop.model_validate(row._asdict())
        for row in rows
        if row.distance_km <= MAP_RADIUS_KM
    ]
