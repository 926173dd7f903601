"""Validation of client-supplied paths. Nothing here accesses the file system."""

import unicodedata
from pathlib import PurePosixPath

from app.core.errors import ApiError, ErrorCode
from app.core.limits import MAX_PATH_BYTES, MAX_PATH_SEGMENT_BYTES, MAX_PATH_SEGMENT_COUNT

# Controls, surrogates, and line and paragraph separators. Format characters (Cf) are allowed,
# because Persian, Indic scripts and emoji need the zero-width joiners.
FORBIDDEN_CATEGORIES = {"Cc", "Cs", "Zl", "Zp"}


class InvalidPathError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.INVALID_PATH, message)


def parse_upload_path(text: str) -> PurePosixPath:
    """Return `text` as a relative path in Unicode NFC, or raise `InvalidPathError`."""
    path = unicodedata.normalize("NFC", text)
    segments = path.split("/")
    if len(segments) > MAX_PATH_SEGMENT_COUNT:
        raise InvalidPathError(
            f"path must have at most {MAX_PATH_SEGMENT_COUNT} segments, received {len(segments)}"
        )
    for segment in segments:
        validate_segment(segment)
    _validate_byte_length("path", path, MAX_PATH_BYTES)
    if not path.lower().endswith(".pdf"):
        raise InvalidPathError("path must end in .pdf")
    return PurePosixPath(path)


def validate_segment(segment: str) -> None:
    """Raise `InvalidPathError` unless `segment` can name one entry of a directory."""
    if segment.strip() in ("", ".", ".."):
        raise InvalidPathError("path must be relative, with no blank, '.' or '..' segment")
    for character in segment:
        if character in "/\\" or unicodedata.category(character) in FORBIDDEN_CATEGORIES:
            raise InvalidPathError(f"path segment must not contain U+{ord(character):04X}")
    _validate_byte_length("path segment", segment, MAX_PATH_SEGMENT_BYTES)


def fold_case(text: str) -> str:
    """Return a key that is equal for texts that differ only in letter case or normalization."""
    return unicodedata.normalize("NFC", unicodedata.normalize("NFD", text).casefold())


def _validate_byte_length(label: str, text: str, max_bytes: int) -> None:
    byte_count = len(text.encode())
    if byte_count > max_bytes:
        raise InvalidPathError(
            f"{label} must be at most {max_bytes} bytes of UTF-8, received {byte_count}"
        )
