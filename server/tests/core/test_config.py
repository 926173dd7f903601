import pytest
from pydantic import ValidationError

from app.core.config import Settings


@pytest.mark.parametrize("name", ["DATABASE_URL", "STORAGE_DIRECTORY", "SECRET_KEY"])
def test_setting_is_required(environment, name):
    environment.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("SECRET_KEY", "x" * 31, "at least 32 characters, received 31"),
        ("SECRET_KEY", "changethis" * 4, "placeholder"),
        ("DATABASE_URL", "sqlite://", "must start with postgresql://"),
        ("STORAGE_DIRECTORY", "missing-directory", "does not point to a directory"),
        ("STORAGE_DIRECTORY", "", "Field required"),
    ],
)
def test_invalid_setting_is_rejected(environment, name, value, expected_message):
    environment.setenv(name, value)

    with pytest.raises(ValidationError, match=expected_message):
        Settings()


def test_error_omits_the_rejected_secret(environment):
    environment.setenv("SECRET_KEY", "short-secret")

    with pytest.raises(ValidationError) as exception_info:
        Settings()

    assert "short-secret" not in str(exception_info.value)
