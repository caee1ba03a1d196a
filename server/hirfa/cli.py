"""Operator commands: `python -m hirfa.cli --help`. They need only `DATABASE_URL`."""

import asyncio
import sys
from collections.abc import Awaitable, Callable
from functools import partial
from typing import Annotated, TypeVar

import typer
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from hirfa.config import DatabaseSettings
from hirfa.database import open_session
from hirfa.errors import ApiError
from hirfa.media.storage import build_relative_path
from hirfa.pros import licences

ResultT = TypeVar("ResultT")
Phone = Annotated[str, typer.Argument(help="The pro's number in E.164, such as +971501234567.")]

cli = typer.Typer(no_args_is_help=True, add_completion=False)
licences_cli = typer.Typer(no_args_is_help=True)
cli.add_typer(licences_cli, name="licences", help="Review the licences of pros.")


def run_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    async def run_operation() -> ResultT:
        async with open_session(DatabaseSettings().database_url) as session:
            return await operation(session)

    try:
        return asyncio.run(run_operation())
    except ValidationError:
        sys.exit("Set DATABASE_URL to a postgresql:// address")
    except ApiError as error:
        sys.exit(error.message)


@licences_cli.command("list")
def list_licences() -> None:
    """Print status, phone, name, licence number and the photo's path in the media directory."""
    for user, profile in run_transaction(licences.list_licences):
        status = "verified" if profile.verified else "pending"
        photo_path = build_relative_path(str(profile.licence_photo_key))
        # `!r` escapes the control characters that user text may hold.
        typer.echo(
            f"{status}\t{user.phone}\t{user.display_name!r}\t{profile.licence_no!r}\t{photo_path}"
        )


@licences_cli.command("verify")
def verify_licence(phone: Phone) -> None:
    """Give the pro the verified badge."""
    run_transaction(partial(licences.set_licence_verified, phone=phone, is_verified=True))
    typer.echo(f"Verified the licence of {phone}")


@licences_cli.command("revoke")
def revoke_licence(phone: Phone) -> None:
    """Remove the pro's verified badge."""
    run_transaction(partial(licences.set_licence_verified, phone=phone, is_verified=False))
    typer.echo(f"Revoked the licence of {phone}")


if __name__ == "__main__":
    cli()
