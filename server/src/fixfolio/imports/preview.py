from zoneinfo import ZoneInfo

from fixfolio.core.tables import Table
from fixfolio.imports.columns import Column
from fixfolio.imports.dates import build_date_parsers
from fixfolio.imports.identity import ItemRegistry
from fixfolio.imports.item_table import read_item_table
from fixfolio.imports.items import read_item
from fixfolio.imports.prices import build_price_parser
from fixfolio.imports.row_reader import FileContext, RowReader
from fixfolio.imports.schemas import ImportOptions, ImportPreview, RowError, RowErrorCode
from fixfolio.imports.warranties import read_warranty
from fixfolio.imports.warranty_lengths import detect_length_units
from fixfolio.inventory.clock import get_server_time
from fixfolio.inventory.schemas import WarrantyRecord


def render_preview(content: bytes, options: ImportOptions) -> bytes:
    return build_preview(content, options).model_dump_json().encode()


def build_preview(content: bytes, options: ImportOptions) -> ImportPreview:
    table = read_item_table(content)
    context = _build_file_context(table, options)
    registry = ItemRegistry()
    warranties: list[WarrantyRecord] = []
    row_errors: list[RowError] = []

    for row in table.rows:
        if row.has_extra_cells:
            code = RowErrorCode.EXTRA_CELLS
            row_errors.append(RowError(row=row.number, column=None, value=None, code=code))
            continue
        reader = RowReader(row, context)
        item = read_item(reader)
        warranty = read_warranty(reader, item) if item else None
        if item is None or reader.errors:
            row_errors += reader.errors
            continue
        item = registry.register_item(item, row.cells.get(Column.SOURCE_ID, ""))
        if warranty:
            warranty.item_id = item.id
            warranties.append(warranty)

    return ImportPreview(
        items=list(registry.items.values()),
        warranties=warranties,
        row_errors=row_errors,
        ignored_columns=table.ignored_columns,
        ignored_sheets=table.ignored_sheets,
    )


def _build_file_context(table: Table[Column], options: ImportOptions) -> FileContext:
    now = get_server_time()
    return FileContext(
        column_labels=table.column_labels,
        date_parsers=build_date_parsers(table, options),
        price_parser=build_price_parser(table, options.currency),
        warranty_length_units=detect_length_units(table),
        imported_at=now,
        today=now.astimezone(ZoneInfo(options.time_zone)).date(),
    )
