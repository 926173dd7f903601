from enum import StrEnum, auto
from http import HTTPStatus

from fastapi import HTTPException


class ErrorCode(StrEnum):
    """Stable identifier of an error. Clients branch on it, never on the message."""

    INVALID_CREDENTIALS = auto()
    INVALID_ACCESS_TOKEN = auto()
    INVALID_REFRESH_TOKEN = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    PATH_CONFLICT = auto()
    LINK_EXPIRED = auto()
    CONTENT_TOO_LARGE = auto()
    NOT_A_PDF = auto()
    INVALID_REQUEST = auto()
    INVALID_PATH = auto()
    TOO_MANY_ATTEMPTS = auto()
    INTERNAL_ERROR = auto()
    DATABASE_UNAVAILABLE = auto()
    STORAGE_FULL = auto()


STATUS_BY_ERROR_CODE = {
    ErrorCode.INVALID_CREDENTIALS: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_ACCESS_TOKEN: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_REFRESH_TOKEN: HTTPStatus.UNAUTHORIZED,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.PATH_CONFLICT: HTTPStatus.CONFLICT,
    ErrorCode.LINK_EXPIRED: HTTPStatus.GONE,
    ErrorCode.CONTENT_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.NOT_A_PDF: HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
    ErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_PATH: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.TOO_MANY_ATTEMPTS: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.DATABASE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.STORAGE_FULL: HTTPStatus.INSUFFICIENT_STORAGE,
}


class ApiError(HTTPException):
    """An error that is sent to the client as `{code, message}`."""

    def __init__(
        self, code: ErrorCode, message: str, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(STATUS_BY_ERROR_CODE[code], message, headers)
        self.code = code
