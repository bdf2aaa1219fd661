"""Suspension by a reviewer or by expiry, and reinstatement."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from pannio.approvals.decision_log import record_decision
from pannio.approvals.errors import CertificatesNotVerifiedError, WorkshopStatusChangedError
from pannio.approvals.expiry import refresh_approval_expiry
from pannio.approvals.models import DecisionAction
from pannio.approvals.notifications import notify_employees, notify_member, notify_owner
from pannio.approvals.queries import get_owner
from pannio.approvals.requirements import list_member_required_kinds, list_missing_kinds
from pannio.booking.cancellation import cancel_unstarted_workshop_jobs
from pannio.jobs.dispatch import dispatch_open_requests
from pannio.workshops.certificate_models import RejectionReason
from pannio.workshops.certificate_queries import list_member_certificates
from pannio.workshops.models import MemberStatus, Workshop, WorkshopMember, WorkshopStatus
from pannio.workshops.queries import lock_workshop


def lock_workshop_with_status(
    session: Session, workshop_id: UUID, expected_status: WorkshopStatus
) -> Workshop:
    workshop = lock_workshop(session, workshop_id)
    if workshop.status is not expected_status:
        raise WorkshopStatusChangedError(
            f"workshop_id={workshop_id} has status={workshop.status}, expected {expected_status}"
        )
    return workshop


def suspend_workshop(
    session: Session, owner: WorkshopMember, reason: str, reviewer_id: UUID, now: datetime
) -> None:
    workshop = lock_workshop_with_status(session, owner.workshop_id, WorkshopStatus.APPROVED)
    apply_suspension(session, workshop, now)
    action = DecisionAction.WORKSHOP_SUSPENDED
    record_decision(session, action, owner, reviewer_id, now, reason=reason)
    notify_member(session, owner, "workshop_suspended", now, reason=reason)


def reinstate_workshop(
    session: Session, owner: WorkshopMember, reason: str, reviewer_id: UUID, now: datetime
) -> None:
    workshop = lock_workshop_with_status(session, owner.workshop_id, WorkshopStatus.SUSPENDED)
    certificates = list_member_certificates(session, owner.id)
    if missing_kinds := list_missing_kinds(list_member_required_kinds(owner), certificates, now):
        raise CertificatesNotVerifiedError(
            f"workshop_id={workshop.id} has no valid certificate of kinds={','.join(missing_kinds)}"
        )
    workshop.status = WorkshopStatus.APPROVED
    refresh_approval_expiry(session, owner)
    action = DecisionAction.WORKSHOP_REINSTATED
    record_decision(session, action, owner, reviewer_id, now, reason=reason)
    notify_member(session, owner, "workshop_reinstated", now)
    notify_employees(session, workshop, "workshop_reinstated", now)
    dispatch_open_requests(session, workshop, now)


def apply_suspension(session: Session, workshop: Workshop, now: datetime) -> None:
    workshop.status = WorkshopStatus.SUSPENDED
    cancel_unstarted_workshop_jobs(session, workshop.id, now)
    notify_employees(session, workshop, "employer_suspended", now)


def clear_passed_expiry(subject: Workshop | WorkshopMember, now: datetime) -> bool:
    """Clear `approval_expires_at` if it has passed, and return whether it had."""
    if subject.approval_expires_at is None or subject.approval_expires_at > now:
        return False
    subject.approval_expires_at = None
    return True


def suspend_workshop_if_expired(session: Session, workshop: Workshop, now: datetime) -> None:
    """The caller holds the workshop's row lock."""
    if clear_passed_expiry(workshop, now) and workshop.status is WorkshopStatus.APPROVED:
        apply_suspension(session, workshop, now)
        owner = get_owner(session, workshop.id)
        action = DecisionAction.WORKSHOP_SUSPENDED
        record_decision(session, action, owner, None, now, reason_code=RejectionReason.EXPIRED)
        notify_member(session, owner, "workshop_approval_expired", now)


def suspend_employee_if_expired(session: Session, member: WorkshopMember, now: datetime) -> None:
    """The caller holds the workshop's row lock. Approving a renewal ends the suspension."""
    if clear_passed_expiry(member, now) and member.status is MemberStatus.APPROVED:
        member.status = MemberStatus.SUSPENDED
        action = DecisionAction.MECHANIC_SUSPENDED
        record_decision(session, action, member, None, now, reason_code=RejectionReason.EXPIRED)
        notify_member(session, member, "mechanic_approval_expired", now)
        notify_owner(session, member.workshop, "team_mechanic_suspended", now)
