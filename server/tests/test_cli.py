import pytest
from typer.testing import CliRunner

from app.cli import cli
from app.models import User
from tests.utils import EMAIL, OTHER_EMAIL, log_in, refresh_tokens, select_rows, upload_file

NEW_EMAIL = "utility@example.com"
NEW_PASSWORD = "new test password"

pytestmark = pytest.mark.usefixtures("environment")


def run_command(command, email, password=NEW_PASSWORD):
    return CliRunner().invoke(cli, [command, email], input=f"{password}\n{password}\n")


def test_created_user_can_log_in(client):
    run_command("create", "Utility@Example.com")

    assert log_in(client, NEW_EMAIL, NEW_PASSWORD).status_code == 200


def test_password_is_stored_as_an_argon2id_hash(engine):
    run_command("create", NEW_EMAIL)

    [user] = [user for user in select_rows(engine, User) if user.email == NEW_EMAIL]
    assert user.password_hash.startswith("$argon2id$")


@pytest.mark.parametrize(
    ("command", "email", "password", "expected_message"),
    [
        ("create", EMAIL.upper(), NEW_PASSWORD, "already exists"),
        ("create", ".staging", NEW_PASSWORD, "is not valid"),
        ("create", "a/b@example.com", NEW_PASSWORD, "not a valid directory name"),
        ("create", NEW_EMAIL, "123456789", "10 to 256 characters, received 9"),
        ("reset-password", NEW_EMAIL, NEW_PASSWORD, "no user has email"),
    ],
)
def test_invalid_arguments_exit_with_a_message(command, email, password, expected_message):
    result = run_command(command, email, password)

    assert result.exit_code == 1
    assert expected_message in result.stderr


def test_reset_password_replaces_the_password(client):
    run_command("reset-password", EMAIL)

    assert log_in(client).status_code == 401
    assert log_in(client, password=NEW_PASSWORD).status_code == 200


def test_reset_password_revokes_access_and_refresh_tokens(client, tokens):
    run_command("reset-password", EMAIL)

    assert upload_file(client, tokens).status_code == 401
    assert refresh_tokens(client, tokens).status_code == 401


def test_reset_password_keeps_the_logins_of_other_users(client, tokens):
    run_command("reset-password", OTHER_EMAIL)

    assert upload_file(client, tokens).status_code == 200
