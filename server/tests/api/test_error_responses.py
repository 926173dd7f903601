from unittest.mock import patch

from fastapi.testclient import TestClient

from app.core.errors import STATUS_BY_ERROR_CODE, ErrorCode
from app.main import create_app
from tests.utils import get_error, log_in, upload_file


def test_every_error_code_has_a_status():
    assert set(STATUS_BY_ERROR_CODE) == set(ErrorCode)


def test_openapi_declares_every_error_as_error_response():
    schema_references = {
        response["content"]["application/json"]["schema"]["$ref"]
        for operations in create_app().openapi()["paths"].values()
        for operation in operations.values()
        for status, response in operation["responses"].items()
        if int(status) >= 400
    }

    assert schema_references == {"#/components/schemas/ErrorResponse"}


def test_unknown_route_returns_404(client):
    assert get_error(client.get("/auth/register")) == (404, "not_found")


def test_wrong_method_returns_405(client):
    assert get_error(client.get("/upload")) == (405, "method_not_allowed")


def test_oversized_json_body_returns_413(client):
    assert get_error(log_in(client, password="x" * 20_000)) == (413, "content_too_large")


def test_unexpected_exception_returns_500_without_its_details(tokens):
    with (
        TestClient(create_app(), raise_server_exceptions=False) as client,
        patch("os.replace", side_effect=PermissionError("private detail")),
    ):
        response = upload_file(client, tokens)

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "message": "internal server error"}
