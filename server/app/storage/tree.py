"""The directory tree under one account's root.

Productions sync the tree to macOS and Windows, where names that differ only in letter case
collide, so an existing directory is reused whatever its case. A sync tool can also add symbolic
links; they are never followed.
"""

import os
import stat
from contextlib import suppress
from itertools import takewhile
from pathlib import Path, PurePosixPath

from app.core.errors import ApiError, ErrorCode
from app.storage.paths import fold_case


class PathConflictError(ApiError):
    def __init__(self, segment: str, expected_type: str) -> None:
        super().__init__(
            ErrorCode.PATH_CONFLICT, f"path segment {segment!r} exists and is not a {expected_type}"
        )


def resolve_file_path(account_root: Path, path: PurePosixPath) -> Path:
    """Return the location of `path`, in the spelling of the directories that already exist.

    Raises `PathConflictError` if an existing entry has the wrong type.
    """
    directory = account_root
    for segment in path.parent.parts:
        directory = _resolve_directory(directory, segment)
    file_path = directory / path.name
    if _get_file_type(file_path) not in (None, stat.S_IFREG):
        raise PathConflictError(path.name, "regular file")
    return file_path


def publish_file(staged_path: Path, file_path: Path) -> None:
    """Rename `staged_path` to `file_path` durably. A failure leaves no new directory."""
    # Deepest first.
    missing_directories = list(takewhile(lambda parent: not parent.exists(), file_path.parents))
    try:
        for directory in reversed(missing_directories):
            directory.mkdir(exist_ok=True)
            _sync_directory(directory.parent)
        staged_path.replace(file_path)
    except OSError:
        for directory in missing_directories:
            with suppress(OSError):
                directory.rmdir()
        raise
    _sync_directory(file_path.parent)


def _resolve_directory(parent: Path, name: str) -> Path:
    directory = parent / name
    file_type = _get_file_type(directory)
    if file_type is None:
        directory = _find_case_variant(directory) or directory
        file_type = _get_file_type(directory)
    if file_type not in (None, stat.S_IFDIR):
        raise PathConflictError(name, "directory")
    return directory


def _find_case_variant(path: Path) -> Path | None:
    if not path.parent.exists():
        return None
    name_key = fold_case(path.name)
    return next(
        (entry for entry in path.parent.iterdir() if fold_case(entry.name) == name_key), None
    )


def _get_file_type(path: Path) -> int | None:
    """Return the `stat.S_IF*` type of the entry itself, or None if it does not exist."""
    try:
        return stat.S_IFMT(path.lstat().st_mode)
    except FileNotFoundError:
        return None


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
