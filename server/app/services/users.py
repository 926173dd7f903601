import unicodedata

from email_validator import EmailNotValidError, validate_email
from sqlalchemy import Engine
from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, col, delete, select

from app.core.limits import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from app.core.security import hash_password
from app.models import Login, User
from app.storage.paths import InvalidPathError, validate_segment


class UserError(Exception):
    """A user cannot be created or changed with the given arguments."""


class DuplicateUserError(UserError):
    pass


def normalize_email(email: str) -> str:
    return unicodedata.normalize("NFC", email.strip().lower())


def create_user(engine: Engine, email: str, password: str) -> User:
    email = normalize_email(email)
    _validate_new_email(email)
    user = User(email=email, password_hash=_hash_new_password(password))
    with Session(engine, expire_on_commit=False) as session:
        session.add(user)
        try:
            session.commit()
        except IntegrityError as error:
            raise DuplicateUserError(f"a user with email {email!r} already exists") from error
    return user


def reset_password(engine: Engine, email: str, password: str) -> None:
    """Set the user's password and revoke all of that user's logins."""
    email = normalize_email(email)
    password_hash = _hash_new_password(password)
    with Session(engine) as session:
        user = session.exec(select(User).where(User.email == email).with_for_update()).first()
        if user is None:
            raise UserError(f"no user has email {email!r}")
        user.password_hash = password_hash
        session.exec(delete(Login).where(col(Login.user_id) == user.id))
        session.commit()


def _validate_new_email(email: str) -> None:
    try:
        validate_email(email, check_deliverability=False)
        validate_segment(email)
    except EmailNotValidError as error:
        raise UserError(f"email {email!r} is not valid: {error}") from error
    except InvalidPathError as error:
        raise UserError(f"email {email!r} is not a valid directory name") from error


def _hash_new_password(password: str) -> str:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise UserError(
            f"password must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters, "
            f"received {len(password)}"
        )
    return hash_password(password)
