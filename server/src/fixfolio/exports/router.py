from collections.abc import AsyncIterable

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from fixfolio.accounts.dependencies import CurrentOwner, CurrentUser
from fixfolio.core.database import DbSessionFactory
from fixfolio.exports.account_reader import AccountReader
from fixfolio.exports.account_zip import iterate_account_entries
from fixfolio.exports.inventory_csv import stream_inventory_csv
from fixfolio.exports.zip_stream import stream_zip
from fixfolio.photos.storage import AppPhotoStorage

router = APIRouter(prefix="/exports", tags=["exports"], default_response_class=StreamingResponse)


@router.get("/inventory.csv", responses={200: {"content": {"text/csv": {}}}})
async def export_inventory(
    owner: CurrentOwner, session_factory: DbSessionFactory
) -> StreamingResponse:
    chunks = stream_inventory_csv(session_factory, owner.id)
    return _build_download(chunks, "text/csv", "fixfolio-inventory.csv")


@router.get("/account.zip", responses={200: {"content": {"application/zip": {}}}})
async def export_account(
    user: CurrentUser, session_factory: DbSessionFactory, storage: AppPhotoStorage
) -> StreamingResponse:
    entries = iterate_account_entries(AccountReader(session_factory, user), storage)
    return _build_download(stream_zip(entries), "application/zip", "fixfolio-account.zip")


def _build_download(
    chunks: AsyncIterable[bytes], media_type: str, file_name: str
) -> StreamingResponse:
    headers = {
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "Cache-Control": "no-store",
    }
    return StreamingResponse(chunks, media_type=media_type, headers=headers)
