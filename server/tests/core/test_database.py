from contextlib import contextmanager

from psycopg.sql import SQL, Identifier

from tests.utils import get_error, refresh_tokens, upload_file
from tooling.databases import connect_to_maintenance_database, get_database_name

UNAVAILABLE = (503, "database_unavailable")


def terminate_connections(database_url):
    """Terminate every connection to the test database, and return their count."""
    with connect_to_maintenance_database(database_url) as connection:
        return connection.execute(
            "SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity "
            "WHERE datname = %s AND backend_type = 'client backend'",
            [get_database_name(database_url)],
        ).rowcount


@contextmanager
def refuse_connections(database_url):
    statement = SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    database = Identifier(get_database_name(database_url))
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(statement.format(database, False))
        try:
            terminate_connections(database_url)
            yield
        finally:
            connection.execute(statement.format(database, True))


def test_first_request_after_dropped_connections_succeeds(client, tokens, database_url):
    assert terminate_connections(database_url) > 0

    assert upload_file(client, tokens).status_code == 200


def test_health_returns_503_during_an_outage(client, database_url):
    with refuse_connections(database_url):
        assert get_error(client.get("/health")) == UNAVAILABLE


def test_valid_tokens_get_503_and_not_401_during_an_outage(client, tokens, database_url):
    with refuse_connections(database_url):
        assert get_error(upload_file(client, tokens)) == UNAVAILABLE
        assert get_error(refresh_tokens(client, tokens)) == UNAVAILABLE


def test_server_recovers_after_an_outage(client, tokens, database_url):
    with refuse_connections(database_url):
        upload_file(client, tokens)

    assert upload_file(client, tokens).status_code == 200
