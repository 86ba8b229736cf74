from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.items import (
    BOOTS,
    CASSEROLE,
    CONSOLE,
    LAPTOP,
    PHONE,
    ROAD_BIKE,
    build_record,
    get_relative_date,
)
from dev.seed.photos import upload_picture
from fixfolio.accounts.models import User
from fixfolio.inventory.push import apply_changes
from fixfolio.inventory.schemas import (
    ItemRecord,
    PhotoKind,
    PhotoRecord,
    PushRequest,
    RepairRecord,
    WarrantyRecord,
)

CONDITION_PICTURES = [
    (LAPTOP, "laptop"),
    (ROAD_BIKE, "bike"),
    (ROAD_BIKE, "bike-gears"),
    (BOOTS, "boots"),
    (PHONE, "phone"),
    (CONSOLE, "console"),
]

REPAIRS = [
    build_record(
        RepairRecord,
        item_id=ROAD_BIKE.id,
        date=get_relative_date(-116),
        description="Gears indexed",
        business_name="Borough Spokes",
        cost="20.00",
        outcome="partly_fixed",
    ),
    build_record(
        RepairRecord,
        item_id=BOOTS.id,
        date=get_relative_date(-300),
        description="Resoled",
        business_name="Awl & Last",
        cost="115.00",
        outcome="fixed",
    ),
]


async def seed_inventory(db: AsyncSession, owner: User) -> None:
    async def add_photo(item: ItemRecord, picture_name: str, kind: PhotoKind) -> PhotoRecord:
        file = await upload_picture(db, owner, picture_name)
        return build_record(
            PhotoRecord,
            id=file.id,
            item_id=item.id,
            kind=kind,
            width=file.width,
            height=file.height,
        )

    photos = [await add_photo(item, name, PhotoKind.CONDITION) for item, name in CONDITION_PICTURES]
    laptop_receipt = await add_photo(LAPTOP, "laptop-receipt", PhotoKind.RECEIPT)
    bike_receipt = await add_photo(ROAD_BIKE, "bike-receipt", PhotoKind.RECEIPT)
    changes = PushRequest(
        items=[LAPTOP, ROAD_BIKE, BOOTS, PHONE, CONSOLE, CASSEROLE],
        warranties=[
            build_warranty(
                LAPTOP, "Parts and labour, not the battery", get_relative_date(12), laptop_receipt
            ),
            build_warranty(BOOTS, "Stitching and waterproof lining", get_relative_date(-170)),
            build_warranty(PHONE, "Manufacturing faults", get_relative_date(1426)),
            build_warranty(CONSOLE, "Console and controllers", get_relative_date(245)),
            build_warranty(CASSEROLE, "Enamel and cast iron", end_date=None),
        ],
        repairs=REPAIRS,
        photos=[*photos, laptop_receipt, bike_receipt],
    )
    await apply_changes(db, owner.id, changes)


def build_warranty(
    item: ItemRecord, coverage: str, end_date: date | None, receipt: PhotoRecord | None = None
) -> WarrantyRecord:
    return build_record(
        WarrantyRecord,
        item_id=item.id,
        provider=item.brand,
        coverage=coverage,
        start_date=item.purchase_date,
        end_date=end_date,
        reminder=end_date is not None,
        receipt_photo_id=receipt.id if receipt else None,
    )
