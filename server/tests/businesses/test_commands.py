from uuid import uuid4

import pytest

from fixfolio.accounts.sessions import create_session
from tests.factories.accounts import build_auth_headers
from tests.factories.businesses import create_business, create_invite_code
from tests.support.commands import run_command
from tests.support.responses import get_error


async def redeem_code(client, code):
    return await client.put("/account/role", json={"role": "business", "inviteCode": code})


async def is_listed(owner, business):
    response = await owner.client.get(f"/businesses/{business.id}")
    return response.is_success


async def test_create_invite_prints_a_redeemable_code_last(owner, business):
    result = await run_command("create-invite", business.id)

    response = await redeem_code(owner.client, result.output.split()[-1])

    assert response.json()["businessId"] == str(business.id)


async def test_invite_code_works_in_any_case_and_spacing(owner, db, business):
    code = await create_invite_code(db, business)

    response = await redeem_code(owner.client, code.lower().replace("-", " "))

    assert response.json()["businessId"] == str(business.id)


async def test_claiming_activates_an_unclaimed_business(owner, other_owner, db):
    business = await create_business(db, active=False)

    await redeem_code(other_owner.client, await create_invite_code(db, business))

    assert await is_listed(owner, business)


async def test_claiming_does_not_undo_deactivate_business(owner, other_owner, db, business):
    await run_command("deactivate-business", business.id)

    await redeem_code(other_owner.client, await create_invite_code(db, business))

    assert not await is_listed(owner, business)


async def test_deactivate_business_hides_the_business(owner, business):
    await run_command("deactivate-business", business.id)

    assert not await is_listed(owner, business)


async def test_activate_business_lists_the_business(owner, db):
    business = await create_business(db, active=False)

    await run_command("activate-business", business.id)

    assert await is_listed(owner, business)


@pytest.mark.usefixtures("app")
@pytest.mark.parametrize("command", ["create-invite", "activate-business", "deactivate-business"])
async def test_command_fails_for_an_unknown_business(command):
    business_id = uuid4()

    result = await run_command(command, business_id)

    assert (result.exit_code, result.stderr) == (
        1,
        f"Error: business {business_id} does not exist\n",
    )


async def test_remove_staff_signs_the_account_out(staff):
    await run_command("remove-staff", staff.user.email)

    assert get_error(await staff.client.get("/account")) == (401, "unauthorized")


async def test_remove_staff_hides_a_business_without_contact_details(owner, staff, business):
    await run_command("remove-staff", staff.user.email)

    assert not await is_listed(owner, business)


async def test_remove_staff_leaves_a_business_with_a_website_unstaffed(owner, staff, business):
    await staff.client.patch(f"/businesses/{business.id}", json={"website": "example.com"})

    await run_command("remove-staff", staff.user.email)

    assert (await owner.client.get(f"/businesses/{business.id}")).json()["hasStaff"] is False


async def test_removed_staff_cannot_repeat_their_invite_code(
    owner, db, settings, business, create_client
):
    code = await create_invite_code(db, business)
    await redeem_code(owner.client, code)
    await run_command("remove-staff", owner.user.email)
    token = await create_session(db, settings, owner.user)
    await db.commit()

    response = await redeem_code(create_client(build_auth_headers(token)), code)

    assert get_error(response) == (400, "invalid_invite_code")


async def test_remove_staff_fails_for_an_owner(owner):
    result = await run_command("remove-staff", owner.user.email)

    assert "is not staff of any business" in result.stderr
