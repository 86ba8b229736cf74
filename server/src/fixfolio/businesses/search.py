from functools import cache
from typing import Any
from uuid import UUID

from pydantic import BaseModel, FiniteFloat
from sqlalchemy import Double, Select, Uuid, any_, bindparam, func, literal, select, tuple_
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.businesses import geometry
from fixfolio.businesses.categories import RepairCategory
from fixfolio.businesses.geometry import Position
from fixfolio.businesses.models import Business
from fixfolio.businesses.postcodes import resolve_postcode
from fixfolio.businesses.schemas import (
    BusinessList,
    BusinessPage,
    BusinessResponse,
    BusinessSearch,
    Coordinates,
    NearbyBusiness,
)
from fixfolio.core.pagination import decode_cursor, encode_cursor

PAGE_SIZE = 25
MAX_NAME_MATCH_COUNT = 20

_RESPONSE_COLUMNS = [getattr(Business, name).label(name) for name in BusinessResponse.model_fields]


class SearchCursor(BaseModel):
    chord: FiniteFloat
    id: UUID


_FIRST_PAGE_CURSOR = SearchCursor(chord=-1, id=UUID(int=0))


async def search_nearby_businesses(db: AsyncSession, search: BusinessSearch) -> BusinessPage:
    postcode, origin = await _resolve_origin(db, search)
    cursor = decode_cursor(search.cursor, SearchCursor) if search.cursor else _FIRST_PAGE_CURSOR
    statement = _build_page_statement(
        search.category,
        include_chains=search.include_chains,
        accepts_messages=search.accepts_messages,
    )
    result = await db.execute(
        statement,
        {
            "origin_vector": geometry.compute_unit_vector(origin),
            "max_chord": geometry.convert_km_to_chord(search.radius),
            "cursor_chord": cursor.chord,
            "cursor_id": cursor.id,
        },
    )
    rows = result.mappings().all()
    page_rows = rows[:PAGE_SIZE]
    return BusinessPage(
        origin=Coordinates(lat=origin.lat, lng=origin.lng),
        postcode=postcode,
        businesses=[
            NearbyBusiness(**row, distance_km=geometry.convert_chord_to_km(row["chord"]))
            for row in page_rows
        ],
        next_cursor=encode_cursor(SearchCursor(**page_rows[-1])) if len(rows) > PAGE_SIZE else None,
    )


async def search_businesses_by_name(db: AsyncSession, name: str) -> BusinessList:
    businesses = await db.scalars(
        select(Business)
        .where(Business.active, Business.name.icontains(name, autoescape=True))
        .order_by(func.similarity(Business.name, name).desc(), Business.name, Business.id)
        .limit(MAX_NAME_MATCH_COUNT)
    )
    return BusinessList.model_validate({"businesses": businesses.all()})


async def _resolve_origin(db: AsyncSession, search: BusinessSearch) -> tuple[str | None, Position]:
    if search.lat is not None and search.lng is not None:
        return None, Position(search.lat, search.lng)
    return await resolve_postcode(db, search.postcode or "")


@cache
def _build_page_statement(
    category: RepairCategory, *, include_chains: bool, accepts_messages: bool
) -> Select[*tuple[Any, ...]]:
    """The statement is cached, because building it takes longer than running it."""
    origin_vector = func.cube(bindparam("origin_vector", type_=ARRAY(Double)))
    max_chord = bindparam("max_chord", type_=Double)
    chord = Business.unit_vector.op("<->", return_type=Double)(origin_vector)
    cursor = tuple_(bindparam("cursor_chord", type_=Double), bindparam("cursor_id", type_=Uuid))
    conditions = [
        Business.active,
        # The planner matches a partial index only against a literal.
        literal(category.value, literal_execute=True) == any_(Business.categories),
        Business.unit_vector.bool_op("<@")(func.cube_enlarge(origin_vector, max_chord, 3)),
        chord <= max_chord,
        tuple_(chord, Business.id) > cursor,
    ]
    if not include_chains:
        conditions.append(Business.is_independent)
    if accepts_messages:
        conditions.append(Business.accepts_messages)

    # The planner expects few rows in the box, and for a known limit would read and sort them all.
    # For a subquery it chooses the plan with the fastest first rows: the nearest-neighbour scan.
    row_limit = select(literal(PAGE_SIZE + 1)).scalar_subquery()
    # That scan orders by chord alone, so the outer query breaks ties.
    nearest = (
        select(*_RESPONSE_COLUMNS, chord.label("chord"))
        .where(*conditions)
        .order_by(chord)
        .fetch(row_limit, with_ties=True)
        .subquery()
    )
    return select(nearest).order_by(nearest.c.chord, nearest.c.id).limit(PAGE_SIZE + 1)
