"""Settings, read from environment variables."""

from pydantic import DirectoryPath, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
SECRET_KEY_PLACEHOLDERS = ("changethis", "changeme", "change-me", "change_me")
DATABASE_URL_PREFIXES = ("postgresql://", "postgres://", "postgresql+psycopg://")


class DatabaseSettings(BaseSettings):
    """The subset that the migrations and the user command need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        if not database_url.startswith(DATABASE_URL_PREFIXES):
            raise ValueError("DATABASE_URL must start with postgresql://")
        return database_url


class Settings(DatabaseSettings):
    # Must exist already, so that a mistyped path or an unmounted volume stops the server.
    storage_directory: DirectoryPath
    secret_key: SecretStr

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if len(value) < MIN_SECRET_KEY_LENGTH:
            raise ValueError(
                f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters, "
                f"received {len(value)}"
            )
        if any(placeholder in value.lower() for placeholder in SECRET_KEY_PLACEHOLDERS):
            raise ValueError("SECRET_KEY must be a random value, received a placeholder")
        return secret_key
