"""The demo owner's items. Dates are relative to today, so that every warranty badge appears."""

from datetime import UTC, date, datetime, timedelta
from typing import TypeVar
from uuid import uuid4

from fixfolio.inventory.schemas import ItemRecord, SyncRecord

RecordT = TypeVar("RecordT", bound=SyncRecord)


def get_relative_date(days: int) -> date:
    return datetime.now(UTC).date() + timedelta(days=days)


def build_record(record_class: type[RecordT], **fields: object) -> RecordT:
    return record_class.model_validate({"id": uuid4(), "updated_at": datetime.now(UTC), **fields})


def build_item(name: str, category: str, fix_priority: str, **fields: object) -> ItemRecord:
    return build_record(
        ItemRecord,
        name=name,
        category=category,
        fix_priority=fix_priority,
        currency="GBP",
        **fields,
    )


LAPTOP = build_item(
    "Laptop",
    "computer",
    "fix_now",
    brand="Lenovo",
    model_number="X13",
    serial_number="PF-4K2M9Q",
    purchase_date=get_relative_date(-718),
    purchase_price="1149.00",
    store="Kestrel Computers",
    condition_notes="Two green lines down the screen",
)
ROAD_BIKE = build_item(
    "Road bike",
    "bike",
    "fix_now",
    brand="Ribble",
    model_number="Endurance AL",
    serial_number="RB24-118-0457",
    purchase_date=date(2024, 3, 1),
    purchase_price="1299.00",
    store="Fellside Cycles",
    condition_notes="Gears slip under load",
)
BOOTS = build_item(
    "Walking boots",
    "fashion_leather",
    "fix_later",
    brand="Altberg",
    model_number="Defender",
    purchase_date=get_relative_date(-900),
    purchase_price="210.00",
    condition_notes="The left heel is wearing through",
)
PHONE = build_item(
    "Phone",
    "phone",
    "fine",
    brand="Fairphone",
    model_number="FP5",
    purchase_date=get_relative_date(-400),
    purchase_price="549.00",
)
CONSOLE = build_item(
    "Switch",
    "game_console",
    "fine",
    brand="Nintendo",
    model_number="HEG-001",
    purchase_date=get_relative_date(-120),
    purchase_price="299.99",
)
CASSEROLE = build_item(
    "Casserole dish", "other", "fine", brand="Le Creuset", purchase_date=date(2019, 11, 29)
)
