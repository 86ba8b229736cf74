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
from tests.factories.photos import upload_photo
from tests.support.threads import get_thread
from tests.support.timestamps import backdate_column


async def test_editing_and_deleting_item_leaves_thread_unchanged(db, owner, business, staff):
    item = build_item()
    await push_changes(owner.client, items=[item])
    thread_id = await create_thread(db, owner.user, business.id, itemId=item["id"])
    expected_thread = await get_thread(staff, thread_id)

    await push_changes(owner.client, items=[{**item, "name": "Tandem", "updatedAt": LATER_TIME}])
    await push_changes(owner.client, deletions=[build_deletion("item", item)])

    assert await get_thread(staff, thread_id) == expected_thread


async def test_sent_photo_remains_after_its_item_is_deleted(db, settings, owner, staff, thread_id):
    photo_id = await upload_photo(owner.client)
    item = build_item()
    await push_changes(owner.client, items=[item], photos=[build_photo(item, id=photo_id)])
    await create_message(db, owner.user, thread_id, photo_ids=[photo_id])

    await push_changes(owner.client, deletions=[build_deletion("item", item)])
    await remove_expired_data(db, settings)
    await backdate_column(db, PhotoFile.unreferenced_since, days=8)
    await remove_expired_data(db, settings)

    assert (await staff.client.get(f"/photos/{photo_id}")).status_code == 200
