"""Resolves a value that depends on a convention: a date order or a decimal separator.

A value's candidates map each convention under which it is valid to the result. `01/02/2024` has
two candidates, and `13/02/2024` has one, which shows the convention of its column.
"""

from collections.abc import Iterable, Mapping
from typing import TypeVar

ConventionT = TypeVar("ConventionT")
ValueT = TypeVar("ValueT")


def is_ambiguous(candidates: Mapping[ConventionT, ValueT]) -> bool:
    return len(set(candidates.values())) > 1


def detect_conventions(
    column_candidates: Iterable[Mapping[ConventionT, ValueT]],
) -> set[ConventionT]:
    """Return each convention that is the only valid one for some value of the column."""
    return {next(iter(candidates)) for candidates in column_candidates if len(candidates) == 1}


def find_single_convention(conventions: set[ConventionT]) -> ConventionT | None:
    return next(iter(conventions)) if len(conventions) == 1 else None


def select_candidate(
    candidates: Mapping[ConventionT, ValueT], convention: ConventionT | None
) -> ValueT | None:
    """Return None if `candidates` is empty, or ambiguous without a `convention`."""
    if is_ambiguous(candidates):
        return None if convention is None else candidates[convention]
    return next(iter(candidates.values()), None)
