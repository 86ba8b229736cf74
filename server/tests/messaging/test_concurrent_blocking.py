"""Each test leaves one transaction open in `db` while a request overlaps it."""

from uuid import uuid4

import pytest

from fixfolio.messaging.participants import Participant
from fixfolio.messaging.schemas import ThreadCreate
from fixfolio.messaging.threads import create_thread, set_blocked
from tests.factories.messaging import build_thread_request
from tests.support.locks import run_before_commit
from tests.support.responses import get_error
from tests.support.threads import get_thread


@pytest.fixture
async def uncommitted_block(db, staff, thread_id):
    await set_blocked(db, Participant.from_user(staff.user), thread_id, is_blocked=True)


@pytest.mark.usefixtures("uncommitted_block")
async def test_message_sent_during_block_is_refused(db, owner_socket, thread_id):
    reply = await run_before_commit(db, owner_socket.send_message(thread_id))

    assert reply["code"] == "thread_blocked"


@pytest.mark.usefixtures("uncommitted_block")
async def test_thread_created_during_block_is_refused(db, owner, business):
    request = owner.client.put(f"/threads/{uuid4()}", json=build_thread_request(business.id))

    response = await run_before_commit(db, request)

    assert get_error(response) == (409, "thread_blocked")


async def test_block_covers_thread_that_is_being_created(db, owner, business, staff, thread_id):
    new_thread_id = uuid4()
    thread_request = ThreadCreate.model_validate(build_thread_request(business.id))
    await create_thread(db, owner.user, new_thread_id, thread_request)

    await run_before_commit(db, staff.client.put(f"/threads/{thread_id}/block"))

    assert (await get_thread(owner, new_thread_id))["isBlockedByBusiness"] is True
