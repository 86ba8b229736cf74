import io
import json
from zipfile import ZipFile

import pytest

from fixfolio.exports import account_reader
from fixfolio.photos.storage import PhotoStorage
from tests.factories.inventory import (
    build_item,
    build_photo,
    build_repair,
    build_warranty,
    push_changes,
)
from tests.factories.messaging import create_message
from tests.factories.photos import upload_photo


async def export_archive(client):
    response = await client.get("/exports/account.zip")
    return ZipFile(io.BytesIO(response.raise_for_status().content))


async def create_item_photo(client, photo_id, kind="condition"):
    item = build_item()
    await push_changes(client, items=[item], photos=[build_photo(item, id=photo_id, kind=kind)])


def read_json(archive, name):
    return json.loads(archive.read(f"{name}.json"))


def list_jpeg_paths(archive):
    return [path for path in archive.namelist() if path.endswith(".jpg")]


async def test_archive_has_the_profile(owner):
    assert read_json(await export_archive(owner.client), "account")["email"] == owner.user.email


async def test_archive_has_every_record(owner):
    item = build_item()
    changes = {
        "items": [item, build_item()],
        "warranties": [build_warranty(item)],
        "repairs": [build_repair(item)],
        "photos": [build_photo(item)],
    }
    await push_changes(owner.client, **changes)

    archive = await export_archive(owner.client)

    assert {name: read_json(archive, name) for name in changes} == changes


@pytest.mark.parametrize(("kind", "directory"), [("condition", "photos"), ("receipt", "receipts")])
async def test_archive_has_each_photo_in_the_directory_of_its_kind(owner, kind, directory):
    photo_id = await upload_photo(owner.client)
    await create_item_photo(owner.client, photo_id, kind)

    archive = await export_archive(owner.client)

    expected_content = (await owner.client.get(f"/photos/{photo_id}")).content
    assert archive.read(f"{directory}/{photo_id}.jpg") == expected_content


async def test_archive_has_all_messages_across_batches(db, owner, staff, thread_id, monkeypatch):
    monkeypatch.setattr(account_reader, "BATCH_SIZE", 1)
    await create_message(db, staff.user, thread_id)

    messages = read_json(await export_archive(owner.client), "messages")

    assert [message["sequence"] for message in messages] == [1, 2]


async def test_archive_has_photos_that_the_other_side_sent(db, owner, staff, thread_id):
    photo_id = await upload_photo(staff.client)
    await create_message(db, staff.user, thread_id, photo_ids=[photo_id])

    assert list_jpeg_paths(await export_archive(owner.client)) == [f"photos/{photo_id}.jpg"]


async def test_staff_archive_has_the_listing(staff):
    business = read_json(await export_archive(staff.client), "business")

    assert business["id"] == str(staff.user.business_id)


async def test_staff_archive_has_the_threads_of_the_business(staff, thread_id):
    threads = read_json(await export_archive(staff.client), "threads")

    assert [thread["id"] for thread in threads] == [str(thread_id)]


@pytest.mark.usefixtures("thread_id")
async def test_archive_omits_other_accounts_messages(other_owner):
    archive = await export_archive(other_owner.client)

    assert (read_json(archive, "threads"), read_json(archive, "messages")) == ([], [])


async def test_record_with_the_id_of_another_accounts_photo_exports_no_file(owner, other_owner):
    await create_item_photo(owner.client, await upload_photo(other_owner.client))

    assert list_jpeg_paths(await export_archive(owner.client)) == []


async def test_photo_that_storage_lost_is_listed_as_missing(owner, settings):
    photo_id = await upload_photo(owner.client)
    await create_item_photo(owner.client, photo_id)
    PhotoStorage(settings.photo_directory).remove_uploader_directory(owner.id)

    archive = await export_archive(owner.client)

    assert archive.read("missing-photos.txt").decode() == f"photos/{photo_id}.jpg"
