from datetime import UTC, datetime

import jwt
from anyio import to_thread
from fastapi import APIRouter, Request
from fastapi.responses import FileResponse

from app.api.deps import BearerDep, ContextDep, authenticate_bearer
from app.api.error_responses import declare_errors
from app.api.upload_form import UPLOAD_FORM_OPENAPI, read_upload_form
from app.core.errors import ApiError, ErrorCode
from app.core.limits import DOWNLOAD_LINK_LIFETIME
from app.core.security import sign_token, verify_token
from app.schemas import UploadResponse
from app.services.uploads import find_uploaded_file, store_upload
from app.storage.paths import parse_upload_path

PDF_MEDIA_TYPE = "application/pdf"
DOWNLOAD_HEADERS = {
    "Cache-Control": "private, no-store",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}

router = APIRouter(tags=["files"])


@router.post(
    "/upload",
    openapi_extra=UPLOAD_FORM_OPENAPI,
    responses=declare_errors(
        ErrorCode.INVALID_ACCESS_TOKEN,
        ErrorCode.PATH_CONFLICT,
        ErrorCode.CONTENT_TOO_LARGE,
        ErrorCode.NOT_A_PDF,
        ErrorCode.INVALID_PATH,
        ErrorCode.INVALID_REQUEST,
        ErrorCode.STORAGE_FULL,
    ),
)
async def upload_file(request: Request, context: ContextDep, bearer: BearerDep) -> UploadResponse:
    """Store a PDF under the account's root. The same path again replaces the file atomically."""
    account = await authenticate_bearer(context, bearer)
    async with read_upload_form(request) as form:
        path = parse_upload_path(form.path)
        upload = await to_thread.run_sync(
            store_upload,
            context.engine,
            context.storage_directory,
            account,
            path,
            form.file.file,
            limiter=context.upload_limiter,
        )
    # A token's expiry has a resolution of one second.
    link_expires_at = datetime.now(UTC).replace(microsecond=0) + DOWNLOAD_LINK_LIFETIME
    token = sign_token(upload.id, "download", link_expires_at, context.signing_key)
    return UploadResponse(
        path=upload.path,
        size_bytes=upload.size_bytes,
        link=f"{request.base_url}files/{token}",
        link_expires_at=link_expires_at,
    )


@router.get(
    "/files/{token}",
    response_class=FileResponse,
    responses={
        200: {"content": {PDF_MEDIA_TYPE: {}}},
        **declare_errors(ErrorCode.NOT_FOUND, ErrorCode.LINK_EXPIRED, ErrorCode.INVALID_REQUEST),
    },
)
def download_file(token: str, context: ContextDep) -> FileResponse:
    """Download the latest version of the one file that a signed link names."""
    # A recipient reads these error messages in a browser.
    try:
        upload_id = verify_token(token, "download", context.signing_key)
    except jwt.ExpiredSignatureError as error:
        raise ApiError(
            ErrorCode.LINK_EXPIRED, "This link has expired. Ask the sender for a new one."
        ) from error
    except jwt.InvalidTokenError as error:
        raise ApiError(
            ErrorCode.NOT_FOUND, "This link is not valid. Check that all of it was copied."
        ) from error
    file_path = find_uploaded_file(context.engine, context.storage_directory, upload_id)
    if file_path is None:
        raise ApiError(ErrorCode.NOT_FOUND, "This report was moved or deleted.")
    return FileResponse(
        file_path, headers=DOWNLOAD_HEADERS, media_type=PDF_MEDIA_TYPE, filename=file_path.name
    )
