from alembic import command

from fixfolio.migrations.runner import build_alembic_config
from tests.support.databases import create_temporary_database


def test_models_match_the_migrations(database_url):
    command.check(build_alembic_config(database_url))


def test_migrations_apply_again_after_a_full_downgrade():
    with create_temporary_database() as database_url:
        config = build_alembic_config(database_url)
        command.upgrade(config, "head")

        command.downgrade(config, "base")
        command.upgrade(config, "head")

        command.check(config)
