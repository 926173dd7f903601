from datetime import UTC, datetime
from http import HTTPStatus

import jwt
from anyio import to_thread
from fastapi import APIRouter, Request

from app.api.deps import ContextDep
from app.api.error_responses import declare_errors
from app.core.errors import ErrorCode
from app.core.limits import ACCESS_TOKEN_LIFETIME
from app.core.security import sign_token
from app.schemas import LoginRequest, RefreshTokenRequest, TokenResponse
from app.services.logins import LoginGrant, create_login, revoke_login, rotate_refresh_token

router = APIRouter(
    prefix="/auth",
    tags=["auth"],
    responses=declare_errors(ErrorCode.CONTENT_TOO_LARGE, ErrorCode.INVALID_REQUEST),
)


@router.post(
    "/login", responses=declare_errors(ErrorCode.INVALID_CREDENTIALS, ErrorCode.TOO_MANY_ATTEMPTS)
)
async def log_in(body: LoginRequest, request: Request, context: ContextDep) -> TokenResponse:
    """Exchange an email and a password for tokens. A 429 has `Retry-After`, in seconds."""
    client_address = request.client.host if request.client else "unknown"
    grant = await to_thread.run_sync(
        lambda: create_login(context.engine, body.email, body.password, client_address),
        limiter=context.login_limiter,
    )
    return _build_token_response(grant, context.signing_key)


@router.post("/refresh", responses=declare_errors(ErrorCode.INVALID_REFRESH_TOKEN))
def refresh_tokens(body: RefreshTokenRequest, context: ContextDep) -> TokenResponse:
    """Exchange a refresh token for new tokens. Safe to repeat if the response was lost."""
    grant = rotate_refresh_token(context.engine, body.refresh_token)
    return _build_token_response(grant, context.signing_key)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
def log_out(body: RefreshTokenRequest, context: ContextDep) -> None:
    """Revoke all tokens of this login. An unknown refresh token also returns 204."""
    revoke_login(context.engine, body.refresh_token)


def _build_token_response(grant: LoginGrant, signing_key: jwt.Key) -> TokenResponse:
    expires_at = datetime.now(UTC) + ACCESS_TOKEN_LIFETIME
    return TokenResponse(
        access_token=sign_token(grant.login_id, "access", expires_at, signing_key),
        refresh_token=grant.refresh_token,
        token_type="bearer",
        expires_in=int(ACCESS_TOKEN_LIFETIME.total_seconds()),
    )
