import csv
import io
import lzma
from collections.abc import Iterable, Iterator
from importlib.resources import files
from importlib.resources.abc import Traversable

import asyncpg
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.businesses.models import Postcode
from fixfolio.businesses.postcodes import normalize_postcode
from fixfolio.core.tables import TableError

BUNDLED_POSTCODE_FILE = files("fixfolio.businesses") / "data" / "postcodes.csv.xz"
COLUMN_NAMES = ["postcode", "lat", "lng"]

PostcodeRow = tuple[str, float, float]


def read_postcode_file(file: Traversable) -> str:
    """Return the text of a UTF-8 file, decompressed if its name ends in .xz."""
    content = file.read_bytes()
    try:
        if file.name.endswith(".xz"):
            content = lzma.decompress(content)
        return content.decode("utf-8-sig")
    except (lzma.LZMAError, UnicodeDecodeError) as error:
        raise TableError(f"{file.name} must be a UTF-8 .csv or .csv.xz file: {error}") from error


def parse_postcode_rows(content: str) -> Iterator[PostcodeRow]:
    # read_table holds every row in memory, which does not suit 1.7 million of them.
    reader = csv.reader(io.StringIO(content, newline=None))
    header = next(reader, [])
    if [label.strip().lower() for label in header] != COLUMN_NAMES:
        raise TableError(f"header must be {','.join(COLUMN_NAMES)}, got {','.join(header)!r}")
    try:
        for cells in reader:
            if any(cells):
                yield _parse_postcode_row(cells)
    except (ValueError, csv.Error) as error:
        raise TableError(f"line {reader.line_num}: {error}") from error


async def replace_postcodes(db: AsyncSession, rows: Iterable[PostcodeRow]) -> int:
    """Replace the postcode table with `rows` and return their count."""
    await db.execute(text(f"TRUNCATE {Postcode.__tablename__}"))
    connection = await db.connection()
    pool_connection = await connection.get_raw_connection()
    assert pool_connection.driver_connection is not None
    try:
        status = await pool_connection.driver_connection.copy_records_to_table(
            Postcode.__tablename__, records=rows
        )
    except asyncpg.UniqueViolationError as error:
        raise TableError(f"postcodes must be unique: {error.detail}") from error
    row_count = int(status.removeprefix("COPY "))
    if row_count == 0:
        raise TableError("file has no postcode rows")
    await db.execute(text(f"ANALYZE {Postcode.__tablename__}"))
    return row_count


def _parse_postcode_row(cells: list[str]) -> PostcodeRow:
    if len(cells) != len(COLUMN_NAMES):
        raise ValueError(f"row must have {len(COLUMN_NAMES)} cells, got {len(cells)}")
    postcode, lat, lng = normalize_postcode(cells[0]), float(cells[1]), float(cells[2])
    if " " not in postcode:
        raise ValueError(f"postcode must be a full UK postcode, got {cells[0]!r}")
    if not (-90 <= lat <= 90 and -180 <= lng <= 180):
        raise ValueError(f"lat and lng must be WGS84 degrees, got {lat} and {lng}")
    return postcode, lat, lng
