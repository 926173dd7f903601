"""Counters of wrong passwords. They are in PostgreSQL so that all workers share them."""

import math
from datetime import UTC, datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, select

from app.core.errors import ApiError, ErrorCode
from app.core.limits import LOGIN_FAILURE_WINDOW
from app.models import LoginFailureCounter


def delete_expired_counters(session: Session) -> None:
    expired_keys = (
        select(LoginFailureCounter.key)
        .where(LoginFailureCounter.expires_at <= datetime.now(UTC))
        .with_for_update(skip_locked=True)
    )
    session.exec(delete(LoginFailureCounter).where(col(LoginFailureCounter.key).in_(expired_keys)))
    session.commit()


def acquire_counter(session: Session, key: str, max_failure_count: int) -> LoginFailureCounter:
    """Lock and return the counter for `key`, or raise a 429 error if it is at its limit.

    The row stays locked until the transaction ends, so parallel attempts cannot exceed the limit.
    """
    now = datetime.now(UTC)
    counter = session.scalars(
        insert(LoginFailureCounter)
        .values(key=key, failure_count=0, expires_at=now + LOGIN_FAILURE_WINDOW)
        # DO NOTHING would neither lock nor return an existing row.
        .on_conflict_do_update(index_elements=["key"], set_={"key": key})
        .returning(LoginFailureCounter)
    ).one()
    if counter.failure_count >= max_failure_count:
        retry_after_seconds = max(1, math.ceil((counter.expires_at - now).total_seconds()))
        raise ApiError(
            ErrorCode.TOO_MANY_ATTEMPTS,
            f"too many failed logins; retry after {retry_after_seconds} seconds",
            headers={"Retry-After": str(retry_after_seconds)},
        )
    return counter
