from collections import Counter
from dataclasses import dataclass, field
from enum import StrEnum

from fixfolio.businesses.importing.records import SourceRecord


class Outcome(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    SKIPPED = "skipped"


@dataclass
class ImportReport:
    counts: Counter[Outcome] = field(default_factory=Counter)
    inactive_count: int = 0
    lines: list[str] = field(default_factory=list)

    def add_outcome(self, record: SourceRecord, outcome: Outcome, detail: str = "") -> None:
        self.counts[outcome] += 1
        if detail:
            self.lines.append(f"{outcome.capitalize()} {record.label}: {detail}")

    def add_warning(self, message: str) -> None:
        self.lines.append(f"Warning: {message}")

    def format_summary(self) -> str:
        summary = ", ".join(f"{self.counts[outcome]} {outcome}" for outcome in Outcome) + "."
        if self.inactive_count:
            summary += f" Inactive until claimed (no phone or website): {self.inactive_count}."
        return summary
