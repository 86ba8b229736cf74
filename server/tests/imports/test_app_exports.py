from datetime import date

from tests.factories.imports import preview_rows

HOMEBOX_ROW = {
    "HB.name": "Drill",
    "HB.manufacturer": "Makita",
    "HB.purchase_time": "2023-05-04",
    "HB.purchase_price": "0",
    "HB.description": "Cordless",
    "HB.notes": "Two batteries",
    "HB.lifetime_warranty": "true",
    "HB.warranty_details": "Motor only",
}
WARRACKER_ROW = {
    "ProductName": "Kettle",
    "PurchaseDate": "2024-01-31",
    "IsLifetime": "FALSE",
    "WarrantyDurationYears": "1",
    "WarrantyDurationMonths": "1",
    "WarrantyDurationDays": "0",
    "ExpirationDate": "2025-02-28",
    "SerialNumber": '["K-1", "K-2"]',
}
ZETAVG_ROW = {
    "Name": "Tandem",
    "Serial": "7",
    "Expiry Date": "1800000000000",
    "Item Type": "container",
    "Icon Name": "bicycle",
    "Purchase Price": "1.299",
}


def test_homebox_price_of_zero_is_no_price():
    assert preview_rows(HOMEBOX_ROW).items[0].purchase_price is None


def test_homebox_description_and_notes_are_both_kept():
    assert preview_rows(HOMEBOX_ROW).items[0].condition_notes == "Cordless\nTwo batteries"


def test_homebox_lifetime_warranty_is_read():
    [warranty] = preview_rows(HOMEBOX_ROW).warranties

    assert (warranty.end_date, warranty.coverage) == (None, "Motor only")


def test_warracker_duration_columns_are_summed():
    [warranty] = preview_rows(WARRACKER_ROW).warranties

    assert (warranty.end_date, warranty.length_months) == (date(2025, 2, 28), 13)


def test_warracker_serial_array_is_joined():
    assert preview_rows(WARRACKER_ROW).items[0].serial_number == "K-1, K-2"


def test_snipe_it_asset_without_a_name_takes_its_model():
    [item] = preview_rows({"Asset Name": "", "Model": "ThinkPad", "Model No.": "X13"}).items

    assert (item.name, item.model_number) == ("ThinkPad", "X13")


def test_snipe_it_model_of_a_named_asset_is_kept_in_the_notes():
    [item] = preview_rows({"Asset Name": "Spare", "Model": "ThinkPad", "Model No.": "X13"}).items

    assert item.condition_notes == "Model: ThinkPad"


def test_snipe_it_warranty_counts_months():
    preview = preview_rows({"Asset Name": "Spare", "Purchased": "2024-01-31", "Warranty": "3"})

    assert preview.warranties[0].length_months == 3


def test_zetavg_serial_is_not_a_serial_number():
    assert preview_rows(ZETAVG_ROW).items[0].serial_number is None


def test_zetavg_expiry_date_is_not_a_warranty():
    assert preview_rows(ZETAVG_ROW).warranties == []


def test_zetavg_price_with_three_decimal_places_is_not_ambiguous():
    assert preview_rows(ZETAVG_ROW).items[0].purchase_price == "1.299"


def test_zetavg_icon_name_gives_the_category():
    assert preview_rows(ZETAVG_ROW).items[0].category == "bike"
