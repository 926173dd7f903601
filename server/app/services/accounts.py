"""Finds the account of a login. Every upload does so before its body is read."""

import asyncio
from dataclasses import dataclass
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Engine, bindparam
from sqlmodel import col, select

from app.models import Login, User

SELECT_ACCOUNTS = (
    select(Login.id, User.id, User.email)
    .join(User)
    .where(col(Login.id).in_(bindparam("login_ids", expanding=True)))
)


@dataclass(frozen=True)
class Account:
    user_id: UUID
    email: str


class AccountLoader:
    """Batches the lookups that arrive during one query into the next query.

    Nothing is cached: a lookup's query starts after the lookup, so it sees every revocation.
    """

    _next_query: asyncio.Task[dict[UUID, Account]]

    def __init__(self, engine: Engine) -> None:
        self._engine = engine
        self._pending_login_ids: list[UUID] = []
        self._query_lock = asyncio.Lock()

    async def load_account(self, login_id: UUID) -> Account | None:
        """Return the account of `login_id`, or None if that login is revoked."""
        if not self._pending_login_ids:
            self._next_query = asyncio.create_task(self._query_pending_logins())
        self._pending_login_ids.append(login_id)
        accounts_by_login_id = await asyncio.shield(self._next_query)
        return accounts_by_login_id.get(login_id)

    async def _query_pending_logins(self) -> dict[UUID, Account]:
        async with self._query_lock:
            login_ids, self._pending_login_ids = self._pending_login_ids, []
            return await run_in_threadpool(self._select_accounts, login_ids)

    def _select_accounts(self, login_ids: list[UUID]) -> dict[UUID, Account]:
        with self._engine.connect() as connection:
            rows = connection.execute(SELECT_ACCOUNTS, {"login_ids": login_ids})
            return {login_id: Account(user_id, email) for login_id, user_id, email in rows}
