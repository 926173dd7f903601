from datetime import UTC, datetime, timedelta
from unittest.mock import patch
from uuid import uuid4

import jwt
import pytest
from pydantic import SecretStr

from app.core.security import create_signing_key, sign_token, verify_token
from tests.utils import SECRET_KEY

SIGNING_KEY = create_signing_key(SecretStr(SECRET_KEY))
EXPIRES_AT = datetime.now(UTC) + timedelta(days=1)


@pytest.fixture
def cached_token():
    token = sign_token(uuid4(), "access", EXPIRES_AT, SIGNING_KEY)
    verify_token(token, "access", SIGNING_KEY)
    return token


def test_cached_token_is_rejected_after_its_expiry(cached_token):
    with (
        patch("time.time", return_value=EXPIRES_AT.timestamp()),
        pytest.raises(jwt.ExpiredSignatureError),
    ):
        verify_token(cached_token, "access", SIGNING_KEY)


def test_cached_token_is_rejected_for_another_audience(cached_token):
    with pytest.raises(jwt.InvalidAudienceError):
        verify_token(cached_token, "download", SIGNING_KEY)


def test_cached_token_is_rejected_with_another_key(cached_token):
    with pytest.raises(jwt.InvalidSignatureError):
        verify_token(cached_token, "access", create_signing_key(SecretStr("x" * 32)))
