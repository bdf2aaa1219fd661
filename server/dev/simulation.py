"""Simulated workshops that answer requests, drive over and finish, through the public API."""

import random
import time
from datetime import datetime, timedelta
from typing import Any
from uuid import uuid4

import structlog
from httpx2 import Client, HTTPStatusError, TransportError
from sqlalchemy import select

from dev.api_client import ApiClient
from dev.sample_work import get_sample_work, mark_job_done
from dev.seed.workshops import SIMULATED_EMAIL_DOMAIN
from pannio.accounts.logins import create_login
from pannio.accounts.models import User
from pannio.core.database import Database
from pannio.core.local_time import get_local_date, get_start_of_day
from pannio.core.settings import Settings
from pannio.providers.clock import SystemClock

POLL_INTERVAL_SECONDS = 2
OFFER_DELAY_SECONDS_PER_KM = 1
DEPARTURE_DELAY_SECONDS = 4
DRIVE_DURATION_SECONDS = 45
WORK_DURATION_SECONDS = 12
# A booked appointment is served early, so that nobody has to wait days for it.
APPOINTMENT_DELAY_SECONDS = 60
CHAT_REPLY = "Thanks, that helps. We will have the right parts ready."

Json = dict[str, Any]


class SimulatedWorkshop:
    """Keeps no state of its own, so it continues any job after a restart."""

    def __init__(self, api: ApiClient) -> None:
        self._api = api

    def process_open_jobs(self) -> None:
        requests = self._api.get("/requests")["items"]
        jobs = self._api.get("/jobs", group="active")["items"]
        for summary in [*requests, *jobs]:
            job = self._api.get(f"/jobs/{summary['id']}")
            if summary["unreadMessageCount"]:
                self._reply_in_chat(job)
            if "send_offer" in job["allowedActions"] and not job["offers"]:
                self._send_offer(job)
            elif job["acceptedOfferId"]:
                self._advance_job(job)

    def _get_workshop(self) -> Any:
        return self._api.get("/me/workshop")["workshop"]

    def _reply_in_chat(self, job: Json) -> None:
        path = f"/jobs/{job['id']}/workshops/{self._get_workshop()['id']}/messages"
        self._api.post(f"{path}/mark-read")
        self._api.post(path, idempotencyKey=str(uuid4()), kind="text", body=CHAT_REPLY)

    def _send_offer(self, job: Json) -> None:
        if (
            count_seconds_since(job["createdAt"], job)
            < job["distanceKm"] * OFFER_DELAY_SECONDS_PER_KM
        ):
            return
        work = get_sample_work(job["category"])
        is_emergency = job["type"] == "emergency"
        self._api.post(
            f"/jobs/{job['id']}/offers",
            partsCents=work.parts_cents,
            labourCents=work.labour_cents + random.randrange(-1500, 3000, 500),
            etaMin=10 + 2 * job["distanceKm"] if is_emergency else None,
            slotStart=None if is_emergency else choose_slot(job).isoformat(),
            note=work.offer_note,
        )

    def _advance_job(self, job: Json) -> None:
        path = f"/jobs/{job['id']}"
        elapsed_seconds = count_seconds_since(job["timeline"][-1]["at"], job)
        match job["status"], job["type"]:
            case "booked", "emergency" if elapsed_seconds >= DEPARTURE_DELAY_SECONDS:
                self._api.post(f"{path}/start-driving")
                self._send_ping(job, progress=0)
            case "booked", "service" if elapsed_seconds >= APPOINTMENT_DELAY_SECONDS:
                self._api.post(f"{path}/start-work")
            case "en_route", _ if elapsed_seconds < DRIVE_DURATION_SECONDS:
                self._send_ping(job, progress=elapsed_seconds / DRIVE_DURATION_SECONDS)
            case "en_route", _:
                self._api.post(f"{path}/start-work")
            case "in_progress", _ if elapsed_seconds >= WORK_DURATION_SECONDS:
                mark_job_done(self._api, job["id"], job["category"])

    def _send_ping(self, job: Json, progress: float) -> None:
        start = self._get_workshop()
        position = {
            axis: start[axis] + (job[axis] - start[axis]) * progress for axis in ("lat", "lng")
        }
        self._api.post(f"/jobs/{job['id']}/pings", at=job["serverTime"], **position)


def count_seconds_since(timestamp: str, job: Json) -> float:
    now = datetime.fromisoformat(job["serverTime"])
    return (now - datetime.fromisoformat(timestamp)).total_seconds()


def choose_slot(job: Json) -> datetime:
    tomorrow = datetime.fromisoformat(job["serverTime"]) + timedelta(days=1)
    day = get_local_date(max(tomorrow, datetime.fromisoformat(job["windowStart"])))
    return get_start_of_day(day).replace(hour=random.randrange(8, 17))


def create_simulation_tokens(settings: Settings) -> list[str]:
    now = SystemClock().get_current_time()
    with Database(settings.database_url, pool_size=1).create_session.begin() as session:
        owners = session.scalars(select(User).where(User.email.endswith(SIMULATED_EMAIL_DOMAIN)))
        return [create_login(session, settings, owner, now) for owner in owners.all()]


def run_simulation(settings: Settings) -> None:
    client = Client(base_url=str(settings.public_url), trust_env=False)
    workshops = [
        SimulatedWorkshop(ApiClient(client, token)) for token in create_simulation_tokens(settings)
    ]
    while True:
        time.sleep(POLL_INTERVAL_SECONDS)
        for workshop in workshops:
            try:
                workshop.process_open_jobs()
            except TransportError:
                # The API is still starting.
                break
            except HTTPStatusError as error:
                structlog.get_logger().warning("simulated_action_refused", body=error.response.text)
