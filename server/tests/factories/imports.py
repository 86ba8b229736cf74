from datetime import date, timedelta

from fixfolio.imports.preview import build_preview
from fixfolio.imports.schemas import ImportOptions
from tests.factories.tables import build_csv

DEFAULT_OPTIONS = {"currency": "GBP", "timeZone": "Europe/London"}


def build_item_rows(row_count):
    """Build a header and `row_count` rows of distinct items, each with a warranty."""
    header = ["Name", "Category", "Brand", "Serial", "Purchase date", "Price", "Warranty", "Notes"]
    rows = [
        [
            f"Road bike {index}",
            "Bikes",
            "Ribble",
            f"SN{index}",
            date(2015, 1, 1) + timedelta(days=index % 3650),
            index + 0.25,
            "2 years",
            "Rear wheel slightly out of true",
        ]
        for index in range(row_count)
    ]
    return [header, *rows]


def preview_file(content, **options):
    return build_preview(content, ImportOptions(**DEFAULT_OPTIONS | options))


def preview_rows(*rows, **options):
    """Preview a CSV file of `rows`, each a dictionary by column label."""
    return preview_file(build_csv([rows[0].keys(), *(row.values() for row in rows)]), **options)


def preview_column(label, values, **options):
    return preview_rows(*({"Name": "Bike", label: value} for value in values), **options)


def get_error_codes(preview):
    return [error.code for error in preview.row_errors]


async def post_import(client, content, **options):
    return await client.post(
        "/imports/preview", data=DEFAULT_OPTIONS | options, files={"file": ("items", content)}
    )
