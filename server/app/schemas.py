"""Request and response models."""

from datetime import datetime
from typing import Literal

from fastapi import UploadFile
from pydantic import BaseModel, Field

from app.core.errors import ErrorCode
from app.core.limits import MAX_EMAIL_LENGTH, MAX_PASSWORD_LENGTH


class ErrorResponse(BaseModel):
    code: ErrorCode
    message: str = Field(description="Technical description in English. It may change.")


class HealthResponse(BaseModel):
    status: Literal["ok"]


class LoginRequest(BaseModel):
    # PostgreSQL text cannot hold NUL.
    email: str = Field(min_length=1, max_length=MAX_EMAIL_LENGTH, pattern=r"^[^\x00]*$")
    password: str = Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)


class RefreshTokenRequest(BaseModel):
    refresh_token: str = Field(min_length=1)


class TokenResponse(BaseModel):
    access_token: str
    refresh_token: str = Field(description="Replaces the refresh token that the client holds.")
    token_type: Literal["bearer"]
    expires_in: int = Field(description="Lifetime of `access_token`, in seconds.")


class UploadForm(BaseModel):
    path: str = Field(
        description="Target path relative to the account's root: segments joined by `/`, "
        "with no leading `/`, ending in `.pdf`.",
        examples=["Sound Reports/Night Ferry/Day 04.pdf"],
    )
    file: UploadFile = Field(description="The PDF. The part's own file name is ignored.")


class UploadResponse(BaseModel):
    path: str = Field(
        description="The path as stored: in Unicode NFC, and in the letter case of "
        "directories and files that already existed."
    )
    size_bytes: int
    link: str = Field(description="Signed URL that downloads the file without an account.")
    link_expires_at: datetime
