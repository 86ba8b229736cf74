import asyncio
from uuid import uuid4

from websockets import CloseCode

from tests.factories.inventory import build_item, build_warranty, pull_changes
from tests.support.faults import lock_table, simulate_database_outage
from tests.support.responses import get_error
from tests.support.sockets import build_send_frame


async def test_requests_return_503_until_database_is_back(database_url, owner):
    async with simulate_database_outage(database_url):
        response_during_outage = await owner.client.get("/threads")

    assert get_error(response_during_outage) == (503, "database_unavailable")
    assert (await owner.client.get("/threads")).status_code == 200


async def test_push_that_loses_its_connection_stores_nothing(database_url, owner):
    item = build_item()
    changes = {"items": [item], "warranties": [build_warranty(item)]}

    async with lock_table(database_url, "warranties") as lock:
        response, _ = await asyncio.gather(
            owner.client.put("/sync", json=changes), lock.terminate_writer()
        )

    assert get_error(response) == (503, "database_unavailable")
    assert (await pull_changes(owner.client))["items"] == []


async def test_send_that_loses_its_connection_closes_socket_and_can_be_repeated(
    database_url, connect_socket, owner, owner_socket, thread_id
):
    message_id = str(uuid4())

    async with lock_table(database_url, "messages") as lock:
        await owner_socket.send_frame(build_send_frame(thread_id, id=message_id))
        await lock.terminate_writer()
        close_code = await owner_socket.receive_close_code()
    ack = await (await connect_socket(owner.token)).send_message(thread_id, id=message_id)

    assert close_code == CloseCode.SERVICE_RESTART
    assert ack["message"]["sequence"] == 2
