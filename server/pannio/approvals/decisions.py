"""Approving and rejecting an application."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from pannio.accounts.queries import lock_user
from pannio.approvals.decision_log import record_decision
from pannio.approvals.errors import CertificatesNotVerifiedError
from pannio.approvals.expiry import compute_next_reminder_time, refresh_approval_expiry
from pannio.approvals.models import Application, ApplicationKind, ApplicationStatus, DecisionAction
from pannio.approvals.notifications import mark_reviewer_entries_read, notify_member, notify_owner
from pannio.approvals.queries import get_application, lock_pending_application
from pannio.approvals.request_schemas import RejectionRequest
from pannio.approvals.requirements import is_approvable
from pannio.approvals.suspension import suspend_workshop_if_expired
from pannio.jobs.dispatch import dispatch_open_requests
from pannio.workshops.certificate_models import Certificate, Verdict
from pannio.workshops.models import MemberStatus, Workshop, WorkshopStatus


def approve_application(
    session: Session, application_id: UUID, reviewer_id: UUID, now: datetime
) -> Application:
    lock_user(session, get_application(session, application_id).member.user_id)
    application = lock_pending_application(session, application_id)
    if not is_approvable(application, now):
        raise CertificatesNotVerifiedError(
            f"application_id={application_id} has an unchecked, rejected or expired certificate"
        )
    member = application.member
    # A renewal that comes after the expiry has the same outcome whether or not the worker ran.
    suspend_workshop_if_expired(session, member.workshop, now)
    apply_approval(session, application, now)
    mark_reviewer_entries_read(session, application_id, now)
    action = DecisionAction.APPLICATION_APPROVED
    record_decision(session, action, member, reviewer_id, now, application=application)
    notify_member(session, member, f"{application.kind}_application_approved", now)
    if application.kind is ApplicationKind.MECHANIC:
        notify_owner(session, member.workshop, "team_mechanic_approved", now)
    elif member.workshop.status is WorkshopStatus.APPROVED:
        dispatch_open_requests(session, member.workshop, now)
    return application


def reject_application(
    session: Session,
    application_id: UUID,
    rejection: RejectionRequest,
    reviewer_id: UUID,
    now: datetime,
) -> Application:
    application = lock_pending_application(session, application_id)
    member = application.member
    apply_rejection(application, rejection, now)
    mark_reviewer_entries_read(session, application_id, now)
    record_decision(
        session,
        DecisionAction.APPLICATION_REJECTED,
        member,
        reviewer_id,
        now,
        application=application,
        **dict(rejection),
    )
    kind = f"{application.kind}_application_rejected"
    notify_member(session, member, kind, now, **dict(rejection))
    if application.kind is ApplicationKind.MECHANIC:
        notify_owner(session, member.workshop, "team_mechanic_rejected", now)
    return application


def apply_approval(session: Session, application: Application, now: datetime) -> None:
    application.status = ApplicationStatus.APPROVED
    application.decided_at = now
    member = application.member
    member.status = MemberStatus.APPROVED
    member.user.verified_name = application.applicant_name
    if application.kind is ApplicationKind.INITIAL:
        member.workshop.status = WorkshopStatus.APPROVED
        member.workshop.approved_at = now
        member.workshop.available = True
    elif application.kind is ApplicationKind.CHANGE:
        apply_change(member.workshop, application)
    replace_current_certificates(session, application, now)
    refresh_approval_expiry(session, member)


def apply_rejection(application: Application, rejection: RejectionRequest, now: datetime) -> None:
    """A rejected change or renewal leaves the earlier approval as it is."""
    application.status = ApplicationStatus.REJECTED
    application.decided_at = now
    application.reason_code = rejection.reason_code
    application.reason = rejection.reason
    if application.member.status is MemberStatus.PENDING:
        application.member.status = MemberStatus.REJECTED
    if application.kind is ApplicationKind.INITIAL:
        application.member.workshop.status = WorkshopStatus.REJECTED


def apply_change(workshop: Workshop, application: Application) -> None:
    workshop.name = application.name
    workshop.address = application.address
    workshop.postcode = application.postcode
    workshop.city = application.city
    workshop.lat = application.lat
    workshop.lng = application.lng
    workshop.services = application.services


def replace_current_certificates(session: Session, application: Application, now: datetime) -> None:
    session.execute(
        update(Certificate)
        .where(Certificate.member_id == application.member_id, Certificate.is_current)
        .values(is_current=False, remind_at=None)
    )
    for certificate in application.certificates:
        if certificate.verdict is Verdict.VERIFIED:
            certificate.is_current = True
            certificate.remind_at = compute_next_reminder_time(certificate, now)
