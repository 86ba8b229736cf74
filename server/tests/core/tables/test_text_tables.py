import pytest

from fixfolio.core.tables import HeaderNotFoundError, TableError, escape_text, read_table
from fixfolio.core.tables.errors import TooManyRowsError
from tests.factories.tables import build_csv

ALIASES = {"name": ["name", "item"], "price": ["purchase price"]}
CLEAN_TEXT = "Name,Purchase price\nCafé racer,£12.50\n"


def read_cells(content):
    return [row.cells for row in read_table(content, ALIASES).rows]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_encoding_is_detected(encoding):
    assert read_cells(CLEAN_TEXT.encode(encoding)) == [{"name": "Café racer", "price": "£12.50"}]


def test_utf_8_with_rare_characters_is_not_read_as_windows_1252():
    chinese_name = "爵枯茎埠" * 3

    cells = read_cells(build_csv([["Name"], ["Müller"], [chinese_name]]))

    assert cells == [{"name": "Müller"}, {"name": chinese_name}]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(CLEAN_TEXT.replace(",", ";"), id="semicolons"),
        pytest.param(CLEAN_TEXT.replace(",", "\t"), id="tabs"),
        pytest.param(CLEAN_TEXT.replace(",", " , "), id="padding"),
        pytest.param(CLEAN_TEXT.replace("\n", "\r\n"), id="crlf"),
        pytest.param(CLEAN_TEXT.replace("\n", "\r"), id="cr"),
        pytest.param(CLEAN_TEXT.replace("\n", "\n\n,\n"), id="empty-rows"),
        pytest.param(CLEAN_TEXT.replace("\n", "\n---,---\n"), id="horizontal-rules"),
        pytest.param(CLEAN_TEXT.replace("Purchase price", "PURCHASE_PRICE"), id="header-case"),
        pytest.param(CLEAN_TEXT.replace("price", "price (inc. VAT)"), id="header-annotation"),
        pytest.param(f"My things, 2025\nItem\n\n{CLEAN_TEXT}", id="title-rows"),
        pytest.param(f"{CLEAN_TEXT}Name,Purchase price\n", id="repeated-header"),
    ],
)
def test_layout_variant_reads_like_the_clean_file(text):
    assert read_cells(text.encode()) == read_cells(CLEAN_TEXT.encode())


def test_row_number_counts_rows_as_a_spreadsheet_does():
    table = read_table(b'Title\nName\n"Two\nlines"\n\nLaptop\n', ALIASES)

    assert [row.number for row in table.rows] == [3, 5]


def test_column_of_the_first_alias_is_read():
    assert read_cells(b"Item,Name\n7,Laptop\n") == [{"name": "Laptop"}]


def test_unmapped_columns_are_listed_as_ignored():
    assert read_table(b"Item,Name,Room\n", ALIASES).ignored_columns == ["Item", "Room"]


def test_row_wider_than_the_header_is_marked():
    table = read_table(b"Name,Purchase price\nLaptop,1,299\nPhone,300,\n", ALIASES)

    assert [row.has_extra_cells for row in table.rows] == [True, False]


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("'=1+1", "=1+1"),
        ("`=1+1", "=1+1"),
        ("\t=1+1", "=1+1"),
        ('="0012"', "0012"),
        ("'90s jacket", "'90s jacket"),
    ],
)
def test_formula_escape_is_removed(cell, expected):
    assert read_cells(build_csv([["Name"], [cell]])) == [{"name": expected}]


@pytest.mark.parametrize("text", ["=1+1", "'=1+1", "-5", "@home", "0012", "1-2", "'quoted'"])
def test_escaped_text_reads_back_unchanged(text):
    assert read_cells(build_csv([["Name"], [escape_text(text)]])) == [{"name": text}]


def test_unclosed_quote_raises_an_error_that_names_the_line():
    with pytest.raises(TableError, match="starts on line 3"):
        read_table(b'Name\nLaptop\n"Phone\nBike\n', ALIASES)


@pytest.mark.parametrize("content", [b"", b"Laptop,900\n"])
def test_file_without_a_header_raises_header_not_found(content):
    with pytest.raises(HeaderNotFoundError):
        read_table(content, ALIASES)


def test_binary_file_raises_an_error_that_names_the_formats():
    with pytest.raises(TableError, match="must be XLSX"):
        read_table(bytes(range(256)), ALIASES)


def test_reading_stops_at_the_row_after_max_row_count():
    with pytest.raises(TooManyRowsError, match="at most 2 data rows"):
        read_table(b'Name\nA\nB\nC\n"unclosed', ALIASES, max_row_count=2)


def test_file_with_exactly_max_row_count_rows_is_read():
    assert len(read_table(b"Name\nA\nB\n", ALIASES, max_row_count=2).rows) == 2
