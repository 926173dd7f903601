import unicodedata
from concurrent.futures import ThreadPoolExecutor

import pytest

from app.models import Upload
from tests.utils import (
    EMAIL,
    OTHER_EMAIL,
    PATH,
    PDF,
    REVISED_PDF,
    build_pdf,
    list_entries,
    log_in,
    select_rows,
    upload_file,
)


@pytest.mark.parametrize(
    "path",
    [
        "report.pdf",
        PATH,
        "夜のフェリー/4日目.pdf",
        "Ночной паром/День 4.PDF",
        "گزارش\u200cها/روز ۴.pdf",
        '...And Justice/Mission: "100%" 🎬 ..%2F.pdf',
        pytest.param("a" * 251 + ".pdf", id="255-byte segment"),
    ],
)
def test_upload_stores_the_file_under_the_account_root(client, tokens, account_root, path):
    response = upload_file(client, tokens, path)

    assert response.json()["path"] == path
    assert (account_root / path).read_bytes() == PDF


def test_upload_is_recorded_in_the_database(client, tokens, engine):
    upload_file(client, tokens)

    [upload] = select_rows(engine, Upload)
    assert (upload.path, upload.size_bytes) == (PATH, len(PDF))


def test_upload_accepts_exactly_25_mb(client, tokens):
    response = upload_file(client, tokens, content=build_pdf(25 * 1024 * 1024))

    assert response.json()["size_bytes"] == 25 * 1024 * 1024


def test_file_permissions_follow_the_umask(client, tokens, account_root, tmp_path):
    reference_path = tmp_path / "reference"
    reference_path.touch()

    upload_file(client, tokens)

    assert (account_root / PATH).stat().st_mode == reference_path.stat().st_mode


def test_same_path_replaces_the_file(client, tokens, account_root):
    upload_file(client, tokens)

    upload_file(client, tokens, content=REVISED_PDF)

    assert (account_root / PATH).read_bytes() == REVISED_PDF


def test_same_path_updates_the_existing_row(client, tokens, engine):
    upload_file(client, tokens)

    upload_file(client, tokens, content=REVISED_PDF)

    assert [upload.size_bytes for upload in select_rows(engine, Upload)] == [len(REVISED_PDF)]


def test_replacement_does_not_change_the_file_for_an_open_reader(client, tokens, account_root):
    upload_file(client, tokens)

    with (account_root / PATH).open("rb") as reader:
        upload_file(client, tokens, content=REVISED_PDF)

        assert reader.read() == PDF


def test_parallel_uploads_to_one_path_leave_one_whole_file_that_matches_its_row(
    client, tokens, engine, account_root
):
    contents = [build_pdf(200_000 + index) for index in range(20)]

    with ThreadPoolExecutor(len(contents)) as executor:
        responses = executor.map(lambda pdf: upload_file(client, tokens, content=pdf), contents)

    assert {response.status_code for response in responses} == {200}
    [upload] = select_rows(engine, Upload)
    assert (account_root / PATH).read_bytes() == build_pdf(upload.size_bytes)


def test_accounts_have_separate_roots(client, tokens, storage_directory):
    upload_file(client, tokens)

    upload_file(client, log_in(client, OTHER_EMAIL).json(), content=REVISED_PDF)

    assert (storage_directory / EMAIL / PATH).read_bytes() == PDF
    assert (storage_directory / OTHER_EMAIL / PATH).read_bytes() == REVISED_PDF


@pytest.mark.parametrize(
    "variant", ["AMÉLIE/ÉTÉ.PDF", unicodedata.normalize("NFD", "Amélie/Été.pdf")]
)
def test_path_in_another_case_or_normalization_replaces_the_same_file(
    client, tokens, account_root, variant
):
    upload_file(client, tokens, "Amélie/Été.pdf")

    response = upload_file(client, tokens, variant, REVISED_PDF)

    assert response.json()["path"] == "Amélie/Été.pdf"
    assert list_entries(account_root) == ["Amélie", "Amélie/Été.pdf"]
    assert (account_root / "Amélie/Été.pdf").read_bytes() == REVISED_PDF


def test_directory_in_another_case_is_reused(client, tokens, account_root):
    upload_file(client, tokens, "Reports/1.pdf")

    upload_file(client, tokens, "reports/2.pdf")

    assert list_entries(account_root) == ["Reports", "Reports/1.pdf", "Reports/2.pdf"]
