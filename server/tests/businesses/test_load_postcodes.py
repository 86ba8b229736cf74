import lzma

import pytest
from sqlalchemy import select

from fixfolio.businesses.models import Postcode
from fixfolio.businesses.postcode_loader import BUNDLED_POSTCODE_FILE, read_postcode_file
from tests.factories.businesses import create_postcode
from tests.support.commands import run_command

CONTENT = b"postcode,lat,lng\nls14ap,53.7955,-1.5524\n"


@pytest.fixture
def load_postcodes(app, tmp_path):
    async def load(content, file_name="postcodes.csv"):
        (tmp_path / file_name).write_bytes(content)
        return await run_command("load-postcodes", tmp_path / file_name)

    return load


@pytest.fixture(scope="module")
def bundled_content():
    return read_postcode_file(BUNDLED_POSTCODE_FILE)


async def list_postcodes(db):
    return (await db.execute(select(Postcode.code, Postcode.lat, Postcode.lng))).all()


@pytest.mark.parametrize(
    ("file_name", "content"),
    [
        pytest.param("postcodes.csv", CONTENT, id="plain"),
        pytest.param("postcodes.csv.xz", lzma.compress(CONTENT), id="compressed"),
        pytest.param("postcodes.csv", b"\xef\xbb\xbf" + CONTENT.replace(b"\n", b"\r\n"), id="BOM"),
    ],
)
async def test_load_postcodes_replaces_the_table(db, load_postcodes, file_name, content):
    await create_postcode(db, "EC1A 1BB")

    await load_postcodes(content, file_name)

    assert await list_postcodes(db) == [("LS1 4AP", 53.7955, -1.5524)]


async def test_load_postcodes_can_be_repeated(load_postcodes):
    await load_postcodes(CONTENT)

    result = await load_postcodes(CONTENT)

    assert result.output == "Loading postcodes: 0%\nPostcodes loaded: 1\n"


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"postcode,lng,lat\n", "header must be postcode,lat,lng"),
        (b"postcode,lat,lng\n", "file has no postcode rows"),
        (CONTENT + b"Leeds,53,-1\n", "line 3: postcode must be a UK postcode, got 'Leeds'"),
        (CONTENT + b"LS1 4AQ,429500,433400\n", "line 3: lat and lng must be WGS84 degrees"),
        (CONTENT + b"LS1 4AQ,53\n", "line 3: row must have 3 cells, got 2"),
        (CONTENT + b"LS1 4AP,53,-1\n", "postcodes must be unique"),
    ],
)
async def test_load_postcodes_reports_why_a_file_is_invalid(
    load_postcodes, content, expected_message
):
    result = await load_postcodes(content)

    assert expected_message in result.stderr


async def test_load_postcodes_keeps_the_table_when_the_file_is_invalid(db, load_postcodes):
    await create_postcode(db, "EC1A 1BB", lat=51.52, lng=-0.1)

    await load_postcodes(CONTENT + b"Leeds,53,-1\n")

    assert await list_postcodes(db) == [("EC1A 1BB", 51.52, -0.1)]


def test_bundled_table_locates_a_real_postcode(bundled_content):
    assert bundled_content.count("\nSW1A 1AA,51.5010,-0.1416\n") == 1


def test_bundled_table_omits_northern_ireland(bundled_content):
    assert bundled_content.count("\nBT") == 0
