from typing import Annotated

from fastapi import Depends

from pannio.accounts.dependencies import CurrentWorkshopUser
from pannio.core.dependencies import DatabaseSession
from pannio.core.errors import NotFoundError
from pannio.workshops.models import WorkshopMember
from pannio.workshops.queries import find_membership


def get_current_member(user: CurrentWorkshopUser, session: DatabaseSession) -> WorkshopMember:
    member = find_membership(session, user.id)
    if member is None:
        raise NotFoundError(f"user_id={user.id} is a member of no workshop")
    return member


# A member in any approval status. `pannio.workshops.visibility` decides what they may work on.
CurrentMember = Annotated[WorkshopMember, Depends(get_current_member)]


async def get_current_owner(member: CurrentMember) -> WorkshopMember:
    if not member.is_owner:
        raise NotFoundError(f"user_id={member.user_id} owns no workshop")
    return member


CurrentOwner = Annotated[WorkshopMember, Depends(get_current_owner)]
