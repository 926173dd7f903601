from dataclasses import dataclass
from pathlib import Path
from typing import Annotated

import jwt
from anyio import CapacityLimiter
from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import Engine

from app.core.errors import ApiError, ErrorCode
from app.core.security import verify_token
from app.services.accounts import Account, AccountLoader


@dataclass(frozen=True)
class AppContext:
    """The resources of one worker."""

    storage_directory: Path
    signing_key: jwt.Key
    # Services open their own short transactions. A session that lasted for the whole request
    # would hold a pooled connection while a slow client sends its file.
    engine: Engine
    account_loader: AccountLoader
    login_limiter: CapacityLimiter
    upload_limiter: CapacityLimiter


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.state.context
    return context


ContextDep = Annotated[AppContext, Depends(get_context)]
BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def authenticate_bearer(
    context: AppContext, bearer: HTTPAuthorizationCredentials | None
) -> Account:
    if bearer is None:
        raise ApiError(ErrorCode.INVALID_ACCESS_TOKEN, "Authorization must hold a bearer token")
    try:
        login_id = verify_token(bearer.credentials, "access", context.signing_key)
    except jwt.InvalidTokenError as error:
        raise ApiError(
            ErrorCode.INVALID_ACCESS_TOKEN, "access token is invalid or expired"
        ) from error
    account = await context.account_loader.load_account(login_id)
    if account is None:
        raise ApiError(ErrorCode.INVALID_ACCESS_TOKEN, "access token is revoked")
    return account
