from fixfolio.accounts.sessions import create_session
from tests.factories.accounts import build_auth_headers, join_business
from tests.factories.businesses import create_invite_code
from tests.support.commands import run_command
from tests.support.responses import get_error
from tests.support.threads import get_thread


async def test_remove_staff_signs_the_account_out(staff):
    await run_command("remove-staff", staff.user.email)

    assert get_error(await staff.client.get("/account")) == (401, "unauthorized")


async def test_remove_staff_hides_a_business_without_contact_details(owner, staff, business):
    await run_command("remove-staff", staff.user.email)

    response = await owner.client.get(f"/businesses/{business.id}")

    assert get_error(response) == (404, "business_not_found")


async def test_remove_staff_leaves_a_business_with_a_website_unstaffed(owner, staff, business):
    await staff.client.patch(f"/businesses/{business.id}", json={"website": "example.com"})

    await run_command("remove-staff", staff.user.email)

    assert (await owner.client.get(f"/businesses/{business.id}")).json()["hasStaff"] is False


async def test_removed_staff_cannot_repeat_their_invite_code(
    owner, db, settings, business, create_client
):
    code = await create_invite_code(db, business)
    await join_business(owner.client, code)
    await run_command("remove-staff", owner.user.email)
    token = await create_session(db, settings, owner.user)
    await db.commit()

    response = await join_business(create_client(build_auth_headers(token)), code)

    assert get_error(response) == (400, "invalid_invite_code")


async def test_remove_staff_fails_for_an_owner(owner):
    result = await run_command("remove-staff", owner.user.email)

    assert "is not staff of any business" in result.stderr


async def test_removing_the_last_staff_account_closes_the_thread(owner, staff, thread_id):
    await run_command("remove-staff", staff.user.email)

    assert (await get_thread(owner, thread_id))["isClosed"] is True


async def test_removing_one_of_two_staff_accounts_keeps_the_thread_open(
    owner, second_staff, thread_id
):
    await run_command("remove-staff", second_staff.user.email)

    assert (await get_thread(owner, thread_id))["isClosed"] is False
