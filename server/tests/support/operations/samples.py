"""Who may send each operation, in which state, and with which values."""

from collections.abc import Callable
from dataclasses import dataclass, field
from operator import attrgetter

from dev.accounts import TEST_PASSWORD
from dev.fakes.payments import APPROVED_CARD_TOKEN
from tests.support.applications import APPLICATION_FIELDS, BASIC_KINDS, REJECTION, SUSPENSION
from tests.support.clock import START_TIME
from tests.support.jobs import BERLIN, SERVICE_FIELDS
from tests.support.media import build_photo
from tests.support.operations.scenario import PRIVATE_TOTAL_CENTS, SLOT_START
from tests.support.vehicles import CORSA, SERVICE_RECORD


@dataclass(frozen=True)
class Sample:
    """A function in `body`, `query` or `path` stands for its result on the `Scenario`."""

    caller_name: str
    job_status: str | None = None
    body: dict | None = None
    query: dict | Callable = field(default_factory=dict)
    # A parameter that is left out takes the scenario's value of the same name.
    path: dict = field(default_factory=dict)
    files: dict | None = None


def refer_to_photo(client_name):
    return lambda scenario: scenario.get_photo(getattr(scenario, client_name))["id"]


EMAIL = {"email": attrgetter("applicant.email")}
IDEMPOTENCY = {"idempotencyKey": "sample"}
DOCUMENT = {"kind": "insurance", "mediaId": refer_to_photo("driver")}
CERTIFICATE = {
    "mediaId": refer_to_photo("applicant"),
    "issuedOn": "2020-05-04",
    "expiresOn": "2030-12-31",
}
CERTIFICATES = [CERTIFICATE | {"kind": kind} for kind in BASIC_KINDS]
OFFER = {"partsCents": 4000, "labourCents": 6000, "slotStart": SLOT_START.isoformat()}
PAYMENT = {"cardToken": APPROVED_CARD_TOKEN, "amountCents": PRIVATE_TOTAL_CENTS}
MESSAGE = IDEMPOTENCY | {"kind": "text", "body": "Is it far?"}
DISPUTE = {"reason": "other", "driverStatement": "Nobody came."}
RESOLUTION = {"outcome": "refund_partial", "refundCents": 100, "reason": "Half is done."}

