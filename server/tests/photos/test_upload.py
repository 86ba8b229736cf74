import asyncio
from uuid import uuid4

import pytest

from fixfolio.photos import service
from fixfolio.photos.storage import PhotoStorage
from tests.factories.photos import build_jpeg, decode_image, post_photo, upload_photo
from tests.support.responses import get_error


@pytest.fixture
def unwritable_directory(override_settings, tmp_path):
    # A regular file is unwritable as a directory even for root, which ignores permissions.
    path = tmp_path / "photos"
    path.touch()
    override_settings(photo_directory=path)
    return path


@pytest.fixture
async def exhausted_quota(owner, monkeypatch):
    # An upload stores two sizes, so this quota holds one upload and not two.
    monkeypatch.setattr(service, "MAX_ACCOUNT_PHOTO_BYTES", 3 * len(build_jpeg()))
    await upload_photo(owner.client)


async def test_upload_returns_the_dimensions(owner):
    response = await post_photo(owner.client, uuid4(), build_jpeg(2048, 16))

    assert (response.json()["width"], response.json()["height"]) == (2048, 16)


@pytest.mark.parametrize(("size", "dimensions"), [("full", (960, 640)), ("thumbnail", (480, 320))])
async def test_uploaded_photo_is_served_in_each_size(owner, size, dimensions):
    photo_id = await upload_photo(owner.client, build_jpeg(960, 640))

    response = await owner.client.get(f"/photos/{photo_id}", params={"size": size})

    assert decode_image(response.content).size == dimensions


async def test_file_that_is_not_a_jpeg_returns_415(owner):
    response = await post_photo(owner.client, uuid4(), b"%PDF-1.7")

    assert get_error(response) == (415, "photo_not_jpeg")


async def test_repeated_upload_returns_the_first_result(owner):
    photo_id = await upload_photo(owner.client, build_jpeg(64, 48))

    response = await post_photo(owner.client, photo_id, build_jpeg(16, 16))

    assert response.json()["width"] == 64


async def test_repeated_upload_keeps_the_first_file(owner):
    photo_id = await upload_photo(owner.client, build_jpeg(64, 48))

    await post_photo(owner.client, photo_id, build_jpeg(16, 16))

    assert decode_image((await owner.client.get(f"/photos/{photo_id}")).content).width == 64


async def test_concurrent_uploads_of_one_id_return_the_same_result(owner):
    photo_id = uuid4()

    first, second = await asyncio.gather(
        post_photo(owner.client, photo_id), post_photo(owner.client, photo_id)
    )

    assert (second.status_code, second.json()) == (200, first.json())


async def test_repeated_upload_restores_a_lost_file(owner, settings):
    photo_id = await upload_photo(owner.client)
    PhotoStorage(settings.photo_directory).remove_uploader_directory(owner.id)

    await post_photo(owner.client, photo_id)

    assert (await owner.client.get(f"/photos/{photo_id}")).status_code == 200


async def test_upload_under_another_accounts_id_returns_404(owner, other_owner):
    photo_id = await upload_photo(owner.client)

    response = await post_photo(other_owner.client, photo_id)

    assert get_error(response) == (404, "photo_not_found")


@pytest.mark.usefixtures("exhausted_quota")
async def test_upload_over_the_account_quota_returns_413(owner):
    response = await post_photo(owner.client, uuid4())

    assert get_error(response) == (413, "photo_quota_exceeded")


@pytest.mark.usefixtures("exhausted_quota")
async def test_upload_over_the_account_quota_is_not_stored(owner):
    photo_id = uuid4()

    await post_photo(owner.client, photo_id)

    assert (await owner.client.get(f"/photos/{photo_id}")).status_code == 404


@pytest.mark.usefixtures("unwritable_directory")
async def test_unwritable_storage_returns_503(owner):
    response = await post_photo(owner.client, uuid4())

    assert get_error(response) == (503, "photo_storage_unavailable")


async def test_failed_upload_succeeds_once_storage_is_writable(owner, unwritable_directory):
    photo_id = uuid4()
    await post_photo(owner.client, photo_id)
    unwritable_directory.unlink()

    await post_photo(owner.client, photo_id)

    assert (await owner.client.get(f"/photos/{photo_id}")).status_code == 200
