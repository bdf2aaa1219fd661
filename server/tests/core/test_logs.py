from structlog.testing import capture_logs

from pannio.core.logs import format_exception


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