SAMPLES = {
    "get_health": Sample("driver"),
    "get_config": Sample("driver"),
    "get_postcode": Sample("driver"),
    # Accounts
    "send_email_link": Sample("applicant", body=EMAIL),
    "verify_email_code": Sample("applicant", body=EMAIL | {"code": attrgetter("email_code")}),
    "create_password_login": Sample("applicant", body=EMAIL | {"password": TEST_PASSWORD}),
    "revoke_login": Sample("driver"),
    "set_password": Sample("driver", body={"password": "a new password"}),
    "get_profile": Sample("driver"),
    "update_profile": Sample("driver", body={"name": "Lena"}),
    "request_deletion": Sample("driver"),
    # Media
    "upload_media": Sample("driver", files={"file": ("photo.jpg", build_photo())}),
    "get_own_media": Sample("driver"),
    "download_media": Sample("driver", query=attrgetter("signed_query")),
    # Notifications
    "list_notifications": Sample("driver", "booked"),
    "get_unread_notification_count": Sample("driver"),
    "mark_notifications_read": Sample("driver", body={}),
    "register_push_token": Sample("driver", body={"deviceToken": "device", "platform": "ios"}),
    # Vehicles
    "list_vehicles": Sample("driver"),
    "create_vehicle": Sample("driver", body=CORSA),
    "update_vehicle": Sample("driver", body=CORSA),
    "delete_vehicle": Sample("driver"),
    "list_vehicle_documents": Sample("driver"),
    "create_vehicle_document": Sample("driver", body=DOCUMENT),
    "update_vehicle_document": Sample("driver", body=DOCUMENT),
    "delete_vehicle_document": Sample("driver"),
    "list_service_records": Sample("driver"),
    "create_service_record": Sample("driver", body=SERVICE_RECORD | IDEMPOTENCY),
    "update_service_record": Sample("driver", body=SERVICE_RECORD),
    "delete_service_record": Sample("driver"),
    # Workshops and teams
    "list_nearby_workshops": Sample("driver", query=BERLIN),
    "get_workshop_profile": Sample("driver"),
    "list_workshop_reviews": Sample("driver"),
    "get_membership": Sample("owner"),
    "update_workshop_settings": Sample("owner", body={"radiusKm": 30}),
    "set_availability": Sample("owner", body={"available": True}),
    "get_team": Sample("owner"),
    "remove_member": Sample("owner"),
    "create_invitation": Sample("owner", body={"email": "invitee@example.com"}),
    "revoke_invitation": Sample("owner"),
    "accept_invitation": Sample("applicant"),
    "decline_invitation": Sample("applicant"),
    "list_payouts": Sample("owner", "booked"),
    "get_payout_totals": Sample("owner", "booked"),
    # Approval
    "list_certificate_requirements": Sample("applicant"),
    "get_approval": Sample("owner"),
    "submit_application": Sample(
        "applicant", body=APPLICATION_FIELDS | {"certificates": CERTIFICATES}
    ),
    "list_applications": Sample("reviewer"),
    "get_application_case": Sample("reviewer"),
    "approve_application": Sample(
        "reviewer", path={"application_id": attrgetter("verified_application_id")}
    ),
    "reject_application": Sample("reviewer", body=REJECTION),
    "verify_certificate": Sample("reviewer"),
    "reject_certificate": Sample("reviewer", body=REJECTION),
    "reopen_certificate": Sample(
        "reviewer", path={"certificate_id": attrgetter("verified_certificate_id")}
    ),
    "list_workshop_cases": Sample("reviewer"),
    "get_workshop_case": Sample("reviewer"),
    "list_decisions": Sample("reviewer"),
    "suspend_workshop": Sample("reviewer", body=SUSPENSION),
    "reinstate_workshop": Sample(
        "reviewer", body={}, path={"workshop_id": attrgetter("suspended_workshop_id")}
    ),
    # Requests and offers
    "create_job": Sample("driver", body=SERVICE_FIELDS | BERLIN | IDEMPOTENCY),
    "update_job": Sample("driver", "requested", body=BERLIN),
    "widen_radius": Sample("driver", "requested"),
    "repeat_job": Sample("driver", "cancelled", body=IDEMPOTENCY),
    "list_requests": Sample("owner", "requested"),
    "submit_offer": Sample("owner", "requested", body=OFFER),
    "withdraw_offer": Sample("owner", "requested"),
    "accept_offer": Sample("driver", "requested", body=PAYMENT),
    # Jobs
    "list_jobs": Sample("driver", "booked"),
    "list_appointments": Sample("owner", "booked"),
    "get_job": Sample("driver", "booked"),
    "cancel_job": Sample("owner", "booked", body={"reason": "The lift is broken."}),
    "start_driving": Sample("owner", "booked"),
    "get_tracked_jobs": Sample("owner"),
    "record_ping": Sample("owner", "en_route", body=BERLIN | {"at": START_TIME.isoformat()}),
    "get_latest_ping": Sample("driver", "en_route"),
    "start_work": Sample("owner", "booked"),
    "mark_done": Sample("owner", "in_progress", body={"mediaIds": [refer_to_photo("owner")]}),
    "confirm_completion": Sample("driver", "completed_pending"),
    "create_review": Sample("driver", "completed", body={"stars": 5}),
    "get_job_review": Sample("driver", "completed"),
    # Chat
    "list_chats": Sample("driver", "booked"),
    "list_messages": Sample("driver", "booked"),
    "send_message": Sample("driver", "booked", body=MESSAGE),
    "mark_chat_read": Sample("owner", "booked"),
    # Disputes
    "open_dispute": Sample("driver", "en_route", body=DISPUTE),
    "get_dispute": Sample("driver", "disputed"),
    "add_dispute_statement": Sample("owner", "disputed", body={"statement": "We were close."}),
    "list_disputes": Sample("reviewer", "disputed"),
    "resolve_dispute": Sample("reviewer", "disputed", body=RESOLUTION),
}
