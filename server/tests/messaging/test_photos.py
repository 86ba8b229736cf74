from uuid import uuid4

import pytest

from fixfolio.erasure.tasks import remove_expired_data
from fixfolio.photos.models import PhotoFile
from tests.factories.inventory import (
    LATER_TIME,
    build_deletion,
    build_item,
    build_photo,
    push_changes,
)
from tests.factories.messaging import create_message, create_thread
from tests.factories.photos import build_jpeg, decode_image, upload_photo
from tests.support.responses import get_error
from tests.support.threads import get_thread
from tests.support.timestamps import backdate_column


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


async def test_editing_and_deleting_item_leaves_thread_unchanged(db, owner, business, staff):
    item = build_item()
    await push_changes(owner.client, items=[item])
    thread_id = await create_thread(db, owner.user, business.id, itemId=item["id"])
    expected_thread = await get_thread(staff, thread_id)

    await push_changes(owner.client, items=[{**item, "name": "Tandem", "updatedAt": LATER_TIME}])
    await push_changes(owner.client, deletions=[build_deletion("item", item)])

    assert await get_thread(staff, thread_id) == expected_thread


async def test_sent_photo_outlives_its_item(db, settings, owner, staff, thread_id, photo_id):
    item = build_item()
    await push_changes(owner.client, items=[item], photos=[build_photo(item, id=photo_id)])
    await create_message(db, owner.user, thread_id, photo_ids=[photo_id])

    await push_changes(owner.client, deletions=[build_deletion("item", item)])
    await remove_expired_data(db, settings)
    await backdate_column(db, PhotoFile.unreferenced_since, days=8)
    await remove_expired_data(db, settings)

    assert (await staff.client.get(f"/photos/{photo_id}")).status_code == 200
