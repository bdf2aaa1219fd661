import pytest

from tests.support.applications import (
    REJECTION,
    build_certificate,
    check_certificates,
    create_renewal,
    get_approval,
    get_case,
    get_verdicts,
    get_workshop_case,
    list_unchecked_kinds,
    reject_application,
    resubmit_application,
)
from tests.support.client import read_json
from tests.support.teams import get_membership


@pytest.fixture
def rejected_client(pending_client, reviewer_client):
    """A workshop whose insurance was rejected and whose other certificates were verified."""
    check_certificates(reviewer_client, pending_client.application_id, "liability_insurance")
    read_json(reject_application(reviewer_client, pending_client.application_id))
    return pending_client


def test_applicant_reads_the_reason_for_a_rejected_certificate(rejected_client):
    insurance = get_approval(rejected_client)["applications"][0]["certificates"][1]

    assert insurance.items() >= REJECTION.items()


@pytest.mark.parametrize(
    ("reason", "expected_reason"), [("Too dark.", "Too dark."), ("", "illegible")]
)
def test_rejected_workshop_has_a_reason(pending_client, reviewer_client, reason, expected_reason):
    reject_application(reviewer_client, pending_client.application_id, reason=reason)

    assert get_membership(pending_client)["workshop"]["rejectReason"] == expected_reason


def test_resubmission_clears_the_reason_of_the_workshop(rejected_client):
    create_renewal(rejected_client)

    assert get_membership(rejected_client)["workshop"]["rejectReason"] is None


def test_verified_certificates_stay_verified(rejected_client):
    insurance = build_certificate(rejected_client, "liability_insurance")

    response = resubmit_application(rejected_client, insurance)

    assert list_unchecked_kinds(response) == ["liability_insurance"]


@pytest.mark.parametrize(
    "change", [{"name": "Spreetal GmbH"}, {"address": "Wallstr. 1"}, {"postcode": "10178"}]
)
def test_new_name_or_address_resets_every_verdict(rejected_client, change):
    application = read_json(resubmit_application(rejected_client, **change))

    assert set(get_verdicts(application).values()) == {"pending"}


def test_new_expiry_date_on_a_verified_file_resets_its_verdict(workshop_client):
    insurance = get_approval(workshop_client)["certificates"][1]
    extended = insurance | {"mediaId": insurance["media"]["id"], "expiresOn": "2040-12-31"}

    response = resubmit_application(workshop_client, extended)

    assert list_unchecked_kinds(response) == ["liability_insurance"]


def test_resubmission_returns_the_corrected_workshop_to_pending(rejected_client, reviewer_client):
    resubmit_application(rejected_client, name="Spreetal GmbH")

    workshop = get_workshop_case(reviewer_client, rejected_client.workshop_id)
    assert (workshop["name"], workshop["status"]) == ("Spreetal GmbH", "pending")


def test_resubmission_leaves_the_earlier_snapshot_unchanged(rejected_client, reviewer_client):
    resubmit_application(rejected_client, name="Spreetal GmbH")

    earlier_case = get_case(reviewer_client, rejected_client.application_id)
    assert earlier_case["name"] == "Kfz-Service Spreetal"
    assert get_verdicts(earlier_case)["liability_insurance"] == "rejected"


def test_case_shows_the_previous_details(rejected_client, reviewer_client):
    application = read_json(resubmit_application(rejected_client, radiusKm=35))

    case = get_case(reviewer_client, application["id"])
    assert (case["previousDetails"]["radiusKm"], case["radiusKm"]) == (20, 35)


def test_case_lists_the_earlier_rejections(rejected_client, reviewer_client):
    case = get_case(reviewer_client, create_renewal(rejected_client))

    actions = [decision["action"] for decision in case["earlierDecisions"]]
    assert actions == ["application_rejected", "certificate_rejected"]


def test_queue_counts_the_replaced_certificates(rejected_client, reviewer_client):
    create_renewal(rejected_client)

    [item] = read_json(reviewer_client.get("/applications"))["items"]
    assert (item["isResubmission"], item["newCertificateCount"]) == (True, 1)
