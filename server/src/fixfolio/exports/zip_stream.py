import io
from collections.abc import AsyncIterable, AsyncIterator
from datetime import UTC, datetime
from typing import NamedTuple
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from anyio import to_thread


class ZipEntry(NamedTuple):
    path: str
    chunks: AsyncIterable[bytes]
    compression: int = ZIP_DEFLATED


class _OutputBuffer(io.BytesIO):
    def tell(self) -> int:
        # ZipFile then treats the buffer as a stream, and never seeks back into drained bytes.
        raise io.UnsupportedOperation

    def drain_bytes(self) -> bytes:
        content = self.getvalue()
        self.seek(0)
        self.truncate()
        return content


async def stream_zip(entries: AsyncIterable[ZipEntry]) -> AsyncIterator[bytes]:
    """Yield a ZIP archive of `entries`, holding one chunk in memory at a time."""
    buffer = _OutputBuffer()
    created_at = datetime.now(UTC).timetuple()[:6]
    with ZipFile(buffer, "w") as archive:
        async for entry in entries:
            member_info = ZipInfo(entry.path, created_at)
            member_info.compress_type = entry.compression
            with archive.open(member_info, "w") as member:
                async for chunk in entry.chunks:
                    await to_thread.run_sync(member.write, chunk)
                    yield buffer.drain_bytes()
    yield buffer.drain_bytes()
