import pytest

from fixfolio.businesses.importing.opening_hours import format_opening_hours


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Mo-Fr 09:00-17:00", "Mon–Fri 9:00–17:00"),
        ("Mo-Fr 09:00-17:30; Sa 10:00-16:00", "Mon–Fri 9:00–17:30\nSat 10:00–16:00"),
        ("Tu 08:05-12:00, Th-Sa 10:00-16:00", "Tue 8:05–12:00\nThu–Sat 10:00–16:00"),
        ("Mo,We-Fr 09:00-12:00,13:00-17:00", "Mon, Wed–Fri 9:00–12:00, 13:00–17:00"),
        ("Su,PH off", "Sun, Bank holidays closed"),
        ("09:00-17:00", "Mon–Sun 9:00–17:00"),
        ("Tu-Sa", "Tue–Sat"),
        ("24/7", "Open 24 hours"),
    ],
)
def test_format_opening_hours_rewrites_osm_syntax(text, expected):
    assert format_opening_hours(text) == expected


@pytest.mark.parametrize("text", ["We open by appointment", "Mon-Fri 9am-5pm", ""])
def test_format_opening_hours_keeps_free_text(text):
    assert format_opening_hours(text) == text
