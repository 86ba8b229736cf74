from datetime import date

import pytest

from fixfolio.core.tables import TableError, formats, read_table
from fixfolio.core.tables.errors import WorkbookTooLargeError
from tests.factories.tables import build_xlsx

ALIASES = {"value": ["value"]}


@pytest.mark.parametrize(
    ("value", "number_format", "expected"),
    [
        (date(2024, 3, 1), "mm-dd-yy", "2024-03-01"),
        (0.1 + 0.2, "General", "0.3"),
        (0, "General", "0"),
        (352099001761481, "General", "352099001761481"),
        (123, "000000", "000123"),
        (1299.5, "#,##0.00 [$€-407]", "€1299.5"),
        (1299.5, "[$CHF-807] #,##0.00", "CHF1299.5"),
        (1299.5, '#,##0.00 "EUR"', "EUR1299.5"),
        (1299.5, '#,##0.00 "kr"', "kr1299.5"),
        (1299.5, '"$"#,##0.00', "$1299.5"),
        (1299.5, "[$-809]#,##0.00", "1299.5"),
        (False, "General", "False"),
    ],
)
def test_typed_cell_is_read_as_text(value, number_format, expected):
    content = build_xlsx({"A2": number_format}, Items=[["Value"], [value]])

    assert read_table(content, ALIASES).rows[0].cells == {"value": expected}


def test_sheet_with_the_header_is_read():
    content = build_xlsx(Cover=[["Our things"]], Items=[["Value"], ["Laptop"]])

    assert read_table(content, ALIASES).rows[0].cells == {"value": "Laptop"}


def test_other_non_empty_sheets_are_listed_as_ignored():
    content = build_xlsx(Cover=[["Our things"]], Items=[["Value"], ["Laptop"]], Empty=[])

    assert read_table(content, ALIASES).ignored_sheets == ["Cover"]


def test_truncated_workbook_raises_table_error():
    with pytest.raises(TableError, match="not a readable XLSX workbook"):
        read_table(build_xlsx(Items=[["Value"]])[:500], ALIASES)


def test_shared_string_counts_towards_the_limit_each_time_it_is_used(monkeypatch):
    content = build_xlsx(Items=[["Value"], *[["x" * 10_000]] * 11])
    monkeypatch.setattr(formats, "MAX_DECOMPRESSED_BYTES", 100_000)

    with pytest.raises(WorkbookTooLargeError):
        read_table(content, ALIASES)


def test_workbook_over_the_decompressed_limit_is_refused(monkeypatch):
    content = build_xlsx(Items=[["Value"]])
    monkeypatch.setattr(formats, "MAX_DECOMPRESSED_BYTES", len(content))

    with pytest.raises(WorkbookTooLargeError):
        read_table(content, ALIASES)
