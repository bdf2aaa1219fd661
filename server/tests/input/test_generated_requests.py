"""Schemathesis generates requests that satisfy each operation's schema, and others that don't."""

from itertools import cycle

import hypothesis
import pytest
import schemathesis

from tests.support.operations.document import OPENAPI_DOCUMENT, OPERATIONS

SEED = 20270109
EXAMPLES_PER_MODE = 6
SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)


def generate_cases(request, mode):
    operation = SCHEMA[request.operation.path_template][request.operation.method]
    cases = []

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLES_PER_MODE,
        deadline=None,
        database=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(operation.as_strategy(mode, path_parameters=request.values["path"]))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def merge_values(request, case):
    """Return the generated values with the sample's ids, since a random id only gives a 404."""
    values = request.values | {"query": request.values["query"] | (case.query or {})}
    if case.media_type != "application/json":
        return values
    if not isinstance(case.body, dict):
        is_json_value = isinstance(case.body, list | str | int | float)
        return values | {"body": case.body if is_json_value else None}
    fields = request.operation.fields
    id_names = {field.keys[1] for field in fields if field.schema.get("format") == "uuid"}
    generated_body = {name: value for name, value in case.body.items() if name not in id_names}
    return values | {"body": values["body"] | generated_body}


def generate_variants(request):
    # With real ids in its path, an operation without other input has only one request.
    if all(field.keys[0] == "path" for field in request.operation.fields):
        return [request.values]
    return [
        merge_values(request, case)
        for mode in schemathesis.GenerationMode
        for case in generate_cases(request, mode)
    ]


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_generated_request_causes_no_server_error(prepare_request, operation_id):
    request = prepare_request(operation_id)
    scenario = request.scenario
    variants = generate_variants(request)
    attempts = [
        *((request.caller, values) for values in variants),
        *zip([scenario.driver, scenario.owner, scenario.reviewer], cycle(variants)),
    ]

    failing_variants = [
        values
        for client, values in attempts
        if request.send_values(values, client.headers).is_server_error
    ]

    assert failing_variants == []
