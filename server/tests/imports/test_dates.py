import pytest

from fixfolio.imports.errors import AmbiguousDateOrderError
from tests.factories.imports import get_error_codes, preview_column, preview_rows


def read_dates(texts, **options):
    preview = preview_column("Purchase date", texts, **options)
    return [item.purchase_date and item.purchase_date.isoformat() for item in preview.items]


@pytest.mark.parametrize(
    "text",
    [
        "2024-03-01",
        "2024/3/1",
        "20240301",
        "2024-03-01 23:30:00",
        "2024-03-01T00:30:00+13:00",
        "1 Mar 2024",
        "01-Mar-24",
        "Friday, 1st March 2024",
        "March 1, 2024 9:30 AM",
        "45352",
        "1709285400",
    ],
)
def test_unambiguous_format_is_read(text):
    assert read_dates([text]) == ["2024-03-01"]


@pytest.mark.parametrize(
    ("other_text", "expected"), [("13/03/2024", "2024-02-01"), ("3/13/24", "2024-01-02")]
)
def test_order_follows_another_value_of_the_column(other_text, expected):
    assert read_dates(["01/02/2024", other_text])[0] == expected


@pytest.mark.parametrize(
    ("date_order", "expected"), [("day_first", "2024-02-01"), ("month_first", "2024-01-02")]
)
def test_date_order_decides_an_ambiguous_column(date_order, expected):
    assert read_dates(["01/02/2024"], dateOrder=date_order) == [expected]


def test_ambiguous_column_follows_another_date_column():
    preview = preview_rows({"Name": "Bike", "Bought": "01/02/2024", "Warranty end": "31/01/2026"})

    assert preview.items[0].purchase_date.isoformat() == "2024-02-01"


def test_ambiguous_column_without_date_order_raises_an_error_that_names_a_value():
    with pytest.raises(AmbiguousDateOrderError, match="'01/02/2024' in column 'Purchase date'"):
        read_dates(["2024-03-21", "01/02/2024"])


@pytest.mark.parametrize(
    ("text", "expected"), [("21/06/49", "2049-06-21"), ("21/06/65", "1965-06-21")]
)
def test_two_digit_year_is_between_1950_and_2049(text, expected):
    assert read_dates([text]) == [expected]


def test_date_with_equal_day_and_month_is_not_ambiguous():
    assert read_dates(["03/03/2024"]) == ["2024-03-03"]


def test_ambiguous_value_in_a_column_of_both_orders_is_reported():
    preview = preview_column("Purchase date", ["13/03/2024", "03/13/2024", "01/02/2024"])

    assert [(error.row, error.code) for error in preview.row_errors] == [(4, "ambiguous_date")]


@pytest.mark.parametrize(
    "text", ["31/02/2024", "March 2024", "2024", "last spring", "1 Mar", "21/03/0224"]
)
def test_invalid_or_incomplete_date_is_reported(text):
    assert get_error_codes(preview_column("Purchase date", [text])) == ["invalid_date"]


@pytest.mark.parametrize("text", ["", "N/A", "-", "0001-01-01"])
def test_null_text_is_no_date(text):
    assert read_dates([text]) == [None]


@pytest.mark.parametrize("time_zone", ["Europe/Paris", "Europe/London", "America/New_York"])
def test_unix_time_of_local_midnight_keeps_its_date_in_another_zone(time_zone):
    paris_midnight = "1736895600000"

    assert read_dates([paris_midnight], timeZone=time_zone) == ["2025-01-15"]


def test_utc_instant_becomes_the_date_in_time_zone():
    assert read_dates(["2024-06-30T23:00:00Z"], timeZone="Europe/London") == ["2024-07-01"]


def test_utc_midnight_keeps_its_date_west_of_utc():
    assert read_dates(["2024-03-01T00:00:00Z"], timeZone="Pacific/Honolulu") == ["2024-03-01"]
