from datetime import UTC, datetime, timedelta

import httpx2
import jwt
from sqlmodel import Session, select, update

EMAIL = "mixer@example.com"
OTHER_EMAIL = "boom@example.com"
PASSWORD = "correct test password"
SECRET_KEY = "secret-key-that-only-the-tests-use"
PATH = "Sound Reports/Night Ferry/Day 04.pdf"
PDF = b"%PDF-1.7\nfirst version\n%%EOF\n"
REVISED_PDF = b"%PDF-1.7\nsecond, longer version\n%%EOF\n"


def log_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", json={"refresh_token": tokens["refresh_token"]})


def log_out(client, tokens):
    return client.post("/auth/logout", json={"refresh_token": tokens["refresh_token"]})


def build_authorization(tokens):
    return {"Authorization": f"Bearer {tokens['access_token']}"}


def encode_upload(tokens, path=PATH, content=PDF):
    """Return the headers, without Content-Length, and the multipart body of an upload."""
    request = httpx2.Request("POST", "/upload", data={"path": path}, files={"file": content})
    headers = {**build_authorization(tokens), "Content-Type": request.headers["Content-Type"]}
    return headers, request.read()


def upload_file(client, tokens, path=PATH, content=PDF):
    headers, body = encode_upload(tokens, path, content)
    return client.post("/upload", headers=headers, content=body)


def build_pdf(size_bytes):
    return PDF.ljust(size_bytes)


def get_error(response):
    return response.status_code, response.json()["code"]


def decode_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def replace_claims(token, secret_key=SECRET_KEY, **claims):
    return jwt.encode({**decode_claims(token), **claims}, jwt.Key.from_secret(secret_key, "HS256"))


def get_past_time():
    return datetime.now(UTC) - timedelta(seconds=1)


def select_rows(engine, model):
    with Session(engine) as session:
        return session.exec(select(model)).all()


def update_rows(engine, model, **values):
    with engine.begin() as connection:
        connection.execute(update(model).values(**values))


def list_entries(storage_directory):
    """Return every file and directory except the staging directory itself."""
    entries = {str(path.relative_to(storage_directory)) for path in storage_directory.rglob("*")}
    return sorted(entries - {".staging"})
