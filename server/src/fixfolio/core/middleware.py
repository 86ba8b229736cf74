import secrets
from dataclasses import dataclass

from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from fixfolio.core.logs import current_request_id

MAX_BODY_BYTES = 10 * 1024 * 1024
REQUEST_ID_HEADER = "X-Request-ID"


@dataclass
class RequestIdMiddleware:
    """Gives each request an id, which appears in its log lines and in its response."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            return await self.app(scope, receive, send)

        request_id = secrets.token_hex(8)
        # Never reset: uvicorn logs an unhandled exception after this call has returned.
        current_request_id.set(request_id)

        async def send_with_request_id(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
            await send(message)

        return await self.app(scope, receive, send_with_request_id)


@dataclass
class BodyLimitMiddleware:
    """Limits request bodies. Starlette's own limit answers in plain text, without an error code."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        declared_byte_count = int(Headers(scope=scope).get("Content-Length", 0))
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            _check_body_size(declared_byte_count)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            _check_body_size(received_byte_count)
            return message

        return await self.app(scope, receive_within_limit, send)


def _check_body_size(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        # While it reads a body, FastAPI turns any other exception type into a 400.
        raise HTTPException(413, f"request body must be at most {MAX_BODY_BYTES // 2**20} MB")
