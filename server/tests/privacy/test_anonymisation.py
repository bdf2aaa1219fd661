import pytest
from sqlalchemy import select

from pannio.media.models import Media
from tests.support.client import read_json
from tests.support.jobs import create_job_with_status, get_job
from tests.support.marketplace import LATITUDES, MARKERS
from tests.support.privacy import find_tables_containing


@pytest.fixture
def find_personal_data(engine, settings):
    """Return a function that lists the tables and files with a party's marker or position."""

    def list_locations(party):
        marker = MARKERS[party]
        tables = find_tables_containing(engine, marker)
        if party in LATITUDES:
            tables |= find_tables_containing(engine, LATITUDES[party])
        paths = settings.media_directory.glob("*/*")
        return tables, [path for path in paths if marker.encode() in path.read_bytes()]

    return list_locations


def list_failing_paths(client, paths):
    return [path for path in paths if not client.get(path).is_success]


def list_job_paths(marketplace):
    job_path = f"/jobs/{marketplace.completed_job_id}"
    chat_path = f"{job_path}/workshops/{marketplace.owner.workshop_id}/messages"
    return ["/jobs?group=past", job_path, f"{job_path}/dispute", f"{job_path}/review", chat_path]


@pytest.mark.parametrize("party", MARKERS)
def test_marker_is_nowhere_after_deletion(marketplace, delete_account, find_personal_data, party):
    assert all(find_personal_data(party))

    delete_account(getattr(marketplace, party))

    assert find_personal_data(party) == (set(), [])


def test_no_file_outlives_its_row(marketplace, delete_account, engine, settings):
    delete_account(marketplace.driver)

    with engine.connect() as connection:
        media_ids = set(map(str, connection.scalars(select(Media.id))))
    assert {path.name for path in settings.media_directory.iterdir()} == media_ids


def test_history_of_workshop_outlives_driver(marketplace, delete_account):
    delete_account(marketplace.driver)

    assert list_failing_paths(marketplace.owner, [*list_job_paths(marketplace), "/payouts"]) == []


def test_payout_outlives_driver(driver_client, workshop_client, delete_account):
    create_job_with_status(driver_client, workshop_client, "completed")

    delete_account(driver_client)

    assert read_json(workshop_client.get("/payouts/totals"))["releasedCents"] == 10_000


def test_history_of_driver_outlives_workshop(marketplace, delete_account):
    delete_account(marketplace.owner)

    assert list_failing_paths(marketplace.driver, list_job_paths(marketplace)) == []


def test_review_keeps_stars_without_text(marketplace, delete_account, create_driver):
    delete_account(marketplace.driver)

    page = read_json(create_driver().get(f"/workshops/{marketplace.owner.workshop_id}/reviews"))

    assert [(review["stars"], review["text"]) for review in page["items"]] == [(4, "")]


def test_workshop_photo_of_deleted_driver_is_erased(driver_client, workshop_client, delete_account):
    job_id = create_job_with_status(driver_client, workshop_client, "completed")
    [photo] = get_job(workshop_client, job_id)["completionPhotos"]

    delete_account(driver_client)

    assert workshop_client.get(photo["url"]).status_code == 404
