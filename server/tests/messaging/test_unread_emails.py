import asyncio
from datetime import UTC, datetime

import pytest

from fixfolio.messaging.models import Message
from fixfolio.messaging.tasks import send_unread_emails
from tests.factories.messaging import create_message, mark_read
from tests.factories.photos import upload_photo
from tests.support.mail import get_html_body, get_text_body
from tests.support.timestamps import backdate_column

pytestmark = pytest.mark.usefixtures("thread_id")


@pytest.fixture
def run_job(session_factory, settings):
    async def run_after(elapsed_minutes=6):
        async with session_factory() as db:
            await backdate_column(db, Message.sent_at, minutes=elapsed_minutes)
            await send_unread_emails(db, settings)

    return run_after


def get_recipients(mailbox):
    return [mail["To"] for mail in mailbox.messages]


async def test_email_gives_item_message_and_how_to_reply(run_job, mailbox):
    await run_job()

    [mail] = mailbox.messages
    assert mail["Subject"] == "New message from a customer about Road bike"
    assert "Road bike · Ribble · Endurance AL" in get_text_body(mail)
    assert "Gears slip under load." in get_text_body(mail)
    assert "open Fixfolio on your phone and go to Inbox" in get_text_body(mail)


async def test_every_staff_account_is_mailed(run_job, mailbox, staff, second_staff):
    await run_job()

    assert sorted(get_recipients(mailbox)) == sorted([staff.user.email, second_staff.user.email])


async def test_owner_is_mailed_about_unread_reply(db, run_job, mailbox, owner, staff, thread_id):
    await mark_read(db, staff.user, thread_id, 1)
    await create_message(db, staff.user, thread_id)

    await run_job()

    [mail] = mailbox.messages
    assert mail["To"] == owner.user.email
    assert mail["Subject"] == "New message from Saffron Hill Cycles about Road bike"


async def test_no_email_is_sent_before_five_minutes(run_job, mailbox):
    await run_job(elapsed_minutes=4)

    assert mailbox.messages == []


async def test_no_email_is_sent_for_read_message(db, run_job, mailbox, staff, thread_id):
    await mark_read(db, staff.user, thread_id, 1)

    await run_job()

    assert mailbox.messages == []


async def test_unread_thread_is_mailed_once(db, run_job, mailbox, owner, thread_id):
    await run_job()
    await create_message(db, owner.user, thread_id)

    await run_job()

    assert len(mailbox.messages) == 1


async def test_thread_is_mailed_again_after_it_was_read(
    db, run_job, mailbox, owner, staff, thread_id
):
    await run_job()
    await mark_read(db, staff.user, thread_id, 1)
    await create_message(db, owner.user, thread_id, body="Any news?")

    await run_job()

    assert "Any news?" in get_text_body(mailbox.messages[1])


async def test_overlapping_runs_send_one_email(run_job, mailbox):
    await asyncio.gather(run_job(), run_job())

    assert len(mailbox.messages) == 1


@pytest.mark.parametrize(
    ("attribute", "value"),
    [("email_notifications_enabled", False), ("suspended_at", datetime(2027, 1, 1, tzinfo=UTC))],
)
async def test_opted_out_or_suspended_account_is_not_mailed(
    db, run_job, mailbox, staff, second_staff, attribute, value
):
    setattr(second_staff.user, attribute, value)
    await db.commit()

    await run_job()

    assert get_recipients(mailbox) == [staff.user.email]


async def test_blocked_thread_is_not_mailed(run_job, mailbox, staff, thread_id):
    await staff.client.put(f"/threads/{thread_id}/block")

    await run_job()

    assert mailbox.messages == []


async def test_deleted_owners_message_is_not_mailed(run_job, mailbox, owner):
    await owner.client.delete("/account")

    await run_job()

    assert mailbox.messages == []


async def test_message_is_escaped_in_html(db, run_job, mailbox, owner, thread_id):
    await create_message(db, owner.user, thread_id, body="<b>Urgent</b>")

    await run_job()

    assert "&lt;b&gt;Urgent&lt;/b&gt;" in get_html_body(mailbox.messages[0])


@pytest.mark.parametrize("get_body", [get_text_body, get_html_body])
async def test_email_gives_photo_count(db, run_job, mailbox, owner, thread_id, get_body):
    await create_message(db, owner.user, thread_id, [await upload_photo(owner.client)], body="")

    await run_job()

    assert "1 photo in the app" in get_body(mailbox.messages[0])
