from fixfolio.businesses.importing.records import SourceRecord
from fixfolio.businesses.importing.report import ImportReport
from fixfolio.core.tables import TableError, read_table

COLUMN_ALIASES = {
    "name": ["name", "business name", "shop name", "company name", "business", "company"],
    "category": ["categories", "category"],
    "addr:postcode": ["postcode", "postal code", "addr:postcode"],
    "lat": ["lat", "latitude"],
    "lng": ["lng", "lon", "long", "longitude"],
    "addr:housenumber": ["house number", "addr:housenumber"],
    "addr:street": ["address", "street address", "address line 1", "street", "addr:street"],
    "addr:city": ["city", "town", "addr:city"],
    "opening_hours": ["hours", "hours text", "opening hours", "opening times"],
    "description": ["description"],
    "phone": ["phone", "phone number", "telephone", "tel", "contact:phone"],
    "website": ["website", "url", "web", "contact:website"],
    "brand": ["brand"],
    "is_chain": ["is chain", "chain", "is probable chain"],
    "is_independent": ["is independent", "independent"],
    "shop": ["shop", "osm shop"],
    "craft": ["craft", "osm craft"],
    "@id": ["osm id"],
}
EXTRA_CELLS_ERROR = "row has more cells than the header; quote values that contain the delimiter"


def read_table_records(content: bytes, report: ImportReport) -> list[SourceRecord]:
    table = read_table(content, COLUMN_ALIASES)
    if "name" not in table.column_labels:
        raise TableError(f"header must have one of the columns {COLUMN_ALIASES['name']}")
    if table.ignored_columns:
        report.add_warning(f"ignored columns: {', '.join(table.ignored_columns)}")
    if table.ignored_sheets:
        report.add_warning(f"ignored sheets: {', '.join(table.ignored_sheets)}")
    return [
        SourceRecord(
            f"row {row.number}", row.cells, EXTRA_CELLS_ERROR if row.has_extra_cells else None
        )
        for row in table.rows
    ]
