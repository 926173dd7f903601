import hashlib
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest

from app.models import Login, RefreshToken
from tests.utils import (
    decode_claims,
    get_error,
    get_past_time,
    refresh_tokens,
    select_rows,
    update_rows,
    upload_file,
)

REJECTED = (401, "invalid_refresh_token")


def test_refresh_returns_an_access_token_that_can_upload(client, tokens):
    assert upload_file(client, refresh_tokens(client, tokens).json()).status_code == 200


def test_access_token_expires_within_15_minutes(tokens):
    expires_at = datetime.fromtimestamp(decode_claims(tokens["access_token"])["exp"], UTC)

    assert expires_at <= datetime.now(UTC) + timedelta(minutes=15)
    assert tokens["expires_in"] == 15 * 60


def test_refresh_rotates_the_refresh_token(client, tokens):
    assert refresh_tokens(client, tokens).json()["refresh_token"] != tokens["refresh_token"]


def test_refresh_token_is_stored_hashed(engine, tokens):
    [row] = select_rows(engine, RefreshToken)

    assert row.token_hash == hashlib.sha256(tokens["refresh_token"].encode()).hexdigest()


@pytest.mark.parametrize("received_index", [0, 1, 2])
def test_any_one_response_to_a_repeated_refresh_continues_the_login(client, tokens, received_index):
    responses = [refresh_tokens(client, tokens) for _ in range(3)]

    assert refresh_tokens(client, responses[received_index].json()).status_code == 200


def test_parallel_refreshes_of_one_token_all_succeed(client, tokens):
    with ThreadPoolExecutor(5) as executor:
        responses = executor.map(lambda _: refresh_tokens(client, tokens), range(5))

    assert [response.status_code for response in responses] == [200] * 5


def test_token_is_retired_once_its_successor_is_used(client, tokens):
    refresh_tokens(client, refresh_tokens(client, tokens).json())

    assert get_error(refresh_tokens(client, tokens)) == REJECTED


def test_token_of_a_lost_response_is_retired_once_its_sibling_is_used(client, tokens):
    lost_tokens = refresh_tokens(client, tokens).json()
    refresh_tokens(client, refresh_tokens(client, tokens).json())

    assert get_error(refresh_tokens(client, lost_tokens)) == REJECTED


def test_use_of_a_retired_token_revokes_the_login(client, tokens):
    latest_tokens = refresh_tokens(client, refresh_tokens(client, tokens).json()).json()

    refresh_tokens(client, tokens)

    assert get_error(refresh_tokens(client, latest_tokens)) == REJECTED


def test_refresh_returns_401_for_expired_login(client, engine, tokens):
    update_rows(engine, Login, expires_at=get_past_time())

    assert get_error(refresh_tokens(client, tokens)) == REJECTED


def test_refresh_extends_the_login_to_90_days(client, engine, tokens):
    start_time = datetime.now(UTC)
    update_rows(engine, Login, expires_at=start_time + timedelta(days=1))

    refresh_tokens(client, tokens)

    [login] = select_rows(engine, Login)
    assert (login.expires_at - start_time).days == 90


@pytest.mark.parametrize("refresh_token", ["unknown", "\x00", "トークン"])
def test_refresh_returns_401_for_unknown_token(client, refresh_token):
    assert get_error(refresh_tokens(client, {"refresh_token": refresh_token})) == REJECTED
