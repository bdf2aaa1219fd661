import pytest

from pannio.approvals.submission import SUBMISSION_RATE_LIMIT
from tests.support.applications import (
    BASIC_KINDS,
    build_certificates,
    create_application,
    get_approval,
    get_case,
    resubmit_application,
    submit_application,
)
from tests.support.client import read_json
from tests.support.jobs import build_position
from tests.support.notifications import list_notifications
from tests.support.rate_limits import exhaust_rate_limit, get_retry_after_seconds
from tests.support.teams import get_membership


def list_required_kinds(client, **params):
    items = read_json(client.get("/certificate-requirements", params=params))["items"]
    return [item["kind"] for item in items if item["isRequired"]]


def test_oil_changes_and_tyres_require_only_the_basic_certificates(applicant_client):
    assert list_required_kinds(applicant_client, services=["oil_change", "tyres"]) == BASIC_KINDS


@pytest.mark.parametrize("service", ["brakes", "inspection", "other"])
def test_regulated_service_requires_the_trade_register_entry(applicant_client, service):
    assert "trade_register" in list_required_kinds(applicant_client, services=[service])


def test_mechanic_requires_only_a_qualification(applicant_client):
    assert list_required_kinds(applicant_client, kind="mechanic") == ["qualification"]


def test_user_without_a_workshop_may_submit_an_initial_application(applicant_client):
    assert get_approval(applicant_client)["allowedApplicationKind"] == "initial"


def test_first_application_creates_a_pending_workshop(applicant_client):
    application = create_application(applicant_client)

    workshop = get_membership(applicant_client)["workshop"]
    assert (workshop["id"], workshop["status"]) == (application["workshopId"], "pending")


def test_submission_normalises_typed_values(applicant_client):
    application = create_application(
        applicant_client, name=" Autohaus\n Lindner ", postcode="D-10178", phone="030 / 123 456"
    )

    expected = {"name": "Autohaus Lindner", "postcode": "10178", "phone": "+4930123456"}
    assert application.items() >= expected.items()


def test_address_that_grows_when_normalised_is_accepted(applicant_client):
    assert submit_application(applicant_client, address="\N{SQUARE KIROMEETORU}" * 120).is_success


def test_submission_notifies_reviewers(applicant_client, reviewer_client):
    application = create_application(applicant_client)

    [notification] = list_notifications(reviewer_client)
    assert notification["applicationId"] == application["id"]


def test_applicant_downloads_a_submitted_certificate(applicant_client):
    certificate = create_application(applicant_client)["certificates"][0]

    assert applicant_client.get(certificate["fileUrl"]).is_success


def test_missing_certificates_are_named(applicant_client):
    response = submit_application(applicant_client, services=["brakes"])

    assert response.json()["code"] == "certificates_missing"
    assert response.json()["fields"] == {"certificates.trade_register": "required"}


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"name": None}, {"name": "required"}),
        ({"name": " "}, {"name": "too_short"}),
        ({"radiusKm": None}, {"radiusKm": "required"}),
        ({"radiusKm": 51}, {"radiusKm": "too_large"}),
        ({"services": []}, {"services": "too_short"}),
        ({"postcode": "00000"}, {"postcode": "unknown_postcode"}),
    ],
)
def test_invalid_detail_is_named(applicant_client, overrides, expected_fields):
    assert submit_application(applicant_client, **overrides).json()["fields"] == expected_fields


def test_omitted_details_are_named(applicant_client):
    response = applicant_client.post("/applications", json={"kind": "initial", "certificates": []})

    expected_names = ["name", "address", "postcode", "lat", "lng", "radiusKm", "services"]
    assert response.json()["fields"] == dict.fromkeys(expected_names, "required")


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"expiresOn": None}, {"certificates.1.expiresOn": "required"}),
        ({"expiresOn": "2027-01-11"}, {"certificates.1.expiresOn": "certificate_expired"}),
        ({"issuedOn": "2027-01-13"}, {"certificates.1.issuedOn": "in_future"}),
        ({"kind": "other"}, {"certificates.1.title": "required"}),
        ({"kind": "business_registration"}, {"certificates.1.kind": "invalid"}),
    ],
)
def test_invalid_certificate_field_is_named(applicant_client, overrides, expected_fields):
    certificates = build_certificates(applicant_client)
    certificates[1] |= overrides

    assert submit_application(applicant_client, certificates).json()["fields"] == expected_fields


def test_second_application_is_refused_while_one_is_pending(pending_client):
    assert resubmit_application(pending_client).json()["code"] == "application_pending"


def test_approved_workshop_cannot_submit_an_initial_application(workshop_client):
    assert submit_application(workshop_client).json()["code"] == "application_not_allowed"


def test_applications_are_rate_limited(runtime, applicant_client):
    exhaust_rate_limit(runtime, SUBMISSION_RATE_LIMIT, applicant_client.user_id)

    assert get_retry_after_seconds(submit_application(applicant_client)) == 86_400


@pytest.mark.parametrize(("km_north", "is_plausible"), [(0, True), (12, False)])
def test_case_flags_a_pin_far_from_its_postcode(
    reviewer_client, create_workshop, km_north, is_plausible
):
    client = create_workshop(status="pending", **build_position(km_north))

    assert get_case(reviewer_client, client.application_id)["isPinPlausible"] is is_plausible
