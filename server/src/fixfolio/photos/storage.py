import logging
import os
import shutil
from collections.abc import Iterator, Mapping
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated
from uuid import UUID

from fastapi import Depends

from fixfolio.core.settings import AppSettings
from fixfolio.photos.errors import PhotoNotFoundError, PhotoStorageUnavailableError
from fixfolio.photos.schemas import PhotoSize

logger = logging.getLogger(__name__)


def build_remote_key(uploader_id: UUID, photo_id: UUID) -> str:
    return f"{_build_uploader_prefix(uploader_id)}/{photo_id}"


@dataclass(frozen=True)
class PhotoStorage:
    """The JPEG files under PHOTO_DIRECTORY. Every method blocks, so call it in a thread."""

    root_directory: Path

    def has_photo(self, remote_key: str) -> bool:
        with _translate_os_errors():
            return all(self._get_path(remote_key, size).exists() for size in PhotoSize)

    def read_photo(self, remote_key: str, size: PhotoSize) -> bytes:
        with _translate_os_errors():
            try:
                return self._get_path(remote_key, size).read_bytes()
            except FileNotFoundError as error:
                raise PhotoNotFoundError("photo file is missing from storage") from error

    def write_photo(self, remote_key: str, contents: Mapping[PhotoSize, bytes]) -> None:
        with _translate_os_errors():
            for size, content in contents.items():
                _write_atomically(self._get_path(remote_key, size), content)

    def remove_photo(self, remote_key: str) -> None:
        for size in PhotoSize:
            self._get_path(remote_key, size).unlink(missing_ok=True)

    def remove_uploader_directory(self, uploader_id: UUID) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self.root_directory / _build_uploader_prefix(uploader_id))

    def _get_path(self, remote_key: str, size: PhotoSize) -> Path:
        return self.root_directory / f"{remote_key}.{size}.jpg"


async def get_photo_storage(settings: AppSettings) -> PhotoStorage:
    return PhotoStorage(settings.photo_directory)


AppPhotoStorage = Annotated[PhotoStorage, Depends(get_photo_storage)]


def _build_uploader_prefix(uploader_id: UUID) -> str:
    # Sharding keeps the root directory at 256 entries.
    return f"{uploader_id.hex[:2]}/{uploader_id}"


def _write_atomically(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    # The name is fixed, so a retry overwrites the partial file of an interrupted upload.
    temporary_path = path.with_suffix(".tmp")
    with temporary_path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
    temporary_path.replace(path)
    _sync_directory(path.parent)


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


@contextmanager
def _translate_os_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        logger.error("PHOTO_DIRECTORY is unavailable: %s", error)
        raise PhotoStorageUnavailableError(f"photo storage failed: {error.strerror}") from error
