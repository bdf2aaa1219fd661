"""Great-circle distance, and the bounding box that lets an index narrow a radius search."""

import math
from typing import Any, NamedTuple, Protocol

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, func, literal_column

EARTH_RADIUS_KM = 6371.0088
DEGREES_PER_KM = math.degrees(1 / EARTH_RADIUS_KM)


class Located(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


class Position(NamedTuple):
    lat: float
    lng: float


class SqlPosition(NamedTuple):
    lat: SQLColumnExpression[float]
    lng: SQLColumnExpression[float]


def compute_distance_km(origin: Located, destination: Located) -> float:
    haversine = (
        math.sin(math.radians(destination.lat - origin.lat) / 2) ** 2
        + math.cos(math.radians(origin.lat))
        * math.cos(math.radians(destination.lat))
        * math.sin(math.radians(destination.lng - origin.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(min(haversine, 1)))


def build_constant(value: float) -> ColumnElement[float]:
    """Write `value` into the SQL text, so that no execution has to bind it."""
    return literal_column(f"{value}::float8", Double)


def build_distance_km(origin: SqlPosition, destination: SqlPosition) -> ColumnElement[float]:
    """Return `compute_distance_km` as a SQL expression."""
    half, one, two = map(build_constant, [0.5, 1, 2])
    lat_term = func.power(func.sind((destination.lat - origin.lat) * half), two)
    lng_term = func.power(func.sind((destination.lng - origin.lng) * half), two)
    haversine = lat_term + func.cosd(origin.lat) * func.cosd(destination.lat) * lng_term
    return build_constant(2 * EARTH_RADIUS_KM) * func.asin(func.sqrt(func.least(haversine, one)))


def build_point(position: SqlPosition) -> ColumnElement[Any]:
    return func.point(position.lng, position.lat)


def build_bounding_box_filter(
    position: SqlPosition, centre: SqlPosition, radius_km: SQLColumnExpression[Any]
) -> ColumnElement[bool]:
    """Return a filter for a GiST index on `point(lng, lat)` that keeps the whole circle."""
    lat_delta = radius_km * DEGREES_PER_KM
    poleward_lat = func.least(func.abs(centre.lat) + lat_delta, 89.9)
    lng_delta = lat_delta / func.cosd(poleward_lat, type_=Double)
    box = func.box(
        func.point(centre.lng - lng_delta, centre.lat - lat_delta),
        func.point(centre.lng + lng_delta, centre.lat + lat_delta),
    )
    return build_point(position).bool_op("<@")(box)
