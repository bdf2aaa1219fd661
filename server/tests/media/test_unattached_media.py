import pytest
from sqlalchemy import delete

from pannio.jobs.models import JobAttachment
from tests.support.jobs import create_job
from tests.support.media import upload_photo


@pytest.fixture
def media_id(driver_client):
    return upload_photo(driver_client)["id"]


def test_unattached_upload_is_kept_for_29_days(media_id, run_worker_after, storage):
    run_worker_after(days=29)

    assert storage.get_path(media_id).exists()


def test_unattached_upload_is_deleted_after_30_days(
    driver_client, media_id, run_worker_after, storage
):
    run_worker_after(days=30)

    assert not storage.get_path(media_id).exists()
    assert driver_client.get(f"/media/{media_id}").status_code == 404


def test_attached_upload_is_kept(driver_client, media_id, run_worker_after, storage):
    create_job(driver_client, mediaIds=[media_id])

    run_worker_after(days=30)

    assert storage.get_path(media_id).exists()


def test_upload_detached_after_first_check_is_deleted(
    driver_client, media_id, run_worker_after, storage, engine
):
    create_job(driver_client, mediaIds=[media_id])
    run_worker_after(days=30)
    with engine.begin() as connection:
        connection.execute(delete(JobAttachment))

    run_worker_after(days=30)

    assert not storage.get_path(media_id).exists()
