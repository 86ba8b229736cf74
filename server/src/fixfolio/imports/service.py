import asyncio

from anyio import CapacityLimiter, to_process

from fixfolio.core.errors import PayloadTooLargeError
from fixfolio.imports.preview import render_preview
from fixfolio.imports.schemas import ImportOptions

PARSE_TIMEOUT_SECONDS = 60

# One file at a time per API process bounds the memory that imports use.
_parser_limiter = CapacityLimiter(1)


async def render_preview_in_subprocess(content: bytes, options: ImportOptions) -> bytes:
    """Parsing and serialising hold the GIL, so in a thread they would delay every socket."""
    try:
        async with _parser_limiter, asyncio.timeout(PARSE_TIMEOUT_SECONDS):
            return await to_process.run_sync(render_preview, content, options, cancellable=True)
    except TimeoutError as error:
        raise PayloadTooLargeError(
            f"file must be readable within {PARSE_TIMEOUT_SECONDS} seconds"
        ) from error
