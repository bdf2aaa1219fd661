"""Values that Python or PostgreSQL cannot process, each in an otherwise valid request."""

import pytest

from tests.support.operations.document import OPERATIONS, format_test_id, select_fields

NAIVE_TIMESTAMP = "2027-01-13T10:00:00"
INVALID_VALUES = {
    "NUL byte": "a\x00b",
    "lone surrogate": "a\ud800b",
    "NaN": float("nan"),
    "huge integer": 10**400,
    "huge negative integer": -(2**63) - 1,
    "timestamp without zone": NAIVE_TIMESTAMP,
}
INVALID_DATES = {
    "zone beyond PostgreSQL's range": "2027-01-15T10:00:00+23:59",
    "last representable day": "9999-12-31T00:00:00-01:00",
}
OPERATION_IDS_WITH_INPUT = [name for name, operation in OPERATIONS.items() if operation.fields]
TIMESTAMP_FIELDS = select_fields(lambda field: field.schema.get("format") == "date-time")


def get_invalid_values(field):
    is_date = field.schema.get("format") in {"date", "date-time"}
    return INVALID_VALUES | INVALID_DATES if is_date else INVALID_VALUES


@pytest.mark.parametrize("operation_id", OPERATION_IDS_WITH_INPUT)
def test_invalid_value_causes_no_server_error(prepare_request, operation_id):
    request = prepare_request(operation_id)

    failures = [
        (field.name, description)
        for field in request.operation.fields
        for description, value in get_invalid_values(field).items()
        if request.send_variant(field, value).is_server_error
    ]

    assert failures == []


@pytest.mark.parametrize(("operation_id", "field"), TIMESTAMP_FIELDS, ids=format_test_id)
def test_timestamp_without_zone_names_its_field(prepare_request, operation_id, field):
    response = prepare_request(operation_id).send_variant(field, NAIVE_TIMESTAMP)

    assert response.json()["fields"] == {field.name: "invalid"}
