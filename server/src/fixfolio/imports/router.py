from typing import Annotated

from fastapi import APIRouter, File, Response

from fixfolio.accounts.dependencies import CurrentOwner
from fixfolio.core.database import DbSession
from fixfolio.imports.schemas import ImportOptions, ImportPreview, ImportPreviewForm
from fixfolio.imports.service import render_preview_in_subprocess

router = APIRouter(tags=["imports"])


@router.post("/imports/preview", response_model=ImportPreview)
async def preview_import(
    form: Annotated[ImportPreviewForm, File()], _owner: CurrentOwner, db: DbSession
) -> Response:
    """Parse a CSV, TSV or XLSX file into records. Nothing is stored."""
    # Returns the connection to the pool while the file is parsed.
    await db.commit()
    options = ImportOptions(**form.model_dump(exclude={"file"}))
    preview_json = await render_preview_in_subprocess(await form.file.read(), options)
    return Response(preview_json, media_type="application/json")
