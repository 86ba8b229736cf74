import asyncio

import pytest

from fixfolio.core.rate_limits import RateLimitCounter
from tests.factories.accounts import request_code, sign_in, verify_code
from tests.support.ports import find_free_port
from tests.support.responses import count_statuses, get_error
from tests.support.timestamps import backdate_column

EMAIL = "ada@example.com"


async def post_code_requests(client, emails):
    return await asyncio.gather(
        *(client.post("/auth/request", json={"email": email}) for email in emails)
    )


async def post_wrong_codes(client, attempt_count):
    return await asyncio.gather(
        *(verify_code(client, EMAIL, "wrong") for _ in range(attempt_count))
    )


@pytest.fixture
def closed_smtp_url():
    return f"smtp://127.0.0.1:{find_free_port()}"


async def test_one_email_receives_5_codes_an_hour(client):
    responses = await post_code_requests(client, [EMAIL] * 6)

    assert count_statuses(responses) == {204: 5, 429: 1}


async def test_ip_limit_applies_across_emails(client, override_settings):
    override_settings(sign_in_codes_per_ip=1)

    responses = await post_code_requests(client, [EMAIL, "bob@example.com"])

    assert count_statuses(responses) == {204: 1, 429: 1}


async def test_refusal_names_the_limit_and_the_retry_time(client):
    await post_code_requests(client, [EMAIL] * 5)

    [response] = await post_code_requests(client, [EMAIL])

    assert get_error(response) == (429, "rate_limited")
    assert "5 per 3600 seconds" in response.json()["detail"]
    assert 3000 < int(response.headers["Retry-After"]) <= 3600


async def test_limit_resets_after_an_hour(client, db):
    await post_code_requests(client, [EMAIL] * 5)
    await backdate_column(db, RateLimitCounter.expires_at, hours=1)

    responses = await post_code_requests(client, [EMAIL] * 6)

    assert count_statuses(responses) == {204: 5, 429: 1}


async def test_request_returns_503_when_smtp_is_unreachable(
    client, override_settings, closed_smtp_url
):
    override_settings(smtp_url=closed_smtp_url)

    [response] = await post_code_requests(client, [EMAIL])

    assert get_error(response) == (503, "mail_unavailable")


async def test_failed_send_does_not_count(client, override_settings, closed_smtp_url, settings):
    override_settings(smtp_url=closed_smtp_url)
    await post_code_requests(client, [EMAIL] * 5)
    override_settings(smtp_url=settings.smtp_url)

    responses = await post_code_requests(client, [EMAIL] * 5)

    assert count_statuses(responses) == {204: 5}


async def test_failed_send_keeps_the_earlier_code(
    client, mailbox, override_settings, closed_smtp_url
):
    code = await request_code(client, mailbox, EMAIL)
    override_settings(smtp_url=closed_smtp_url)
    await post_code_requests(client, [EMAIL])

    response = await verify_code(client, EMAIL, code)

    assert response.status_code == 200


async def test_only_10_concurrent_wrong_codes_are_checked(client):
    responses = await post_wrong_codes(client, 13)

    assert count_statuses(responses) == {401: 10, 429: 3}


async def test_new_code_does_not_reset_the_wrong_code_count(client, mailbox):
    await post_wrong_codes(client, 10)

    response = await sign_in(client, mailbox, EMAIL)

    assert get_error(response) == (429, "rate_limited")


async def test_correct_code_does_not_count_as_a_wrong_code(client, mailbox):
    await sign_in(client, mailbox, EMAIL)

    responses = await post_wrong_codes(client, 10)

    assert count_statuses(responses) == {401: 10}
