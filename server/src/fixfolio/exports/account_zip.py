from collections.abc import AsyncIterable, AsyncIterator, Sequence
from zipfile import ZIP_STORED

from anyio import to_thread

from fixfolio.accounts.schemas import UserProfile
from fixfolio.core.schemas import ApiModel
from fixfolio.exports.account_reader import AccountReader
from fixfolio.exports.inventory_csv import stream_inventory_csv
from fixfolio.exports.records import iterate_record_batches
from fixfolio.exports.zip_stream import ZipEntry
from fixfolio.inventory.collections import COLLECTIONS
from fixfolio.photos.errors import PhotoNotFoundError
from fixfolio.photos.schemas import PhotoSize
from fixfolio.photos.storage import PhotoStorage


async def iterate_account_entries(
    reader: AccountReader, storage: PhotoStorage
) -> AsyncIterator[ZipEntry]:
    yield ZipEntry("account.json", _stream_json_object(UserProfile.model_validate(reader.user)))
    if business := await reader.load_business():
        yield ZipEntry("business.json", _stream_json_object(business))
    yield ZipEntry("inventory.csv", stream_inventory_csv(reader.session_factory, reader.user.id))
    for collection in COLLECTIONS.values():
        batches = iterate_record_batches(reader.session_factory, collection, reader.user.id)
        yield ZipEntry(f"{collection.name}.json", _stream_json_array(batches))
    yield ZipEntry("threads.json", _stream_json_array(reader.iterate_thread_batches()))
    yield ZipEntry("messages.json", _stream_json_array(reader.iterate_message_batches()))
    async for entry in _iterate_photo_entries(reader, storage):
        yield entry


async def _iterate_photo_entries(
    reader: AccountReader, storage: PhotoStorage
) -> AsyncIterator[ZipEntry]:
    missing_paths = []
    async for photo in reader.iterate_photos():
        path = f"{'receipts' if photo.is_receipt else 'photos'}/{photo.id}.jpg"
        try:
            content = await to_thread.run_sync(storage.read_photo, photo.remote_key, PhotoSize.FULL)
        except PhotoNotFoundError:
            missing_paths.append(path)
        else:
            yield ZipEntry(path, _stream_bytes(content), ZIP_STORED)
    if missing_paths:
        yield ZipEntry("missing-photos.txt", _stream_bytes("\n".join(missing_paths).encode()))


async def _stream_bytes(content: bytes) -> AsyncIterator[bytes]:
    yield content


async def _stream_json_object(model: ApiModel) -> AsyncIterator[bytes]:
    yield model.model_dump_json(indent=2).encode()


async def _stream_json_array(batches: AsyncIterable[Sequence[ApiModel]]) -> AsyncIterator[bytes]:
    yield b"["
    separator = "\n"
    async for batch in batches:
        if elements := [model.model_dump_json(indent=2) for model in batch]:
            yield (separator + ",\n".join(elements)).encode()
            separator = ",\n"
    yield b"\n]\n"
