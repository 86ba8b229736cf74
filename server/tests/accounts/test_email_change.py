from tests.factories.accounts import sign_in, verify_code
from tests.support.responses import get_error

NEW_EMAIL = "new@example.com"


async def request_change(account, email):
    return await account.client.post("/account/email/request", json={"email": email})


async def verify_change(account, email, code):
    return await account.client.post("/account/email/verify", json={"email": email, "code": code})


async def test_code_is_sent_to_the_new_address(owner, mailbox):
    await request_change(owner, NEW_EMAIL)

    assert [message["To"] for message in mailbox.messages] == [NEW_EMAIL]


async def test_email_is_unchanged_until_the_code_is_verified(owner):
    await request_change(owner, NEW_EMAIL)

    response = await owner.client.get("/account")

    assert response.json()["email"] == owner.user.email


async def test_verified_address_signs_in_to_the_same_account(client, owner, mailbox):
    await request_change(owner, NEW_EMAIL)
    await verify_change(owner, NEW_EMAIL, mailbox.get_last_code())

    response = await sign_in(client, mailbox, NEW_EMAIL)

    assert response.json()["user"]["id"] == str(owner.id)


async def test_wrong_code_returns_400(owner):
    await request_change(owner, NEW_EMAIL)

    response = await verify_change(owner, NEW_EMAIL, "wrong")

    assert get_error(response) == (400, "invalid_code")


async def test_change_code_cannot_sign_in(client, owner, mailbox):
    await request_change(owner, NEW_EMAIL)

    response = await verify_code(client, NEW_EMAIL, mailbox.get_last_code())

    assert get_error(response) == (401, "invalid_code")


async def test_request_does_not_reveal_that_an_address_has_an_account(owner, other_owner):
    response = await request_change(owner, other_owner.user.email)

    assert response.status_code == 204


async def test_verified_address_of_another_account_is_refused(owner, other_owner, mailbox):
    await request_change(owner, other_owner.user.email)

    response = await verify_change(owner, other_owner.user.email, mailbox.get_last_code())

    assert get_error(response) == (409, "email_in_use")
