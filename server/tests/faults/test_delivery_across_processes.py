import pytest
from websockets import CloseCode

from tests.support.databases import simulate_database_outage
from tests.support.processes import run_api_process


@pytest.fixture(scope="module")
async def second_api(settings):
    async with run_api_process() as api:
        yield api


@pytest.fixture
async def staff_socket(connect_socket, second_api, staff):
    return await connect_socket(staff.token, second_api.port)


async def test_message_reaches_socket_on_other_process(owner_socket, staff_socket, empty_thread_id):
    ack = await owner_socket.send_message(empty_thread_id)

    assert (await staff_socket.receive_event("message.new"))["message"] == ack["message"]


async def test_sign_out_closes_socket_on_other_process(staff, staff_socket):
    await staff.client.delete("/auth/session")

    assert await staff_socket.receive_close_code() == CloseCode.POLICY_VIOLATION


async def test_each_process_closes_its_sockets_during_outage(
    database_url, owner_socket, staff_socket
):
    async with simulate_database_outage(database_url):
        assert await owner_socket.receive_close_code() == CloseCode.SERVICE_RESTART
        assert await staff_socket.receive_close_code() == CloseCode.SERVICE_RESTART


async def test_delivery_resumes_after_outage(
    database_url,
    connect_socket,
    second_api,
    owner,
    staff,
    owner_socket,
    staff_socket,
    empty_thread_id,
):
    async with simulate_database_outage(database_url):
        await owner_socket.receive_close_code()
        await staff_socket.receive_close_code()
    sender = await connect_socket(owner.token)
    recipient = await connect_socket(staff.token, second_api.port)

    ack = await sender.send_message(empty_thread_id)

    assert (await recipient.receive_event("message.new"))["message"] == ack["message"]
