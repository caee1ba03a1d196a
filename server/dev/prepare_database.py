"""Creates the database of `DATABASE_URL` if it is missing, and migrates it."""

import asyncio
import sys
from typing import Annotated

import asyncpg
import typer

from dev.databases import create_database, drop_database, migrate_database
from dev.settings import DevSettings


async def prepare_database(database_url: str, *, should_reset: bool) -> None:
    if should_reset:
        await drop_database(database_url)
    await create_database(database_url)
    await migrate_database(database_url)


def main(
    reset: Annotated[bool, typer.Option("--reset", help="Drop the database first.")] = False,
) -> None:
    """Create and migrate the development database."""
    try:
        asyncio.run(prepare_database(DevSettings().database_url, should_reset=reset))
    except (OSError, asyncpg.CannotConnectNowError):
        sys.exit("PostgreSQL is unreachable: start it, or set DATABASE_URL to a running server.")
    except (
        asyncpg.InvalidAuthorizationSpecificationError,
        asyncpg.InsufficientPrivilegeError,
    ) as error:
        sys.exit(
            f"PostgreSQL denied access ({error.message}): run `sudo -u postgres createuser "
            "--createdb $USER`, or put a role that can create databases in DATABASE_URL."
        )


if __name__ == "__main__":
    typer.run(main)
