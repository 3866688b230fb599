"""`python -m stackhand.openapi` prints the OpenAPI document. It needs no settings."""

import json
from typing import Any

from stackhand.main import create_app
from stackhand.schemas.holds import PullListEvent


def build_openapi_document() -> dict[str, Any]:
    document = create_app().openapi()
    # OpenAPI cannot describe a WebSocket route, but the app needs the type of its messages.
    document["components"]["schemas"][PullListEvent.__name__] = PullListEvent.model_json_schema()
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
