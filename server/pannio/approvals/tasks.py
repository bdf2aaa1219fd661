from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from pannio.approvals.expiry import compute_next_reminder_time, is_expiring_soon
from pannio.approvals.notifications import notify_member
from pannio.approvals.queries import find_pending_application
from pannio.approvals.requirements import list_member_required_kinds
from pannio.approvals.suspension import suspend_employee_if_expired, suspend_workshop_if_expired
from pannio.core.due_rows import process_due_rows
from pannio.core.runtime import PeriodicTask, Runtime
from pannio.workshops.certificate_models import Certificate
from pannio.workshops.models import MemberStatus, Workshop, WorkshopMember, WorkshopStatus
from pannio.workshops.queries import lock_workshop


def is_renewal_due(session: Session, certificate: Certificate, now: datetime) -> bool:
    member = certificate.member
    if member.status is MemberStatus.REMOVED or member.workshop.status is WorkshopStatus.CLOSED:
        return False
    application = find_pending_application(session, member.id)
    is_renewal_pending = application is not None and any(
        submitted.kind is certificate.kind and submitted.expires_on != certificate.expires_on
        for submitted in application.certificates
    )
    is_required = certificate.kind in list_member_required_kinds(member)
    return is_required and is_expiring_soon(certificate, now) and not is_renewal_pending


def send_certificate_reminders(runtime: Runtime) -> None:
    def send_reminder(session: Session, certificate: Certificate, now: datetime) -> None:
        certificate.remind_at = compute_next_reminder_time(certificate, now)
        if is_renewal_due(session, certificate, now):
            notify_member(
                session,
                certificate.member,
                "certificate_expiring",
                now,
                certificate_kind=certificate.kind,
                expires_on=str(certificate.expires_on),
            )

    process_due_rows(runtime, Certificate, Certificate.remind_at, send_reminder)


def suspend_expired_workshops(runtime: Runtime) -> None:
    process_due_rows(runtime, Workshop, Workshop.approval_expires_at, suspend_workshop_if_expired)


def suspend_expired_employees(runtime: Runtime) -> None:
    """Members change under their workshop's lock, which `process_due_rows` would not take."""
    now = runtime.providers.clock.get_current_time()
    statement = select(WorkshopMember.id, WorkshopMember.workshop_id).where(
        WorkshopMember.approval_expires_at <= now
    )
    with runtime.database.create_session() as session:
        due_rows = session.execute(statement).all()
    for member_id, workshop_id in due_rows:
        with runtime.database.create_session.begin() as session:
            lock_workshop(session, workshop_id)
            suspend_employee_if_expired(session, session.get_one(WorkshopMember, member_id), now)


PERIODIC_TASKS = [
    PeriodicTask(send_certificate_reminders, interval_seconds=600),
    PeriodicTask(suspend_expired_workshops, interval_seconds=60),
    PeriodicTask(suspend_expired_employees, interval_seconds=60),
]
