"""Password hashes, token hashes and signed tokens."""

import hashlib
import secrets
import time
from datetime import datetime
from functools import lru_cache
from typing import Literal
from uuid import UUID

import jwt
from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from pydantic import SecretStr

# The audience claim prevents the use of a download link as an access token, and the reverse.
Audience = Literal["access", "download"]

JWT_ALGORITHM = "HS256"
DECODED_TOKEN_CACHE_SIZE = 1024

_password_hasher = PasswordHasher()

# Verified for an unknown account, so that the response time does not reveal which accounts exist.
DUMMY_PASSWORD_HASH = _password_hasher.hash(secrets.token_urlsafe())


def hash_password(password: str) -> str:
    return _password_hasher.hash(password)


def verify_password(password: str, password_hash: str) -> bool:
    try:
        return _password_hasher.verify(password_hash, password)
    except VerifyMismatchError:
        return False


def hash_token(token: str) -> str:
    """Hash a random token. Its 256 bits of entropy make a salt and a slow hash unnecessary."""
    return hashlib.sha256(token.encode()).hexdigest()


def create_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret_key.get_secret_value(), JWT_ALGORITHM)


def sign_token(
    subject_id: UUID, audience: Audience, expires_at: datetime, signing_key: jwt.Key
) -> str:
    claims = {"sub": subject_id.hex, "aud": audience, "exp": expires_at}
    return jwt.encode(claims, signing_key, JWT_ALGORITHM)


def verify_token(token: str, audience: Audience, signing_key: jwt.Key) -> UUID:
    """Return the subject id of `token`, or raise `jwt.InvalidTokenError`."""
    subject_id, expiry_timestamp = _decode_token(token, audience, signing_key)
    # A token can expire while it is in the cache.
    if expiry_timestamp <= time.time():
        raise jwt.ExpiredSignatureError("token is expired")
    return subject_id


@lru_cache(DECODED_TOKEN_CACHE_SIZE)
def _decode_token(token: str, audience: Audience, signing_key: jwt.Key) -> tuple[UUID, int]:
    """Return the subject id and the expiry of a valid `token`. Rejections are not cached."""
    claims = jwt.decode(
        token,
        signing_key,
        algorithms=[JWT_ALGORITHM],
        audience=audience,
        options={"require": ["sub", "exp"]},
    )
    return UUID(claims["sub"]), claims["exp"]
