"""Creates ready-to-use accounts without the sign-up and approval flows."""

from datetime import datetime
from functools import cache
from typing import Literal
from uuid import UUID, uuid4

from passlib.hash import bcrypt_sha256
from pydantic import Field
from sqlalchemy.orm import Session

from pannio.accounts.logins import create_login
from pannio.accounts.models import Role, User
from pannio.core.i18n import Language
from pannio.core.runtime import Runtime
from pannio.core.schemas import ApiModel
from pannio.vehicles.schemas import VehicleRequest
from pannio.vehicles.service import create_vehicle
from pannio.workshops.models import (
    MemberStatus,
    ServiceCategory,
    Workshop,
    WorkshopMember,
    WorkshopStatus,
)

TEST_PASSWORD = "pannio-dev-password"
DEFAULT_VEHICLE = VehicleRequest(
    make="VW", model="Golf", year=2018, plate="B KM 2041", mileage_km=96_400
)
DEFAULT_NAMES = {
    Role.DRIVER: "Lena Krüger",
    Role.WORKSHOP_MEMBER: "Jonas Weber",
    Role.REVIEWER: "Miriam Roth",
}


class AccountOptions(ApiModel):
    role: Role | Literal["workshop"]
    email: str = Field(default_factory=lambda: f"{uuid4().hex[:12]}@example.com")
    name: str | None = None
    language: Language = Language.ENGLISH
    has_vehicle: bool = True
    has_workshop: bool = True
    # Joins this workshop as an employed mechanic, to whom `status` then applies.
    workshop_id: UUID | None = None
    workshop_name: str = "Kfz-Service Spreetal"
    lat: float = 52.52
    lng: float = 13.405
    radius_km: int = 20
    services: list[ServiceCategory] = list(ServiceCategory)
    status: WorkshopStatus = WorkshopStatus.APPROVED
    available: bool = True


class AccountUser(ApiModel):
    id: UUID
    role: Role
    email: str
    name: str
    language: Language


class Account(ApiModel):
    token: str
    email: str
    password: str
    user: AccountUser
    vehicle_id: UUID | None = None
    workshop_id: UUID | None = None
    application_id: UUID | None = None


@cache
def hash_test_password() -> str:
    return str(bcrypt_sha256.using(rounds=4).hash(TEST_PASSWORD))


def create_account(runtime: Runtime, options: AccountOptions) -> Account:
    now = runtime.providers.clock.get_current_time()
    role = Role.WORKSHOP_MEMBER if options.role == "workshop" else options.role
    with runtime.database.create_session.begin() as session:
        user = User(
            role=role,
            email=options.email,
            name=options.name or DEFAULT_NAMES[role],
            language=options.language,
            password_hash=hash_test_password(),
            created_at=now,
        )
        account = Account(
            token=create_login(session, runtime.settings, user, now),
            email=user.email,
            password=TEST_PASSWORD,
            user=AccountUser.model_validate(user),
        )
        if role is Role.DRIVER and options.has_vehicle:
            account.vehicle_id = create_vehicle(session, user.id, DEFAULT_VEHICLE, now).id
        if role is Role.WORKSHOP_MEMBER and options.has_workshop:
            account.workshop_id = create_membership(session, user, options, now).workshop_id
    return account


def create_membership(
    session: Session, user: User, options: AccountOptions, now: datetime
) -> WorkshopMember:
    # Suspending a workshop leaves its owner's own approval in place.
    is_suspended_owner = options.workshop_id is None and options.status is WorkshopStatus.SUSPENDED
    member = WorkshopMember(
        workshop_id=options.workshop_id or create_workshop(session, user, options, now).id,
        user_id=user.id,
        status=MemberStatus.APPROVED if is_suspended_owner else MemberStatus(options.status),
        created_at=now,
    )
    session.add(member)
    return member


def create_workshop(
    session: Session, owner: User, options: AccountOptions, now: datetime
) -> Workshop:
    was_approved = options.status in {WorkshopStatus.APPROVED, WorkshopStatus.SUSPENDED}
    workshop = Workshop(
        owner_id=owner.id,
        name=options.workshop_name,
        address="Köpenicker Str. 40",
        postcode="10179",
        city="Berlin",
        lat=options.lat,
        lng=options.lng,
        radius_km=options.radius_km,
        services=[service.value for service in options.services],
        status=options.status,
        available=options.available,
        approved_at=now if was_approved else None,
        created_at=now,
    )
    session.add(workshop)
    session.flush()
    return workshop
