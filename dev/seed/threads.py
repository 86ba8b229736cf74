from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.businesses import TEST_LOGIN_BUSINESS_NAME
from dev.seed.items import BOOTS, LAPTOP, ROAD_BIKE, build_item
from dev.seed.photos import upload_picture
from fixfolio.accounts.models import Role, User
from fixfolio.inventory.schemas import ItemRecord
from fixfolio.messaging.events import MessageSendEvent
from fixfolio.messaging.messages import mark_thread_read, send_message
from fixfolio.messaging.models import Thread
from fixfolio.messaging.participants import Participant
from fixfolio.messaging.schemas import ItemSnapshot, ThreadCreate, WarrantyStatus
from fixfolio.messaging.threads import create_thread

REPLY_INTERVAL = timedelta(minutes=8)


@dataclass(frozen=True)
class DemoThread:
    item: ItemRecord
    age: timedelta
    # The owner writes the first body, and the two sides alternate.
    bodies: list[str]
    business_name: str = TEST_LOGIN_BUSINESS_NAME
    # None stands for the demo owner.
    customer_name: str | None = None
    warranty_status: WarrantyStatus = WarrantyStatus.NONE
    picture_names: tuple[str, ...] = ()
    share_phone: bool = False


DEMO_THREADS = [
    DemoThread(
        ROAD_BIKE,
        timedelta(minutes=40),
        [
            "Gears slip under load. It started last week, mostly on hills.",
            "Sounds like a worn chain. Bring it in by 12 and it’ll be ready today, about £35.",
        ],
        picture_names=("bike-gears", "bike-wheel"),
        share_phone=True,
    ),
    DemoThread(
        LAPTOP,
        timedelta(days=1),
        [
            "Two green lines down the screen. Is that the panel or the cable?",
            "Most likely the panel. It’s still under warranty, so ask Lenovo first.",
            "Good point, I’ll ring them. Thank you!",
        ],
        business_name="Holborn Laptop Clinic",
        warranty_status=WarrantyStatus.EXPIRING,
    ),
    DemoThread(
        BOOTS,
        timedelta(days=3),
        ["The left heel is wearing through. Could you replace both?"],
        business_name="Awl & Last",
        warranty_status=WarrantyStatus.EXPIRED,
    ),
    DemoThread(
        build_item("Folding bike", "bike", "fix_now", brand="Brompton", model_number="C Line"),
        timedelta(hours=2),
        ["The rear hinge has some play in it. Could you look at it on Saturday?"],
        customer_name="Priya",
    ),
    DemoThread(
        build_item("Leather saddle bag", "fashion_leather", "fix_later"),
        timedelta(days=1),
        ["One strap has torn off. Do you mend these too?", "We do. Drop it in any time."],
        customer_name="Jo",
    ),
    DemoThread(
        build_item("Cargo bike", "bike", "fix_now", brand="Tern", model_number="GSD"),
        timedelta(days=4),
        [
            "The rear tyre is split. Do you have one that fits?",
            "Yes, we have that tyre in stock.",
            "Great, see you at 11.",
        ],
        customer_name="",
    ),
]


async def seed_threads(
    db: AsyncSession, demo_owner: User, staff_by_business_name: dict[str, User]
) -> None:
    for demo_thread in DEMO_THREADS:
        name = demo_thread.customer_name
        owner = demo_owner if name is None else await add_customer(db, name)
        staff = staff_by_business_name[demo_thread.business_name]
        thread = await add_thread(db, demo_thread, owner, staff)
        await add_messages(db, demo_thread, thread, senders=(owner, staff))


async def add_customer(db: AsyncSession, name: str) -> User:
    customer = User(
        email=f"{name.lower() or 'customer'}@example.com", display_name=name, role=Role.OWNER
    )
    db.add(customer)
    await db.flush()
    return customer


async def add_thread(db: AsyncSession, demo_thread: DemoThread, owner: User, staff: User) -> Thread:
    item = demo_thread.item
    snapshot = ItemSnapshot(
        **item.model_dump(include=set(ItemSnapshot.model_fields)),
        warranty_status=demo_thread.warranty_status,
        issue=demo_thread.bodies[0].partition(". ")[0],
    )
    request = ThreadCreate(
        business_id=staff.business_id,
        item_id=item.id,
        item_snapshot=snapshot,
        share_phone=demo_thread.share_phone,
    )
    thread_id = uuid4()
    await create_thread(db, owner, thread_id, request)
    return await db.get_one(Thread, thread_id)


async def add_messages(
    db: AsyncSession, demo_thread: DemoThread, thread: Thread, senders: tuple[User, User]
) -> None:
    thread.created_at = datetime.now(UTC) - demo_thread.age
    for index, body in enumerate(demo_thread.bodies):
        sender = senders[index % 2]
        participant = Participant.from_user(sender)
        picture_names = demo_thread.picture_names if index == 0 else ()
        photo_ids = [(await upload_picture(db, sender, name)).id for name in picture_names]
        event = MessageSendEvent(
            type="message.send", id=uuid4(), thread_id=thread.id, body=body, photo_ids=photo_ids
        )
        message = await send_message(db, participant, event)
        message.sent_at = thread.last_message_at = thread.created_at + index * REPLY_INTERVAL
        await mark_thread_read(db, participant, thread.id, message.sequence)
