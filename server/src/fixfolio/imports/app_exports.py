"""Rewrites the values that have a special meaning in an inventory app's export."""

import re
from contextlib import suppress

from pydantic import TypeAdapter, ValidationError

from fixfolio.core.tables import NumericCell, Table
from fixfolio.imports.columns import Column
from fixfolio.inventory.schemas import MONEY_PATTERN

# Any one of these column labels identifies the app.
FIXFOLIO_LABELS = ("Fixfolio ID",)
HOMEBOX_LABELS = ("HB.name", "Import Ref", "Purchased Price")
SNIPE_IT_LABELS = ("Asset Name", "Asset Tag")
WARRACKER_LABELS = ("ProductName", "IsLifetime")
ZETAVG_LABELS = ("Icon Name", "Purchase Price Currency", "EPC Tag URI")

_ZERO_AMOUNT = re.compile(r"0(?:[.,]0+)?")
_JSON_ARRAY = TypeAdapter(list[str | int])


def normalize_app_export(table: Table[Column]) -> None:
    if table.has_any_label(FIXFOLIO_LABELS):
        _mark_prices_as_numeric(table)
    elif table.has_any_label(HOMEBOX_LABELS):
        # It writes 0 for a price that was never entered.
        _remove_zero_prices(table)
    elif table.has_any_label(SNIPE_IT_LABELS):
        _mark_warranty_lengths_as_months(table)
    elif table.has_any_label(WARRACKER_LABELS):
        _join_serial_number_arrays(table)
    elif table.has_any_label(ZETAVG_LABELS):
        _mark_prices_as_numeric(table)
        # Its Serial column is an RFID counter.
        table.ignore_column(Column.SERIAL_NUMBER)


def _mark_prices_as_numeric(table: Table[Column]) -> None:
    for row in table.rows:
        if re.fullmatch(MONEY_PATTERN, row.cells.get(Column.PRICE, "")):
            row.cells[Column.PRICE] = NumericCell(row.cells[Column.PRICE])


def _remove_zero_prices(table: Table[Column]) -> None:
    for row in table.rows:
        if _ZERO_AMOUNT.fullmatch(row.cells.get(Column.PRICE, "")):
            del row.cells[Column.PRICE]


def _mark_warranty_lengths_as_months(table: Table[Column]) -> None:
    for row in table.rows:
        if row.cells.get(Column.WARRANTY_LENGTH, "").isdigit():
            row.cells[Column.WARRANTY_LENGTH] += " months"


def _join_serial_number_arrays(table: Table[Column]) -> None:
    for row in table.rows:
        # Earlier versions write the serial numbers already joined.
        with suppress(ValidationError):
            serial_numbers = _JSON_ARRAY.validate_json(row.cells.get(Column.SERIAL_NUMBER, ""))
            row.cells[Column.SERIAL_NUMBER] = ", ".join(map(str, serial_numbers))
