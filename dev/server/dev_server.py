"""Creates, migrates and seeds the dev database, then serves the API.

Reads DATABASE_URL, STORAGE_DIRECTORY, SECRET_KEY, API_HOST and API_PORT; each has a default.
"""

import json
import os
from contextlib import suppress
from pathlib import Path

import psycopg
import uvicorn
from starlette.middleware.cors import CORSMiddleware

from app.core.database import open_engine
from app.main import create_app
from app.services.users import DuplicateUserError, create_user
from tooling.databases import LOCAL_POSTGRESQL_URL, create_database_if_missing, migrate_database

DEV_SERVER_DIRECTORY = Path(__file__).parent
DEV_LOGIN = json.loads((DEV_SERVER_DIRECTORY / "devLogin.json").read_text())
DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": f"{LOCAL_POSTGRESQL_URL}/tailslate_dev",
    "STORAGE_DIRECTORY": str(DEV_SERVER_DIRECTORY / "storage"),
    "SECRET_KEY": "tailslate-dev-server-public-secret-key",
    "API_HOST": "127.0.0.1",
    "API_PORT": "8000",
}
# Only the browser preview needs CORS; a phone does not apply it.
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\]):\d+"


def prepare_database(database_url: str) -> None:
    create_database_if_missing(database_url)
    migrate_database(database_url)
    with open_engine(database_url) as engine, suppress(DuplicateUserError):
        create_user(engine, DEV_LOGIN["email"], DEV_LOGIN["password"])


def serve_api(host: str, port: int) -> None:
    app = CORSMiddleware(
        create_app(),
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    uvicorn.run(app, host=host, port=port, log_level="warning", timeout_graceful_shutdown=2)


def main() -> None:
    for name, default_value in DEFAULT_ENVIRONMENT.items():
        # An empty API_HOST would bind to all interfaces, so an empty value counts as unset.
        os.environ[name] = os.environ.get(name) or default_value

    try:
        prepare_database(os.environ["DATABASE_URL"])
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        print(f"Server not started: start PostgreSQL or set DATABASE_URL ({reason}).")
        return

    storage_directory = Path(os.environ["STORAGE_DIRECTORY"])
    storage_directory.mkdir(parents=True, exist_ok=True)
    host, port = os.environ["API_HOST"], int(os.environ["API_PORT"])
    print(f"Server:    http://{host}:{port}")
    print(f"Dev login: {DEV_LOGIN['email']} / {DEV_LOGIN['password']}")
    print(f"Uploads:   {storage_directory}")
    serve_api(host, port)


if __name__ == "__main__":
    main()
