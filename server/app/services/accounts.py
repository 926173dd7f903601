"""Finds the account of a login. Every upload does so before its body is read."""

import asyncio
from dataclasses import dataclass
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from sqlalchemy import Engine, any_, bindparam
from sqlmodel import select

from app.models import Login, User

# Unlike IN, ANY has the same SQL for every batch size, so it is prepared only once.
SELECT_ACCOUNTS = (
    select(Login.id, User.id, User.email).join(User).where(Login.id == any_(bindparam("login_ids")))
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

    def __init__(self, engine: Engine, limiter: CapacityLimiter) -> None:
        # A transaction would add two round trips, and its ROLLBACK would make psycopg discard
        # the connection's prepared statements.
        self._engine = engine.execution_options(isolation_level="AUTOCOMMIT")
        self._limiter = limiter
        self._pending_login_ids: set[UUID] = set()
        self._query_lock = asyncio.Lock()

    async def load_account(self, login_id: UUID) -> Account | None:
        """Return the account of `login_id`, or None if that login is revoked."""
        if not self._pending_login_ids:
            self._next_query = asyncio.create_task(self._query_pending_logins())
        self._pending_login_ids.add(login_id)
        accounts_by_login_id = await asyncio.shield(self._next_query)
        return accounts_by_login_id.get(login_id)

    async def _query_pending_logins(self) -> dict[UUID, Account]:
        async with self._query_lock:
            login_ids, self._pending_login_ids = self._pending_login_ids, set()
            return await to_thread.run_sync(self._select_accounts, login_ids, limiter=self._limiter)

    def _select_accounts(self, login_ids: set[UUID]) -> dict[UUID, Account]:
        with self._engine.connect() as connection:
            rows = connection.execute(SELECT_ACCOUNTS, {"login_ids": list(login_ids)})
            return {login_id: Account(user_id, email) for login_id, user_id, email in rows}
