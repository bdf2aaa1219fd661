import pytest

from tests.support.media import upload_photo


class ProcessCrashError(Exception):
    pass


@pytest.fixture
def abandoned_directory(driver_client, storage, settings, monkeypatch):
    """The directory of an upload whose process died after writing, without any clean-up."""
    save_file = storage.save_file

    def save_file_and_crash(key, content):
        save_file(key, content)
        raise ProcessCrashError

    with monkeypatch.context() as patches:
        patches.setattr(storage, "save_file", save_file_and_crash)
        patches.setattr(storage, "delete_directory", lambda _directory: None)
        with pytest.raises(ProcessCrashError):
            upload_photo(driver_client)
    [directory] = settings.media_directory.iterdir()
    return directory


@pytest.mark.parametrize(("minutes", "is_kept"), [(59, True), (60, False)])
def test_directory_without_media_row_is_deleted_after_one_hour(
    abandoned_directory, run_worker_after, minutes, is_kept
):
    run_worker_after(minutes=minutes)

    assert abandoned_directory.exists() is is_kept


def test_completed_upload_keeps_only_converted_files(driver_client, storage, run_worker_after):
    directory = storage.get_path(upload_photo(driver_client)["id"])

    run_worker_after(hours=1)

    assert {path.name for path in directory.iterdir()} == {"original.jpg", "thumbnail.jpg"}
