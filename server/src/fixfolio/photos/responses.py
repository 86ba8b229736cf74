from anyio import to_thread
from fastapi import Response

from fixfolio.photos.models import PhotoFile
from fixfolio.photos.schemas import PhotoSize
from fixfolio.photos.storage import PhotoStorage


async def build_photo_response(
    storage: PhotoStorage, photo_file: PhotoFile, size: PhotoSize
) -> Response:
    content = await to_thread.run_sync(storage.read_photo, photo_file.remote_key, size)
    # The app keeps its own copy; one in the HTTP cache would outlive sign-out.
    return Response(content, media_type="image/jpeg", headers={"Cache-Control": "no-store"})
