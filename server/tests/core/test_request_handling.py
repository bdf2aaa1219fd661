from structlog.testing import capture_logs

from pannio.core.body_limit import MAX_JSON_BODY_BYTES
from pannio.core.logs import format_exception

OVERSIZED_BODY = b" " * (MAX_JSON_BODY_BYTES + 1)


def test_declared_oversized_body_is_refused(driver_client):
    response = driver_client.post("/vehicles", content=OVERSIZED_BODY)

    assert response.json()["code"] == "payload_too_large"


def test_streamed_oversized_body_is_refused(driver_client):
    response = driver_client.post("/vehicles", content=iter([OVERSIZED_BODY]))

    assert response.json()["code"] == "payload_too_large"


def test_unknown_route_answers_in_error_format(anonymous_client):
    assert anonymous_client.get("/missing").json()["code"] == "not_found"


def test_each_response_has_its_own_request_id(anonymous_client):
    request_ids = {anonymous_client.get("/health").headers["X-Request-ID"] for _ in range(2)}

    assert len(request_ids) == 2


def test_request_log_holds_route_template(driver_client):
    with capture_logs() as logs:
        driver_client.get("/postcodes/10115")

    assert [log["route"] for log in logs] == ["/postcodes/{postcode}"]


def test_logged_exception_omits_its_message():
    error = ValueError("Failing row contains (52.52, 13.405)")

    assert format_exception((ValueError, error, None)) == "ValueError"
