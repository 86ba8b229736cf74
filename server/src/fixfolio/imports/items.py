import re
from uuid import uuid4

from fixfolio.core.schemas import MAX_ITEM_NAME_LENGTH, MAX_LONG_TEXT_LENGTH, Category
from fixfolio.imports.columns import Column
from fixfolio.imports.currencies import parse_currency
from fixfolio.imports.prices import Price
from fixfolio.imports.row_reader import RowReader
from fixfolio.imports.schemas import RowErrorCode
from fixfolio.imports.values import parse_category, parse_fix_priority
from fixfolio.inventory.schemas import FixPriority, ItemRecord

NOTE_COLUMNS = (Column.DESCRIPTION, Column.CONDITION, Column.NOTES)

_SCIENTIFIC_NOTATION = re.compile(r"\d[.,]\d+[eE]\+\d\d")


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
        brand=reader.read_line(Column.BRAND),
        model_number=_read_model_number(reader),
        serial_number=_read_identifier(reader, Column.SERIAL_NUMBER),
        purchase_date=reader.read_date(Column.PURCHASE_DATE),
        purchase_price=price.amount,
        currency=price.currency,
        store=reader.read_line(Column.STORE),
        condition_notes=_read_notes(reader),
        fix_priority=reader.read_value(Column.FIX_PRIORITY, parse_fix_priority) or FixPriority.FINE,
    )


def _read_name(reader: RowReader) -> str | None:
    # Snipe-IT leaves the name empty for an asset that is known by its model.
    for column in (Column.NAME, Column.MODEL_NAME):
        if column in reader.row.cells:
            return reader.read_line(column, MAX_ITEM_NAME_LENGTH)
    reader.add_error(Column.NAME, RowErrorCode.MISSING_NAME)
    return None


def _read_model_number(reader: RowReader) -> str | None:
    column = Column.MODEL_NUMBER if Column.MODEL_NUMBER in reader.row.cells else Column.MODEL_NAME
    return _read_identifier(reader, column)


def _read_identifier(reader: RowReader, column: Column) -> str | None:
    text = reader.read_line(column)
    # A spreadsheet saves 352099001761481 as 3.52099E+14, and the other digits are lost.
    if text and _SCIENTIFIC_NOTATION.fullmatch(text):
        reader.add_error(column, RowErrorCode.ROUNDED_NUMBER)
        return None
    return text


def _read_price(reader: RowReader) -> Price:
    parser = reader.context.price_parser
    row_currency = reader.read_value(
        Column.CURRENCY, lambda text: parse_currency(text, parser.default_currency)
    )
    price = reader.read_value(Column.PRICE, lambda text: parser.parse_price(text, row_currency))
    return price or Price(None, row_currency or parser.default_currency)


def _read_notes(reader: RowReader) -> str | None:
    texts = {column: text for column in NOTE_COLUMNS if (text := reader.read_text(column))}
    # With a name and a model number present, the model name has no field of its own.
    if reader.row.cells.keys() >= {Column.NAME, Column.MODEL_NUMBER, Column.MODEL_NAME}:
        texts[Column.MODEL_NAME] = f"Model: {reader.read_line(Column.MODEL_NAME)}"

    notes = "\n".join(texts.values())
    if len(notes) > MAX_LONG_TEXT_LENGTH:
        longest_column = max(texts, key=lambda column: len(texts[column]))
        reader.add_error(longest_column, RowErrorCode.TEXT_TOO_LONG)
        return None
    return notes or None
