import re
from pathlib import Path

import pytest

from tests.support.operations.document import OPERATIONS
from tests.support.operations.samples import SAMPLES
from tests.support.operations.scenario import PRIVATE_LATITUDE, PRIVATE_TEXT, PRIVATE_TOTAL_CENTS

PRIVATE_VALUES = [
    PRIVATE_TEXT,
    str(PRIVATE_LATITUDE),
    str(PRIVATE_TOTAL_CENTS),
    f"{PRIVATE_TOTAL_CENTS / 100:,.2f}",
]
PRIVATE_VALUE_PATTERN = re.compile(rf"\b({'|'.join(map(re.escape, PRIVATE_VALUES))})\b")


def load_expected_outcomes():
    lines = Path(__file__).with_name("expected_outcomes.txt").read_text().splitlines()
    header, *rows = [line.split() for line in lines if line and not line.startswith("#")]
    return {row[0]: dict(zip(header[1:], row[1:], strict=True)) for row in rows}


EXPECTED_OUTCOMES = load_expected_outcomes()


def get_outcome(request, caller_name):
    headers = {} if caller_name == "anonymous" else getattr(request.scenario, caller_name).headers
    response = request.send_values(request.values, headers)
    if not response.is_success:
        return str(response.status_code)
    return "sees" if PRIVATE_VALUE_PATTERN.search(response.text) else "ok"


def test_every_route_has_expected_outcomes():
    assert set(EXPECTED_OUTCOMES) == set(OPERATIONS)


def test_every_route_has_sample():
    assert set(SAMPLES) == set(OPERATIONS)


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_each_caller_gets_expected_outcome(prepare_request, operation_id):
    request = prepare_request(operation_id)
    expected_outcomes = EXPECTED_OUTCOMES[operation_id]

    outcomes = {caller_name: get_outcome(request, caller_name) for caller_name in expected_outcomes}

    assert outcomes == expected_outcomes


@pytest.mark.parametrize(
    "operation_id",
    [
        "get_job",
        "list_jobs",
        "list_appointments",
        "list_chats",
        "list_notifications",
        "list_payouts",
    ],
)
def test_booked_workshop_sees_private_values(prepare_request, operation_id):
    assert get_outcome(prepare_request(operation_id), "owner") == "sees"
