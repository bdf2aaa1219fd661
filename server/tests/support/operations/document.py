"""The operations of the OpenAPI document, and the fields of their requests."""

import json
from dataclasses import dataclass

from dev.processes import SERVER_DIRECTORY

OPENAPI_DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())


@dataclass(frozen=True)
class RequestField:
    """`keys` start with `path`, `query` or `body`. The key 0 is the first item of a list."""

    keys: tuple
    schema: dict

    @property
    def name(self):
        return ".".join(map(str, self.keys[1:]))


@dataclass(frozen=True)
class Operation:
    method: str
    path_template: str
    fields: list[RequestField]


def iterate_fields(schema, keys):
    """Yield each string, number and list in `schema`, once for each alternative of a union."""
    if "$ref" in schema:
        schema_name = schema["$ref"].rpartition("/")[2]
        yield from iterate_fields(OPENAPI_DOCUMENT["components"]["schemas"][schema_name], keys)
    elif "anyOf" in schema:
        for alternative in schema["anyOf"]:
            yield from iterate_fields(alternative, keys)
    elif "properties" in schema:
        for name, property_schema in schema["properties"].items():
            yield from iterate_fields(property_schema, (*keys, name))
    elif schema["type"] != "null":
        yield RequestField(keys, schema)
        if "items" in schema:
            yield from iterate_fields(schema["items"], (*keys, 0))


def list_request_fields(definition):
    fields = []
    for parameter in definition.get("parameters", []):
        fields += iterate_fields(parameter["schema"], (parameter["in"], parameter["name"]))
    for content in definition.get("requestBody", {}).get("content", {}).values():
        fields += iterate_fields(content["schema"], ("body",))
    return fields


OPERATIONS = {
    definition["operationId"]: Operation(method.upper(), path, list_request_fields(definition))
    for path, definitions in OPENAPI_DOCUMENT["paths"].items()
    for method, definition in definitions.items()
}


def select_fields(predicate):
    """Return the matching fields of all operations, as pairs of operation id and field."""
    return [
        (operation_id, field)
        for operation_id, operation in OPERATIONS.items()
        for field in operation.fields
        if predicate(field)
    ]


def format_test_id(parameter):
    return parameter.name if isinstance(parameter, RequestField) else parameter
