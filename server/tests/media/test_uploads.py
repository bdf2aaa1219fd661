import errno

import pytest

from pannio.media import service
from pannio.media.router import UPLOAD_RATE_LIMIT
from tests.support.client import read_json
from tests.support.database import record_connection_counts
from tests.support.media import build_photo, get_upload_error_code, upload_file, upload_photo
from tests.support.rate_limits import exhaust_rate_limit, get_retry_after_seconds


@pytest.fixture
def full_disk(storage, monkeypatch):
    save_file = storage.save_file

    def save_file_and_fail(key, content):
        save_file(key, content)
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(storage, "save_file", save_file_and_fail)


def test_anonymous_upload_is_refused_before_body_is_read(anonymous_client):
    body_chunks = iter([b"unread"])
    headers = {"Content-Type": "multipart/form-data; boundary=x", "Authorization": "Bearer invalid"}

    response = anonymous_client.post("/media", content=body_chunks, headers=headers)

    assert response.status_code == 401
    assert list(body_chunks) == [b"unread"]


def test_conversion_holds_no_database_connection(driver_client, database):
    with record_connection_counts(database, service, "convert_file") as connection_counts:
        upload_photo(driver_client)

    assert connection_counts == [0]


def test_upload_without_file_names_missing_field(driver_client):
    assert driver_client.post("/media", json={}).json()["fields"] == {"file": "required"}


@pytest.mark.parametrize("content", [b"", b"<!doctype html><h1>Photo</h1>", b"#EXTM3U\nclip.ts\n"])
def test_other_content_named_jpg_is_refused(driver_client, content):
    assert get_upload_error_code(driver_client, content, "photo.jpg") == "file_unsupported"


def test_content_decides_kind(driver_client):
    assert read_json(upload_file(driver_client, build_photo(), "scan.pdf"))["kind"] == "photo"


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [
        ("../scans/photo.jpg", "photo.jpg"),
        ("T%C3%9CV%20Bericht.jpg", "TÜV Bericht.jpg"),
        ("pho%00to.jpg", "photo.jpg"),
        ("a" * 300 + ".jpg", "a" * 116 + ".jpg"),
    ],
)
def test_file_name_is_sanitised(driver_client, file_name, expected_name):
    media = read_json(upload_file(driver_client, build_photo(), file_name))

    assert media["fileName"] == expected_name


def test_full_disk_gives_specific_error(driver_client, full_disk):
    assert get_upload_error_code(driver_client, build_photo()) == "storage_full"


def test_full_disk_leaves_no_partial_files(driver_client, full_disk, settings):
    upload_file(driver_client, build_photo(), "photo.jpg")

    assert list(settings.media_directory.iterdir()) == []


def test_uploads_are_rate_limited(runtime, driver_client):
    exhaust_rate_limit(runtime, UPLOAD_RATE_LIMIT, driver_client.user_id)

    assert get_retry_after_seconds(upload_file(driver_client, build_photo(), "photo.jpg")) == 600
