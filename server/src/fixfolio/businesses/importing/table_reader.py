import re

from fixfolio.businesses.importing.records import SourceRecord
from fixfolio.businesses.importing.report import ImportReport
from fixfolio.businesses.postcodes import FULL_POSTCODE_PATTERN
from fixfolio.core.tables import TableError, TableRow, is_null_text, read_table

COLUMN_ALIASES = {
    "name": ["name", "business name", "shop name", "company name", "business", "company", "shop"],
    "category": ["categories", "category", "services", "repairs", "trade", "type"],
    "addr:postcode": ["postcode", "postal code", "addr:postcode"],
    "lat": ["lat", "latitude"],
    "lng": ["lng", "lon", "long", "longitude"],
    "addr:housenumber": ["house number", "addr:housenumber"],
    "addr:street": [
        "address",
        "full address",
        "street address",
        "address line 1",
        "address 1",
        "street",
        "addr:street",
    ],
    "addr:suburb": ["address line 2", "address 2", "addr:suburb"],
    "addr:city": ["city", "town", "town/city", "addr:city"],
    "opening_hours": ["hours", "hours text", "opening hours", "opening times"],
    "description": ["description"],
    "phone": [
        "phone",
        "phone number",
        "phone no",
        "telephone",
        "telephone number",
        "tel",
        "tel no",
        "contact number",
        "contact:phone",
    ],
    "mobile": ["mobile", "mobile number"],
    "website": ["website", "url", "web", "contact:website"],
    "brand": ["brand"],
    "is_chain": ["is chain", "chain", "is probable chain"],
    "is_independent": ["is independent", "independent"],
    "shop": ["shop", "osm shop"],
    "craft": ["craft", "osm craft"],
    "@id": ["osm id"],
}
EXTRA_CELLS_ERROR = "row has more cells than the header; quote values that contain the delimiter"

_ADDRESS_WITH_POSTCODE = re.compile(
    rf"(?P<address>.*)\b(?P<postcode>{FULL_POSTCODE_PATTERN})(?:,? (?:UK|United Kingdom))?",
    re.IGNORECASE | re.DOTALL,
)


def read_table_records(content: bytes, report: ImportReport) -> list[SourceRecord]:
    table = read_table(content, COLUMN_ALIASES)
    if "name" not in table.column_labels:
        raise TableError(f"header must have one of the columns {COLUMN_ALIASES['name']}")
    if table.ignored_columns:
        report.add_warning(f"ignored columns: {', '.join(table.ignored_columns)}")
    if table.ignored_sheets:
        report.add_warning(f"ignored sheets: {', '.join(table.ignored_sheets)}")
    return [_build_record(row) for row in table.rows]


def _build_record(row: TableRow[str]) -> SourceRecord:
    tags = {key: text for key, text in row.cells.items() if not is_null_text(text)}
    if match := _ADDRESS_WITH_POSTCODE.fullmatch(tags.get("addr:street", "")):
        tags["addr:street"] = match["address"].rstrip(", \n")
        tags.setdefault("addr:postcode", match["postcode"])
    error = EXTRA_CELLS_ERROR if row.has_extra_cells else None
    return SourceRecord(f"row {row.number}", tags, error)
