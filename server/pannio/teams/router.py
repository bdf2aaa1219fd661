from fastapi import APIRouter

from pannio.accounts.dependencies import CurrentWorkshopUser
from pannio.core.dependencies import CurrentTime, DatabaseSession
from pannio.teams.queries import find_former_workshop_name, list_received_invitations
from pannio.teams.schemas import MembershipResponse, OwnMember, OwnWorkshop, ReceivedInvitation
from pannio.workshops.queries import find_membership

router = APIRouter(tags=["teams"])


@router.get("/me/workshop")
def get_membership(
    user: CurrentWorkshopUser, session: DatabaseSession, now: CurrentTime
) -> MembershipResponse:
    if member := find_membership(session, user.id):
        return MembershipResponse(
            workshop=OwnWorkshop.model_validate(member.workshop),
            member=OwnMember.model_validate(member),
        )
    received_invitations = list_received_invitations(session, user.email, now)
    return MembershipResponse(
        invitations=list(map(ReceivedInvitation.model_validate, received_invitations)),
        former_workshop_name=find_former_workshop_name(session, user.id),
    )
