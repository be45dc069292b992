from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.database import create_alembic_config
from sidelight.database import Base


def test_migrations_match_models(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_downgrade_removes_all_tables(database_url, engine):
    config = create_alembic_config(database_url)

    command.downgrade(config, "base")
    table_names = inspect(engine).get_table_names()
    command.upgrade(config, "head")

    assert table_names == ["alembic_version"]
