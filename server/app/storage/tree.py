"""The directory tree under one account's root.

Productions sync the tree to macOS and Windows, where names that differ only in letter case
collide, so it is case-insensitive and case-preserving on every file system. A sync tool can also
add symbolic links; they are never followed.
"""

import os
from contextlib import suppress
from pathlib import Path, PurePosixPath

from app.core.errors import ApiError, ErrorCode
from app.storage.paths import fold_case


class PathConflictError(ApiError):
    def __init__(self, segment: str, expected_type: str) -> None:
        super().__init__(
            ErrorCode.PATH_CONFLICT, f"path segment {segment!r} exists and is not a {expected_type}"
        )


def resolve_file_path(account_root: Path, path: PurePosixPath) -> Path:
    """Return the location of `path`, in the spelling of the entries that already exist.

    Raises `PathConflictError` if an existing entry has the wrong type.
    """
    directory = account_root
    for segment in path.parent.parts:
        entry = _find_entry(directory, segment)
        if entry and not entry.is_dir(follow_symlinks=False):
            raise PathConflictError(segment, "directory")
        directory /= entry.name if entry else segment

    entry = _find_entry(directory, path.name)
    if entry and not entry.is_file(follow_symlinks=False):
        raise PathConflictError(path.name, "regular file")
    return directory / (entry.name if entry else path.name)


def publish_file(staged_path: Path, file_path: Path) -> None:
    """Rename `staged_path` to `file_path` durably. A failure leaves no new directory."""
    # Deepest first.
    missing_directories = [parent for parent in file_path.parents if not parent.exists()]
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


def _find_entry(directory: Path, name: str) -> os.DirEntry[str] | None:
    """Return the entry spelled exactly `name`, or else one that matches it in another case."""
    name_key = fold_case(name)
    try:
        matches = [entry for entry in os.scandir(directory) if fold_case(entry.name) == name_key]
    except FileNotFoundError:
        return None
    return max(matches, key=lambda entry: entry.name == name, default=None)


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
