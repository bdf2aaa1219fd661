import pytest

from tests.support.client import read_json
from tests.support.disputes import create_dispute, resolve_dispute


@pytest.fixture
def disputes(driver_client, workshop_client):
    return [create_dispute(driver_client, workshop_client) for _ in range(3)]


def get_queue_page(reviewer_client, **params):
    return read_json(reviewer_client.get("/disputes", params=params))


def list_ids(items):
    return [item["id"] for item in items]


def test_queue_lists_oldest_first(reviewer_client, disputes):
    assert list_ids(get_queue_page(reviewer_client)["items"]) == list_ids(disputes)


def test_cursor_continues_queue(reviewer_client, disputes):
    cursor = get_queue_page(reviewer_client, limit=2)["nextCursor"]

    page = get_queue_page(reviewer_client, cursor=cursor)

    assert list_ids(page["items"]) == list_ids(disputes[2:])


def test_open_count_covers_all_pages(reviewer_client, disputes):
    assert get_queue_page(reviewer_client, limit=1)["openCount"] == len(disputes)


def test_resolved_dispute_leaves_queue(reviewer_client, disputes):
    resolve_dispute(reviewer_client, disputes[0])

    assert list_ids(get_queue_page(reviewer_client)["items"]) == list_ids(disputes[1:])


def test_resolved_list_starts_with_latest_decision(reviewer_client, disputes):
    resolve_dispute(reviewer_client, disputes[1])
    resolve_dispute(reviewer_client, disputes[0])

    page = get_queue_page(reviewer_client, status="resolved")

    assert list_ids(page["items"]) == list_ids(disputes[:2])
