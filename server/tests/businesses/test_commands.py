from uuid import uuid4

import pytest

from tests.factories.accounts import join_business
from tests.factories.businesses import create_business, create_invite_code
from tests.support.commands import run_command


async def is_listed(owner, business):
    response = await owner.client.get(f"/businesses/{business.id}")
    return response.is_success


async def test_create_invite_prints_a_redeemable_code_last(owner, business):
    result = await run_command("create-invite", business.id)

    response = await join_business(owner.client, result.output.split()[-1])

    assert response.json()["businessId"] == str(business.id)


async def test_invite_code_works_in_any_case_and_spacing(owner, db, business):
    code = await create_invite_code(db, business)

    response = await join_business(owner.client, code.lower().replace("-", " "))

    assert response.json()["businessId"] == str(business.id)


async def test_claiming_activates_an_unclaimed_business(owner, other_owner, db):
    business = await create_business(db, active=False)

    await join_business(other_owner.client, await create_invite_code(db, business))

    assert await is_listed(owner, business)


async def test_claiming_does_not_undo_deactivate_business(owner, other_owner, db, business):
    await run_command("deactivate-business", business.id)

    await join_business(other_owner.client, await create_invite_code(db, business))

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
