"""Creation, rotation and revocation of logins."""

import secrets
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Engine
from sqlmodel import Session, col, delete, select, update

from app.core.errors import ApiError, ErrorCode
from app.core.limits import (
    MAX_LOGIN_FAILURES_PER_ACCOUNT,
    MAX_LOGIN_FAILURES_PER_ADDRESS,
    REFRESH_TOKEN_LIFETIME,
)
from app.core.security import DUMMY_PASSWORD_HASH, hash_token, verify_password
from app.models import Login, RefreshToken, User
from app.services.login_throttle import acquire_counter, delete_expired_counters
from app.services.users import normalize_email


@dataclass(frozen=True)
class LoginGrant:
    login_id: UUID
    refresh_token: str


def create_login(engine: Engine, email: str, password: str, client_address: str) -> LoginGrant:
    now = datetime.now(UTC)
    with Session(engine) as session:
        user = _authenticate_user(session, normalize_email(email), password, client_address)
        session.exec(
            delete(Login).where(col(Login.user_id) == user.id, col(Login.expires_at) <= now)
        )
        login = Login(user_id=user.id, expires_at=now + REFRESH_TOKEN_LIFETIME)
        session.add(login)
        session.flush()
        grant = _issue_refresh_token(session, login, parent_hash=None)
        session.commit()
    return grant


def rotate_refresh_token(engine: Engine, refresh_token: str) -> LoginGrant:
    """Exchange `refresh_token` for a successor.

    A token stays valid until one of its successors is used, which proves that a reply arrived.
    A client can therefore repeat a refresh whose reply was lost, after any delay. A retired
    token can only come from a second holder, so its use revokes the login.
    """
    now = datetime.now(UTC)
    token_hash = hash_token(refresh_token)
    with Session(engine) as session:
        login = _lock_login(session, token_hash)
        if login is None:
            raise ApiError(ErrorCode.INVALID_REFRESH_TOKEN, "refresh_token is unknown or revoked")
        if login.expires_at <= now or session.get_one(RefreshToken, token_hash).is_retired:
            session.delete(login)
            session.commit()
            raise ApiError(ErrorCode.INVALID_REFRESH_TOKEN, "refresh_token is expired or retired")

        _retire_other_tokens(session, login, token_hash)
        login.expires_at = now + REFRESH_TOKEN_LIFETIME
        grant = _issue_refresh_token(session, login, parent_hash=token_hash)
        session.commit()
    return grant


def revoke_login(engine: Engine, refresh_token: str) -> None:
    with Session(engine) as session:
        if login := _lock_login(session, hash_token(refresh_token)):
            session.delete(login)
            session.commit()


def _authenticate_user(session: Session, email: str, password: str, client_address: str) -> User:
    delete_expired_counters(session)
    account_counter = acquire_counter(session, f"account:{email}", MAX_LOGIN_FAILURES_PER_ACCOUNT)
    address_counter = acquire_counter(
        session, f"address:{client_address}", MAX_LOGIN_FAILURES_PER_ADDRESS
    )
    # The lock makes a concurrent password reset wait for this login, and then revoke it.
    user = session.exec(select(User).where(User.email == email).with_for_update(read=True)).first()
    is_match = verify_password(password, user.password_hash if user else DUMMY_PASSWORD_HASH)
    if user is None or not is_match:
        account_counter.failure_count += 1
        address_counter.failure_count += 1
        session.commit()
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
    session.delete(account_counter)
    return user


def _lock_login(session: Session, token_hash: str) -> Login | None:
    return session.exec(
        select(Login)
        .join(RefreshToken)
        .where(RefreshToken.token_hash == token_hash)
        .with_for_update(of=Login)
    ).first()


def _retire_other_tokens(session: Session, login: Login, token_hash: str) -> None:
    """Retire every token of `login` except `token_hash` and its successors."""
    session.exec(
        update(RefreshToken)
        .where(
            col(RefreshToken.login_id) == login.id,
            col(RefreshToken.is_retired).is_(False),
            col(RefreshToken.token_hash) != token_hash,
            col(RefreshToken.parent_hash).is_distinct_from(token_hash),
        )
        .values(is_retired=True)
    )


def _issue_refresh_token(session: Session, login: Login, parent_hash: str | None) -> LoginGrant:
    token = secrets.token_urlsafe(32)
    session.add(
        RefreshToken(token_hash=hash_token(token), login_id=login.id, parent_hash=parent_hash)
    )
    return LoginGrant(login.id, token)
