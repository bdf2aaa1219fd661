import pytest

from tests.support.applications import (
    BASIC_KINDS,
    build_certificate,
    build_certificates,
    create_application,
    create_renewal,
    get_case,
)
from tests.support.client import read_json
from tests.support.media import build_photo


def list_duplicates(reviewer_client, application_id):
    duplicates = get_case(reviewer_client, application_id)["duplicates"]
    return [(duplicate["workshopId"], duplicate["fields"]) for duplicate in duplicates]


def apply_with_shared_file(client, **overrides):
    certificates = [
        *build_certificates(client, BASIC_KINDS[:2]),
        build_certificate(client, "qualification", build_photo()),
    ]
    return create_application(client, certificates=certificates, **overrides)


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", "KFZ Service Spreetal GmbH"), ("address", "Koepenicker Straße 40")],
)
def test_other_spelling_of_a_known_value_is_reported(
    applicant_client, workshop_client, reviewer_client, field, value
):
    application = create_application(applicant_client, postcode="10179", **{field: value})

    duplicates = list_duplicates(reviewer_client, application["id"])
    assert duplicates == [(workshop_client.workshop_id, [field])]


def test_file_of_another_workshop_is_reported(applicant_client, create_workshop, reviewer_client):
    other_client = create_workshop(has_workshop=False)
    original = apply_with_shared_file(other_client, name="Reifen Kowalski", address="Wallstr. 1")

    application = apply_with_shared_file(applicant_client)

    duplicates = list_duplicates(reviewer_client, application["id"])
    assert duplicates == [(original["workshopId"], ["file"])]


def test_own_earlier_application_is_not_a_duplicate(workshop_client, reviewer_client):
    assert list_duplicates(reviewer_client, create_renewal(workshop_client)) == []


def test_queue_flags_only_applications_with_a_duplicate(create_workshop, reviewer_client):
    apply_with_shared_file(create_workshop(has_workshop=False))
    create_workshop(status="pending")
    apply_with_shared_file(create_workshop(has_workshop=False), name="Nord", address="Wallstr. 1")

    items = read_json(reviewer_client.get("/applications"))["items"]

    assert [item["hasDuplicates"] for item in items] == [True, False, True]
