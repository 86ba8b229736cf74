import asyncio

import pytest
from websockets import CloseCode

from tests.factories.accounts import join_business
from tests.factories.businesses import create_business, create_invite_code
from tests.factories.inventory import build_item
from tests.factories.messaging import create_thread
from tests.support.responses import get_error


async def get_role(account):
    user = (await account.client.get("/account")).json()
    return user["role"], user["businessId"]


@pytest.fixture
async def new_account(create_account):
    return await create_account(role=None)


@pytest.fixture
async def invite_code(db, business):
    return await create_invite_code(db, business)


async def test_new_account_becomes_an_owner(new_account):
    await new_account.client.put("/account/role", json={"role": "owner"})

    assert await get_role(new_account) == ("owner", None)


async def test_invite_code_makes_a_new_account_staff(new_account, business, invite_code):
    await join_business(new_account.client, invite_code)

    assert await get_role(new_account) == ("business", str(business.id))


async def test_invite_code_makes_an_empty_owner_account_staff(owner, business, invite_code):
    await join_business(owner.client, invite_code)

    assert await get_role(owner) == ("business", str(business.id))


async def test_same_account_can_repeat_its_invite_code(new_account, invite_code):
    await join_business(new_account.client, invite_code)

    response = await join_business(new_account.client, invite_code)

    assert response.status_code == 200


async def test_business_role_requires_an_invite_code(new_account):
    response = await join_business(new_account.client, None)

    assert response.status_code == 422


async def test_wrong_invite_code_leaves_the_role_unset(new_account):
    response = await join_business(new_account.client, "AAAA-AAAA-AAAA")

    assert get_error(response) == (400, "invalid_invite_code")
    assert await get_role(new_account) == (None, None)


async def test_correct_code_is_refused_after_10_wrong_codes(new_account, invite_code):
    await asyncio.gather(*(join_business(new_account.client, "wrong") for _ in range(10)))

    response = await join_business(new_account.client, invite_code)

    assert get_error(response) == (429, "rate_limited")


async def test_concurrent_use_of_one_invite_code_succeeds_once(owner, other_owner, invite_code):
    responses = await asyncio.gather(
        join_business(owner.client, invite_code), join_business(other_owner.client, invite_code)
    )

    assert set(map(get_error, responses)) == {(200, None), (409, "invite_code_used")}


async def test_owner_with_an_item_cannot_join_a_business(owner, invite_code):
    await owner.client.put("/sync", json={"items": [build_item()]})

    response = await join_business(owner.client, invite_code)

    assert get_error(response) == (409, "account_not_empty")


@pytest.mark.usefixtures("thread_id")
async def test_owner_with_a_thread_cannot_join_a_business(owner, invite_code):
    response = await join_business(owner.client, invite_code)

    assert get_error(response) == (409, "account_not_empty")


async def test_staff_cannot_become_an_owner(staff):
    response = await staff.client.put("/account/role", json={"role": "owner"})

    assert get_error(response) == (409, "already_staff")


async def test_staff_cannot_redeem_the_invite_of_another_business(db, staff, new_account):
    invite_code = await create_invite_code(db, await create_business(db))

    response = await join_business(staff.client, invite_code)

    assert get_error(response) == (409, "already_staff")
    assert (await join_business(new_account.client, invite_code)).status_code == 200


async def test_joining_a_business_closes_the_sockets_of_the_account(
    owner, owner_socket, invite_code
):
    await join_business(owner.client, invite_code)

    assert await owner_socket.receive_close_code() == CloseCode.POLICY_VIOLATION


async def test_becoming_an_owner_keeps_the_socket_open(db, connect_socket, new_account, staff):
    socket = await connect_socket(new_account.token)
    await new_account.client.put("/account/role", json={"role": "owner"})

    thread_id = await create_thread(db, new_account.user, staff.user.business_id)

    assert (await socket.receive_event("message.new"))["message"]["threadId"] == str(thread_id)
