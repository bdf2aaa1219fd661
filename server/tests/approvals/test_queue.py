import pytest

from pannio.approvals import workshop_cases
from tests.support.applications import approve_application
from tests.support.client import read_json


def get_queue(reviewer_client, **params):
    return read_json(reviewer_client.get("/applications", params=params))


def list_ids(page):
    return [item["id"] for item in page["items"]]


@pytest.fixture
def application_ids(create_workshop, create_employee):
    """The ids of two initial applications and of a mechanic's, oldest first."""
    return [
        create_workshop(status="pending", submitted_hours_ago=50).application_id,
        create_workshop(status="pending", submitted_hours_ago=20).application_id,
        create_employee(status="pending").application_id,
    ]


def test_queue_pages_from_the_oldest_application(reviewer_client, application_ids):
    first_page = get_queue(reviewer_client, limit=2)
    second_page = get_queue(reviewer_client, limit=2, cursor=first_page["nextCursor"])

    assert list_ids(first_page) + list_ids(second_page) == application_ids


def test_queue_filters_by_kind(reviewer_client, application_ids):
    assert list_ids(get_queue(reviewer_client, kind="mechanic")) == application_ids[2:]


@pytest.mark.usefixtures("application_ids")
def test_counts_ignore_the_filter(reviewer_client):
    counts = get_queue(reviewer_client, kind="mechanic")["counts"]

    assert counts == {"initial": 2, "change": 0, "mechanic": 1}


@pytest.mark.parametrize(
    "search", ["müll", "MUELLER", " muller  kfz ", "YILMAZ", "14467", "potsdam", "Müller & (:*"]
)
def test_search_ignores_spelling_variants(reviewer_client, create_workshop, search):
    create_workshop(status="pending")
    client = create_workshop(
        status="pending", workshop_name="Kfz-Müller", name="Emre Yılmaz", postcode="14467"
    )

    assert list_ids(get_queue(reviewer_client, search=search)) == [client.application_id]


@pytest.mark.usefixtures("pending_client")
def test_search_without_a_word_finds_nothing(reviewer_client):
    assert get_queue(reviewer_client, search="%")["items"] == []


@pytest.mark.parametrize(("decided_index", "expected_index"), [(1, 2), (2, 0)])
def test_decision_names_the_next_application(
    reviewer_client, application_ids, decided_index, expected_index
):
    decided = approve_application(reviewer_client, application_ids[decided_index])

    assert decided["nextApplicationId"] == application_ids[expected_index]


def test_next_application_has_the_requested_kind(reviewer_client, application_ids):
    decided = approve_application(reviewer_client, application_ids[1], nextKind="initial")

    assert decided["nextApplicationId"] == application_ids[0]


@pytest.mark.usefixtures("workshop_client")
@pytest.mark.parametrize("params", [{"status": "suspended"}, {"search": "kowal"}])
def test_workshop_list_is_filtered(reviewer_client, create_workshop, params):
    client = create_workshop(status="suspended", workshop_name="Reifen Kowalski")

    page = read_json(reviewer_client.get("/workshop-cases", params=params))

    assert list_ids(page) == [client.workshop_id]


@pytest.mark.usefixtures("workshop_client")
@pytest.mark.parametrize("threshold_name", ["MAX_SORTED_MATCHES", "MIN_COMMON_SAMPLE_MATCHES"])
def test_workshop_search_with_many_matches_lists_them_all(
    reviewer_client, create_workshop, monkeypatch, threshold_name
):
    monkeypatch.setattr(workshop_cases, threshold_name, 1)
    expected_ids = {create_workshop(workshop_name="Reifen Kowalski").workshop_id for _ in range(2)}

    page = read_json(reviewer_client.get("/workshop-cases", params={"search": "reifen"}))

    assert set(list_ids(page)) == expected_ids


def test_workshop_list_omits_closed_workshops(reviewer_client, create_workshop):
    create_workshop(status="closed")

    assert read_json(reviewer_client.get("/workshop-cases"))["items"] == []
