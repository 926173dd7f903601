import errno
import os
from unittest.mock import patch

import jwt
import pytest

from app.core.limits import MAX_PDF_BYTES
from app.models import Upload
from tests.utils import (
    PATH,
    PDF,
    REVISED_PDF,
    build_authorization,
    build_pdf,
    decode_claims,
    encode_upload,
    get_error,
    get_past_time,
    list_entries,
    replace_claims,
    select_rows,
    upload_file,
)

UNAUTHORIZED = (401, "invalid_access_token")


@pytest.fixture
def assert_nothing_stored(engine, storage_directory):
    def assert_empty():
        assert list_entries(storage_directory) == []
        assert select_rows(engine, Upload) == []

    return assert_empty


def inject_os_error(function_name, error_number):
    return patch(function_name, side_effect=OSError(error_number, os.strerror(error_number)))


def test_upload_returns_401_without_token(client):
    response = client.post("/upload", data={"path": PATH}, files={"file": PDF})

    assert get_error(response) == UNAUTHORIZED
    assert response.headers["WWW-Authenticate"] == "Bearer"


@pytest.mark.parametrize(
    "change_token",
    [
        pytest.param(lambda token: token[:20], id="truncated"),
        pytest.param(lambda token: replace_claims(token, exp=get_past_time()), id="expired"),
        pytest.param(lambda token: replace_claims(token, aud="download"), id="download audience"),
        pytest.param(lambda token: replace_claims(token, secret_key="x" * 32), id="other key"),
        pytest.param(lambda token: jwt.encode(decode_claims(token), None, "none"), id="unsigned"),
    ],
)
def test_upload_returns_401_for_invalid_token(client, tokens, assert_nothing_stored, change_token):
    response = upload_file(client, {"access_token": change_token(tokens["access_token"])})

    assert get_error(response) == UNAUTHORIZED
    assert_nothing_stored()


@pytest.mark.parametrize(
    "path",
    ["", "../report.pdf", "a/../../report.pdf", "a\x00.pdf", "a\r\n.pdf", "a" * 252 + ".pdf"],
    ids=["empty", "parent", "nested parent", "NUL", "line break", "256-byte segment"],
)
def test_upload_returns_422_for_invalid_path(client, tokens, assert_nothing_stored, path):
    assert get_error(upload_file(client, tokens, path)) == (422, "invalid_path")
    assert_nothing_stored()


@pytest.mark.parametrize("content", [b"", b"%PDF", b"<html>%PDF-1.7</html>", b"\x89PNG\r\n"])
def test_upload_returns_415_for_other_file_type(client, tokens, assert_nothing_stored, content):
    assert get_error(upload_file(client, tokens, content=content)) == (415, "not_a_pdf")
    assert_nothing_stored()


@pytest.mark.parametrize("excess_bytes", [1, 1024 * 1024])
@pytest.mark.parametrize("has_content_length", [True, False])
def test_upload_returns_413_above_25_mb(
    client, tokens, assert_nothing_stored, excess_bytes, has_content_length
):
    headers, body = encode_upload(tokens, content=build_pdf(MAX_PDF_BYTES + excess_bytes))

    response = client.post(
        "/upload", headers=headers, content=body if has_content_length else iter([body])
    )

    assert get_error(response) == (413, "content_too_large")
    assert_nothing_stored()


@pytest.mark.parametrize(
    "request_arguments",
    [
        pytest.param({"files": {"file": PDF}}, id="no path"),
        pytest.param({"files": {"path": (None, PATH)}}, id="no file"),
        pytest.param({"files": {"path": PDF, "file": (None, PATH)}}, id="swapped parts"),
        pytest.param({"data": {"path": PATH}, "files": [("file", PDF)] * 2}, id="two files"),
        pytest.param({"json": {"path": PATH}}, id="JSON"),
    ],
)
def test_upload_returns_422_for_malformed_form(client, tokens, request_arguments):
    response = client.post("/upload", headers=build_authorization(tokens), **request_arguments)

    assert get_error(response) == (422, "invalid_request")


def test_upload_returns_422_for_truncated_form(client, tokens, assert_nothing_stored):
    headers, body = encode_upload(tokens, content=build_pdf(1000))

    response = client.post("/upload", headers=headers, content=body[:-500])

    assert get_error(response) == (422, "invalid_request")
    assert_nothing_stored()


@pytest.mark.parametrize(
    ("existing_path", "path"), [("a.pdf", "a.pdf/b.pdf"), ("a.pdf/b.pdf", "a.pdf")]
)
def test_upload_returns_409_when_a_file_and_a_directory_collide(
    client, tokens, engine, existing_path, path
):
    upload_file(client, tokens, existing_path)

    assert get_error(upload_file(client, tokens, path)) == (409, "path_conflict")
    assert [upload.path for upload in select_rows(engine, Upload)] == [existing_path]


@pytest.mark.parametrize("path", ["link/report.pdf", "LINK/report.pdf"])
def test_upload_does_not_follow_a_symbolic_link(client, tokens, account_root, tmp_path, path):
    account_root.mkdir()
    (account_root / "link").symlink_to(tmp_path)

    assert get_error(upload_file(client, tokens, path)) == (409, "path_conflict")
    assert list_entries(tmp_path) == []


@pytest.mark.parametrize(
    ("function_name", "error_number"),
    [
        ("tempfile.SpooledTemporaryFile.write", errno.ENOSPC),
        ("shutil.copyfileobj", errno.ENOSPC),
        ("os.fsync", errno.EDQUOT),
        ("os.mkdir", errno.ENOSPC),
        ("os.replace", errno.ENOSPC),
    ],
)
def test_upload_returns_507_on_a_full_disk(
    client, tokens, assert_nothing_stored, function_name, error_number
):
    with inject_os_error(function_name, error_number):
        response = upload_file(client, tokens)

    assert get_error(response) == (507, "storage_full")
    assert_nothing_stored()


def test_full_disk_keeps_the_previous_file(client, tokens, account_root):
    upload_file(client, tokens)

    with inject_os_error("os.fsync", errno.ENOSPC):
        upload_file(client, tokens, content=REVISED_PDF)

    assert (account_root / PATH).read_bytes() == PDF
