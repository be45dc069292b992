"""The SQLAlchemy engine and the declarative base of all models."""

from pydantic import MySQLDsn
from sqlalchemy import Engine, MetaData, create_engine, make_url
from sqlalchemy.orm import DeclarativeBase

CONNECT_TIMEOUT_SECONDS = 3


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(column_0_N_label)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )


def create_database_engine(database_url: MySQLDsn, read_timeout_seconds: int = 300) -> Engine:
    """Create a PyMySQL engine. It opens no connection until its first use."""
    return create_engine(
        make_url(str(database_url)).set(drivername="mysql+pymysql"),
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "read_timeout": read_timeout_seconds,
        },
        hide_parameters=True,
        pool_pre_ping=True,
    )
