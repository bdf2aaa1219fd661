from datetime import datetime
from uuid import UUID

from pydantic import Field

from pannio.accounts.schemas import EmailAddress
from pannio.core.schemas import ApiModel
from pannio.workshops.fields import Description, Phone, RadiusKm
from pannio.workshops.models import MemberStatus, ServiceCategory, WorkshopStatus
from pannio.workshops.schemas import WorkshopSummary


class InvitingWorkshop(WorkshopSummary):
    address: str
    postcode: str
    city: str


class OwnWorkshop(InvitingWorkshop):
    owner_id: UUID
    description: str
    phone: str | None
    lat: float
    lng: float
    radius_km: int
    services: list[ServiceCategory]
    status: WorkshopStatus
    reject_reason: str | None = Field(
        default=None, description="While rejected: the reviewer's text, or else the reason's code."
    )
    available: bool
    approved_at: datetime | None


class OwnMember(ApiModel):
    id: UUID
    status: MemberStatus
    is_owner: bool
    created_at: datetime


class ReceivedInvitation(ApiModel):
    id: UUID
    workshop: InvitingWorkshop
    expires_at: datetime


class MembershipResponse(ApiModel):
    workshop: OwnWorkshop | None = None
    member: OwnMember | None = None
    # The next two are set only while the caller is a member of no workshop.
    invitations: list[ReceivedInvitation] = []
    was_removed: bool = False


class WorkshopSettingsRequest(ApiModel):
    """The fields that change without a review. An omitted field keeps its value."""

    description: Description | None = None
    phone: Phone = None
    radius_km: RadiusKm | None = None


class InvitationRequest(ApiModel):
    email: EmailAddress


class SentInvitation(ApiModel):
    id: UUID
    email: str
    expires_at: datetime


class TeamMember(OwnMember):
    name: str
    # Null for a colleague of an employee.
    email: str | None
    has_pending_application: bool
    is_removable: bool


class TeamResponse(ApiModel):
    members: list[TeamMember]
    invitations: list[SentInvitation]
