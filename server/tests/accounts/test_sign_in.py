import asyncio

import pytest

from fixfolio.accounts.models import VerificationCode
from tests.factories.accounts import build_auth_headers, request_code, sign_in, verify_code
from tests.support.databases import dump_tables
from tests.support.mail import get_html_body, get_text_body
from tests.support.responses import count_statuses, get_error
from tests.support.timestamps import backdate_column

EMAIL = "ada@example.com"


async def test_first_sign_in_creates_an_account_without_role_or_name(client, mailbox):
    response = await sign_in(client, mailbox, EMAIL)

    user = response.json()["user"]
    assert (user["email"], user["role"], user["displayName"]) == (EMAIL, None, "")


async def test_sign_in_returns_a_token_for_the_existing_account(client, mailbox, owner):
    token = (await sign_in(client, mailbox, owner.user.email)).json()["token"]

    response = await client.get("/account", headers=build_auth_headers(token))

    assert response.json()["id"] == str(owner.id)


async def test_email_case_and_surrounding_whitespace_are_ignored(client, mailbox):
    code = await request_code(client, mailbox, " Ada@Example.COM ")

    response = await verify_code(client, "ADA@example.com", code)

    assert response.json()["user"]["email"] == EMAIL


async def test_whitespace_in_a_code_is_ignored(client, mailbox):
    code = await request_code(client, mailbox, EMAIL)

    response = await verify_code(client, EMAIL, f" {code[:3]} {code[3:]}\n")

    assert response.status_code == 200


@pytest.mark.parametrize("get_body", [get_text_body, get_html_body])
async def test_mail_body_repeats_the_code_in_the_subject(client, mailbox, get_body):
    code = await request_code(client, mailbox, EMAIL)

    assert code in get_body(mailbox.messages[0])


async def test_code_is_not_stored_in_clear_text(client, mailbox, db):
    code = await request_code(client, mailbox, EMAIL)

    assert f"'{code}'" not in await dump_tables(db)


@pytest.mark.parametrize(
    "email",
    [
        "ada",
        "ada@example",
        "ada@example.com, eve@example.com",
        "ada@example.com\r\nBcc: eve@example.com",
        "=?utf-8?q?eve?=@example.com",
    ],
)
async def test_request_refuses_an_invalid_email(client, mailbox, email):
    response = await client.post("/auth/request", json={"email": email})

    assert (response.status_code, mailbox.messages) == (422, [])


async def test_wrong_code_response_does_not_reveal_whether_an_account_exists(client, owner):
    known_response = await verify_code(client, owner.user.email, "123456")
    unknown_response = await verify_code(client, EMAIL, "123456")

    assert get_error(known_response) == (401, "invalid_code")
    assert known_response.json() == unknown_response.json()


async def test_code_stays_valid_after_a_wrong_attempt(client, mailbox):
    code = await request_code(client, mailbox, EMAIL)
    await verify_code(client, EMAIL, "wrong")

    response = await verify_code(client, EMAIL, code)

    assert response.status_code == 200


async def test_code_is_refused_for_another_email(client, mailbox):
    code = await request_code(client, mailbox, "eve@example.com")

    response = await verify_code(client, EMAIL, code)

    assert get_error(response) == (401, "invalid_code")


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 401)])
async def test_code_expires_after_10_minutes(client, mailbox, db, age_minutes, expected_status):
    code = await request_code(client, mailbox, EMAIL)
    await backdate_column(db, VerificationCode.expires_at, minutes=age_minutes)

    response = await verify_code(client, EMAIL, code)

    assert response.status_code == expected_status


async def test_new_code_replaces_an_expired_code(client, mailbox, db):
    await request_code(client, mailbox, EMAIL)
    await backdate_column(db, VerificationCode.expires_at, minutes=10)

    response = await sign_in(client, mailbox, EMAIL)

    assert response.status_code == 200


async def test_concurrent_use_of_one_code_succeeds_once(client, mailbox):
    code = await request_code(client, mailbox, EMAIL)

    responses = await asyncio.gather(*(verify_code(client, EMAIL, code) for _ in range(4)))

    assert count_statuses(responses) == {200: 1, 401: 3}
