"""Builds the bundled postcode table from Ordnance Survey's Code-Point Open.

Requires pyproj, which the server does not depend on. docs/directory.md has the commands.
"""

import argparse
import csv
import fileinput
import lzma
from collections.abc import Iterator
from pathlib import Path

from pyproj import Transformer

OUTPUT_PATH = Path(__file__).parents[1] / "server/src/fixfolio/businesses/data/postcodes.csv.xz"
BRITISH_NATIONAL_GRID = "EPSG:27700"
WGS84 = "EPSG:4326"
NO_COORDINATES_QUALITY = "90"
# Northern Ireland's postcodes are not under the Open Government Licence.
EXCLUDED_AREA = "BT"


def read_grid_references(source_directory: Path) -> Iterator[tuple[str, int, int]]:
    """Yields (postcode, easting, northing) from each .csv or .csv.gz file in source_directory."""
    paths = sorted(source_directory.glob("*.csv*"))
    if not paths:
        raise SystemExit(f"source_directory has no CSV files: {source_directory}")
    with fileinput.input(paths, openhook=fileinput.hook_compressed, encoding="utf-8") as lines:
        for postcode, quality, easting, northing, *_ in csv.reader(lines):
            if quality != NO_COORDINATES_QUALITY and not postcode.startswith(EXCLUDED_AREA):
                yield f"{postcode[:-3].strip()} {postcode[-3:]}", int(easting), int(northing)


def write_postcode_table(source_directory: Path) -> int:
    grid_references = sorted(read_grid_references(source_directory))
    transformer = Transformer.from_crs(BRITISH_NATIONAL_GRID, WGS84)
    with lzma.open(OUTPUT_PATH, "wt", encoding="utf-8", newline="") as output_file:
        writer = csv.writer(output_file, lineterminator="\n")
        writer.writerow(["postcode", "lat", "lng"])
        for postcode, easting, northing in grid_references:
            lat, lng = transformer.transform(easting, northing)
            # Four decimal places resolve about 10 m.
            writer.writerow([postcode, f"{lat:.4f}", f"{lng:.4f}"])
    return len(grid_references)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("source_directory", type=Path, help="Code-Point Open's Data/CSV directory")
    row_count = write_postcode_table(parser.parse_args().source_directory)
    print(f"Wrote {row_count:,} postcodes to {OUTPUT_PATH}")
