import pytest
from sqlalchemy import select

from fixfolio.businesses.models import Business
from tests.support.commands import run_command


@pytest.fixture
def import_file(app, tmp_path):
    async def run_import(text, *options, file_name="shops.csv"):
        (tmp_path / file_name).write_text(text, encoding="utf-8")
        return await run_command("import-businesses", tmp_path / file_name, *options)

    return run_import


@pytest.fixture
def load_businesses(session_factory):
    async def load():
        async with session_factory() as db:
            return (await db.scalars(select(Business).order_by(Business.lat))).all()

    return load
