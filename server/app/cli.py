"""The `tailslate-users` command."""

from collections.abc import Iterator
from contextlib import contextmanager

import typer
from pydantic import ValidationError
from sqlalchemy import Engine
from sqlalchemy.exc import DBAPIError

from app.core.config import DatabaseSettings
from app.core.database import open_engine
from app.services import users

cli = typer.Typer(
    help="Manage the accounts in the database at DATABASE_URL.",
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
)


@cli.command("create")
def create_user(email: str) -> None:
    """Create an account. Prompts for its password."""
    with _open_database() as engine:
        user = users.create_user(engine, email, _prompt_password())
    typer.echo(f"Created {user.email}.")


@cli.command("reset-password")
def reset_password(email: str) -> None:
    """Set a new password and revoke the account's logins on all devices."""
    with _open_database() as engine:
        users.reset_password(engine, email, _prompt_password())
    typer.echo(f"Reset the password of {email} and revoked its logins.")


def _prompt_password() -> str:
    # An argument would expose the password in the shell history and the process list.
    return str(typer.prompt("Password", hide_input=True, confirmation_prompt=True))


@contextmanager
def _open_database() -> Iterator[Engine]:
    """Yield an engine. Expected errors exit with status 1 and a message, without a traceback."""
    try:
        with open_engine(DatabaseSettings().database_url) as engine:
            yield engine
    except (users.UserError, ValidationError, DBAPIError) as error:
        typer.echo(f"Error: {error}", err=True)
        raise typer.Exit(1) from error
