from datetime import date, datetime
from uuid import uuid4

import pytest

from pannio.core.pagination import encode_cursor


@pytest.mark.parametrize(
    "content",
    [b"{", b'{"name": "\xff"}', b"[" * 50_000, b"9" * 50_000],
    ids=["truncated", "not UTF-8", "deeply nested", "too many digits"],
)
def test_unparsable_body_is_refused(anonymous_client, driver_client, content):
    headers = driver_client.headers | {"Content-Type": "application/json"}

    response = anonymous_client.patch("/me", content=content, headers=headers)

    assert response.json()["code"] == "validation_failed"


@pytest.mark.parametrize("token", [b"\xff.\xfe.\xfd", b"a\x00b", b"W10.W10.W10"])
def test_unparsable_token_is_refused(anonymous_client, token):
    response = anonymous_client.get("/me", headers={"Authorization": b"Bearer " + token})

    assert response.status_code == 401


@pytest.mark.parametrize(
    "sort_value", [date(2027, 1, 12), datetime.fromisoformat("2027-01-12T09:00+23:59")], ids=str
)
@pytest.mark.parametrize("path", ["/jobs", "/vehicles/{vehicle_id}/service-records"])
def test_cursor_of_another_list_gives_a_page(driver_client, path, sort_value):
    params = {"cursor": encode_cursor((sort_value, uuid4()))}

    response = driver_client.get(path.format(vehicle_id=driver_client.vehicle_id), params=params)

    assert response.json()["items"] == []


def test_share_page_treats_nul_byte_as_unknown_id(anonymous_client):
    response = anonymous_client.get("/workshop/a%00b")

    assert response.status_code == 404
