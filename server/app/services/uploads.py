"""Stores a PDF in an account's tree, records it, and finds it again for a download."""

import os
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path, PurePosixPath
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import Engine
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from app.core.errors import ApiError, ErrorCode
from app.core.limits import MAX_PDF_BYTES
from app.models import Upload, User
from app.services.accounts import Account
from app.storage.paths import fold_case
from app.storage.staging import stage_file
from app.storage.tree import PathConflictError, publish_file, resolve_file_path

PDF_SIGNATURE = b"%PDF-"

# Built once: it runs for every upload, and building it costs more than running it.
UPSERT_UPLOAD = (
    insert(Upload)
    .on_conflict_do_update(
        index_elements=["user_id", "path_key"],
        set_={name: insert(Upload).excluded[name] for name in ("size_bytes", "uploaded_at")},
    )
    .returning(col(Upload.id), col(Upload.path))
)


@dataclass(frozen=True)
class StoredUpload:
    id: UUID
    path: str
    size_bytes: int


def store_upload(
    engine: Engine, storage_directory: Path, account: Account, path: PurePosixPath, pdf: BinaryIO
) -> StoredUpload:
    size_bytes = _validate_pdf(pdf)
    account_root = storage_directory / account.email
    row = {
        "user_id": account.user_id,
        "path": str(path),
        "path_key": fold_case(str(path)),
        "size_bytes": size_bytes,
        "uploaded_at": datetime.now(UTC),
    }
    with stage_file(storage_directory, pdf) as staged_path, engine.begin() as connection:
        # The row stays locked until the commit, which serializes uploads to one path. An existing
        # row keeps its spelling, so a path in another letter case replaces the same file.
        upload_id, recorded_path = connection.execute(UPSERT_UPLOAD, row).one()
        file_path = resolve_file_path(account_root, PurePosixPath(recorded_path))
        publish_file(staged_path, file_path)
    return StoredUpload(upload_id, str(file_path.relative_to(account_root)), size_bytes)


def find_uploaded_file(engine: Engine, storage_directory: Path, upload_id: UUID) -> Path | None:
    """Return the file of `upload_id`, or None if its row or its file was removed."""
    with Session(engine) as session:
        row = session.exec(
            select(User.email, Upload.path).join(Upload).where(Upload.id == upload_id)
        ).first()
    if row is None:
        return None
    email, path = row
    try:
        file_path = resolve_file_path(storage_directory / email, PurePosixPath(path))
    except PathConflictError:
        return None
    return file_path if file_path.exists() else None


def _validate_pdf(pdf: BinaryIO) -> int:
    """Check the signature and the size of `pdf`, rewind it, and return its size in bytes."""
    if pdf.read(len(PDF_SIGNATURE)) != PDF_SIGNATURE:
        raise ApiError(ErrorCode.NOT_A_PDF, "file must start with the PDF signature %PDF-")
    size_bytes = pdf.seek(0, os.SEEK_END)
    if size_bytes > MAX_PDF_BYTES:
        raise ApiError(
            ErrorCode.CONTENT_TOO_LARGE,
            f"file must be at most {MAX_PDF_BYTES} bytes, received {size_bytes}",
        )
    pdf.seek(0)
    return size_bytes
