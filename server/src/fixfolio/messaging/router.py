from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query, Response

from fixfolio.accounts.dependencies import CurrentOwner, CurrentUser
from fixfolio.core.database import DbSession
from fixfolio.messaging import queries, reports, threads
from fixfolio.messaging.participants import Participant
from fixfolio.messaging.realtime.router import router as socket_router
from fixfolio.messaging.schemas import (
    MessagePage,
    MessageQuery,
    ReportCreate,
    Thread,
    ThreadCreate,
    ThreadPage,
    ThreadQuery,
    ThreadUpdate,
    UnreadCount,
)
from fixfolio.photos.responses import build_photo_response
from fixfolio.photos.schemas import PhotoSize
from fixfolio.photos.storage import AppPhotoStorage

router = APIRouter(tags=["messaging"])
router.include_router(socket_router)


async def get_participant(user: CurrentUser) -> Participant:
    return Participant.from_user(user)


CurrentParticipant = Annotated[Participant, Depends(get_participant)]
PathId = Annotated[UUID, Path(alias="id")]


@router.get("/threads")
async def list_threads(
    query: Annotated[ThreadQuery, Query()], participant: CurrentParticipant, db: DbSession
) -> ThreadPage:
    """List threads, the one with the latest message first."""
    return await queries.list_threads(db, participant, query)


@router.get("/threads/unread-count")
async def get_unread_count(participant: CurrentParticipant, db: DbSession) -> UnreadCount:
    return UnreadCount(unread_count=await queries.count_unread_messages(db, participant))


@router.get("/threads/{id}")
async def get_thread(thread_id: PathId, participant: CurrentParticipant, db: DbSession) -> Thread:
    return await queries.get_thread_details(db, participant, thread_id)


@router.put("/threads/{id}")
async def create_thread(
    thread_id: PathId, body: ThreadCreate, owner: CurrentOwner, db: DbSession
) -> Thread:
    """Create a thread. Repeating the request returns the stored thread unchanged."""
    await threads.create_thread(db, owner, thread_id, body)
    return await queries.get_thread_details(db, Participant.from_user(owner), thread_id)


@router.patch("/threads/{id}")
async def update_thread(
    thread_id: PathId, body: ThreadUpdate, owner: CurrentOwner, db: DbSession
) -> Thread:
    await threads.update_shared_contacts(db, owner, thread_id, body)
    return await queries.get_thread_details(db, Participant.from_user(owner), thread_id)


@router.get("/threads/{id}/messages")
async def list_messages(
    thread_id: PathId,
    query: Annotated[MessageQuery, Query()],
    participant: CurrentParticipant,
    db: DbSession,
) -> MessagePage:
    """List the latest messages, or those next to `before` or `after`, in ascending order."""
    return await queries.list_messages(db, participant, thread_id, query)


@router.put("/threads/{id}/block")
async def block_thread(thread_id: PathId, participant: CurrentParticipant, db: DbSession) -> Thread:
    """Refuse all messages and new threads between this thread's owner and business."""
    await threads.set_blocked(db, participant, thread_id, is_blocked=True)
    return await queries.get_thread_details(db, participant, thread_id)


@router.delete("/threads/{id}/block")
async def unblock_thread(
    thread_id: PathId, participant: CurrentParticipant, db: DbSession
) -> Thread:
    await threads.set_blocked(db, participant, thread_id, is_blocked=False)
    return await queries.get_thread_details(db, participant, thread_id)


@router.post("/threads/{id}/reports", status_code=204)
async def report_thread(
    thread_id: PathId, body: ReportCreate, participant: CurrentParticipant, db: DbSession
) -> None:
    await reports.create_report(db, participant, thread_id, body)


@router.get(
    "/photos/{id}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}}}},
)
async def get_photo(
    photo_id: PathId,
    participant: CurrentParticipant,
    db: DbSession,
    storage: AppPhotoStorage,
    size: PhotoSize = PhotoSize.FULL,
) -> Response:
    """Return a photo to its uploader and to the members of a thread that it was sent in."""
    photo_file = await queries.get_photo_file(db, participant, photo_id)
    return await build_photo_response(storage, photo_file, size)
