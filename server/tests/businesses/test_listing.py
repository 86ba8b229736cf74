from uuid import uuid4

import pytest

from tests.factories.businesses import create_business, create_postcode
from tests.support.responses import get_error


@pytest.fixture
def url(business):
    return f"/businesses/{business.id}"


async def test_unstaffed_business_does_not_accept_messages(owner, url):
    body = (await owner.client.get(url)).json()

    assert (body["hasStaff"], body["acceptsMessages"]) == (False, False)


@pytest.mark.usefixtures("staff")
async def test_staffed_business_accepts_messages(owner, url):
    body = (await owner.client.get(url)).json()

    assert (body["hasStaff"], body["acceptsMessages"]) == (True, True)


async def test_get_business_returns_404_for_an_unknown_id(owner):
    response = await owner.client.get(f"/businesses/{uuid4()}")

    assert get_error(response) == (404, "business_not_found")


async def test_inactive_business_is_hidden_from_owners(owner, db):
    business = await create_business(db, active=False)

    response = await owner.client.get(f"/businesses/{business.id}")

    assert get_error(response) == (404, "business_not_found")


async def test_inactive_business_is_visible_to_its_staff(staff, db, business, url):
    business.active = False
    await db.commit()

    response = await staff.client.get(url)

    assert response.json()["active"] is False


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("name", " Byte Menders ", "Byte Menders"),
        ("description", "Board repairs.", "Board repairs."),
        ("categories", ["phone", "bike", "phone"], ["phone", "bike"]),
        ("hoursText", "Mon 9:00–17:00\nSat closed", "Mon 9:00–17:00\nSat closed"),
        ("address", "1 High Street", "1 High Street"),
        ("phone", "020 7946 0123", "+442079460123"),
        ("website", "www.example.com/shop", "https://www.example.com/shop"),
        ("website", "HTTP://example.com", "http://example.com"),
    ],
)
async def test_owners_see_the_value_that_staff_saved(owner, staff, url, field, value, expected):
    await staff.client.patch(url, json={field: value})

    response = await owner.client.get(url)

    assert response.json()[field] == expected


async def test_update_keeps_omitted_fields(staff, url):
    before = (await staff.client.patch(url, json={"website": "example.com"})).json()

    response = await staff.client.patch(url, json={"description": "Board repairs."})

    assert response.json() == {**before, "description": "Board repairs."}


async def test_blank_text_clears_the_website(staff, url):
    await staff.client.patch(url, json={"website": "example.com"})

    response = await staff.client.patch(url, json={"website": ""})

    assert response.json()["website"] is None


async def test_paused_business_does_not_accept_messages(staff, url):
    response = await staff.client.patch(url, json={"isPaused": True})

    assert response.json()["acceptsMessages"] is False


async def test_new_postcode_moves_the_business(staff, db, url):
    await create_postcode(db, "LS1 4AP", lat=53.8, lng=-1.55)

    body = (await staff.client.patch(url, json={"postcode": "ls14ap"})).json()

    assert (body["postcode"], body["lat"], body["lng"]) == ("LS1 4AP", 53.8, -1.55)


async def test_retyped_postcode_keeps_the_exact_position(staff, db, business, url):
    await create_postcode(db, business.postcode, lat=business.lat + 0.001)

    response = await staff.client.patch(url, json={"postcode": business.postcode.lower()})

    assert response.json()["lat"] == business.lat


async def test_update_returns_404_for_an_unknown_postcode(staff, url):
    response = await staff.client.patch(url, json={"postcode": "ZZ9 9ZZ"})

    assert get_error(response) == (404, "postcode_not_found")


async def test_staff_cannot_set_the_operators_fields(staff, url):
    body = (await staff.client.patch(url, json={"active": False, "isIndependent": False})).json()

    assert (body["active"], body["isIndependent"]) == (True, True)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("name", None),
        ("name", "a\0b"),
        pytest.param("name", "x" * 201, id="long name"),
        pytest.param("description", "x" * 2001, id="long description"),
        ("categories", []),
        ("categories", ["other"]),
        ("phone", "12345"),
        ("website", "javascript:alert(1)"),
        ("website", "ftp://example.com"),
        ("website", "shop@example.com"),
    ],
)
async def test_update_returns_422_that_names_the_invalid_field(staff, url, field, value):
    response = await staff.client.patch(url, json={field: value})

    assert (response.status_code, response.json()["detail"][0]["loc"][1]) == (422, field)


async def test_owner_cannot_update_a_business(owner, url):
    response = await owner.client.patch(url, json={"name": "Mine"})

    assert get_error(response) == (403, "wrong_role")


async def test_staff_cannot_update_another_business(staff, db):
    other_business = await create_business(db)

    response = await staff.client.patch(f"/businesses/{other_business.id}", json={"name": "Mine"})

    assert get_error(response) == (404, "business_not_found")
