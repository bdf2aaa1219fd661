from pannio.core.body_limit import MAX_JSON_BODY_BYTES

OVERSIZED_BODY = b" " * (MAX_JSON_BODY_BYTES + 1)


def test_declared_oversized_body_is_refused(driver_client):
    response = driver_client.post("/vehicles", content=OVERSIZED_BODY)

    assert response.json()["code"] == "payload_too_large"


def test_streamed_oversized_body_is_refused(driver_client):
    response = driver_client.post("/vehicles", content=iter([OVERSIZED_BODY]))

    assert response.json()["code"] == "payload_too_large"


def test_unknown_route_answers_in_error_format(anonymous_client):
    assert anonymous_client.get("/missing").json()["code"] == "not_found"
