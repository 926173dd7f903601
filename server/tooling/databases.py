"""Creates, migrates and drops databases on a running PostgreSQL server."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.rows import TupleRow
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

LOCAL_POSTGRESQL_URL = "postgresql://postgres:postgres@127.0.0.1:5432"
PYPROJECT_PATH = Path(__file__).parents[1] / "pyproject.toml"


def get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise ValueError("database_url must end in a database name")
    return database_name


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection[TupleRow]:
    """Connect to the `postgres` database on the server of `database_url`."""
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    return psycopg.connect(
        url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
    )


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(SQL("CREATE DATABASE {}").format(Identifier(name)))


def drop_database(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(SQL("DROP DATABASE {} WITH (FORCE)").format(Identifier(name)))


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop it afterwards.

    Its name is that of TEST_DATABASE_URL with a random suffix, so concurrent runs are isolated
    and no existing database is changed.
    """
    base_url = os.environ.get("TEST_DATABASE_URL") or f"{LOCAL_POSTGRESQL_URL}/tailslate_test"
    name = f"{get_database_name(base_url)}_{secrets.token_hex(6)}"
    database_url = make_url(base_url).set(database=name).render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
