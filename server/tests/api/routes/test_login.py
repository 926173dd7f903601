from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch

import pytest
from fastapi.testclient import TestClient

from app.core.security import DUMMY_PASSWORD_HASH
from app.main import create_app
from app.models import Login, LoginFailureCounter
from tests.utils import (
    EMAIL,
    OTHER_EMAIL,
    PASSWORD,
    get_error,
    get_past_time,
    log_in,
    refresh_tokens,
    select_rows,
    update_rows,
    upload_file,
)

UNKNOWN_EMAIL = "nobody@example.com"


def record_failures(client, engine, failure_count, email=EMAIL):
    """Set the counters of `email` and of the client's address to `failure_count`."""
    log_in(client, email, "wrong")
    update_rows(engine, LoginFailureCounter, failure_count=failure_count)


def test_login_returns_an_access_token_that_can_upload(client):
    tokens = log_in(client).json()

    assert upload_file(client, tokens).status_code == 200


def test_login_ignores_case_and_surrounding_spaces_in_email(client):
    assert log_in(client, email=" Mixer@Example.com ").status_code == 200


def test_login_returns_401_for_wrong_password(client):
    assert get_error(log_in(client, password="wrong")) == (401, "invalid_credentials")


def test_unknown_account_gets_the_same_response_as_wrong_password(client):
    response = log_in(client, email=UNKNOWN_EMAIL)
    expected = log_in(client, password="wrong")

    assert (response.status_code, response.headers, response.content) == (
        expected.status_code,
        expected.headers,
        expected.content,
    )


def test_unknown_account_costs_one_password_verification(client):
    with patch("app.services.logins.verify_password", return_value=False) as verify_password:
        log_in(client, email=UNKNOWN_EMAIL)

    verify_password.assert_called_once_with(PASSWORD, DUMMY_PASSWORD_HASH)


@pytest.mark.parametrize(
    "body",
    [
        "",
        "{",
        "[]",
        '{"email": "a@example.com"}',
        '{"email": 1, "password": "x"}',
        r'{"email": "a\u0000@example.com", "password": "x"}',
        r'{"email": "\ud800@example.com", "password": "x"}',
        r'{"email": "a@example.com", "password": "\ud800"}',
        b"\xff",
    ],
)
def test_login_returns_422_for_malformed_body(client, body):
    response = client.post(
        "/auth/login", content=body, headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (422, "invalid_request")


def test_validation_error_omits_the_password(client):
    response = log_in(client, password="secret" * 100)

    assert response.json()["message"] == "password: String should have at most 256 characters"


def test_login_deletes_expired_logins(client, engine):
    log_in(client)
    update_rows(engine, Login, expires_at=get_past_time())

    log_in(client)

    assert len(select_rows(engine, Login)) == 1


def test_parallel_wrong_passwords_get_exactly_ten_attempts(client):
    with ThreadPoolExecutor(13) as executor:
        responses = executor.map(lambda _: log_in(client, password="wrong"), range(13))

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 3


@pytest.mark.parametrize("email", [EMAIL, UNKNOWN_EMAIL])
def test_login_returns_429_after_ten_failures_whatever_the_password(client, engine, email):
    record_failures(client, engine, 10, email)

    assert get_error(log_in(client, email, PASSWORD)) == (429, "too_many_attempts")


def test_429_has_retry_after_within_the_window(client, engine):
    record_failures(client, engine, 10)

    assert 0 < int(log_in(client).headers["Retry-After"]) <= 15 * 60


def test_account_limit_applies_to_another_worker_and_address(client, engine):
    record_failures(client, engine, 10)

    with TestClient(create_app(), client=("other-client", 1)) as other_client:
        assert log_in(other_client).status_code == 429


def test_account_limit_ends_with_its_window(client, engine):
    record_failures(client, engine, 10)
    update_rows(engine, LoginFailureCounter, expires_at=get_past_time())

    assert log_in(client).status_code == 200


def test_account_limit_does_not_affect_another_account(client, engine):
    record_failures(client, engine, 10)

    assert log_in(client, OTHER_EMAIL).status_code == 200


def test_account_limit_does_not_affect_an_existing_login(client, engine, tokens):
    record_failures(client, engine, 10)

    assert refresh_tokens(client, tokens).status_code == 200


def test_successful_login_resets_only_the_account_counter(client, engine):
    record_failures(client, engine, 9)

    log_in(client)

    [counter] = select_rows(engine, LoginFailureCounter)
    assert (counter.key, counter.failure_count) == ("address:testclient", 9)


def test_address_limit_applies_to_all_accounts(client, engine):
    record_failures(client, engine, 100, UNKNOWN_EMAIL)

    assert log_in(client).status_code == 429


def test_address_limit_does_not_affect_another_address(client, engine):
    record_failures(client, engine, 100, UNKNOWN_EMAIL)

    with TestClient(create_app(), client=("other-client", 1)) as other_client:
        assert log_in(other_client).status_code == 200
