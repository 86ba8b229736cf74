from uuid import uuid4

import pytest

from fixfolio.accounts.models import Role
from tests.factories.businesses import create_business
from tests.factories.messaging import build_thread_request, create_message, create_thread
from tests.support.responses import get_error
from tests.support.threads import get_thread


@pytest.fixture(params=list(Role))
async def third_account(request, db, create_account):
    """Another owner, or the staff of another business."""
    business_ids = {Role.OWNER: None, Role.BUSINESS: (await create_business(db)).id}
    return await create_account(role=request.param, business_id=business_ids[request.param])


@pytest.mark.parametrize(
    ("method", "subpath", "body"),
    [
        ("GET", "", None),
        ("GET", "/messages", None),
        ("PUT", "/block", None),
        ("DELETE", "/block", None),
        ("POST", "/reports", {"reason": "spam"}),
    ],
)
async def test_thread_route_returns_404_to_third_account(
    third_account, thread_id, method, subpath, body
):
    path = f"/threads/{thread_id}{subpath}"

    response = await third_account.client.request(method, path, json=body)

    assert get_error(response) == (404, "thread_not_found")


@pytest.mark.parametrize("method", ["PUT", "PATCH"])
async def test_other_owner_cannot_write_thread(other_owner, business, thread_id, method):
    request = build_thread_request(business.id, shareEmail=True)

    response = await other_owner.client.request(method, f"/threads/{thread_id}", json=request)

    assert get_error(response) == (404, "thread_not_found")


async def test_staff_cannot_create_thread(staff, business):
    response = await staff.client.put(f"/threads/{uuid4()}", json=build_thread_request(business.id))

    assert get_error(response) == (403, "wrong_role")


async def test_staff_cannot_change_sharing(staff, thread_id):
    response = await staff.client.patch(f"/threads/{thread_id}", json={"shareEmail": True})

    assert get_error(response) == (403, "wrong_role")


@pytest.mark.usefixtures("thread_id")
async def test_third_account_lists_no_threads(third_account):
    response = await third_account.client.get("/threads")

    assert response.json() == {"threads": [], "nextCursor": None}


async def test_third_account_cannot_send_message(connect_socket, third_account, thread_id):
    socket = await connect_socket(third_account.token)

    reply = await socket.send_message(thread_id)

    assert reply["code"] == "thread_not_found"


async def test_third_account_cannot_mark_thread_read(
    connect_socket, third_account, staff, thread_id
):
    expected_thread = await get_thread(staff, thread_id)
    socket = await connect_socket(third_account.token)

    await socket.mark_read(thread_id, 1)

    assert await get_thread(staff, thread_id) == expected_thread


async def test_owner_receives_no_event_from_another_owners_thread(
    db, connect_socket, other_owner, business, staff, thread_id
):
    own_thread_id = await create_thread(db, other_owner.user, business.id)
    socket = await connect_socket(other_owner.token)

    await create_message(db, staff.user, thread_id)
    await socket.mark_read(own_thread_id, 1)
    await socket.receive_event("thread.read")

    assert str(thread_id) not in str(socket.pending_events)
