from websockets import CloseCode

from tests.factories.accounts import sign_in
from tests.support.commands import run_command
from tests.support.responses import get_error


async def test_suspended_account_is_refused(owner):
    await run_command("suspend-user", owner.id)

    response = await owner.client.get("/account")

    assert get_error(response) == (401, "account_suspended")


async def test_suspended_account_cannot_sign_in(client, mailbox, owner):
    await run_command("suspend-user", owner.user.email.upper())

    response = await sign_in(client, mailbox, owner.user.email)

    assert get_error(response) == (401, "account_suspended")


async def test_unsuspend_restores_access(owner):
    await run_command("suspend-user", owner.id)
    await run_command("unsuspend-user", owner.id)

    response = await owner.client.get("/account")

    assert response.status_code == 200


async def test_suspend_reports_an_unknown_account(app):
    result = await run_command("suspend-user", "nobody@example.com")

    assert result.exit_code == 1
    assert "no account has the e-mail address or id 'nobody@example.com'" in result.stderr


async def test_suspension_closes_the_sockets_of_the_account(owner, owner_socket):
    await run_command("suspend-user", owner.id)

    assert await owner_socket.receive_close_code() == CloseCode.POLICY_VIOLATION
