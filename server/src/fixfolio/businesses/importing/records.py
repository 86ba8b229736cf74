from dataclasses import dataclass


@dataclass(frozen=True)
class SourceRecord:
    """A table row or GeoJSON feature, with its values under OpenStreetMap's tag names."""

    location: str
    """Such as "row 4" or "feature 12"."""
    tags: dict[str, str]
    error: str | None = None
    """Why the record is invalid, if its reader found an error."""

    @property
    def label(self) -> str:
        return f"{self.location} {self.tags['name']!r}" if "name" in self.tags else self.location
