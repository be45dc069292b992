"""Runs the migrations on the caller's `database_url` attribute, or else on DATABASE_URL."""

from alembic import context

from sidelight.config import Settings
from sidelight.database import create_database_engine
from sidelight.gazetteer.models import GazetteerImport

database_url = context.config.attributes.get("database_url") or Settings().database_url
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=GazetteerImport.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
