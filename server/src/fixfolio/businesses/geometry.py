"""Positions as unit vectors from the Earth's centre, stored in PostgreSQL's `cube` type.

The chord between two such vectors grows with the great-circle distance, so a GiST
nearest-neighbour scan returns rows in exact haversine order.
"""

import math
from typing import NamedTuple

from sqlalchemy.dialects.postgresql.base import ischema_names
from sqlalchemy.types import UserDefinedType

EARTH_RADIUS_KM = 6371.0
# The SQL counterpart of compute_unit_vector.
UNIT_VECTOR_SQL = (
    "cube(ARRAY[cos(radians(lat)) * cos(radians(lng)),"
    " cos(radians(lat)) * sin(radians(lng)), sin(radians(lat))])"
)


class Position(NamedTuple):
    lat: float
    lng: float


class Cube(UserDefinedType[str]):
    cache_ok = True

    def get_col_spec(self, **_options: object) -> str:
        return "CUBE"


# Lets Alembic reflect the column when it compares the models with the database.
ischema_names["cube"] = Cube


def compute_unit_vector(position: Position) -> list[float]:
    lat, lng = math.radians(position.lat), math.radians(position.lng)
    return [math.cos(lat) * math.cos(lng), math.cos(lat) * math.sin(lng), math.sin(lat)]


def convert_km_to_chord(distance_km: float) -> float:
    return 2 * math.sin(distance_km / EARTH_RADIUS_KM / 2)


def convert_chord_to_km(chord: float) -> float:
    return 2 * EARTH_RADIUS_KM * math.asin(chord / 2)
