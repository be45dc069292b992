"""The development entry point: `python -m dev`."""

import sys

try:
    from dev.server import run_dev_server
except ModuleNotFoundError as error:
    sys.exit(
        f"The Python package {error.name} is missing. In the repository root, run: "
        "python3 -m venv server/.venv && "
        "server/.venv/bin/pip install -r server/requirements-dev.txt"
    )

run_dev_server()
