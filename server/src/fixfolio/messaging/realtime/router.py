import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from functools import partial

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketException, status

from fixfolio.accounts.errors import UnauthorizedError
from fixfolio.accounts.sessions import authenticate_socket
from fixfolio.accounts.tokens import TokenAudience, decode_token
from fixfolio.core.database import DbSessionFactory, SessionFactory
from fixfolio.core.settings import AppSettings, Settings
from fixfolio.messaging.participants import Participant
from fixfolio.messaging.realtime.connection import SocketConnection
from fixfolio.messaging.realtime.frames import handle_frame
from fixfolio.messaging.realtime.hub import SocketHub
from fixfolio.messaging.realtime.listener import listen_for_notifications

LISTENER_TIMEOUT_SECONDS = 3


@asynccontextmanager
async def run_listener(app: FastAPI) -> AsyncIterator[None]:
    hub = app.state.socket_hub = SocketHub()
    task = asyncio.create_task(listen_for_notifications(app.state.settings.database_url, hub))
    try:
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task


router = APIRouter(lifespan=run_listener)


@router.websocket("/ws")
async def serve_socket(
    websocket: WebSocket, token: str, settings: AppSettings, session_factory: DbSessionFactory
) -> None:
    hub = await _get_listening_hub(websocket)
    connection = SocketConnection(websocket)
    try:
        # Registered before the session is checked, so that no revocation falls between the two.
        session_id = decode_token(settings, token, list(TokenAudience)).session_id
        with hub.register_connection(session_id, connection):
            participant = await _authenticate_participant(session_factory, settings, token)
            with hub.register_connection(participant.party_id, connection):
                await connection.serve_frames(
                    partial(handle_frame, session_factory, participant, connection)
                )
    except UnauthorizedError as error:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, error.code) from error


async def _get_listening_hub(websocket: WebSocket) -> SocketHub:
    hub: SocketHub = websocket.app.state.socket_hub
    try:
        async with asyncio.timeout(LISTENER_TIMEOUT_SECONDS):
            await hub.wait_for_listener()
    except TimeoutError as error:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER) from error
    return hub


async def _authenticate_participant(
    session_factory: SessionFactory, settings: Settings, token: str
) -> Participant:
    async with session_factory() as db:
        authentication = await authenticate_socket(db, settings, token)
    return Participant.from_user(authentication.user)
