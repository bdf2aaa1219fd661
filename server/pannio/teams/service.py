from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from pannio.approvals.withdrawal import withdraw_pending_applications
from pannio.booking.errors import DeletionPendingError
from pannio.core.errors import NotFoundError
from pannio.jobs.dispatch import dispatch_open_requests
from pannio.jobs.queries import has_unfinished_assignment
from pannio.notifications.service import notify
from pannio.teams.errors import MechanicAssignedError
from pannio.teams.schemas import WorkshopSettingsRequest
from pannio.workshops.models import MemberStatus, WorkshopMember, WorkshopStatus
from pannio.workshops.queries import lock_workshop


def update_workshop_settings(
    session: Session, workshop_id: UUID, request: WorkshopSettingsRequest, now: datetime
) -> None:
    workshop = lock_workshop(session, workshop_id)
    if workshop.status is WorkshopStatus.CLOSED:
        raise DeletionPendingError(f"the owner of workshop_id={workshop_id} has requested deletion")
    if request.description is not None:
        workshop.description = request.description
    if "phone" in request.model_fields_set:
        workshop.phone = request.phone
    if request.radius_km is not None and request.radius_km != workshop.radius_km:
        workshop.radius_km = request.radius_km
        dispatch_open_requests(session, workshop, now)


def remove_member(session: Session, member_id: UUID, caller: WorkshopMember, now: datetime) -> None:
    """End an employee's membership. `caller` must be the owner or that employee."""
    workshop = lock_workshop(session, caller.workshop_id)
    member = session.get(WorkshopMember, member_id, populate_existing=True)
    if member is None or not may_remove_member(caller, member):
        raise NotFoundError(f"user_id={caller.user_id} may not remove member_id={member_id}")
    if has_unfinished_assignment(session, member.user_id):
        raise MechanicAssignedError(f"member_id={member_id} is assigned to an unfinished job")
    member.status = MemberStatus.REMOVED
    withdraw_pending_applications(session, [member.id], now)
    if caller.is_owner:
        notify(session, [member.user_id], "membership_ended", now, send_email=True)
    else:
        notify(session, [workshop.owner_id], "team_mechanic_left", now)


def may_remove_member(caller: WorkshopMember, member: WorkshopMember) -> bool:
    return (
        member.workshop_id == caller.workshop_id
        and member.status is not MemberStatus.REMOVED
        and not member.is_owner
        and (caller.is_owner or caller.id == member.id)
    )
