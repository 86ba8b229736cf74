import asyncio
from uuid import uuid4

import pytest

from tests.factories.businesses import create_business
from tests.factories.messaging import build_item_snapshot, build_thread_request
from tests.support.responses import get_error

THREAD_PATH = f"/threads/{uuid4()}"

pytestmark = pytest.mark.usefixtures("staff")


async def create_threads(owner, business, thread_count):
    for _ in range(thread_count):
        await owner.client.put(f"/threads/{uuid4()}", json=build_thread_request(business.id))


async def test_create_thread_returns_snapshot_and_business_name(owner, business):
    request = build_thread_request(business.id, includeSerial=True)

    thread = (await owner.client.put(THREAD_PATH, json=request)).json()

    assert thread["itemSnapshot"] == build_item_snapshot()
    assert thread["businessName"] == "Saffron Hill Cycles"


async def test_repeated_request_returns_first_thread(owner, business):
    first = await owner.client.put(THREAD_PATH, json=build_thread_request(business.id))

    second = await owner.client.put(
        THREAD_PATH, json=build_thread_request(business.id, shareEmail=True)
    )

    assert second.json() == first.json()


async def test_concurrent_identical_requests_create_one_thread(owner, business):
    request = build_thread_request(business.id)

    first, second = await asyncio.gather(
        owner.client.put(THREAD_PATH, json=request), owner.client.put(THREAD_PATH, json=request)
    )

    assert first.json() == second.json()
    assert (await owner.client.get("/threads")).json()["threads"] == [first.json()]


async def test_repeated_request_succeeds_after_business_pauses(db, owner, business):
    request = build_thread_request(business.id)
    await owner.client.put(THREAD_PATH, json=request)
    business.is_paused = True
    await db.commit()

    response = await owner.client.put(THREAD_PATH, json=request)

    assert response.status_code == 200


async def test_business_does_not_see_thread_before_first_message(owner, staff, business):
    await owner.client.put(THREAD_PATH, json=build_thread_request(business.id))

    assert (await staff.client.get("/threads")).json()["threads"] == []
    assert get_error(await staff.client.get(THREAD_PATH)) == (404, "thread_not_found")


async def test_create_thread_returns_404_for_unknown_business(owner):
    response = await owner.client.put(THREAD_PATH, json=build_thread_request(uuid4()))

    assert get_error(response) == (404, "business_not_found")


async def test_create_thread_refuses_business_without_staff(db, owner):
    unstaffed_business = await create_business(db)

    response = await owner.client.put(THREAD_PATH, json=build_thread_request(unstaffed_business.id))

    assert get_error(response) == (409, "business_not_accepting_messages")


@pytest.mark.parametrize(("attribute", "value"), [("is_paused", True), ("active", False)])
async def test_create_thread_refuses_unavailable_business(db, owner, business, attribute, value):
    setattr(business, attribute, value)
    await db.commit()

    response = await owner.client.put(THREAD_PATH, json=build_thread_request(business.id))

    assert get_error(response) == (409, "business_not_accepting_messages")


@pytest.mark.parametrize(
    "overrides",
    [{"name": ""}, {"name": "x" * 81}, {"issue": "x" * 2001}, {"brand": "\x00"}],
    ids=["empty name", "long name", "long issue", "NUL"],
)
async def test_create_thread_refuses_invalid_snapshot(owner, business, overrides):
    request = build_thread_request(business.id, itemSnapshot=build_item_snapshot(**overrides))

    response = await owner.client.put(THREAD_PATH, json=request)

    assert response.status_code == 422


@pytest.mark.parametrize(("earlier_count", "expected_status"), [(29, 200), (30, 429)])
async def test_owner_can_create_30_threads_a_day(owner, business, earlier_count, expected_status):
    await create_threads(owner, business, earlier_count)

    response = await owner.client.put(THREAD_PATH, json=build_thread_request(business.id))

    assert response.status_code == expected_status
