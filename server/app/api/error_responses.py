"""Sends every error as an `ErrorResponse`, and declares those responses in OpenAPI."""

import errno
import logging
from collections import defaultdict
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from app.core.errors import STATUS_BY_ERROR_CODE, ApiError, ErrorCode
from app.schemas import ErrorResponse

logger = logging.getLogger(__name__)

# The framework's other HTTP exceptions report a body that it cannot parse.
ERROR_CODE_BY_ROUTING_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
}


def declare_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument for a route that can fail with `codes`."""
    labels_by_status = defaultdict(list)
    for code in codes:
        labels_by_status[STATUS_BY_ERROR_CODE[code].value].append(f"`{code}`")
    return {
        status: {"model": ErrorResponse, "description": " or ".join(labels)}
        for status, labels in labels_by_status.items()
    }


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        return _build_response(error.code, error.detail, error.headers)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> Response:
        code = ERROR_CODE_BY_ROUTING_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return _build_response(code, error.detail, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        # The rejected input is omitted, because it can be a password.
        messages = [f"{issue['loc'][-1]}: {issue['msg']}" for issue in error.errors()]
        return _build_response(ErrorCode.INVALID_REQUEST, "; ".join(messages))

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(_request: Request, _error: ClientDisconnect) -> Response:
        return _build_response(ErrorCode.INVALID_REQUEST, "request body is incomplete")

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_request: Request, error: Exception) -> Response:
        logger.error("Database unavailable: %s", error)
        return _build_response(ErrorCode.DATABASE_UNAVAILABLE, "database is unavailable")

    @app.exception_handler(OSError)
    async def handle_full_disk(_request: Request, error: OSError) -> Response:
        if error.errno not in (errno.ENOSPC, errno.EDQUOT):
            raise error
        logger.error("Storage full: %s", error)
        return _build_response(ErrorCode.STORAGE_FULL, "server has no disk space for the file")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
        # Starlette raises the exception again after this response, and uvicorn logs it.
        return _build_response(ErrorCode.INTERNAL_ERROR, "internal server error")


def _build_response(
    code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
) -> Response:
    status = STATUS_BY_ERROR_CODE[code]
    response = JSONResponse(ErrorResponse(code=code, message=message).model_dump(), status, headers)
    if status == HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response
