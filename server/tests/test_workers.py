"""Tests that need real uvicorn workers and sockets."""

import json
import subprocess
import sys
from contextlib import closing
from http.client import HTTPConnection

import httpx2
import pytest

from app.core.limits import MAX_UPLOAD_BODY_BYTES
from tests.crashing_app import CRASH_PDF
from tests.utils import (
    PDF,
    REVISED_PDF,
    SECRET_KEY,
    build_pdf,
    encode_upload,
    list_entries,
    upload_file,
)
from tooling.server_process import LOOPBACK_HOST, SERVER_FACTORY, TIMEOUT_SECONDS, run_server


@pytest.fixture(scope="module")
def storage_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("storage")


@pytest.fixture(scope="module")
def server(database_url, storage_directory):
    environment = {
        "DATABASE_URL": database_url,
        "STORAGE_DIRECTORY": str(storage_directory),
        "SECRET_KEY": SECRET_KEY,
    }
    with run_server("tests.crashing_app:create_app", environment) as server:
        yield server


@pytest.fixture
def client(server, engine):
    with httpx2.Client(base_url=server.url, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
        yield client


def send_incomplete_upload(client, headers, partial_body=b""):
    """Return the error that the server sends without waiting for the rest of the body."""
    connection = HTTPConnection(LOOPBACK_HOST, client.base_url.port, timeout=TIMEOUT_SECONDS)
    with closing(connection):
        connection.request("POST", "/upload", partial_body, headers)
        response = connection.getresponse()
        return response.status, json.load(response)["code"]


def crash_worker(client, tokens):
    with pytest.raises(httpx2.TransportError):
        upload_file(client, tokens, "report.pdf", CRASH_PDF)


def test_token_is_checked_before_the_body_is_read(client):
    headers, _ = encode_upload({"access_token": "invalid"})

    error = send_incomplete_upload(client, {**headers, "Content-Length": "1000"})

    assert error == (401, "invalid_access_token")


def test_content_length_is_checked_before_the_body_is_read(client, tokens):
    headers, _ = encode_upload(tokens)

    error = send_incomplete_upload(client, {**headers, "Content-Length": str(26 * 1024 * 1024)})

    assert error == (413, "content_too_large")


def test_chunked_body_is_rejected_as_soon_as_it_exceeds_the_limit(client, tokens):
    headers, body = encode_upload(tokens, content=build_pdf(MAX_UPLOAD_BODY_BYTES))
    first_chunk = b"%x\r\n%b\r\n" % (len(body), body)

    error = send_incomplete_upload(client, {**headers, "Transfer-Encoding": "chunked"}, first_chunk)

    assert error == (413, "content_too_large")


def test_worker_killed_during_an_upload_leaves_the_previous_file_whole(
    client, tokens, account_root
):
    link = upload_file(client, tokens, "report.pdf").json()["link"]

    crash_worker(client, tokens)

    assert list_entries(account_root) == ["report.pdf"]
    assert client.get(link).content == PDF


def test_retry_succeeds_after_as_many_crashes_as_there_are_workers(client, tokens, account_root):
    crash_worker(client, tokens)
    crash_worker(client, tokens)

    upload_file(client, tokens, "report.pdf", REVISED_PDF)

    assert (account_root / "report.pdf").read_bytes() == REVISED_PDF


def test_server_exits_on_a_short_secret_key(environment):
    environment.setenv("SECRET_KEY", "short")
    command = [sys.executable, "-m", "uvicorn", "--factory", SERVER_FACTORY, "--port=0"]

    result = subprocess.run(command, capture_output=True, text=True, timeout=TIMEOUT_SECONDS)

    assert result.returncode != 0
    assert "SECRET_KEY must have at least 32 characters" in result.stderr
