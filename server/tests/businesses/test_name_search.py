import pytest

from tests.factories.businesses import create_business


async def search_names(account, name):
    response = await account.client.get("/businesses/by-name", params={"name": name})
    return [business["name"] for business in response.json()["businesses"]]


async def test_name_search_matches_a_substring_in_any_case(owner, db):
    await create_business(db, name="Saffron Hill Cycles")
    await create_business(db, name="Borough Spokes")

    assert await search_names(owner, " hill CYC ") == ["Saffron Hill Cycles"]


async def test_name_search_lists_the_closest_match_first(owner, db):
    await create_business(db, name="Borough Spokes and Saddles")
    await create_business(db, name="Spokes")

    assert await search_names(owner, "spokes") == ["Spokes", "Borough Spokes and Saddles"]


async def test_name_search_treats_wildcards_as_text(owner, db):
    await create_business(db, name="100% Repairs")
    await create_business(db, name="1000 Repairs")

    assert await search_names(owner, "100%") == ["100% Repairs"]


async def test_name_search_omits_inactive_businesses(owner, db):
    await create_business(db, name="Borough Spokes", active=False)

    assert await search_names(owner, "spokes") == []


@pytest.mark.parametrize("name", ["", " a ", "a\0b"])
async def test_name_search_returns_422_for_an_invalid_name(owner, name):
    response = await owner.client.get("/businesses/by-name", params={"name": name})

    assert response.status_code == 422
