import pytest

from tests.factories.businesses import create_business, create_postcode
from tests.support.responses import get_error


@pytest.fixture(autouse=True)
async def postcodes(db):
    await create_postcode(db, "EC1A 1BB", lat=51.0)
    await create_postcode(db, "EC1A 1BD", lat=51.2)
    await create_postcode(db, "EC1A 2AA", lat=51.7)
    await create_postcode(db, "EC1N 8QP", lat=51.7)
    await create_postcode(db, "LS1 4AP", lat=53.1)
    await create_postcode(db, "LS14 1AA", lat=53.9)


async def search_near(account, postcode):
    params = {"category": "computer", "postcode": postcode}
    return await account.client.get("/businesses", params=params)


@pytest.mark.parametrize("text", ["ec1a 1bb", " EC1A1BB ", "EC1 A1BB", "EC1A\N{NO-BREAK SPACE}1BB"])
async def test_postcode_resolves_in_any_case_and_spacing(owner, text):
    page = (await search_near(owner, text)).json()

    assert (page["postcode"], page["origin"]["lat"]) == ("EC1A 1BB", 51.0)


@pytest.mark.parametrize(
    ("text", "expected_lat"),
    [
        pytest.param("EC1A 1ZZ", 51.1, id="unknown unit"),
        pytest.param("EC1A 9ZZ", 51.3, id="unknown sector"),
        pytest.param("EC1A", 51.3, id="outward code"),
        pytest.param("EC1", 51.4, id="district with lettered parts"),
        pytest.param("LS1", 53.1, id="outward code that is a prefix of another"),
        pytest.param("LS1 4", 53.1, id="sector that resembles an outward code"),
    ],
)
async def test_inexact_postcode_resolves_to_the_centre_of_its_area(owner, text, expected_lat):
    response = await search_near(owner, text)

    assert response.json()["origin"]["lat"] == pytest.approx(expected_lat)


@pytest.mark.parametrize("text", ["ZZ9 9ZZ", "LS2 1AA", "Leeds", "EC%", ""])
async def test_search_returns_404_for_an_unknown_postcode(owner, text):
    response = await search_near(owner, text)

    assert get_error(response) == (404, "postcode_not_found")


async def test_search_lists_the_businesses_near_a_postcode(owner, db):
    await create_business(db, name="Leeds Laptops", lat=53.1)
    await create_business(db, name="London Laptops", lat=51.0)

    response = await search_near(owner, "ls14ap")

    assert [business["name"] for business in response.json()["businesses"]] == ["Leeds Laptops"]
