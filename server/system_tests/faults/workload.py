"""Carries one emergency to completion while any request may fail with an unknown result."""

from dataclasses import dataclass, field

from dev.accounts import Account
from dev.fakes.payments import APPROVED_CARD_TOKEN
from dev.processes import wait_until
from system_tests.faults.cluster import Cluster
from tests.support.jobs import BERLIN
from tests.support.media import build_photo

OFFER = {"partsCents": 4000, "labourCents": 6000, "etaMin": 15}


@dataclass
class JobRun:
    cluster: Cluster
    driver: Account
    workshop: Account
    # Each entry is an acknowledged status and the different one that a later read returned.
    lost_writes: list = field(default_factory=list)

    def complete_job(self):
        request = {"idempotencyKey": "tap", "type": "emergency", **BERLIN}
        job = self.cluster.fetch_json(self.driver, "POST", "/jobs", json=request)
        self._path = f"/jobs/{job['id']}"
        self._status = job["status"]
        offer = self.cluster.fetch_json(self.workshop, "POST", f"{self._path}/offers", json=OFFER)
        files = {"file": ("result.jpg", build_photo())}
        photo = self.cluster.fetch_json(self.workshop, "POST", "/media", files=files)
        payment = {"cardToken": APPROVED_CARD_TOKEN, "amountCents": offer["totalCents"]}

        self._reach_status("booked", self.driver, f"/offers/{offer['id']}/accept", payment)
        self._reach_status("en_route", self.workshop, f"{self._path}/start-driving")
        self._reach_status("in_progress", self.workshop, f"{self._path}/start-work")
        self._reach_status(
            "completed_pending",
            self.workshop,
            f"{self._path}/mark-done",
            {"mediaIds": [photo["id"]]},
        )
        self._reach_status("completed", self.driver, f"{self._path}/confirm-completion")

    def _reach_status(self, target_status, account, path, body=None):
        def attempt_action():
            status = self.cluster.fetch_json(self.driver, "GET", self._path)["status"]
            if status not in {self._status, target_status}:
                self.lost_writes.append((self._status, status))
            if status != self._status:
                return True
            response = self.cluster.try_request(account, "POST", path, json=body)
            assert response is None or response.status_code in {200, 409}, response.text
            return response is not None and response.is_success

        wait_until(attempt_action)
        self._status = target_status
