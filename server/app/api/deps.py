from dataclasses import dataclass
from typing import Annotated

import jwt
from anyio import CapacityLimiter
from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import Engine

from app.core.config import Settings
from app.core.errors import ApiError, ErrorCode
from app.core.security import verify_token
from app.models import User
from app.services.logins import find_login_user


@dataclass(frozen=True)
class AppContext:
    """The resources of one worker."""

    settings: Settings
    # Services open their own short transactions. A session that lasted for the whole request
    # would hold a pooled connection while a slow client sends its file.
    engine: Engine
    login_limiter: CapacityLimiter


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.state.context
    return context


ContextDep = Annotated[AppContext, Depends(get_context)]
BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def get_current_user(context: ContextDep, bearer: BearerDep) -> User:
    if bearer is None:
        raise ApiError(ErrorCode.INVALID_ACCESS_TOKEN, "Authorization must hold a bearer token")
    try:
        login_id = verify_token(bearer.credentials, "access", context.settings.secret_key)
    except jwt.InvalidTokenError as error:
        raise ApiError(
            ErrorCode.INVALID_ACCESS_TOKEN, "access token is invalid or expired"
        ) from error
    user = find_login_user(context.engine, login_id)
    if user is None:
        raise ApiError(ErrorCode.INVALID_ACCESS_TOKEN, "access token is revoked")
    return user


CurrentUserDep = Annotated[User, Depends(get_current_user)]
