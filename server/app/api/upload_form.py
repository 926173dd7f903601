"""The multipart form of POST /upload.

FastAPI reads the whole body for `Form` and `File` parameters before it runs any dependency.
Reading the form in a dependency of its own lets the token check run first.
"""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from app.api.deps import CurrentUserDep
from app.core.limits import MAX_FORM_FIELD_BYTES
from app.schemas import UploadForm

UPLOAD_FORM_OPENAPI = {
    "requestBody": {
        "required": True,
        "content": {"multipart/form-data": {"schema": UploadForm.model_json_schema()}},
    }
}


async def read_upload_form(request: Request, _user: CurrentUserDep) -> AsyncIterator[UploadForm]:
    async with request.form(
        max_files=1, max_fields=1, max_part_size=MAX_FORM_FIELD_BYTES
    ) as fields:
        try:
            form = UploadForm.model_validate(dict(fields))
        except ValidationError as error:
            raise RequestValidationError(error.errors()) from error
        yield form


UploadFormDep = Annotated[UploadForm, Depends(read_upload_form)]
