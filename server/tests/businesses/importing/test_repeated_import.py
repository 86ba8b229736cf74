import pytest

from fixfolio.accounts.models import Role
from tests.support.commands import run_command

HEADER = "name,category,lat,lng,website,postcode,osm_id"
WITHOUT_WEBSITE = f"{HEADER}\nSpokes,bike,53.8,-1.55"
WITH_WEBSITE = f"{WITHOUT_WEBSITE},example.com"


async def test_repeated_import_changes_nothing(import_file):
    await import_file(WITH_WEBSITE)

    result = await import_file(WITH_WEBSITE)

    assert result.output == "0 created, 0 updated, 1 unchanged, 0 skipped.\n"


@pytest.mark.parametrize(
    ("row", "expected_count"),
    [
        pytest.param("Renamed,bike,53.9,-1.55,,,node/1", 1, id="same OSM id"),
        pytest.param("spokes,bike,53.8001,-1.55", 1, id="same name and position"),
        pytest.param("Spokes,bike,53.802,-1.55,,LS1 4AP", 1, id="same name and postcode"),
        pytest.param("Spokes,bike,53.9,-1.55", 2, id="another branch"),
        pytest.param("Hub,bike,53.8,-1.55,,LS1 4AP", 2, id="another shop at the address"),
    ],
)
async def test_import_creates_a_business_only_without_a_match(
    import_file, load_businesses, row, expected_count
):
    await import_file(f"{HEADER}\nSpokes,bike,53.8,-1.55,,LS1 4AP,node/1")

    await import_file(f"{HEADER}\n{row}")

    assert len(await load_businesses()) == expected_count


async def test_rounding_difference_in_a_position_is_not_an_update(import_file):
    await import_file(f"{HEADER}\nSpokes,bike,53.800001,-1.55")

    result = await import_file(f"{HEADER}\nSpokes,bike,53.800002,-1.55")

    assert result.output == "0 created, 0 updated, 1 unchanged, 0 skipped.\n"


async def test_import_matches_a_name_with_either_apostrophe(import_file, load_businesses):
    await import_file(f"{HEADER}\nBob's,bike,53.8,-1.55,,,node/1")

    await import_file(f"{HEADER}\nBob’s,bike,53.8,-1.55")

    assert len(await load_businesses()) == 1


async def test_import_activates_a_business_that_gains_a_website(import_file):
    await import_file(WITHOUT_WEBSITE)

    result = await import_file(WITH_WEBSITE)

    assert result.output.startswith("Updated row 2 'Spokes': website, active\n")


async def test_import_keeps_a_value_that_the_file_lacks(import_file, load_businesses):
    await import_file(WITH_WEBSITE)

    await import_file(WITHOUT_WEBSITE)

    [business] = await load_businesses()
    assert (business.website, business.active) == ("https://example.com", True)


async def test_import_does_not_undo_deactivate_business(import_file, load_businesses):
    await import_file(WITH_WEBSITE)
    [business] = await load_businesses()
    await run_command("deactivate-business", business.id)

    await import_file(WITH_WEBSITE)

    assert [business.active for business in await load_businesses()] == [False]


async def test_import_neither_overwrites_nor_duplicates_a_business_that_staff_renamed(
    import_file, load_businesses, create_account
):
    await import_file(WITH_WEBSITE)
    [business] = await load_businesses()
    staff = await create_account(role=Role.BUSINESS, business_id=business.id)
    await staff.client.patch(f"/businesses/{business.id}", json={"name": "Renamed"})

    await import_file(WITH_WEBSITE)

    assert [business.name for business in await load_businesses()] == ["Renamed"]
