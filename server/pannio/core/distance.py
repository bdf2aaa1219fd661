"""Great-circle distance, and the bounding box that lets an index narrow a radius search."""

import math
from typing import NamedTuple, Protocol

from sqlalchemy import ColumnElement, SQLColumnExpression, func

EARTH_RADIUS_KM = 6371.0088


class Located(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


class Position(NamedTuple):
    lat: float
    lng: float


def compute_distance_km(origin: Located, destination: Located) -> float:
    haversine = (
        math.sin(math.radians(destination.lat - origin.lat) / 2) ** 2
        + math.cos(math.radians(origin.lat))
        * math.cos(math.radians(destination.lat))
        * math.sin(math.radians(destination.lng - origin.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(min(haversine, 1)))


def build_distance_km(
    lat: SQLColumnExpression[float], lng: SQLColumnExpression[float], origin: Located
) -> ColumnElement[float]:
    """Return `compute_distance_km` as a SQL expression over the columns `lat` and `lng`."""
    haversine = func.power(func.sind((lat - origin.lat) * 0.5), 2) + math.cos(
        math.radians(origin.lat)
    ) * func.cosd(lat) * func.power(func.sind((lng - origin.lng) * 0.5), 2)
    return 2 * EARTH_RADIUS_KM * func.asin(func.sqrt(func.least(haversine, 1)))


def build_bounding_box_filter(
    lat: SQLColumnExpression[float],
    lng: SQLColumnExpression[float],
    centre: Located,
    radius_km: float,
) -> ColumnElement[bool]:
    """Return a filter for a GiST index on `point(lng, lat)` that keeps the whole circle."""
    lat_delta = math.degrees(radius_km / EARTH_RADIUS_KM)
    poleward_lat = min(abs(centre.lat) + lat_delta, 89.9)
    lng_delta = lat_delta / math.cos(math.radians(poleward_lat))
    box = func.box(
        func.point(centre.lng - lng_delta, centre.lat - lat_delta),
        func.point(centre.lng + lng_delta, centre.lat + lat_delta),
    )
    return func.point(lng, lat).bool_op("<@")(box)
