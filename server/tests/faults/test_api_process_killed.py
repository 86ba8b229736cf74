"""An API process is killed during a write, and the client retries on another process."""

import asyncio
from uuid import uuid4

import httpx
import pytest
from websockets import ConnectionClosed

from tests.factories.inventory import build_item, build_warranty, pull_changes, push_changes
from tests.factories.photos import post_photo, upload_photo
from tests.support.locks import lock_table, wait_for_blocked_backend
from tests.support.processes import run_api_process
from tests.support.threads import get_messages, get_thread


@pytest.fixture
async def api_process(app):
    async with run_api_process() as api:
        yield api


@pytest.fixture
async def process_client(api_process, owner):
    async with api_process.create_client(owner.headers) as client:
        yield client


@pytest.fixture
def kill_during_write(api_process, db):
    async def kill_process(table_name, request):
        async with lock_table(db, table_name):
            task = asyncio.create_task(request)
            await wait_for_blocked_backend(db)
            api_process.kill()
        with pytest.raises((httpx.TransportError, ConnectionClosed)):
            await task

    return kill_process


async def test_pushed_records_are_stored_once(owner, process_client, kill_during_write):
    acknowledged_item, item = build_item(), build_item()
    changes = {"items": [item], "warranties": [build_warranty(item)]}
    await push_changes(process_client, items=[acknowledged_item])

    await kill_during_write("warranties", push_changes(process_client, **changes))
    await push_changes(owner.client, **changes)

    stored = await pull_changes(owner.client)
    assert stored["items"] == [acknowledged_item, item]
    assert stored["warranties"] == changes["warranties"]


async def test_uploaded_photos_are_stored(owner, process_client, kill_during_write):
    acknowledged_id, photo_id = await upload_photo(process_client), uuid4()

    await kill_during_write("photo_files", post_photo(process_client, photo_id))
    await post_photo(owner.client, photo_id)

    assert (await owner.client.get(f"/photos/{acknowledged_id}")).status_code == 200
    assert (await owner.client.get(f"/photos/{photo_id}")).status_code == 200


async def test_sent_messages_are_stored_once(
    connect_socket, api_process, kill_during_write, owner, staff, owner_socket, thread_id
):
    socket = await connect_socket(owner.token, api_process.port)
    acknowledged_id, message_id = (await socket.send_message(thread_id))["id"], str(uuid4())

    await kill_during_write("messages", socket.send_message(thread_id, id=message_id))
    await owner_socket.send_message(thread_id, id=message_id)

    _, *messages = await get_messages(staff, thread_id)
    assert [message["id"] for message in messages] == [acknowledged_id, message_id]
    assert (await get_thread(staff, thread_id))["unreadBusiness"] == 3
