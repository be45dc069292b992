"""Management commands: `python -m sidelight.cli --help`."""

import json

import typer

from sidelight.api import OPENAPI_PATH, generate_openapi_document

app = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


@app.callback()
def describe_commands() -> None:
    """Manage the Sidelight server."""


@app.command()
def export_openapi() -> None:
    """Rewrite openapi.json from the routes."""
    OPENAPI_PATH.write_text(json.dumps(generate_openapi_document(), indent=2) + "\n")


if __name__ == "__main__":
    app()
