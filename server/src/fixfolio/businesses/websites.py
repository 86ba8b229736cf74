import re
from typing import Annotated

from pydantic import AfterValidator

from fixfolio.core.schemas import ShortText

_WEBSITE = re.compile(
    r"(?:(?P<scheme>https?)://)?(?P<address>[\w-]+(?:\.[\w-]+)+(?::\d{1,5})?(?:[/?#]\S*)?)",
    re.IGNORECASE,
)


def normalize_website(text: str) -> str:
    """Return `text` as an http or https URL, or raise ValueError. The scheme defaults to https."""
    match = _WEBSITE.fullmatch(text.strip())
    if match is None:
        raise ValueError(f"website must be an http or https URL, got {text!r}")
    scheme = (match["scheme"] or "https").lower()
    return f"{scheme}://{match['address']}"


Website = Annotated[ShortText, AfterValidator(normalize_website)]
