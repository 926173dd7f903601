"""Prints the OpenAPI schema. `npm run generate:api` writes it to openapi.json."""

import json

from app.main import create_app

if __name__ == "__main__":
    print(json.dumps(create_app().openapi(), indent=2))
