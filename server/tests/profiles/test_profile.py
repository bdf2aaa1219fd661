import pytest

from tests.support.client import read_json
from tests.support.media import upload_pdf, upload_photo


def update_profile(client, **changes):
    return client.patch("/me", json=changes)


def test_update_keeps_omitted_fields(driver_client):
    update_profile(driver_client, avatarMediaId=upload_photo(driver_client)["id"])

    update_profile(driver_client, language="tr")

    user = read_json(driver_client.get("/me"))
    assert (user["language"], user["name"], bool(user["avatarUrl"])) == ("tr", "Lena Krüger", True)


def test_name_is_stored_on_one_line(driver_client):
    assert read_json(update_profile(driver_client, name=" Lena\r\n Roth "))["name"] == "Lena Roth"


@pytest.mark.parametrize(("name", "expected_code"), [("  ", "too_short"), ("x" * 81, "too_long")])
def test_invalid_name_names_its_field(driver_client, name, expected_code):
    assert update_profile(driver_client, name=name).json()["fields"] == {"name": expected_code}


def test_role_and_email_cannot_be_changed(driver_client):
    user = read_json(update_profile(driver_client, role="reviewer", email="other@example.com"))

    assert (user["role"], user["email"]) == ("driver", driver_client.email)


def test_avatar_url_serves_photo(anonymous_client, driver_client):
    user = read_json(update_profile(driver_client, avatarMediaId=upload_photo(driver_client)["id"]))

    assert anonymous_client.get(user["avatarUrl"]).headers["Content-Type"] == "image/jpeg"


def test_null_removes_avatar(driver_client):
    update_profile(driver_client, avatarMediaId=upload_photo(driver_client)["id"])

    assert read_json(update_profile(driver_client, avatarMediaId=None))["avatarUrl"] is None


def test_pdf_cannot_become_avatar(driver_client):
    document = upload_pdf(driver_client)

    assert update_profile(driver_client, avatarMediaId=document["id"]).status_code == 404
