"""Creates and drops the databases of the development server and the tests."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from pydantic import MySQLDsn
from sqlalchemy import make_url, text
from sqlalchemy.exc import OperationalError

from sidelight.database import create_database_engine

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


class DatabaseSetupError(Exception):
    """MySQL is unreachable or refused the statement. The message is one line."""


def replace_database_name(database_url: MySQLDsn, database_name: str) -> MySQLDsn:
    url = make_url(str(database_url)).set(database=database_name)
    return MySQLDsn(url.render_as_string(hide_password=False))


def create_alembic_config(database_url: MySQLDsn) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def create_migrated_database(database_url: MySQLDsn) -> None:
    """Create the database of `database_url` if it is missing, and apply all migrations."""
    _execute_database_statement("CREATE DATABASE IF NOT EXISTS", database_url)
    command.upgrade(create_alembic_config(database_url), "head")


def drop_database(database_url: MySQLDsn) -> None:
    _execute_database_statement("DROP DATABASE IF EXISTS", database_url)


def _execute_database_statement(statement_prefix: str, database_url: MySQLDsn) -> None:
    database_name = make_url(str(database_url)).database
    if not database_name:
        raise DatabaseSetupError("DATABASE_URL must end in a database name, such as /sidelight.")

    engine = create_database_engine(replace_database_name(database_url, ""))
    quoted_name = engine.dialect.identifier_preparer.quote_identifier(database_name)
    try:
        with engine.begin() as connection:
            connection.execute(text(f"{statement_prefix} {quoted_name}"))
    except OperationalError as error:
        raise DatabaseSetupError(
            f"Cannot use MySQL at {database_url.host}:{database_url.port}. "
            f"Start MySQL 8 or set DATABASE_URL. Cause: {error.orig}"
        ) from error
    finally:
        engine.dispose()
