"""Requests that submit and decide applications."""

from datetime import date
from uuid import uuid4

from tests.support.client import read_json
from tests.support.jobs import BERLIN
from tests.support.media import build_photo, upload_file

BASIC_KINDS = ["business_registration", "liability_insurance", "qualification"]
APPLICATION_FIELDS = {
    "kind": "initial",
    "name": "Autohaus Lindner",
    "address": "Rathausstraße 15",
    "postcode": "10178",
    **BERLIN,
    "radiusKm": 20,
    "services": ["tyres"],
}
REJECTION = {"reasonCode": "illegible", "reason": "The second line is cut off."}
SUSPENSION = {"reason": "Drivers were asked for cash."}
# 48 days after `START_TIME`.
EXPIRY_DATE = date(2027, 3, 1)


def build_certificate(client, kind, content=None, **overrides):
    """Upload `content`, by default a unique photo, and return its entry for `certificates`."""
    media = read_json(upload_file(client, content or build_photo() + uuid4().bytes, "scan.jpg"))
    expires_on = "2030-12-31" if kind == "liability_insurance" else None
    body = {"kind": kind, "mediaId": media["id"], "issuedOn": "2020-05-04", "expiresOn": expires_on}
    return body | overrides


def build_certificates(client, kinds=BASIC_KINDS):
    return [build_certificate(client, kind) for kind in kinds]


def submit_application(client, certificates=None, **overrides):
    """Submit a first application for a user who has no workshop."""
    body = APPLICATION_FIELDS | {"certificates": certificates or build_certificates(client)}
    return client.post("/applications", json=body | overrides)


def create_application(client, **options):
    return read_json(submit_application(client, **options))


def get_approval(client):
    return read_json(client.get("/me/approval"))


def resubmit_application(client, *replacements, **overrides):
    """Submit the latest application again, with `replacements` for certificates of their kinds."""
    approval = get_approval(client)
    latest = approval["applications"][0]
    unchanged = [item | {"mediaId": item["media"]["id"]} for item in latest["certificates"]]
    certificates = {item["kind"]: item for item in [*unchanged, *replacements]}
    kind = approval["allowedApplicationKind"] or latest["kind"]
    body = latest | {"kind": kind, "certificates": list(certificates.values())}
    return client.post("/applications", json=body | overrides)


def create_renewal(client, kind="liability_insurance"):
    """Submit a new certificate of `kind` and return the application's id."""
    return read_json(resubmit_application(client, build_certificate(client, kind)))["id"]


def get_case(reviewer_client, application_id):
    return read_json(reviewer_client.get(f"/applications/{application_id}"))


def get_workshop_case(reviewer_client, workshop_id):
    return read_json(reviewer_client.get(f"/workshop-cases/{workshop_id}"))


def get_verdicts(application):
    return {item["kind"]: item["verdict"] for item in application["certificates"]}


def list_unchecked_kinds(response):
    verdicts = get_verdicts(read_json(response))
    return [kind for kind, verdict in verdicts.items() if verdict == "pending"]


def list_certificate_ids(reviewer_client, application_id):
    return [item["id"] for item in get_case(reviewer_client, application_id)["certificates"]]


def check_certificates(reviewer_client, application_id, rejected_kind=None):
    """Reject the certificate of `rejected_kind` and verify the other unchecked ones."""
    for certificate in get_case(reviewer_client, application_id)["certificates"]:
        path = f"/certificates/{certificate['id']}"
        if certificate["kind"] == rejected_kind:
            read_json(reviewer_client.post(f"{path}/reject", json=REJECTION))
        elif certificate["verdict"] == "pending":
            read_json(reviewer_client.post(f"{path}/verify"))


def request_approval(reviewer_client, application_id, **params):
    return reviewer_client.post(f"/applications/{application_id}/approve", params=params)


def approve_application(reviewer_client, application_id, **params):
    check_certificates(reviewer_client, application_id)
    return read_json(request_approval(reviewer_client, application_id, **params))


def reject_application(reviewer_client, application_id, **overrides):
    return reviewer_client.post(
        f"/applications/{application_id}/reject", json=REJECTION | overrides
    )


def suspend_workshop(reviewer_client, workshop_id, **overrides):
    return reviewer_client.post(f"/workshops/{workshop_id}/suspend", json=SUSPENSION | overrides)


def reinstate_workshop(reviewer_client, workshop_id):
    return reviewer_client.post(f"/workshops/{workshop_id}/reinstate")
