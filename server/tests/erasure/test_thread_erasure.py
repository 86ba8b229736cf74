import pytest
from sqlalchemy import select

from fixfolio.erasure.service import erase_account
from fixfolio.erasure.tasks import erase_deleted_accounts
from fixfolio.messaging.models import Report
from fixfolio.photos.storage import PhotoStorage
from tests.factories.messaging import create_message, create_thread, mark_read
from tests.support.locks import run_before_commit
from tests.support.threads import get_messages, get_thread


@pytest.fixture
def run_erasure(db, settings):
    async def delete_and_run_job(account):
        await account.client.delete("/account")
        await erase_deleted_accounts(db, settings)

    return delete_and_run_job


async def test_erased_message_keeps_its_sequence(run_erasure, owner, staff, thread_id):
    await run_erasure(owner)

    [message] = await get_messages(staff, thread_id)
    assert (message["sequence"], message["body"], message["isErased"]) == (1, "", True)


async def test_business_keeps_its_replies(db, run_erasure, owner, staff, thread_id):
    await create_message(db, staff.user, thread_id, body="Bring it in.")

    await run_erasure(owner)

    _, reply = await get_messages(staff, thread_id)
    assert (reply["body"], reply["isErased"]) == ("Bring it in.", False)


async def test_erased_request_is_not_unread(run_erasure, owner, staff, thread_id):
    await run_erasure(owner)

    assert (await get_thread(staff, thread_id))["unreadBusiness"] == 0


async def test_erased_message_is_not_unread_after_a_partial_read(
    db, run_erasure, owner, staff, thread_id
):
    await create_message(db, owner.user, thread_id)
    await run_erasure(owner)

    await mark_read(db, staff.user, thread_id, 1)

    assert (await get_thread(staff, thread_id))["unreadBusiness"] == 0


async def test_only_replies_of_remaining_staff_stay_unread(
    db, run_erasure, owner, staff, second_staff, thread_id
):
    await create_message(db, staff.user, thread_id)
    await create_message(db, second_staff.user, thread_id)

    await run_erasure(second_staff)

    assert (await get_thread(owner, thread_id))["unreadOwner"] == 1


async def test_overlapping_runs_subtract_an_unread_reply_once(
    db, session_factory, settings, owner, staff, thread_id
):
    await create_message(db, staff.user, thread_id)
    await staff.client.delete("/account")
    await erase_account(db, PhotoStorage(settings.photo_directory), staff.id)

    async with session_factory() as job_db:
        await run_before_commit(db, erase_deleted_accounts(job_db, settings))

    assert (await get_thread(owner, thread_id))["unreadOwner"] == 0


async def test_erasing_a_reply_sends_thread_updated_to_the_owner(
    db, run_erasure, second_staff, owner_socket, thread_id
):
    await create_message(db, second_staff.user, thread_id)

    await run_erasure(second_staff)

    assert (await owner_socket.receive_event("thread.updated"))["threadId"] == str(thread_id)


async def test_only_reports_about_other_accounts_remain(
    db, run_erasure, owner, other_owner, staff, thread_id
):
    other_thread_id = await create_thread(db, other_owner.user, staff.user.business_id)
    await staff.client.post(f"/threads/{thread_id}/reports", json={"reason": "spam"})
    await staff.client.post(f"/threads/{other_thread_id}/reports", json={"reason": "spam"})

    await run_erasure(owner)

    assert (await db.scalars(select(Report.reported_user_id))).all() == [other_owner.id]
