import shutil

import pytest

from fixfolio.accounts.models import User
from fixfolio.erasure.tasks import erase_deleted_accounts
from fixfolio.inventory.push import apply_changes
from fixfolio.inventory.schemas import PushRequest
from tests.factories.accounts import request_code
from tests.factories.inventory import (
    build_item,
    build_photo,
    build_repair,
    build_warranty,
    pull_changes,
    push_changes,
)
from tests.factories.messaging import create_empty_thread, create_message
from tests.factories.photos import upload_photo
from tests.support.databases import dump_tables
from tests.support.locks import lock_table, wait_for_blocked_backend
from tests.support.processes import run_python_process
from tests.support.timestamps import backdate_column

RUN_ERASURE_TASK = "from fixfolio.worker import app; app.tasks['erase_deleted_accounts']()"


@pytest.fixture
async def personal_values(db, mailbox, owner, staff):
    """Store every kind of data for `owner`, delete the account, and return values of that data."""
    await request_code(owner.client, mailbox, owner.user.email)
    await owner.client.patch("/account", json={"displayName": "Ada King", "phone": "07400 123456"})
    await db.refresh(owner.user)

    item = build_item()
    warranty = build_warranty(item)
    repair = build_repair(item)
    photo = build_photo(item, id=await upload_photo(owner.client))
    await push_changes(
        owner.client, items=[item], warranties=[warranty], repairs=[repair], photos=[photo]
    )

    sharing = {"includeSerial": True, "sharePhone": True, "shareEmail": True}
    thread_id = await create_empty_thread(
        db, owner.user, staff.user.business_id, itemId=item["id"], **sharing
    )
    attachment_id = await upload_photo(owner.client)
    message = await create_message(db, owner.user, thread_id, [attachment_id])
    report = {"reason": "other", "details": "They were rude."}
    await owner.client.post(f"/threads/{thread_id}/reports", json=report)

    await owner.client.delete("/account")
    return [
        *(owner.user.email, owner.user.display_name, owner.user.phone),
        *(item["id"], item["name"], item["serialNumber"], warranty["id"], repair["id"]),
        *(photo["id"], attachment_id, message.body, report["details"]),
    ]


@pytest.fixture
async def unerasable_account(other_owner, list_photo_files):
    """A deleted account whose photo directory cannot be removed, because it is a file."""
    await upload_photo(other_owner.client)
    await other_owner.client.delete("/account")
    photo_directory = list_photo_files()[0].parent
    shutil.rmtree(photo_directory)
    photo_directory.touch()


async def find_stored_values(db, values):
    dump = await dump_tables(db)
    return [value for value in values if value in dump]


async def test_no_table_holds_personal_data_after_erasure(db, settings, personal_values):
    await erase_deleted_accounts(db, settings)

    assert await find_stored_values(db, personal_values) == []


@pytest.mark.usefixtures("personal_values")
async def test_no_photo_file_remains_after_erasure(db, settings, list_photo_files):
    assert list_photo_files() != []

    await erase_deleted_accounts(db, settings)

    assert list_photo_files() == []


async def test_erasure_keeps_a_new_account_at_the_same_address(db, settings, owner, create_account):
    item = build_item()
    await push_changes(owner.client, items=[item])
    await owner.client.delete("/account")
    new_account = await create_account(email=owner.user.email)
    await push_changes(new_account.client, items=[item])
    photo_id = await upload_photo(new_account.client)

    await erase_deleted_accounts(db, settings)

    assert (await pull_changes(new_account.client))["items"] == [item]
    assert (await new_account.client.get(f"/photos/{photo_id}")).status_code == 200


async def test_next_run_erases_a_push_that_commits_after_erasure(db, settings, owner):
    item = build_item()
    await owner.client.delete("/account")
    await erase_deleted_accounts(db, settings)
    await apply_changes(db, owner.id, PushRequest(items=[item]))
    await db.commit()

    await erase_deleted_accounts(db, settings)

    assert await find_stored_values(db, [item["id"]]) == []


async def test_account_is_marked_erased_10_minutes_after_deletion(db, settings, owner):
    await owner.client.delete("/account")
    await backdate_column(db, User.deletion_requested_at, minutes=10)

    await erase_deleted_accounts(db, settings)

    await db.refresh(owner.user)
    assert owner.user.erased_at is not None


async def test_erased_account_still_receives_account_deleted(db, settings, owner):
    await owner.client.delete("/account")
    await erase_deleted_accounts(db, settings)

    response = await owner.client.get("/account")

    assert response.json()["code"] == "account_deleted"


@pytest.mark.usefixtures("unerasable_account")
async def test_failed_erasure_does_not_block_the_next_account(db, settings, owner, caplog):
    item = build_item()
    await push_changes(owner.client, items=[item])
    await owner.client.delete("/account")

    await erase_deleted_accounts(db, settings)

    assert "failed; the next run retries it" in caplog.text
    assert await find_stored_values(db, [item["id"]]) == []


async def test_next_run_completes_the_erasure_of_a_killed_worker(
    db, settings, personal_values, list_photo_files
):
    # The lock stops the worker after it has removed the files and before it commits.
    async with lock_table(db, "photo_files"):
        with run_python_process("-c", RUN_ERASURE_TASK) as worker:
            await wait_for_blocked_backend(db)
            worker.kill()

    await erase_deleted_accounts(db, settings)

    assert await find_stored_values(db, personal_values) == []
    assert list_photo_files() == []
