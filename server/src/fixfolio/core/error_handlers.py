import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from fixfolio.core.database import DatabaseUnavailableError
from fixfolio.core.errors import ApiError, PayloadTooLargeError
from fixfolio.core.logs import current_request_id
from fixfolio.core.middleware import REQUEST_ID_HEADER
from fixfolio.core.schemas import ErrorResponse

logger = logging.getLogger(__name__)


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(DBAPIError)(handle_driver_error)
    app.exception_handler(PoolTimeoutError)(handle_unavailable_database)
    app.exception_handler(Exception)(handle_unexpected_error)


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    if error.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        logger.error("%s: %s", error.code, error.detail)
    return _build_response(error.status_code, error.code, error.detail, error.headers)


async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
    if error.status_code == PayloadTooLargeError.status_code:
        return await handle_api_error(request, PayloadTooLargeError(error.detail))
    code = HTTPStatus(error.status_code).name.lower()
    return _build_response(error.status_code, code, error.detail, error.headers)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    # FastAPI's handler also echoes `input`, and fails to encode NaN or a lone surrogate.
    detail = [{key: entry[key] for key in ("type", "loc", "msg")} for entry in error.errors()]
    return JSONResponse({"detail": detail}, status_code=422)


async def handle_driver_error(request: Request, error: DBAPIError) -> JSONResponse:
    if not error.connection_invalidated:
        raise error
    return await handle_unavailable_database(request, error)


async def handle_unavailable_database(request: Request, error: Exception) -> JSONResponse:
    return await handle_api_error(request, DatabaseUnavailableError(error))


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    # This handler runs outside RequestIdMiddleware, and uvicorn logs the traceback.
    request_id = current_request_id.get()
    detail = f"request {request_id} failed unexpectedly"
    return _build_response(500, "internal_error", detail, {REQUEST_ID_HEADER: request_id})


def _build_response(
    status_code: int, code: str, detail: str, headers: Mapping[str, str] | None
) -> JSONResponse:
    return JSONResponse(ErrorResponse(code=code, detail=detail).model_dump(), status_code, headers)
