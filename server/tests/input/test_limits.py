import pytest

from tests.support.operations.document import select_fields

FIXED_LENGTH_FORMATS = {"uuid", "date", "date-time"}


def has_implied_limit(schema):
    return "enum" in schema or schema.get("format") in FIXED_LENGTH_FORMATS


@pytest.mark.parametrize(
    ("json_type", "keyword"),
    [
        ("string", "maxLength"),
        ("array", "maxItems"),
        ("integer", "minimum"),
        ("integer", "maximum"),
        ("number", "minimum"),
        ("number", "maximum"),
    ],
)
def test_every_request_field_states_its_limit(json_type, keyword):
    fields = select_fields(lambda field: field.schema["type"] == json_type)

    unlimited_fields = [
        (operation_id, field.name)
        for operation_id, field in fields
        if keyword not in field.schema and not has_implied_limit(field.schema)
    ]

    assert unlimited_fields == []
