"""Prints the OpenAPI document, with the socket's event schemas and the list of error codes."""

import json
from typing import Any

from pydantic import TypeAdapter

from pannio.api import create_unconfigured_app
from pannio.core.errors import collect_error_codes
from pannio.core.events import Event


def build_openapi_document() -> dict[str, Any]:
    document = create_unconfigured_app().openapi()
    event_schema = TypeAdapter(Event).json_schema(
        ref_template="#/components/schemas/{model}", mode="serialization"
    )
    schemas = document["components"]["schemas"]
    schemas |= event_schema.pop("$defs")
    schemas["RealtimeEvent"] = event_schema
    schemas["ErrorResponse"]["properties"]["code"]["enum"] = sorted(collect_error_codes())
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
