import hypothesis
import pytest
from argon2 import PasswordHasher, profiles
from fastapi.testclient import TestClient
from sqlmodel import Session, SQLModel

from app.core.database import open_engine
from app.main import create_app
from app.models import User
from tests.utils import EMAIL, OTHER_EMAIL, PASSWORD, SECRET_KEY, log_in
from tooling.databases import create_temporary_database

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("seeded")

# A hash stores its own cost parameters, so the cheapest profile speeds up every login.
PASSWORD_HASH = PasswordHasher.from_parameters(profiles.CHEAPEST).hash(PASSWORD)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as database_url:
        yield database_url


@pytest.fixture
def engine(database_url):
    """An engine for a database that holds two users and nothing else."""
    with open_engine(database_url) as engine:
        with Session(engine) as session:
            for table in SQLModel.metadata.sorted_tables:
                session.exec(table.delete())
            session.add(User(email=EMAIL, password_hash=PASSWORD_HASH))
            session.add(User(email=OTHER_EMAIL, password_hash=PASSWORD_HASH))
            session.commit()
        yield engine


@pytest.fixture
def storage_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("storage")


@pytest.fixture
def account_root(storage_directory):
    return storage_directory / EMAIL


@pytest.fixture
def environment(monkeypatch, engine, storage_directory):
    """Sets valid settings in the environment, and returns `monkeypatch` to change them."""
    monkeypatch.setenv("DATABASE_URL", engine.url.render_as_string(hide_password=False))
    monkeypatch.setenv("STORAGE_DIRECTORY", str(storage_directory))
    monkeypatch.setenv("SECRET_KEY", SECRET_KEY)
    return monkeypatch


@pytest.fixture
def client(environment):
    with TestClient(create_app()) as client:
        yield client


@pytest.fixture
def tokens(client):
    return log_in(client).json()
