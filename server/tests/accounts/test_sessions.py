import secrets
import time

import jwt
import pytest

from fixfolio.accounts.models import UserSession
from fixfolio.accounts.sessions import authenticate_socket
from tests.factories.accounts import build_auth_headers, sign_in
from tests.support.responses import get_error
from tests.support.timestamps import backdate_column


async def create_socket_token(account):
    response = await account.client.post("/auth/socket-token")
    return response.json()["token"]


async def test_sign_out_revokes_the_token(owner):
    await owner.client.delete("/auth/session")

    response = await owner.client.get("/account")

    assert get_error(response) == (401, "unauthorized")


async def test_sign_out_keeps_other_sessions(client, mailbox, owner):
    other_token = (await sign_in(client, mailbox, owner.user.email)).json()["token"]
    await client.delete("/auth/session", headers=build_auth_headers(other_token))

    response = await owner.client.get("/account")

    assert response.status_code == 200


@pytest.mark.parametrize(("idle_days", "expected_status"), [(89, 200), (91, 401)])
async def test_session_ends_after_90_days_without_use(db, owner, idle_days, expected_status):
    await backdate_column(db, UserSession.last_used_at, days=idle_days)

    response = await owner.client.get("/account")

    assert response.status_code == expected_status


async def test_use_extends_the_session(db, owner):
    await backdate_column(db, UserSession.last_used_at, days=60)
    await owner.client.get("/account")
    await backdate_column(db, UserSession.last_used_at, days=60)

    response = await owner.client.get("/account")

    assert response.status_code == 200


async def test_authentication_runs_one_select(owner, executed_statements):
    await owner.client.get("/account")

    assert [statement.split()[0] for statement in executed_statements] == ["SELECT"]


async def test_token_signed_with_another_key_is_refused(owner, override_settings):
    override_settings(secret_key=secrets.token_urlsafe(48))

    response = await owner.client.get("/account")

    assert get_error(response) == (401, "unauthorized")


async def test_socket_token_authenticates_a_socket(db, settings, owner):
    socket_token = await create_socket_token(owner)

    authentication = await authenticate_socket(db, settings, socket_token)

    assert authentication.user.id == owner.id


async def test_socket_token_expires_within_60_seconds(owner):
    socket_token = await create_socket_token(owner)

    claims = jwt.decode(socket_token, options={"verify_signature": False})

    assert claims["exp"] <= time.time() + 60


async def test_socket_token_is_refused_as_a_bearer_token(client, owner):
    socket_token = await create_socket_token(owner)

    response = await client.get("/account", headers=build_auth_headers(socket_token))

    assert get_error(response) == (401, "unauthorized")
