import csv
import io
from collections import defaultdict
from collections.abc import AsyncIterator, Iterable
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.core.database import SessionFactory
from fixfolio.core.tables import escape_text
from fixfolio.exports.records import iterate_record_batches
from fixfolio.inventory.collections import ITEMS, WARRANTIES, load_records, match_ids
from fixfolio.inventory.models import Item, Warranty
from fixfolio.inventory.schemas import ItemRecord, WarrantyRecord

ITEM_ORDER = [func.lower(Item.name)]

ITEM_LABELS = {
    "name": "Name",
    "category": "Category",
    "brand": "Brand",
    "model_number": "Model number",
    "serial_number": "Serial number",
    "purchase_date": "Purchase date",
    "purchase_price": "Purchase price",
    "currency": "Currency",
    "store": "Store",
    "condition_notes": "Condition notes",
    "fix_priority": "Fix priority",
    "id": "Fixfolio ID",
}
WARRANTY_LABELS = {
    "provider": "Warranty provider",
    "coverage": "Warranty coverage",
    "start_date": "Warranty start",
    "end_date": "Warranty end",
    "length_months": "Warranty months",
    "reminder": "Warranty reminder",
}
HEADER = [*ITEM_LABELS.values(), *WARRANTY_LABELS.values(), "Lifetime warranty"]


async def stream_inventory_csv(
    session_factory: SessionFactory, owner_id: UUID
) -> AsyncIterator[bytes]:
    """Yield a CSV file with a row for each warranty, and one for each item without any."""
    # Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
    yield _format_rows([HEADER]).encode("utf-8-sig")
    async for items in iterate_record_batches(session_factory, ITEMS, owner_id, ITEM_ORDER):
        async with session_factory() as db:
            rows = await _build_rows(db, owner_id, items)
        yield _format_rows(rows).encode()


async def _build_rows(db: AsyncSession, owner_id: UUID, items: list[ItemRecord]) -> list[list[str]]:
    has_item = match_ids(Warranty.item_id, [item.id for item in items])
    warranties = await load_records(db, WARRANTIES, owner_id, has_item, [Warranty.start_date])
    warranties_by_item_id: defaultdict[UUID, list[WarrantyRecord | None]] = defaultdict(list)
    for warranty in warranties:
        warranties_by_item_id[warranty.item_id].append(warranty)
    return [
        _build_row(item, warranty)
        for item in items
        for warranty in warranties_by_item_id.get(item.id, [None])
    ]


def _build_row(item: ItemRecord, warranty: WarrantyRecord | None) -> list[str]:
    values = [getattr(item, field) for field in ITEM_LABELS]
    if warranty:
        values += [getattr(warranty, field) for field in WARRANTY_LABELS]
        values.append(warranty.end_date is None)
    padding = [""] * (len(HEADER) - len(values))
    return [*map(_format_cell, values), *padding]


def _format_cell(value: object) -> str:
    match value:
        case None:
            return ""
        case bool():
            return "yes" if value else "no"
        case str():
            return escape_text(value)
        case _:
            return str(value)


def _format_rows(rows: Iterable[list[str]]) -> str:
    output = io.StringIO()
    # With every cell quoted, a spreadsheet that splits on semicolons cannot find a formula in one.
    csv.writer(output, quoting=csv.QUOTE_ALL).writerows(rows)
    return output.getvalue()
