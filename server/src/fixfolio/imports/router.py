from typing import Annotated

from anyio import CapacityLimiter, to_process
from fastapi import APIRouter, File, Response

from fixfolio.accounts.dependencies import CurrentOwner
from fixfolio.core.database import DbSession
from fixfolio.imports.preview import render_preview
from fixfolio.imports.schemas import ImportOptions, ImportPreview, ImportPreviewForm

router = APIRouter(tags=["imports"])

# One parser process per API process bounds the memory that imports use.
_parser_limiter = CapacityLimiter(1)


@router.post("/imports/preview", response_model=ImportPreview)
async def preview_import(
    form: Annotated[ImportPreviewForm, File()], _owner: CurrentOwner, db: DbSession
) -> Response:
    """Parse a CSV, TSV or XLSX file into records. Nothing is stored."""
    # Returns the connection to the pool while the file is parsed.
    await db.commit()
    options = ImportOptions(**form.model_dump(exclude={"file"}))
    # Parsing and serialising hold the GIL, so in a thread they would stall this process's sockets.
    preview_json = await to_process.run_sync(
        render_preview, await form.file.read(), options, limiter=_parser_limiter
    )
    return Response(preview_json, media_type="application/json")
