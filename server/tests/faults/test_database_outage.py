import asyncio

import pytest
from websockets import CloseCode

from tests.factories.inventory import build_item, build_warranty, pull_changes
from tests.support.databases import simulate_database_outage
from tests.support.locks import lock_table, terminate_blocked_backend
from tests.support.responses import get_error
from tests.support.sockets import build_send_frame


async def test_requests_return_503_until_database_recovers(database_url, owner):
    async with simulate_database_outage(database_url):
        response_during_outage = await owner.client.get("/threads")

    assert get_error(response_during_outage) == (503, "database_unavailable")
    assert (await owner.client.get("/threads")).status_code == 200


async def test_push_that_loses_its_connection_stores_nothing(db, owner):
    item = build_item()
    changes = {"items": [item], "warranties": [build_warranty(item)]}

    async with lock_table(db, "warranties"):
        response, _ = await asyncio.gather(
            owner.client.put("/sync", json=changes), terminate_blocked_backend(db)
        )

    assert get_error(response) == (503, "database_unavailable")
    assert (await pull_changes(owner.client))["items"] == []


@pytest.fixture
async def interrupted_message_id(db, owner_socket, thread_id):
    """The id of a message whose transaction lost its database connection."""
    frame = build_send_frame(thread_id)
    async with lock_table(db, "messages"):
        await owner_socket.send_frame(frame)
        await terminate_blocked_backend(db)
    return frame["id"]


@pytest.mark.usefixtures("interrupted_message_id")
async def test_send_that_loses_its_connection_closes_socket(owner_socket):
    assert await owner_socket.receive_close_code() == CloseCode.SERVICE_RESTART


async def test_send_that_loses_its_connection_can_be_repeated(
    connect_socket, owner, thread_id, interrupted_message_id
):
    socket = await connect_socket(owner.token)

    ack = await socket.send_message(thread_id, id=interrupted_message_id)

    assert ack["message"]["sequence"] == 2
