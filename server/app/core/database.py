import select
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from sqlalchemy import Engine, event, make_url
from sqlalchemy.exc import DisconnectionError
from sqlmodel import create_engine

POOL_SIZE = 20
POOL_TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 5
KEEPALIVE_INTERVAL_SECONDS = 10
TCP_USER_TIMEOUT_MS = 15_000


@contextmanager
def open_engine(database_url: str) -> Iterator[Engine]:
    engine = create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Keeps password and token hashes out of logged exceptions.
        hide_parameters=True,
        connect_args={
            "client_encoding": "utf8",
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # These close a socket whose peer disappeared without a TCP reset.
            "keepalives_idle": KEEPALIVE_INTERVAL_SECONDS,
            "keepalives_interval": KEEPALIVE_INTERVAL_SECONDS,
            "tcp_user_timeout": TCP_USER_TIMEOUT_MS,
        },
    )
    event.listen(engine, "checkout", _reject_dropped_connection)
    try:
        yield engine
    finally:
        engine.dispose()


def _reject_dropped_connection(connection: psycopg.Connection, *_pool_state: object) -> None:
    """Make the pool replace `connection` if it was closed while idle.

    An idle connection receives nothing but its termination, so polling the socket detects that
    without the round trip of `pool_pre_ping`.
    """
    poller = select.poll()
    poller.register(connection, select.POLLIN)
    if poller.poll(0):
        raise DisconnectionError("connection was closed while idle")
