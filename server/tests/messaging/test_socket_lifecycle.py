import pytest
from websockets import CloseCode, InvalidStatus

from fixfolio.accounts.sessions import create_session


async def test_socket_accepts_socket_token(connect_socket, owner, thread_id):
    token = (await owner.client.post("/auth/socket-token")).json()["token"]

    socket = await connect_socket(token)

    assert (await socket.send_message(thread_id))["type"] == "message.ack"


@pytest.mark.parametrize("token", ["", "not-a-token"])
async def test_handshake_refuses_invalid_token(connect_socket, token):
    with pytest.raises(InvalidStatus, match="403"):
        await connect_socket(token)


async def test_handshake_refuses_revoked_session(connect_socket, owner):
    await owner.client.delete("/auth/session")

    with pytest.raises(InvalidStatus, match="403"):
        await connect_socket(owner.token)


@pytest.mark.parametrize("path", ["/auth/session", "/account"])
async def test_revoking_session_closes_its_socket(owner, owner_socket, path):
    await owner.client.delete(path)

    assert await owner_socket.receive_close_code() == CloseCode.POLICY_VIOLATION


async def test_sign_out_leaves_socket_of_other_session_open(
    db, settings, connect_socket, owner, owner_socket, thread_id
):
    other_token = await create_session(db, settings, owner.user)
    await db.commit()
    other_socket = await connect_socket(other_token)

    await owner.client.delete("/auth/session")
    await owner_socket.receive_close_code()

    assert (await other_socket.send_message(thread_id))["type"] == "message.ack"


async def test_idle_sockets_hold_no_database_connection(settings, connect_socket, owner, thread_id):
    sockets = [await connect_socket(owner.token) for _ in range(settings.database_pool_size + 1)]

    replies = [await socket.send_message(thread_id) for socket in sockets]

    assert {reply["type"] for reply in replies} == {"message.ack"}


async def test_ping_is_answered_without_a_query(owner_socket, executed_statements):
    reply = await owner_socket.send_ping()

    assert (reply, executed_statements) == ({"type": "pong"}, [])
