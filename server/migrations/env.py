"""Alembic environment. The database is DATABASE_URL, unless the caller passes `database_url`."""

from alembic import context
from sqlmodel import SQLModel

import app.models  # noqa: F401 (registers the tables in SQLModel.metadata)
from app.core.config import DatabaseSettings
from app.core.database import open_engine

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with open_engine(database_url) as engine, engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=SQLModel.metadata, compare_server_default=True
    )
    with context.begin_transaction():
        context.run_migrations()
