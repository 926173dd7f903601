"""The multipart form of POST /upload.

FastAPI reads the whole body for `Form` and `File` parameters before it runs any dependency.
Reading the form in the route itself lets the token check run first.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from app.core.limits import MAX_FORM_FIELD_BYTES
from app.schemas import UploadForm

UPLOAD_FORM_OPENAPI = {
    "requestBody": {
        "required": True,
        "content": {"multipart/form-data": {"schema": UploadForm.model_json_schema()}},
    }
}


@asynccontextmanager
async def read_upload_form(request: Request) -> AsyncIterator[UploadForm]:
    async with request.form(
        max_files=1, max_fields=1, max_part_size=MAX_FORM_FIELD_BYTES
    ) as fields:
        try:
            form = UploadForm.model_validate(dict(fields))
        except ValidationError as error:
            raise RequestValidationError(error.errors()) from error
        yield form
