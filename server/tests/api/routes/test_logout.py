from tests.utils import get_error, log_in, log_out, refresh_tokens, upload_file


def test_logout_revokes_the_refresh_token(client, tokens):
    log_out(client, tokens)

    assert get_error(refresh_tokens(client, tokens)) == (401, "invalid_refresh_token")


def test_logout_revokes_the_access_token(client, tokens):
    log_out(client, tokens)

    assert get_error(upload_file(client, tokens)) == (401, "invalid_access_token")


def test_logout_keeps_the_login_of_another_device(client, tokens):
    log_out(client, log_in(client).json())

    assert upload_file(client, tokens).status_code == 200


def test_logout_is_idempotent(client, tokens):
    assert [log_out(client, tokens).status_code for _ in range(2)] == [204, 204]
