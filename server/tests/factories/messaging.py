from datetime import UTC, datetime
from uuid import uuid4

from sqlalchemy import insert

from fixfolio.messaging import threads
from fixfolio.messaging.events import MessageSendEvent
from fixfolio.messaging.messages import mark_thread_read, send_message
from fixfolio.messaging.models import Message, Thread
from fixfolio.messaging.participants import Participant
from fixfolio.messaging.schemas import ThreadCreate
from tests.support.sockets import build_send_frame


def build_item_snapshot(**overrides):
    return {
        "name": "Road bike",
        "category": "bike",
        "brand": "Ribble",
        "modelNumber": "Endurance AL",
        "serialNumber": "SN-48151623",
        "purchaseDate": "2024-03-01",
        "warrantyStatus": "none",
        "issue": "Gears slip under load",
        **overrides,
    }


def build_thread_request(business_id, **overrides):
    return {
        "businessId": str(business_id),
        "itemId": str(uuid4()),
        "itemSnapshot": build_item_snapshot(),
        "includeSerial": False,
        "sharePhone": False,
        "shareEmail": False,
        **overrides,
    }


async def create_empty_thread(db, owner, business_id, **overrides):
    thread_id = uuid4()
    request = ThreadCreate.model_validate(build_thread_request(business_id, **overrides))
    await threads.create_thread(db, owner, thread_id, request)
    await db.commit()
    return thread_id


async def create_thread(db, owner, business_id, **overrides):
    """Create a thread with the owner's first message, and return its id."""
    thread_id = await create_empty_thread(db, owner, business_id, **overrides)
    await create_message(db, owner, thread_id)
    return thread_id


async def create_message(db, sender, thread_id, photo_ids=(), **overrides):
    event = MessageSendEvent(**build_send_frame(thread_id, photoIds=photo_ids, **overrides))
    message = await send_message(db, Participant.from_user(sender), event)
    await db.commit()
    return message


async def mark_read(db, reader, thread_id, sequence):
    await mark_thread_read(db, Participant.from_user(reader), thread_id, sequence)
    await db.commit()


async def insert_threads(db, owner, business_id, thread_count, message_count=1):
    """Insert threads of unread messages in bulk, without rate limits, and return their ids."""
    thread_ids = [uuid4() for _ in range(thread_count)]
    thread = {
        "owner_id": owner.id,
        "business_id": business_id,
        "item_id": uuid4(),
        "item_snapshot": build_item_snapshot(),
        "last_sequence": message_count,
        "unread_business": message_count,
    }
    message = {
        "sender_id": owner.id,
        "sender_role": owner.role,
        "body": "It started last week, mostly on hills.",
        "photo_ids": [],
        "sent_at": datetime.now(UTC),
    }
    await db.execute(insert(Thread), [{**thread, "id": thread_id} for thread_id in thread_ids])
    await db.execute(
        insert(Message),
        [
            {**message, "id": uuid4(), "thread_id": thread_id, "sequence": index + 1}
            for thread_id in thread_ids
            for index in range(message_count)
        ],
    )
    await db.commit()
    return thread_ids
