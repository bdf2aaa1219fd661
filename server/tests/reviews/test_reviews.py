from functools import partial

import pytest

from tests.support.client import read_json
from tests.support.concurrency import run_concurrently
from tests.support.jobs import BERLIN, create_job_with_status
from tests.support.notifications import list_notifications
from tests.support.privacy import request_deletion


@pytest.fixture
def complete_job(driver_client, workshop_client):
    return lambda: create_job_with_status(driver_client, workshop_client, "completed")


@pytest.fixture
def job_id(complete_job):
    return complete_job()


def submit_review(client, job_id, stars=5, **fields):
    return client.post(f"/jobs/{job_id}/review", json={"stars": stars, **fields})


def get_job_review(client, job_id):
    return read_json(client.get(f"/jobs/{job_id}/review"))


def get_rating(workshop_client):
    profile = read_json(workshop_client.get(f"/workshops/{workshop_client.workshop_id}"))
    return profile["ratingAvg"], profile["ratingCount"]


def test_booked_workshop_reads_review(driver_client, workshop_client, job_id):
    submit_review(driver_client, job_id, text=" Quick and friendly.\n")

    assert get_job_review(workshop_client, job_id)["review"]["text"] == "Quick and friendly."


def test_own_review_names_its_job_and_workshop(driver_client, workshop_client, job_id):
    review = read_json(submit_review(driver_client, job_id))

    assert (review["jobId"], review["workshopId"]) == (job_id, workshop_client.workshop_id)


def test_owner_is_notified(driver_client, workshop_client, job_id):
    submit_review(driver_client, job_id, stars=4)

    notification = list_notifications(workshop_client)[0]
    assert notification["body"] == "A driver rated your work 4 out of 5."


def test_second_review_is_refused(driver_client, job_id):
    read_json(submit_review(driver_client, job_id))

    assert submit_review(driver_client, job_id).json()["code"] == "already_reviewed"


def test_unconfirmed_job_cannot_be_reviewed(driver_client, workshop_client):
    job_id = create_job_with_status(driver_client, workshop_client, "completed_pending")

    assert submit_review(driver_client, job_id).json()["code"] == "job_not_reviewable"


@pytest.mark.parametrize(("hours", "expected_status"), [(30 * 24 - 1, 201), (30 * 24, 409)])
def test_review_period_is_30_days(driver_client, job_id, clock, hours, expected_status):
    clock.advance_time(hours=hours)

    assert submit_review(driver_client, job_id).status_code == expected_status


def test_driver_sees_end_of_review_period(driver_client, job_id):
    assert get_job_review(driver_client, job_id)["reviewableUntil"].startswith("2027-02-11")


def test_workshop_is_not_offered_review(workshop_client, job_id):
    assert get_job_review(workshop_client, job_id)["reviewableUntil"] is None


def test_closed_workshop_cannot_be_reviewed(driver_client, workshop_client, job_id):
    request_deletion(workshop_client)

    assert submit_review(driver_client, job_id).json()["code"] == "job_not_reviewable"


def test_workshop_cannot_review_itself(workshop_client, job_id):
    assert submit_review(workshop_client, job_id).status_code == 403


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"stars": 0}, {"stars": "too_small"}),
        ({"stars": 6}, {"stars": "too_large"}),
        ({"stars": 4.5}, {"stars": "invalid"}),
        ({"text": "ş" * 1001}, {"text": "too_long"}),
    ],
)
def test_invalid_review_names_field(driver_client, job_id, fields, expected_errors):
    assert submit_review(driver_client, job_id, **fields).json()["fields"] == expected_errors


def test_map_shows_average(driver_client, complete_job):
    submit_review(driver_client, complete_job(), stars=4)
    submit_review(driver_client, complete_job(), stars=5)

    [workshop] = read_json(driver_client.get("/workshops", params=BERLIN))["items"]

    assert (workshop["ratingAvg"], workshop["ratingCount"]) == (4.5, 2)


def test_concurrent_reviews_all_count(driver_client, workshop_client, complete_job):
    submissions = [
        partial(submit_review, driver_client, complete_job(), stars)
        for stars in [1, 2, 3, 4, 5, 5, 5, 5]
    ]

    run_concurrently(*submissions)

    assert get_rating(workshop_client) == (3.75, 8)


def test_concurrent_reviews_of_one_job_count_once(driver_client, workshop_client, job_id):
    run_concurrently(*[partial(submit_review, driver_client, job_id)] * 8)

    assert get_rating(workshop_client) == (5, 1)


def test_reviews_are_paged_newest_first(driver_client, workshop_client, complete_job):
    for stars in [1, 2, 3]:
        submit_review(driver_client, complete_job(), stars)
    path = f"/workshops/{workshop_client.workshop_id}/reviews"

    first_page = read_json(driver_client.get(path, params={"limit": 2}))
    second_page = read_json(driver_client.get(path, params={"cursor": first_page["nextCursor"]}))

    assert [review["stars"] for review in first_page["items"]] == [3, 2]
    assert [review["stars"] for review in second_page["items"]] == [1]


def test_listed_review_identifies_neither_driver_nor_job(driver_client, workshop_client, job_id):
    submit_review(driver_client, job_id)

    page = read_json(driver_client.get(f"/workshops/{workshop_client.workshop_id}/reviews"))

    assert set(page["items"][0]) == {"id", "stars", "text", "jobType", "category", "createdAt"}


def test_suspended_workshop_lists_no_reviews(driver_client, create_workshop):
    workshop_id = create_workshop(status="suspended").workshop_id

    assert driver_client.get(f"/workshops/{workshop_id}/reviews").status_code == 404
