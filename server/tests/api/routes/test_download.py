from datetime import UTC, datetime, timedelta
from email.message import Message

import pytest

from tests.utils import (
    OTHER_EMAIL,
    PATH,
    PDF,
    REVISED_PDF,
    decode_claims,
    get_error,
    get_past_time,
    log_in,
    log_out,
    replace_claims,
    upload_file,
)


@pytest.fixture
def link(client, tokens):
    return upload_file(client, tokens).json()["link"]


def get_link_token(link):
    return link.rpartition("/")[2]


def test_link_downloads_the_pdf_without_an_account(client, link):
    response = client.get(link)

    assert (response.headers["Content-Type"], response.content) == ("application/pdf", PDF)


def test_link_is_valid_for_30_days(client, tokens):
    start_time = datetime.now(UTC).replace(microsecond=0)

    upload = upload_file(client, tokens).json()

    expires_at = datetime.fromisoformat(upload["link_expires_at"])
    assert start_time <= expires_at - timedelta(days=30) <= datetime.now(UTC)
    assert decode_claims(get_link_token(upload["link"]))["exp"] == expires_at.timestamp()


def test_link_serves_the_replacement_of_its_file(client, tokens, link):
    upload_file(client, tokens, content=REVISED_PDF)

    assert client.get(link).content == REVISED_PDF


def test_link_ignores_the_same_path_in_another_account(client, link):
    upload_file(client, log_in(client, OTHER_EMAIL).json(), content=REVISED_PDF)

    assert client.get(link).content == PDF


def test_link_stays_valid_after_logout(client, tokens, link):
    log_out(client, tokens)

    assert client.get(link).content == PDF


def test_link_finds_a_file_in_a_directory_of_another_case(client, tokens):
    upload_file(client, tokens, "Reports/1.pdf")

    link = upload_file(client, tokens, "reports/2.pdf", REVISED_PDF).json()["link"]

    assert client.get(link).content == REVISED_PDF


@pytest.mark.parametrize("file_name", ["4.pdf", "Day 4.pdf", "4日目.pdf", 'a"; filename="b%0A.pdf'])
def test_content_disposition_carries_the_file_name(client, tokens, file_name):
    link = upload_file(client, tokens, f"Reports/{file_name}").json()["link"]

    headers = Message()
    headers["Content-Disposition"] = client.get(link).headers["Content-Disposition"]

    assert headers.get_filename() == file_name


def test_expired_link_returns_410(client, link):
    token = replace_claims(get_link_token(link), exp=get_past_time())

    assert get_error(client.get(f"/files/{token}")) == (410, "link_expired")


@pytest.mark.parametrize("changes", [{"secret_key": "x" * 32}, {"aud": "access"}])
def test_link_with_another_signature_or_audience_returns_404(client, link, changes):
    token = replace_claims(get_link_token(link), **changes)

    assert get_error(client.get(f"/files/{token}")) == (404, "not_found")


def test_link_of_a_deleted_file_returns_404(client, link, account_root):
    (account_root / PATH).unlink()

    assert get_error(client.get(link)) == (404, "not_found")


def test_link_does_not_follow_a_symbolic_link(client, link, account_root, tmp_path):
    outside_path = (account_root / PATH).rename(tmp_path / "outside.pdf")
    (account_root / PATH).symlink_to(outside_path)

    assert get_error(client.get(link)) == (404, "not_found")
