from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from pannio.booking.cancellation import cancel_job, expire_request
from pannio.booking.fulfilment import confirm_completion
from pannio.core.due_rows import process_due_rows
from pannio.core.runtime import PeriodicTask, Runtime
from pannio.jobs.deadlines import has_timed_out
from pannio.jobs.dispatch import dispatch_request
from pannio.jobs.models import Actor, Job, JobType
from pannio.jobs.queries import lock_job
from pannio.jobs.service import notify_booked_workshop, notify_driver
from pannio.offers.models import Offer, OfferStatus
from pannio.offers.queries import IS_OPEN_OFFER, list_open_offers
from pannio.offers.service import close_offer


def expire_offers(runtime: Runtime) -> None:
    now = runtime.providers.clock.get_current_time()
    with runtime.database.create_session() as session:
        statement = select(Offer.job_id).where(IS_OPEN_OFFER, Offer.expires_at <= now)
        job_ids = set(session.scalars(statement))
    for job_id in job_ids:
        with runtime.database.create_session.begin() as session:
            lock_job(session, job_id)
            for offer in list_open_offers(session, job_id):
                if offer.expires_at <= now:
                    close_offer(session, offer, OfferStatus.EXPIRED, now)


def expire_requests(runtime: Runtime) -> None:
    process_due_rows(runtime, Job, Job.expires_at, expire_request)


def redispatch_requests(runtime: Runtime) -> None:
    def redispatch_request(session: Session, job: Job, now: datetime) -> None:
        job.redispatch_at = None
        if not has_timed_out(job, now):
            dispatch_request(session, job.id, job.type, now)

    process_due_rows(runtime, Job, Job.redispatch_at, redispatch_request)


def cancel_stalled_bookings(runtime: Runtime) -> None:
    def cancel_booking(session: Session, job: Job, now: datetime) -> None:
        cancel_job(session, job, Actor.SYSTEM, now)

    process_due_rows(runtime, Job, Job.auto_cancel_at, cancel_booking)


def confirm_undisputed_jobs(runtime: Runtime) -> None:
    def confirm_job(session: Session, job: Job, now: datetime) -> None:
        confirm_completion(session, job, Actor.SYSTEM, now)

    process_due_rows(runtime, Job, Job.auto_confirm_at, confirm_job)


def send_booking_reminders(runtime: Runtime) -> None:
    def send_reminder(session: Session, job: Job, now: datetime) -> None:
        job.remind_at = None
        if job.type is JobType.EMERGENCY:
            notify_driver(session, job, "mechanic_overdue", now)
            notify_booked_workshop(session, job, "departure_overdue", now)
        elif job.appointment_at and job.appointment_at > now:
            starts_at = job.appointment_at.isoformat()
            notify_driver(session, job, "appointment_reminder", now, starts_at=starts_at)
            notify_booked_workshop(session, job, "appointment_reminder", now, starts_at=starts_at)

    process_due_rows(runtime, Job, Job.remind_at, send_reminder)


PERIODIC_TASKS = [
    PeriodicTask(expire_offers, interval_seconds=10),
    PeriodicTask(expire_requests, interval_seconds=5),
    PeriodicTask(redispatch_requests, interval_seconds=5),
    PeriodicTask(cancel_stalled_bookings, interval_seconds=60),
    PeriodicTask(confirm_undisputed_jobs, interval_seconds=60),
    PeriodicTask(send_booking_reminders, interval_seconds=10),
]
