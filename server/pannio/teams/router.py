from uuid import UUID

from fastapi import APIRouter

from pannio.accounts.dependencies import CurrentWorkshopUser, DetachedUser, require_role
from pannio.accounts.mail_delivery import deliver_email
from pannio.accounts.models import Role
from pannio.core.dependencies import AppRuntime, CurrentTime, DatabaseSession
from pannio.teams import invitations, service, views
from pannio.teams.schemas import (
    InvitationRequest,
    MembershipResponse,
    OwnWorkshop,
    SentInvitation,
    TeamResponse,
    WorkshopSettingsRequest,
)
from pannio.workshops.dependencies import CurrentMember, CurrentOwner

router = APIRouter(tags=["teams"])


@router.get("/me/workshop")
def get_membership(
    user: CurrentWorkshopUser, session: DatabaseSession, now: CurrentTime
) -> MembershipResponse:
    return views.build_membership(session, user, now)


@router.patch("/me/workshop")
def update_workshop_settings(
    body: WorkshopSettingsRequest, owner: CurrentOwner, session: DatabaseSession, now: CurrentTime
) -> OwnWorkshop:
    service.update_workshop_settings(session, owner.workshop_id, body, now)
    session.commit()
    return views.build_own_workshop(session, owner)


@router.get("/me/workshop/team")
def get_team(member: CurrentMember, session: DatabaseSession, now: CurrentTime) -> TeamResponse:
    return views.build_team(session, member, now)


@router.delete("/members/{member_id}", status_code=204)
def remove_member(
    member_id: UUID, caller: CurrentMember, session: DatabaseSession, now: CurrentTime
) -> None:
    service.remove_member(session, member_id, caller, now)
    session.commit()


@router.post("/workshops/{workshop_id}/invitations", status_code=201)
async def create_invitation(
    workshop_id: UUID,
    body: InvitationRequest,
    user: DetachedUser,
    runtime: AppRuntime,
    now: CurrentTime,
) -> SentInvitation:
    require_role(user, Role.WORKSHOP_MEMBER)
    invitation, email = await runtime.database.run_transaction(
        invitations.create_invitation, workshop_id, user, body.email, now
    )
    await deliver_email(runtime, email)
    return SentInvitation.model_validate(invitation)


@router.delete("/invitations/{invitation_id}", status_code=204)
def revoke_invitation(invitation_id: UUID, owner: CurrentOwner, session: DatabaseSession) -> None:
    invitations.revoke_invitation(session, invitation_id, owner.workshop_id)
    session.commit()


@router.post("/invitations/{invitation_id}/accept", status_code=204)
def accept_invitation(
    invitation_id: UUID, user: CurrentWorkshopUser, session: DatabaseSession, now: CurrentTime
) -> None:
    invitations.accept_invitation(session, invitation_id, user.id, now)
    session.commit()


@router.post("/invitations/{invitation_id}/decline", status_code=204)
def decline_invitation(
    invitation_id: UUID, user: CurrentWorkshopUser, session: DatabaseSession, now: CurrentTime
) -> None:
    invitations.decline_invitation(session, invitation_id, user, now)
    session.commit()
