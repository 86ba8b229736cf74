import logging
from uuid import UUID

from fastapi import status
from pydantic import BaseModel, ValidationError
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.core.database import DatabaseUnavailableError, SessionFactory
from fixfolio.core.errors import ApiError, PayloadTooLargeError
from fixfolio.messaging.errors import InvalidFrameError
from fixfolio.messaging.events import (
    AnyClientEvent,
    AnyServerEvent,
    ClientEvent,
    MarkThreadReadEvent,
    MessageAckEvent,
    MessageErrorEvent,
    MessageSendEvent,
    PingEvent,
    PongEvent,
)
from fixfolio.messaging.messages import mark_thread_read, send_message
from fixfolio.messaging.participants import Participant
from fixfolio.messaging.realtime.connection import SocketConnection
from fixfolio.messaging.schemas import Message

MAX_FRAME_BYTES = 64 * 1024

logger = logging.getLogger(__name__)


class FrameWithId(BaseModel):
    id: UUID


async def handle_frame(
    session_factory: SessionFactory,
    participant: Participant,
    connection: SocketConnection,
    frame: bytes,
) -> None:
    """Commit the effect of `frame`, then reply on the connection that sent it."""
    try:
        event = _parse_frame(frame)
        # One session per frame: sockets that each held a connection would exhaust the pool.
        async with session_factory.begin() as db:
            reply = await _handle_event(db, participant, event, connection.id)
        if reply is not None:
            connection.send_event(reply)
    except (DatabaseUnavailableError, SQLAlchemyError):
        # A close makes the client resend, whereas `message.error` would fail the message.
        logger.exception("Closing a socket after a database error")
        connection.close(status.WS_1012_SERVICE_RESTART)
    except ApiError as error:
        connection.send_event(
            MessageErrorEvent(id=_find_frame_id(frame), code=error.code, detail=error.detail)
        )


async def _handle_event(
    db: AsyncSession, participant: Participant, event: AnyClientEvent, connection_id: UUID
) -> AnyServerEvent | None:
    match event:
        case MessageSendEvent():
            message = await send_message(db, participant, event, connection_id)
            return MessageAckEvent(id=event.id, message=Message.model_validate(message))
        case MarkThreadReadEvent():
            await mark_thread_read(db, participant, event.thread_id, event.sequence)
            return None
        case PingEvent():
            return PongEvent()


def _parse_frame(frame: bytes) -> AnyClientEvent:
    if len(frame) > MAX_FRAME_BYTES:
        raise PayloadTooLargeError(
            f"frame must have at most {MAX_FRAME_BYTES} bytes, got {len(frame)}"
        )
    try:
        return ClientEvent.model_validate_json(frame).root
    except ValidationError as error:
        first_error = error.errors()[0]
        location = ".".join(map(str, first_error["loc"])) or "frame"
        raise InvalidFrameError(f"{location}: {first_error['msg']}") from error


def _find_frame_id(frame: bytes) -> UUID | None:
    try:
        return FrameWithId.model_validate_json(frame).id
    except ValidationError:
        return None
