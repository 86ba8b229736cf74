"""Chooses among the readings of a value, such as the two dates that `01/02/2024` can be.

A value's readings map each convention under which it is valid to its result under that one.
"""

from collections.abc import Iterable, Mapping
from typing import TypeVar

ConventionT = TypeVar("ConventionT")
ValueT = TypeVar("ValueT")


def is_ambiguous(readings: Mapping[ConventionT, ValueT]) -> bool:
    return len(set(readings.values())) > 1


def find_required_conventions(
    column_readings: Iterable[Mapping[ConventionT, ValueT]],
) -> set[ConventionT]:
    """Return each convention that is the only valid one for some value of the column."""
    return {next(iter(readings)) for readings in column_readings if len(readings) == 1}


def get_sole_convention(conventions: set[ConventionT]) -> ConventionT | None:
    return next(iter(conventions)) if len(conventions) == 1 else None


def choose_reading(
    readings: Mapping[ConventionT, ValueT], convention: ConventionT | None
) -> ValueT | None:
    """Return None if `readings` is empty, or ambiguous without a `convention`."""
    if is_ambiguous(readings):
        return None if convention is None else readings[convention]
    return next(iter(readings.values()), None)
