import math
import random
from datetime import UTC, datetime

import pytest

from fixfolio.businesses.search import PAGE_SIZE
from tests.factories.businesses import build_business, create_business

ORIGIN = {"lat": 51.52, "lng": -0.1}
KM_PER_LATITUDE_DEGREE = 111.195


async def search_page(account, **params):
    response = await account.client.get(
        "/businesses", params={"category": "computer", **ORIGIN, **params}
    )
    return response.raise_for_status().json()


async def search_all_pages(account, **params):
    page = await search_page(account, **params)
    businesses = page["businesses"]
    while page["nextCursor"]:
        page = await search_page(account, **params, cursor=page["nextCursor"])
        businesses += page["businesses"]
    return businesses


async def search_names(account, **params):
    return [business["name"] for business in await search_all_pages(account, **params)]


async def create_business_at(db, distance_km, **overrides):
    lat = ORIGIN["lat"] + distance_km / KM_PER_LATITUDE_DEGREE
    return await create_business(db, lat=lat, lng=ORIGIN["lng"], **overrides)


async def create_random_businesses(db, count, spread_degrees):
    generator = random.Random(1)
    businesses = [
        build_business(
            lat=ORIGIN["lat"] + generator.uniform(-spread_degrees, spread_degrees),
            lng=ORIGIN["lng"] + generator.uniform(-spread_degrees, spread_degrees),
        )
        for _ in range(count)
    ]
    db.add_all(businesses)
    await db.commit()
    return businesses


def compute_haversine_km(business):
    origin_lat, lat = math.radians(ORIGIN["lat"]), math.radians(business.lat)
    lng_difference = math.radians(business.lng - ORIGIN["lng"])
    haversine = (
        math.sin((lat - origin_lat) / 2) ** 2
        + math.cos(origin_lat) * math.cos(lat) * math.sin(lng_difference / 2) ** 2
    )
    return 2 * 6371 * math.asin(math.sqrt(haversine))


def list_ids_by_haversine(businesses, radius_km):
    nearby = [business for business in businesses if compute_haversine_km(business) <= radius_km]
    return [str(business.id) for business in sorted(nearby, key=compute_haversine_km)]


@pytest.mark.parametrize("radius_km", [10, 25, 50])
async def test_search_equals_a_haversine_scan(owner, db, radius_km):
    businesses = await create_random_businesses(db, count=200, spread_degrees=0.7)

    results = await search_all_pages(owner, radius=radius_km)

    assert [result["id"] for result in results] == list_ids_by_haversine(businesses, radius_km)


async def test_search_reports_the_haversine_distance(owner, db):
    business = await create_business(db, lat=51.4, lng=0.1)

    [result] = await search_all_pages(owner)

    assert result["distanceKm"] == pytest.approx(compute_haversine_km(business))


async def test_paging_returns_each_equidistant_business_once(owner, db):
    businesses = await create_random_businesses(db, count=2 * PAGE_SIZE + 1, spread_degrees=0)

    results = await search_all_pages(owner)

    assert [result["id"] for result in results] == sorted(str(entry.id) for entry in businesses)


async def test_full_last_page_has_no_next_cursor(owner, db):
    await create_random_businesses(db, count=PAGE_SIZE, spread_degrees=0.01)

    page = await search_page(owner)

    assert (len(page["businesses"]), page["nextCursor"]) == (PAGE_SIZE, None)


async def test_radius_defaults_to_25_km(owner, db):
    await create_business_at(db, 24.9, name="Inside")
    await create_business_at(db, 25.1, name="Outside")

    assert await search_names(owner) == ["Inside"]


async def test_search_matches_any_category_of_a_business(owner, db):
    await create_business(db, name="Gadgets", categories=["phone", "computer"])
    await create_business(db, name="Cycles", categories=["bike"])

    assert await search_names(owner, category="computer") == ["Gadgets"]


async def test_search_omits_inactive_businesses(owner, db):
    await create_business(db, active=False)

    assert await search_names(owner) == []


@pytest.mark.parametrize(
    ("params", "expected"), [({}, ["Local"]), ({"includeChains": True}, ["Chain", "Local"])]
)
async def test_search_lists_chains_only_on_request(owner, db, params, expected):
    await create_business_at(db, 1, name="Chain", is_independent=False)
    await create_business_at(db, 2, name="Local")

    assert await search_names(owner, **params) == expected


@pytest.mark.usefixtures("staff")
async def test_accepts_messages_filter_omits_unstaffed_businesses(owner, db, business):
    await create_business(db, name="Unstaffed", categories=["bike"])

    assert await search_names(owner, category="bike", acceptsMessages=True) == [business.name]


async def test_accepts_messages_filter_omits_paused_businesses(owner, staff, business):
    await staff.client.patch(f"/businesses/{business.id}", json={"isPaused": True})

    assert await search_names(owner, category="bike", acceptsMessages=True) == []


async def test_accepts_messages_filter_omits_businesses_with_only_suspended_staff(owner, db, staff):
    staff.user.suspended_at = datetime.now(UTC)
    await db.commit()

    assert await search_names(owner, category="bike", acceptsMessages=True) == []


@pytest.mark.parametrize(
    "query",
    [
        "category=toaster&lat=51&lng=0",
        "category=other&lat=51&lng=0",
        "lat=51&lng=0",
        "category=bike&lat=51&lng=0&radius=0",
        "category=bike&lat=51&lng=0&radius=50.1",
        "category=bike&lat=91&lng=0",
        "category=bike&lat=NaN&lng=0",
        "category=bike&lat=51&lng=181",
        "category=bike&lat=51",
        "category=bike",
        "category=bike&lat=51&lng=0&postcode=EC1A1BB",
        "category=bike&lat=51&lng=0&cursor=invalid",
    ],
)
async def test_search_returns_422_for_an_invalid_query(owner, query):
    response = await owner.client.get(f"/businesses?{query}")

    assert response.status_code == 422


async def test_radius_error_names_the_range_and_the_value(owner):
    response = await owner.client.get("/businesses?category=bike&lat=51&lng=0&radius=80")

    assert "radius must be between 1 and 50, got 80" in response.text
