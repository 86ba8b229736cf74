from uuid import uuid4

import pytest

from tests.factories.messaging import create_message, create_thread
from tests.factories.photos import build_jpeg, decode_image, upload_photo
from tests.support.responses import get_error


@pytest.fixture
async def photo_id(owner):
    return await upload_photo(owner.client)


async def test_message_with_six_photos_needs_no_body(owner, owner_socket, thread_id):
    photo_ids = [await upload_photo(owner.client) for _ in range(6)]

    ack = await owner_socket.send_message(thread_id, body="", photoIds=photo_ids)

    assert ack["message"]["photoIds"] == photo_ids


async def test_staff_can_fetch_owners_sent_photo(owner, staff, owner_socket, thread_id, photo_id):
    await owner_socket.send_message(thread_id, photoIds=[photo_id])

    response = await staff.client.get(f"/photos/{photo_id}")

    assert response.headers["content-type"] == "image/jpeg"
    assert response.content == (await owner.client.get(f"/photos/{photo_id}")).content


async def test_owner_can_fetch_thumbnail_of_staffs_photo(owner, staff, staff_socket, thread_id):
    photo_id = await upload_photo(staff.client, build_jpeg(width=1200, height=900))
    await staff_socket.send_message(thread_id, photoIds=[photo_id])

    response = await owner.client.get(f"/photos/{photo_id}", params={"size": "thumbnail"})

    assert decode_image(response.content).width < 1200


@pytest.mark.usefixtures("thread_id")
async def test_staff_cannot_fetch_unsent_photo(staff, photo_id):
    response = await staff.client.get(f"/photos/{photo_id}")

    assert get_error(response) == (404, "photo_not_found")


async def test_third_account_cannot_fetch_sent_photo(
    db, owner, other_owner, business, thread_id, photo_id
):
    await create_thread(db, other_owner.user, business.id)
    await create_message(db, owner.user, thread_id, photo_ids=[photo_id])

    response = await other_owner.client.get(f"/photos/{photo_id}")

    assert get_error(response) == (404, "photo_not_found")


async def test_another_accounts_photo_cannot_be_attached(staff_socket, thread_id, photo_id):
    reply = await staff_socket.send_message(thread_id, photoIds=[photo_id])

    assert reply["code"] == "photo_not_found"


async def test_photo_that_was_not_uploaded_cannot_be_attached(owner_socket, thread_id):
    reply = await owner_socket.send_message(thread_id, photoIds=[str(uuid4())])

    assert reply["code"] == "photo_not_found"
