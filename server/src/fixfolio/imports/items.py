from uuid import uuid4

from fixfolio.core.schemas import MAX_ITEM_NAME_LENGTH, MAX_LONG_TEXT_LENGTH, Category
from fixfolio.imports.columns import Column
from fixfolio.imports.prices import Price, parse_currency
from fixfolio.imports.row_reader import RowReader
from fixfolio.imports.schemas import RowErrorCode
from fixfolio.imports.values import (
    parse_category,
    parse_fix_priority,
    parse_identifier,
    parse_line,
    parse_serial_number,
    parse_text,
)
from fixfolio.inventory.schemas import FixPriority, ItemRecord

NOTE_COLUMNS = (Column.DESCRIPTION, Column.CONDITION, Column.NOTES)


def read_item(reader: RowReader) -> ItemRecord | None:
    name = _read_name(reader)
    if name is None:
        return None

    price = _read_price(reader)
    return ItemRecord(
        id=uuid4(),
        updated_at=reader.context.imported_at,
        name=name,
        category=reader.read_value(Column.CATEGORY, parse_category) or Category.OTHER,
        brand=reader.read_text(Column.BRAND, parse_line),
        model_number=reader.read_text(Column.MODEL_NUMBER, parse_identifier)
        or reader.read_text(Column.MODEL_NAME, parse_identifier),
        serial_number=reader.read_text(Column.SERIAL_NUMBER, parse_serial_number),
        purchase_date=reader.read_date(Column.PURCHASE_DATE),
        purchase_price=price.amount,
        currency=price.currency,
        store=reader.read_text(Column.STORE, parse_line),
        condition_notes=_read_notes(reader),
        fix_priority=reader.read_value(Column.FIX_PRIORITY, parse_fix_priority) or FixPriority.FINE,
    )


def _read_name(reader: RowReader) -> str | None:
    # Snipe-IT leaves the name empty for an asset that is known by its model.
    for column in (Column.NAME, Column.MODEL_NAME):
        if column in reader.row.cells:
            return reader.read_text(column, lambda text: parse_line(text, MAX_ITEM_NAME_LENGTH))
    reader.add_error(Column.NAME, RowErrorCode.MISSING_NAME)
    return None


def _read_price(reader: RowReader) -> Price:
    parser = reader.context.price_parser
    row_currency = reader.read_value(
        Column.CURRENCY, lambda text: parse_currency(text, parser.default_currency)
    )
    price = reader.read_value(parser.column, lambda text: parser.parse_price(text, row_currency))
    return price or Price(None, row_currency or parser.default_currency)


def _read_notes(reader: RowReader) -> str | None:
    cells = reader.row.cells
    lines = {column: cells[column] for column in NOTE_COLUMNS if column in cells}
    # With a name and a model number present, the model name has no field of its own.
    if cells.keys() >= {Column.NAME, Column.MODEL_NUMBER, Column.MODEL_NAME}:
        label = reader.context.column_labels[Column.MODEL_NAME]
        lines[Column.MODEL_NAME] = f"{label}: {cells[Column.MODEL_NAME]}"
    if not lines:
        return None

    notes = "\n".join(lines.values())
    longest_column = max(lines, key=lambda column: len(lines[column]))
    return reader.read_text(longest_column, lambda _: parse_text(notes, MAX_LONG_TEXT_LENGTH))
