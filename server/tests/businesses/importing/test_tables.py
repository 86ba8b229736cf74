import pytest

from tests.factories.businesses import create_postcode

HEADER = "name,category,lat,lng"
ROW = "Spokes,bike,53.8,-1.55"


@pytest.mark.parametrize(
    ("column", "cell", "attribute", "expected"),
    [
        ("Post code", "ls14ap", "postcode", "LS1 4AP"),
        ("Address", '"1 Mill Hill\nLeeds"', "address", "1 Mill Hill, Leeds"),
        ("Address", '"1 Mill Hill, Leeds, LS1 4AP"', "address", "1 Mill Hill, Leeds"),
        ("Address", '"1 Mill Hill, Leeds, LS1 4AP"', "postcode", "LS1 4AP"),
        ("opening_hours", "Mo-Fr 09:00-17:00", "hours_text", "Mon–Fri 9:00–17:00"),
        ("Telephone", "0113 496 0123; 0113 496 0124", "phone", "+441134960123"),
        ("Tel No.", "0113 496 0123 / 07400 123456", "phone", "+441134960123"),
        ("Mobile", "07400 123456", "phone", "+447400123456"),
        ("Website", "www.example.com", "website", "https://www.example.com"),
        ("Description", "Wheel building", "description", "Wheel building"),
        ("brand", "Spokes UK", "is_independent", False),
        ("brand", "", "is_independent", True),
        ("brand", "N/A", "is_independent", True),
        ("Chain", "Yes", "is_independent", False),
        ("Independent", "FALSE", "is_independent", False),
        ("Phone", "0113 496 0123", "active", True),
        ("Website", "example.com", "active", True),
        ("Phone", "", "active", False),
    ],
)
async def test_import_maps_a_column_to_the_listing(
    import_file, load_businesses, column, cell, attribute, expected
):
    await import_file(f"{HEADER},{column}\n{ROW},{cell}")

    [business] = await load_businesses()
    assert getattr(business, attribute) == expected


async def test_import_reads_decimal_commas(import_file, load_businesses):
    await import_file("Name;Category;Latitude;Longitude\nSpokes;Bikes;53,800;-1,550")

    [business] = await load_businesses()
    assert (business.lat, business.lng) == (53.8, -1.55)


async def test_import_locates_a_row_by_postcode(db, import_file, load_businesses):
    await create_postcode(db, "LS1 4AP", lat=53.8, lng=-1.55)

    await import_file("name,category,postcode\nSpokes,bike,LS1 4AP")

    [business] = await load_businesses()
    assert (business.lat, business.lng) == (53.8, -1.55)


@pytest.mark.parametrize(
    ("row", "expected_line"),
    [
        (",bike,53.8,-1.55", "Skipped row 3: name is missing"),
        ("Toast,toasters,53.8,-1.55", "Skipped row 3 'Toast': category must be one of phone,"),
        ("Hub,bike,,", "Skipped row 3 'Hub': neither coordinates nor a postcode is given"),
        ("Hub,bike,,,ZZ9 9ZZ", "Skipped row 3 'Hub': postcode 'ZZ9 9ZZ' is not in the postcode"),
        ("Hub,bike,-1.55,53.8", "Skipped row 3 'Hub': lat must be decimal degrees from 49 to 61"),
        ("Hub,bike,nan,-1.55", "Skipped row 3 'Hub': lat must be decimal degrees from 49 to 61"),
        ("Hub, Ltd,bike,53.8,-1.55,LS1 4AP", "Skipped row 3 'Hub': row has more cells"),
        ("SPOKES,bike,53.8001,-1.55", "Skipped row 3 'SPOKES': duplicate of row 2"),
    ],
)
async def test_import_reports_why_it_skips_a_row(import_file, row, expected_line):
    result = await import_file(f"{HEADER},postcode\n{ROW}\n{row}")

    assert result.output.startswith(expected_line)


async def test_import_ends_with_a_summary(import_file):
    result = await import_file(f"{HEADER}\n{ROW}\nToast,toasters,53.8,-1.55")

    assert result.output.splitlines()[-1] == (
        "1 created, 0 updated, 0 unchanged, 1 skipped."
        " Inactive until claimed (no phone or website): 1."
    )


async def test_import_warns_about_an_invalid_optional_value(import_file):
    result = await import_file(f"{HEADER},website\n{ROW},javascript:alert(1)")

    assert "ignored a value in row 2 'Spokes': website must be an http or https" in result.output


async def test_import_warns_about_an_unknown_category_beside_a_known_one(import_file):
    result = await import_file(f"{HEADER}\nSpokes,Bikes; Prams,53.8,-1.55")

    assert "ignored unknown categories in row 2 'Spokes': ['Prams']" in result.output


async def test_import_fails_without_a_name_column(import_file):
    result = await import_file("category,lat,lng\nbike,53.8,-1.55")

    assert "header must have one of the columns ['name'," in result.stderr


async def test_dry_run_saves_nothing(import_file, load_businesses):
    await import_file(f"{HEADER}\n{ROW}", "--dry-run")

    assert await load_businesses() == []


async def test_dry_run_reports_the_outcome_of_a_real_run(import_file):
    dry_run = await import_file(f"{HEADER}\n{ROW}\n{ROW}", "--dry-run")

    real_run = await import_file(f"{HEADER}\n{ROW}\n{ROW}")

    assert dry_run.output == f"{real_run.output}Dry run: nothing was saved.\n"


async def test_import_keeps_the_second_address_line(import_file, load_businesses):
    await import_file(
        "Name,Category,Lat,Lng,Address line 1,Address line 2,Town\n"
        "Spokes,bike,53.8,-1.55,Unit 4,Mill Hill,Leeds"
    )

    [business] = await load_businesses()
    assert business.address == "Unit 4, Mill Hill, Leeds"
