"""The accounts and rows that the sample requests refer to. Rows are created on first use."""

from datetime import timedelta
from functools import cache, cached_property, partial
from urllib.parse import parse_qsl, urlsplit

from tests.support import applications, disputes, jobs, teams, vehicles
from tests.support.accounts import request_code
from tests.support.chat import build_messages_path, create_message
from tests.support.client import read_json
from tests.support.clock import START_TIME
from tests.support.media import upload_photo

SLOT_START = START_TIME + timedelta(days=1)
# Only a job's parties may read these. Each is distinctive enough to be searched for as text.
PRIVATE_TEXT = "Confidential"
PRIVATE_LATITUDE = 52.5212345
PRIVATE_TOTAL_CENTS = 1_234_567


class Scenario:
    """`driver` books the workshop of `owner`. An attribute has the name of its path parameter."""

    postcode = "10115"
    variant = "original.jpg"

    def __init__(self, create_client, mailer):
        self._mailer = mailer
        self._create_workshop = partial(create_client, role="workshop")
        self.driver = create_client(role="driver", name=PRIVATE_TEXT)
        self.other_driver = create_client(role="driver")
        self.reviewer = create_client(role="reviewer")
        self.owner = self._create_workshop()
        self.losing_workshop = self._create_workshop()
        self.applicant = self._create_workshop(has_workshop=False)

        self._create_employee = partial(self._create_workshop, workshop_id=self.owner.workshop_id)
        self.unapproved_mechanic = self._create_employee(status="pending")
        self.removed_mechanic = self._create_employee()
        teams.remove_member(self.owner, self.removed_mechanic).raise_for_status()

        self.workshop_id = self.owner.workshop_id
        self.vehicle_id = self.driver.vehicle_id
        self.application_id = self.unapproved_mechanic.application_id
        self.get_photo = cache(upload_photo)
        self.get_job_ids = cache(self._create_job)

    @cached_property
    def member_id(self):
        return teams.get_membership(self._create_employee())["member"]["id"]

    @cached_property
    def suspended_workshop_id(self):
        return self._create_workshop(status="suspended").workshop_id

    @cached_property
    def certificate_id(self):
        return applications.list_certificate_ids(self.reviewer, self.application_id)[0]

    @cached_property
    def verified_application_id(self):
        application_id = self._create_employee(status="pending").application_id
        applications.check_certificates(self.reviewer, application_id)
        return application_id

    @cached_property
    def verified_certificate_id(self):
        return applications.list_certificate_ids(self.reviewer, self.verified_application_id)[0]

    @cached_property
    def invitation_id(self):
        return teams.create_invitation(self.owner, self.applicant.email)

    @cached_property
    def document_id(self):
        return read_json(vehicles.create_document(self.driver))["id"]

    @cached_property
    def record_id(self):
        return read_json(vehicles.create_service_record(self.driver))["id"]

    @cached_property
    def email_code(self):
        return request_code(self.applicant, self._mailer, self.applicant.email)

    @property
    def media_id(self):
        return self.get_photo(self.driver)["id"]

    @property
    def signed_query(self):
        return dict(parse_qsl(urlsplit(self.get_photo(self.driver)["url"]).query))

    def _create_job(self, status):
        """Return `job_id`, `offer_id` and, for the status `disputed`, `dispute_id`."""
        driver, owner = self.driver, self.owner
        job_id = jobs.create_job(driver, **jobs.SERVICE_FIELDS, lat=PRIVATE_LATITUDE)
        jobs.create_offer(self.losing_workshop, job_id, slot_start=SLOT_START)
        offer = jobs.create_offer(
            owner, job_id, slot_start=SLOT_START, partsCents=0, labourCents=PRIVATE_TOTAL_CENTS
        )
        create_message(driver, build_messages_path(job_id, owner), PRIVATE_TEXT)
        ids = {"job_id": job_id, "offer_id": offer["id"]}
        if status == "requested":
            return ids
        read_json(jobs.accept_offer(driver, offer))
        if status == "cancelled":
            read_json(jobs.cancel_job(owner, job_id, PRIVATE_TEXT))
        elif status == "disputed":
            jobs.advance_booked_job(driver, owner, job_id, "en_route")
            ids["dispute_id"] = read_json(disputes.open_dispute(driver, job_id))["id"]
        else:
            jobs.advance_booked_job(driver, owner, job_id, status)
        return ids
