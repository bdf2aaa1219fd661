"""How a workshop's owner or employee leaves. Every caller holds the user's row lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from pannio.approvals.withdrawal import withdraw_pending_applications
from pannio.booking.cancellation import cancel_unstarted_workshop_jobs
from pannio.jobs.queries import has_unfinished_assignment
from pannio.notifications.service import notify
from pannio.teams.models import Invitation
from pannio.teams.queries import list_members
from pannio.workshops.models import MemberStatus, Workshop, WorkshopMember, WorkshopStatus
from pannio.workshops.queries import find_membership, lock_workshop


def lock_membership(session: Session, user_id: UUID) -> WorkshopMember | None:
    """Lock the user's workshop, and return the membership if it still holds under that lock."""
    member = find_membership(session, user_id)
    if member is None:
        return None
    lock_workshop(session, member.workshop_id)
    return find_membership(session, user_id)


def close_workshop(session: Session, workshop: Workshop, now: datetime) -> None:
    """Take `workshop` off the map. An employee with a started job stays until the anonymisation."""
    workshop.status = WorkshopStatus.CLOSED
    workshop.available = False
    cancel_unstarted_workshop_jobs(session, workshop.id, now)
    session.execute(delete(Invitation).where(Invitation.workshop_id == workshop.id))
    members = list_members(session, workshop.id)
    withdraw_pending_applications(session, [member.id for member in members], now)
    employees = [member for member in members if not member.is_owner]
    for employee in employees:
        if not has_unfinished_assignment(session, employee.user_id):
            employee.status = MemberStatus.REMOVED
    employee_user_ids = [employee.user_id for employee in employees]
    notify(session, employee_user_ids, "workshop_closed", now, send_email=True)


def end_membership(session: Session, member: WorkshopMember, now: datetime) -> None:
    """Remove `member`, and with an owner also the rest of the team."""
    if member.is_owner:
        for remaining_member in list_members(session, member.workshop_id):
            remaining_member.status = MemberStatus.REMOVED
    else:
        member.status = MemberStatus.REMOVED
        notify(session, [member.workshop.owner_id], "team_mechanic_left", now)
