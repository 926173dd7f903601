"""Database tables. Request and response models are in schemas.py."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel, UniqueConstraint


class User(SQLModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # Normalized. Also the name of the account's root directory.
    email: str = Field(unique=True)
    password_hash: str


class Login(SQLModel, table=True):
    """One sign-in on one device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "logins"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # Extended by each refresh.
    expires_at: datetime


class RefreshToken(SQLModel, table=True):
    __tablename__ = "refresh_tokens"

    token_hash: str = Field(primary_key=True)
    login_id: UUID = Field(foreign_key="logins.id", ondelete="CASCADE", index=True)
    # Hash of the token that was exchanged for this one; None for a login's first token.
    parent_hash: str | None = None
    is_retired: bool = False


class LoginFailureCounter(SQLModel, table=True):
    """Wrong passwords in the current window, for one account or one client address."""

    __tablename__ = "login_failure_counters"

    key: str = Field(primary_key=True)
    failure_count: int
    expires_at: datetime = Field(index=True)


class Upload(SQLModel, table=True):
    """The latest file at one path. Replacing the file keeps the row's id, and so its links."""

    __tablename__ = "uploads"
    __table_args__ = (UniqueConstraint("user_id", "path_key"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    # Relative to the account's root, spelled as in the first upload.
    path: str
    # The case-folded path.
    path_key: str
    size_bytes: int
    uploaded_at: datetime
