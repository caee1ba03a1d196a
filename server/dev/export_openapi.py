"""Writes openapi.json, from which the app's API types are generated."""

import json
import sys
from typing import Annotated

import typer

from dev.settings import SERVER_DIRECTORY
from hirfa.api import create_api

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def render_openapi() -> str:
    return json.dumps(create_api().openapi(), indent=2) + "\n"


def main(
    check: Annotated[bool, typer.Option("--check", help="Exit with 1 if it is stale.")] = False,
) -> None:
    """Write openapi.json."""
    document = render_openapi()
    if not check:
        OPENAPI_PATH.write_text(document)
    elif not OPENAPI_PATH.exists() or OPENAPI_PATH.read_text() != document:
        sys.exit("server/openapi.json is stale: run `npm run generate:api`.")


if __name__ == "__main__":
    typer.run(main)
