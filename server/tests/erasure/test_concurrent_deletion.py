"""Each test leaves a deletion uncommitted in `db` while a request overlaps it."""

from uuid import uuid4

from fixfolio.erasure.service import request_deletion
from tests.factories.accounts import sign_in
from tests.factories.messaging import build_thread_request
from tests.support.locks import run_before_commit
from tests.support.responses import get_error
from tests.support.threads import get_thread


async def run_during_deletion(db, account, request):
    await request_deletion(db, account.id)
    return await run_before_commit(db, request)


async def test_profile_update_is_refused(db, owner):
    request = owner.client.patch("/account", json={"displayName": "Ada"})

    response = await run_during_deletion(db, owner, request)

    assert get_error(response) == (401, "account_deleted")


async def test_email_change_is_refused(db, mailbox, owner):
    await owner.client.post("/account/email/request", json={"email": "new@example.com"})
    verification = {"email": "new@example.com", "code": mailbox.get_last_code()}
    request = owner.client.post("/account/email/verify", json=verification)

    response = await run_during_deletion(db, owner, request)

    assert get_error(response) == (401, "account_deleted")


async def test_sharing_a_contact_is_refused(db, owner, thread_id):
    request = owner.client.patch(f"/threads/{thread_id}", json={"shareEmail": True})

    response = await run_during_deletion(db, owner, request)

    assert get_error(response) == (401, "account_deleted")


async def test_new_thread_of_the_deleted_owner_is_refused(db, owner, staff):
    body = build_thread_request(staff.user.business_id)
    request = owner.client.put(f"/threads/{uuid4()}", json=body)

    response = await run_during_deletion(db, owner, request)

    assert get_error(response) == (401, "account_deleted")


async def test_new_thread_to_the_last_staff_account_is_refused(db, owner, staff):
    body = build_thread_request(staff.user.business_id)
    request = owner.client.put(f"/threads/{uuid4()}", json=body)

    response = await run_during_deletion(db, staff, request)

    assert get_error(response) == (409, "business_not_accepting_messages")


async def test_message_to_the_deleted_owner_is_refused(db, owner, staff_socket, thread_id):
    reply = await run_during_deletion(db, owner, staff_socket.send_message(thread_id))

    assert reply["code"] == "thread_closed"


async def test_sign_in_creates_a_new_account(db, client, mailbox, owner):
    response = await run_during_deletion(db, owner, sign_in(client, mailbox, owner.user.email))

    assert response.json()["user"]["id"] != str(owner.id)


async def test_deleting_both_staff_accounts_closes_the_thread(
    db, owner, staff, second_staff, thread_id
):
    await run_during_deletion(db, staff, second_staff.client.delete("/account"))

    assert (await get_thread(owner, thread_id))["isClosed"] is True
