"""Temporary files that hold an upload until it is complete and on disk.

The staging directory is on the same file system as the account roots, so a rename into a root
is atomic, and outside all of them, so a sync tool never sees a partial file.
"""

import os
import shutil
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import BinaryIO
from uuid import uuid4

STAGING_DIRECTORY_NAME = ".staging"
# A younger file may belong to an upload that another worker is still processing.
ORPHAN_AGE_SECONDS = 3600
COPY_BUFFER_BYTES = 256 * 1024


def prepare_staging_directory(storage_directory: Path) -> None:
    """Create the staging directory, and delete the files that killed workers left in it."""
    staging_directory = storage_directory / STAGING_DIRECTORY_NAME
    staging_directory.mkdir(exist_ok=True)
    for staged_path in staging_directory.iterdir():
        # Another worker may rename or delete the file first.
        with suppress(FileNotFoundError):
            if time.time() - staged_path.stat().st_mtime > ORPHAN_AGE_SECONDS:
                staged_path.unlink()


@contextmanager
def stage_file(storage_directory: Path, source: BinaryIO) -> Iterator[Path]:
    """Yield a synced copy of `source` for the caller to rename. An exception deletes it."""
    staged_path = storage_directory / STAGING_DIRECTORY_NAME / uuid4().hex
    try:
        with staged_path.open("xb") as staged_file:
            shutil.copyfileobj(source, staged_file, COPY_BUFFER_BYTES)
            staged_file.flush()
            os.fsync(staged_file.fileno())
        yield staged_path
    except BaseException:
        staged_path.unlink(missing_ok=True)
        raise
