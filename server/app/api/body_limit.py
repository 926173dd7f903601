from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.core.errors import ApiError, ErrorCode
from app.core.limits import MAX_JSON_BODY_BYTES, MAX_UPLOAD_BODY_BYTES


class BodyLimitMiddleware:
    """Rejects an oversized body before its first byte if it is declared, or else as it arrives.

    FastAPI's own `max_body_size` replies in plain text, without an error code.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        is_upload = scope["path"].endswith("/upload")
        max_bytes = MAX_UPLOAD_BODY_BYTES if is_upload else MAX_JSON_BODY_BYTES
        declared_bytes = int(Headers(scope=scope).get("Content-Length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            _validate_body_size(declared_bytes, max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            _validate_body_size(received_bytes, max_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


def _validate_body_size(size_bytes: int, max_bytes: int) -> None:
    if size_bytes > max_bytes:
        raise ApiError(
            ErrorCode.CONTENT_TOO_LARGE, f"request body must be at most {max_bytes} bytes"
        )
