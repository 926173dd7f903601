import posixpath
import unicodedata

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.storage.paths import InvalidPathError, fold_case, parse_upload_path

segments = st.text(st.characters(categories=["L", "M", "N"]), min_size=1, max_size=10)
valid_paths = st.lists(segments, min_size=1, max_size=5).map(lambda parts: "/".join(parts) + ".pdf")
fragments = st.sampled_from(["/", "/", ".", "..", "../", "\\", " ", "a", "\u2025", "\uff0f"])
arbitrary_paths = st.lists(fragments | st.text(max_size=3)).map(
    lambda parts: "".join(parts) + ".pdf"
)


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "must be relative"),
        ("/a.pdf", "must be relative"),
        ("a//b.pdf", "must be relative"),
        ("a/ /b.pdf", "must be relative"),
        ("./a.pdf", "must be relative"),
        ("a/../b.pdf", "must be relative"),
        ("a.pdf/", "must be relative"),
        ("..\\a.pdf", "005C"),
        ("a\x7f.pdf", "007F"),
        ("a\u2028.pdf", "2028"),
        ("a\ud800.pdf", "D800"),
        ("a.pdf.html", "must end in .pdf"),
        pytest.param("音" * 84 + ".pdf", "255 bytes of UTF-8, received 256", id="long segment"),
        pytest.param(
            ("a" * 190 + "/") * 4 + "a.pdf", "768 bytes of UTF-8, received 769", id="long path"
        ),
        pytest.param("a/" * 16 + "a.pdf", "16 segments, received 17", id="deep path"),
    ],
)
def test_invalid_path_is_rejected(text, expected_message):
    with pytest.raises(InvalidPathError, match=expected_message):
        parse_upload_path(text)


@given(valid_paths)
def test_name_in_any_script_is_accepted_in_nfc(text):
    assert str(parse_upload_path(text)) == unicodedata.normalize("NFC", text)


@given(valid_paths)
def test_nfd_spelling_parses_to_the_same_path(text):
    assert parse_upload_path(unicodedata.normalize("NFD", text)) == parse_upload_path(text)


@given(arbitrary_paths)
def test_text_is_rejected_or_stays_under_the_root(text):
    try:
        path = parse_upload_path(text)
    except InvalidPathError:
        return

    assert posixpath.normpath(posixpath.join("account", path)) == f"account/{path}"


@given(segments, st.characters(categories=["Cc"]), valid_paths)
def test_control_character_is_rejected(prefix, control_character, suffix):
    with pytest.raises(InvalidPathError):
        parse_upload_path(prefix + control_character + suffix)


@given(valid_paths)
def test_fold_case_ignores_case_and_normalization(text):
    assert fold_case(unicodedata.normalize("NFD", text).lower()) == fold_case(text)
