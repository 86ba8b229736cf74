from tests.factories.accounts import build_auth_headers, sign_in
from tests.factories.inventory import build_item
from tests.support.commands import run_command
from tests.support.responses import get_error
from tests.support.threads import get_thread


async def test_deletion_returns_202(owner):
    response = await owner.client.delete("/account")

    assert (response.status_code, response.content) == (202, b"")


async def test_other_devices_receive_account_deleted(client, mailbox, owner):
    other_token = (await sign_in(client, mailbox, owner.user.email)).json()["token"]
    await owner.client.delete("/account")

    response = await client.get("/account", headers=build_auth_headers(other_token))

    assert get_error(response) == (401, "account_deleted")


async def test_signing_in_again_creates_an_empty_account(client, mailbox, owner):
    await owner.client.put("/sync", json={"items": [build_item()]})
    await owner.client.delete("/account")

    token = (await sign_in(client, mailbox, owner.user.email)).json()["token"]
    client.headers = build_auth_headers(token)
    await client.put("/account/role", json={"role": "owner"})

    assert (await client.get("/sync")).json()["items"] == []


async def test_deletion_hides_shared_contact_details(owner, staff, thread_id):
    await owner.client.patch("/account", json={"displayName": "Ada", "phone": "07400 123456"})
    await owner.client.patch(f"/threads/{thread_id}", json={"sharePhone": True, "shareEmail": True})

    await owner.client.delete("/account")

    thread = await get_thread(staff, thread_id)
    assert (thread["ownerName"], thread["sharedPhone"], thread["sharedEmail"]) == (None, None, None)


async def test_deleting_an_owner_closes_the_thread(owner, staff, thread_id):
    await owner.client.delete("/account")

    assert (await get_thread(staff, thread_id))["isClosed"] is True


async def test_deleting_the_last_staff_account_closes_the_thread(owner, staff, thread_id):
    await staff.client.delete("/account")

    assert (await get_thread(owner, thread_id))["isClosed"] is True


async def test_deleting_the_last_staff_account_withdraws_shared_contact_details(
    owner, staff, thread_id
):
    await owner.client.patch(f"/threads/{thread_id}", json={"shareEmail": True})

    await staff.client.delete("/account")

    assert (await get_thread(owner, thread_id))["sharedEmail"] is None


async def test_deleting_one_of_two_staff_accounts_keeps_the_thread_open(
    owner, second_staff, thread_id
):
    await second_staff.client.delete("/account")

    assert (await get_thread(owner, thread_id))["isClosed"] is False


async def test_deleting_the_last_staff_account_hides_a_business_without_contact_details(
    owner, staff, business
):
    await staff.client.delete("/account")

    response = await owner.client.get(f"/businesses/{business.id}")

    assert response.status_code == 404


async def test_delete_user_command_deletes_the_account_when_confirmed(owner):
    await run_command("delete-user", owner.user.email, stdin="y\n")

    response = await owner.client.get("/account")

    assert get_error(response) == (401, "account_deleted")


async def test_delete_user_command_keeps_the_account_when_declined(owner):
    await run_command("delete-user", owner.user.email, stdin="n\n")

    response = await owner.client.get("/account")

    assert response.status_code == 200
