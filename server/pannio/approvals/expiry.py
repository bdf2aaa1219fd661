"""Keeps the deadline columns in step with the certificates in force."""

from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from pannio.approvals.requirements import list_member_required_kinds
from pannio.core.local_time import get_local_date, get_reminder_time, get_start_of_day
from pannio.workshops.certificate_models import Certificate
from pannio.workshops.certificate_queries import list_member_certificates
from pannio.workshops.models import Workshop, WorkshopMember

REMINDER_LEAD_TIMES = (timedelta(days=30), timedelta(days=7))


def get_approval_subject(member: WorkshopMember) -> Workshop | WorkshopMember:
    """Return the row whose approval depends on the certificates of `member`."""
    return member.workshop if member.is_owner else member


def refresh_approval_expiry(session: Session, member: WorkshopMember) -> None:
    """Store when the first required certificate runs out. The caller holds the workshop's lock."""
    required_kinds = list_member_required_kinds(member)
    get_approval_subject(member).approval_expires_at = min(
        (
            get_start_of_day(certificate.expires_on + timedelta(days=1))
            for certificate in list_member_certificates(session, member.id)
            if certificate.expires_on and certificate.kind in required_kinds
        ),
        default=None,
    )


def compute_next_reminder_time(certificate: Certificate, now: datetime) -> datetime | None:
    if certificate.expires_on is None:
        return None
    reminder_times = (
        get_reminder_time(certificate.expires_on - lead_time) for lead_time in REMINDER_LEAD_TIMES
    )
    return min((moment for moment in reminder_times if moment > now), default=None)


def is_expiring_soon(certificate: Certificate, now: datetime) -> bool:
    today = get_local_date(now)
    expires_on = certificate.expires_on
    return expires_on is not None and today <= expires_on <= today + max(REMINDER_LEAD_TIMES)
