import asyncio
from unittest.mock import Mock
from uuid import UUID, uuid4

from anyio import CapacityLimiter
from sqlalchemy import event

from app.services.accounts import AccountLoader
from tests.utils import EMAIL, OTHER_EMAIL, decode_claims, log_in


def create_login_id(client, email):
    return UUID(decode_claims(log_in(client, email).json()["access_token"])["sub"])


async def load_accounts(engine, login_ids):
    loader = AccountLoader(engine, CapacityLimiter(1))
    return await asyncio.gather(*(loader.load_account(login_id) for login_id in login_ids))


def test_each_lookup_in_a_batch_gets_its_own_account(client, engine):
    login_ids = [create_login_id(client, OTHER_EMAIL), uuid4(), create_login_id(client, EMAIL)]

    accounts = asyncio.run(load_accounts(engine, login_ids))

    assert [account and account.email for account in accounts] == [OTHER_EMAIL, None, EMAIL]


def test_concurrent_lookups_share_one_query(engine):
    on_query = Mock()
    event.listen(engine, "after_cursor_execute", on_query)

    asyncio.run(load_accounts(engine, [uuid4() for _ in range(10)]))

    on_query.assert_called_once()


def test_lookup_returns_its_connection_to_the_pool_without_autocommit(engine):
    asyncio.run(load_accounts(engine, [uuid4()]))

    assert engine.pool.checkedin() == 1
    with engine.connect() as connection:
        assert not connection.connection.driver_connection.autocommit
