from datetime import datetime, timedelta
from itertools import cycle
from uuid import uuid4

from dev.fakes.payments import APPROVED_CARD_TOKEN
from dev.sample_work import get_sample_work, mark_job_done
from dev.seed.context import SeedContext, SeededAccount
from pannio.core.local_time import get_local_date, get_start_of_day
from pannio.jobs.models import EmergencyCategory

REVIEWS = [
    ("battery", 5, "There in twelve minutes, and the price stayed the price."),
    ("oil_change", 5, "Pünktlich fertig und alles verständlich erklärt."),
    ("flat_tyre", 4, "A little later than promised, but quick and friendly."),
    ("inspection", 5, "Çok ilgili ve dürüst bir usta. Teşekkürler!"),
    ("tyres", 5, "Szybko, sprawnie i bez niespodzianek. Polecam."),
    ("brakes", 4, "Good work, and they showed me the old parts."),
    ("out_of_fuel", 5, "Nachts auf der Stadtautobahn gerettet. Danke!"),
]
# Days from today, hour, category.
APPOINTMENTS = [(1, 9, "inspection"), (2, 15, "oil_change"), (4, 11, "tyres")]


def book_job(
    driver: SeededAccount, workshop: SeededAccount, category: str, slot_start: datetime | None
) -> str:
    """Book an emergency, or a service job if `slot_start` is given, and return its id."""
    position = workshop.api.get("/me/workshop")["workshop"]
    request = {"type": "emergency", "lat": position["lat"] + 0.015, "lng": position["lng"] - 0.02}
    timing: dict[str, object] = {"etaMin": 15}
    if slot_start:
        window_end = slot_start + timedelta(days=1)
        request |= {
            "type": "service",
            "windowStart": slot_start.isoformat(),
            "windowEnd": window_end.isoformat(),
        }
        timing = {"slotStart": slot_start.isoformat()}
    job = driver.api.post("/jobs", idempotencyKey=str(uuid4()), category=category, **request)
    work = get_sample_work(category)
    offer = workshop.api.post(
        f"/jobs/{job['id']}/offers",
        partsCents=work.parts_cents,
        labourCents=work.labour_cents,
        note=work.offer_note,
        **timing,
    )
    driver.api.post(
        f"/offers/{offer['id']}/accept",
        cardToken=APPROVED_CARD_TOKEN,
        amountCents=offer["totalCents"],
    )
    return str(job["id"])


def run_job_until_done(
    context: SeedContext, driver: SeededAccount, workshop: SeededAccount, category: str
) -> str:
    is_emergency = category in list(EmergencyCategory)
    slot_start = None if is_emergency else context.clock.get_current_time() + timedelta(minutes=15)
    job_id = book_job(driver, workshop, category, slot_start)
    context.clock.advance_time(minutes=2)
    if is_emergency:
        workshop.api.post(f"/jobs/{job_id}/start-driving")
    context.clock.advance_time(minutes=13)
    workshop.api.post(f"/jobs/{job_id}/start-work")
    context.clock.advance_time(minutes=34)
    mark_job_done(workshop.api, job_id, category)
    return job_id


def seed_reviewed_jobs(
    context: SeedContext, drivers: list[SeededAccount], workshops: list[SeededAccount]
) -> None:
    """Complete one job for each entry of `workshops`, spread over the past weeks."""
    jobs = zip(workshops, cycle(drivers), cycle(REVIEWS), strict=False)
    for index, (workshop, driver, (category, stars, text)) in enumerate(jobs):
        context.clock.set_age(days=2 * (len(workshops) - index), hours=index % 4)
        job_id = run_job_until_done(context, driver, workshop, category)
        driver.api.post(f"/jobs/{job_id}/confirm-completion")
        driver.api.post(f"/jobs/{job_id}/review", stars=stars, text=text)


def seed_open_dispute(context: SeedContext, driver: SeededAccount, workshop: SeededAccount) -> None:
    context.clock.set_age(hours=26)
    job_id = run_job_until_done(context, driver, workshop, "brakes")
    messages = [
        (driver, "The rear brakes still squeal. Did you change those pads too?"),
        (workshop, "They had 7 mm left, so we only cleaned them."),
        (driver, "But the offer says both axles."),
    ]
    for sender, body in messages:
        context.clock.advance_time(minutes=6)
        path = f"/jobs/{job_id}/workshops/{workshop.workshop_id}/messages"
        sender.api.post(path, idempotencyKey=str(uuid4()), kind="text", body=body)
    driver.api.post(
        f"/jobs/{job_id}/dispute",
        reason="work_incomplete",
        driverStatement="The rear pads were in the offer but were not changed.",
    )


def seed_appointments(
    context: SeedContext, drivers: list[SeededAccount], workshop: SeededAccount
) -> None:
    context.clock.set_age(hours=0)
    today = get_local_date(context.clock.get_current_time())
    for driver, (days, hour, category) in zip(drivers, APPOINTMENTS, strict=False):
        slot_start = get_start_of_day(today + timedelta(days=days)).replace(hour=hour)
        book_job(driver, workshop, category, slot_start)
