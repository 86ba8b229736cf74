"""Rewrites OpenStreetMap's `opening_hours` syntax as text for people."""

import re

from fixfolio.core.text import collapse_whitespace

DAY_NAMES = {
    "Mo": "Mon",
    "Tu": "Tue",
    "We": "Wed",
    "Th": "Thu",
    "Fr": "Fri",
    "Sa": "Sat",
    "Su": "Sun",
    "PH": "Bank holidays",
}

_DAY = f"(?:{'|'.join(DAY_NAMES)})"
_TIME_RANGE = r"\d{1,2}:\d\d ?- ?\d{1,2}:\d\d"
_RULE = re.compile(
    rf"(?:(?P<days>{_DAY}(?: ?[-,] ?{_DAY})*):? ?)?"
    rf"(?P<times>{_TIME_RANGE}(?:, ?{_TIME_RANGE})*|off|closed|)"
)
# A comma separates rules only between a time and a day: it also lists days and time ranges.
_RULE_SEPARATOR = re.compile(rf"[;\n]|(?:(?<=:\d\d)|(?<=off)), ?(?={_DAY}\b)")


def format_opening_hours(text: str) -> str:
    """Return one line per rule. A rule in any other syntax is kept as written."""
    rules = (collapse_whitespace(rule) for rule in _RULE_SEPARATOR.split(text))
    return "\n".join(_format_rule(rule) for rule in rules if rule)


def _format_rule(rule: str) -> str:
    if rule == "24/7":
        return "Open 24 hours"
    match = _RULE.fullmatch(rule)
    if match is None:
        return rule
    days = re.sub(_DAY, lambda day: DAY_NAMES[day[0]], match["days"] or "Mo-Su")
    times = re.sub(r"\b0(?=\d:)", "", match["times"]).replace("off", "closed")
    return re.sub(" ?, ?", ", ", re.sub(" ?- ?", "–", f"{days} {times}".strip()))
