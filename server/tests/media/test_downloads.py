import pytest

from tests.support.client import read_json
from tests.support.media import upload_photo, upload_video


@pytest.fixture
def photo(driver_client):
    return upload_photo(driver_client)


def test_signed_url_serves_file_with_fixed_type(anonymous_client, photo):
    headers = anonymous_client.get(photo["url"]).headers

    assert (headers["Content-Type"], headers["X-Content-Type-Options"]) == ("image/jpeg", "nosniff")


def test_range_request_gets_partial_content(anonymous_client, driver_client):
    url = upload_video(driver_client)["url"]

    response = anonymous_client.get(url, headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.content) == (206, b"ftyp")


@pytest.mark.parametrize(
    ("original", "replacement"),
    [("thumbnail", "original"), ("expires=", "expires=1"), ("signature=", "signature=ş")],
)
def test_tampered_url_is_refused(anonymous_client, photo, original, replacement):
    url = photo["thumbnailUrl"].replace(original, replacement)

    assert anonymous_client.get(url).status_code == 404


def test_signature_is_invalid_for_other_upload(anonymous_client, photo, create_driver):
    url = photo["url"].replace(photo["id"], upload_photo(create_driver())["id"])

    assert anonymous_client.get(url).status_code == 404


def test_url_expires_after_one_hour(anonymous_client, photo, clock):
    clock.advance_time(hours=1, seconds=1)

    assert anonymous_client.get(photo["url"]).status_code == 404


def test_uploader_can_renew_expired_url(driver_client, photo, clock):
    clock.advance_time(days=3)

    renewed_photo = read_json(driver_client.get(f"/media/{photo['id']}"))

    assert driver_client.get(renewed_photo["url"]).status_code == 200
