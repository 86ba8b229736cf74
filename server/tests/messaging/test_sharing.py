import json
from uuid import uuid4

import pytest

from fixfolio.messaging.models import Message
from fixfolio.messaging.tasks import send_unread_emails
from tests.factories.messaging import build_item_snapshot, build_thread_request, create_thread
from tests.support.mail import get_html_body, get_text_body
from tests.support.responses import get_error
from tests.support.threads import get_messages, get_thread
from tests.support.timestamps import backdate_column

PHONE = "+447400123456"
EMAIL = "sam.private@example.com"
SERIAL_NUMBER = build_item_snapshot()["serialNumber"]


@pytest.fixture
async def owner(create_account):
    return await create_account(email=EMAIL, phone=PHONE)


@pytest.mark.parametrize("private_value", [PHONE, "sam.private", SERIAL_NUMBER])
async def test_unshared_value_is_in_no_response_event_or_mail_to_business(
    db, settings, mailbox, owner, business, staff, staff_socket, private_value
):
    thread_id = await create_thread(db, owner.user, business.id)
    await backdate_column(db, Message.sent_at, minutes=6)
    await send_unread_emails(db, settings)

    [mail] = mailbox.messages
    received_data = [
        await staff_socket.receive_event("message.new"),
        (await staff.client.get("/threads")).json(),
        await get_thread(staff, thread_id),
        await get_messages(staff, thread_id),
        [mail.items(), get_text_body(mail), get_html_body(mail)],
    ]
    assert private_value not in json.dumps(received_data)


@pytest.mark.parametrize(
    ("switches", "expected_contacts"),
    [({"sharePhone": True}, (PHONE, None)), ({"shareEmail": True}, (None, EMAIL))],
)
async def test_business_sees_only_shared_contact(
    db, owner, business, staff, switches, expected_contacts
):
    thread_id = await create_thread(db, owner.user, business.id, **switches)

    thread = await get_thread(staff, thread_id)

    assert (thread["sharedPhone"], thread["sharedEmail"]) == expected_contacts


@pytest.mark.parametrize(
    ("update", "expected_contacts"),
    [
        ({"sharePhone": False, "shareEmail": True}, (None, EMAIL)),
        ({"shareEmail": True}, (PHONE, EMAIL)),
        ({}, (PHONE, None)),
    ],
)
async def test_update_changes_only_named_switches(
    db, owner, business, staff, update, expected_contacts
):
    thread_id = await create_thread(db, owner.user, business.id, sharePhone=True)

    await owner.client.patch(f"/threads/{thread_id}", json=update)

    thread = await get_thread(staff, thread_id)
    assert (thread["sharedPhone"], thread["sharedEmail"]) == expected_contacts


async def test_update_sends_thread_updated_to_business(owner, thread_id, staff_socket):
    await owner.client.patch(f"/threads/{thread_id}", json={"sharePhone": True})

    event = await staff_socket.receive_event("thread.updated")

    assert event == {"type": "thread.updated", "threadId": str(thread_id)}


async def test_new_profile_phone_is_not_shared_with_existing_thread(db, owner, business, staff):
    thread_id = await create_thread(db, owner.user, business.id, sharePhone=True)

    await owner.client.patch("/account", json={"phone": "+447400654321"})

    assert (await get_thread(staff, thread_id))["sharedPhone"] == PHONE


@pytest.mark.usefixtures("staff")
async def test_sharing_phone_requires_one_in_profile(other_owner, business):
    request = build_thread_request(business.id, sharePhone=True)

    response = await other_owner.client.put(f"/threads/{uuid4()}", json=request)

    assert get_error(response) == (409, "phone_required")


@pytest.mark.parametrize(("display_name", "expected_name"), [("Sam", "Sam"), ("", None)])
async def test_owner_name_is_display_name_or_null(
    owner, staff, thread_id, display_name, expected_name
):
    await owner.client.patch("/account", json={"displayName": display_name})

    assert (await get_thread(staff, thread_id))["ownerName"] == expected_name
