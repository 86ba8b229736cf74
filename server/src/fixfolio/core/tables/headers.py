"""Locates the header row and maps its columns to fields."""

import re
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from itertools import islice
from typing import Generic, TypeVar

from fixfolio.core.tables.cells import read_cell
from fixfolio.core.tables.errors import HeaderNotFoundError

HEADER_SEARCH_ROW_COUNT = 50

FieldT = TypeVar("FieldT", bound=str)

_NON_ALPHANUMERIC = re.compile(r"[\W_]+")
_ANNOTATION_START = re.compile(r"[(\[]")


@dataclass(frozen=True)
class Header(Generic[FieldT]):
    row_number: int
    labels: list[str]
    column_indexes: dict[FieldT, int]


def normalize_label(label: str) -> str:
    """Drop case, spacing and punctuation, so that `Model No.` equals `model_no` and `Model #`."""
    return _NON_ALPHANUMERIC.sub("", label.casefold().replace("#", "no"))


def detect_header(
    rows_by_key: Mapping[str, Iterable[Sequence[object]]], aliases: Mapping[FieldT, Sequence[str]]
) -> tuple[str, Header[FieldT]]:
    """Return the first row that names the most fields, and its key: a delimiter or sheet title."""
    normalized_aliases = {
        field: [normalize_label(alias) for alias in field_aliases]
        for field, field_aliases in aliases.items()
    }
    headers = (
        (key, header)
        for key, rows in rows_by_key.items()
        for row_number, row in enumerate(islice(rows, HEADER_SEARCH_ROW_COUNT), start=1)
        if (header := _parse_header(row_number, row, normalized_aliases)).column_indexes
    )
    best_match = max(headers, key=lambda match: len(match[1].column_indexes), default=None)
    if best_match is None:
        examples = ", ".join(field_aliases[0] for field_aliases in islice(aliases.values(), 3))
        raise HeaderNotFoundError(
            f"no header in the first {HEADER_SEARCH_ROW_COUNT} rows; "
            f"expected column names such as: {examples}"
        )
    return best_match


def _parse_header(
    row_number: int, row: Sequence[object], aliases: Mapping[FieldT, Sequence[str]]
) -> Header[FieldT]:
    labels = [read_cell(value) for value in row]
    # "Price (GBP)" matches the alias "price" unless another column matches it exactly.
    bare_labels = [_ANNOTATION_START.split(label)[0] for label in labels]
    label_indexes: dict[str, int] = {}
    for index, label in [*enumerate(labels), *enumerate(bare_labels)]:
        label_indexes.setdefault(normalize_label(label), index)

    column_indexes: dict[FieldT, int] = {}
    for field, field_aliases in aliases.items():
        indexes = [label_indexes[alias] for alias in field_aliases if alias in label_indexes]
        free_indexes = [index for index in indexes if index not in column_indexes.values()]
        if free_indexes:
            column_indexes[field] = free_indexes[0]
    return Header(row_number, labels, column_indexes)
