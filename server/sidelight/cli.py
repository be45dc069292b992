"""Management commands: `python -m sidelight.cli --help`."""

import json
import logging
import sys

import typer

from sidelight.api import OPENAPI_PATH, generate_openapi_document
from sidelight.config import Settings
from sidelight.gazetteer.errors import GazetteerImportError
from sidelight.gazetteer.importer import import_from_portal
from sidelight.gazetteer.scheduler import create_scheduler
from sidelight.logs import configure_logging

app = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


@app.callback()
def initialize_logging() -> None:
    """Manage the Sidelight server."""
    configure_logging()


@app.command()
def import_gazetteer() -> None:
    """Replace the gazetteer in DATABASE_URL with the tables at OPEN_DATA_URL."""
    settings = Settings()
    try:
        import_from_portal(settings)
    except GazetteerImportError as error:
        sys.exit(f"The import failed, and the stored gazetteer is unchanged. {error}")


@app.command()
def run_scheduler() -> None:
    """Run import-gazetteer every Tuesday at 03:00 New York time, until interrupted."""
    # APScheduler logs each job, its result and its next run time at INFO.
    logging.getLogger("apscheduler").setLevel(logging.INFO)
    create_scheduler(Settings()).start()


@app.command()
def export_openapi() -> None:
    """Rewrite openapi.json from the routes."""
    OPENAPI_PATH.write_text(json.dumps(generate_openapi_document(), indent=2) + "\n")


if __name__ == "__main__":
    app()
