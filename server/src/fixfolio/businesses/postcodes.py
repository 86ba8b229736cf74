import re

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.businesses.errors import PostcodeNotFoundError
from fixfolio.businesses.geometry import Position
from fixfolio.businesses.models import Postcode

_OUTWARD_CODE = r"[A-Z]{1,2}[0-9][A-Z0-9]?"
_INWARD_CODE = r"[0-9][A-Z]{2}"
FULL_POSTCODE_PATTERN = f"{_OUTWARD_CODE} ?{_INWARD_CODE}"

_SECTOR = re.compile(rf"{_OUTWARD_CODE} [0-9]")
_COMPACT_POSTCODE = re.compile(rf"({_OUTWARD_CODE})({_INWARD_CODE})?")
# Sorts after every character of a postcode.
_MAX_CHARACTER = "~"


def normalize_postcode(text: str) -> str:
    """Return `text` in the form "EC1A 1BB", "EC1A 1" or "EC1A", or raise ValueError."""
    parts = text.upper().split()
    # The space is significant here: "LS1 4" is a sector of LS1, and LS14 is another district.
    if _SECTOR.fullmatch(sector := " ".join(parts)):
        return sector
    match = _COMPACT_POSTCODE.fullmatch("".join(parts))
    if match is None:
        raise ValueError(f"postcode must be a UK postcode, got {text!r}")
    return " ".join(filter(None, match.groups()))


async def resolve_postcode(db: AsyncSession, text: str) -> tuple[str, Position]:
    """Return the normalized postcode and its position, or that of its sector or outward code."""
    try:
        postcode = normalize_postcode(text)
    except ValueError as error:
        raise PostcodeNotFoundError(str(error)) from error
    for first_prefix, last_prefix in _list_prefix_ranges(postcode):
        result = await db.execute(
            select(func.avg(Postcode.lat), func.avg(Postcode.lng)).where(
                Postcode.code >= first_prefix, Postcode.code < last_prefix + _MAX_CHARACTER
            )
        )
        lat, lng = result.one()
        if lat is not None:
            return postcode, Position(lat, lng)
    raise PostcodeNotFoundError(f"postcode {postcode!r} is not in the postcode table")


def _list_prefix_ranges(postcode: str) -> list[tuple[str, str]]:
    """Return the ranges of postcode prefixes to look up, most precise first."""
    outward_code, _, inward_code = postcode.partition(" ")
    district = f"{outward_code} "
    sector = district + inward_code[:1]
    unit = district + inward_code
    prefixes = dict.fromkeys([unit, sector, district])
    ranges = [(prefix, prefix) for prefix in prefixes]
    # Central London's districts, such as SW1, exist only as lettered parts: SW1A, SW1E and so on.
    return [*ranges, (f"{outward_code}A ", f"{outward_code}Z ")]
