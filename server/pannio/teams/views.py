from datetime import datetime

from sqlalchemy.orm import Session

from pannio.accounts.models import User
from pannio.approvals.queries import list_latest_applications
from pannio.teams import queries
from pannio.teams.schemas import (
    MembershipResponse,
    OwnMember,
    OwnWorkshop,
    ReceivedInvitation,
    SentInvitation,
    TeamMember,
    TeamResponse,
)
from pannio.teams.service import may_remove_member
from pannio.workshops.models import MemberStatus, WorkshopMember, WorkshopStatus
from pannio.workshops.queries import find_membership


def build_membership(session: Session, user: User, now: datetime) -> MembershipResponse:
    if member := find_membership(session, user.id):
        return MembershipResponse(
            workshop=build_own_workshop(session, member),
            member=OwnMember.model_validate(member),
        )
    invitations = queries.list_received_invitations(session, user.email, now)
    return MembershipResponse(
        invitations=[ReceivedInvitation.model_validate(row) for row in invitations],
        was_removed=queries.has_removed_membership(session, user.id),
    )


def build_own_workshop(session: Session, member: WorkshopMember) -> OwnWorkshop:
    workshop = OwnWorkshop.model_validate(member.workshop)
    if workshop.status is WorkshopStatus.REJECTED and member.is_owner:
        [application] = list_latest_applications(session, member.id, limit=1)
        workshop.reject_reason = application.reason or application.reason_code
    return workshop


def build_team(session: Session, caller: WorkshopMember, now: datetime) -> TeamResponse:
    """The owner sees everything. An employee sees themselves and their approved colleagues."""
    workshop_id = caller.workshop_id
    applicant_ids = queries.list_pending_applicant_ids(session, workshop_id)
    members = []
    for member in queries.list_members(session, workshop_id):
        may_see_details = caller.is_owner or caller.id == member.id
        if may_see_details or member.status is MemberStatus.APPROVED:
            members.append(
                TeamMember(
                    **dict(OwnMember.model_validate(member)),
                    name=member.user.name,
                    email=member.user.email if may_see_details else None,
                    has_pending_application=may_see_details and member.id in applicant_ids,
                    is_removable=may_remove_member(caller, member),
                )
            )
    invitations = (
        queries.list_sent_invitations(session, workshop_id, now) if caller.is_owner else []
    )
    return TeamResponse(
        members=members, invitations=[SentInvitation.model_validate(row) for row in invitations]
    )
