"""Creates ready-to-use accounts without the sign-up and approval flows."""

from datetime import date, datetime, timedelta
from functools import cache
from typing import Literal
from uuid import UUID, uuid4

from passlib.hash import bcrypt_sha256
from pydantic import Field
from sqlalchemy.orm import Session

from dev.applications import create_application, decide_application, list_sample_documents
from dev.documents import DocumentHolder
from pannio.accounts.logins import create_login
from pannio.accounts.models import Role, User
from pannio.approvals.models import Application
from pannio.approvals.schemas import BusinessDetails
from pannio.approvals.submission import create_pending_workshop
from pannio.core.i18n import Language
from pannio.core.runtime import Runtime
from pannio.core.schemas import ApiModel
from pannio.postcodes.queries import resolve_postcode
from pannio.providers.storage import Storage
from pannio.vehicles.schemas import VehicleRequest
from pannio.vehicles.service import create_vehicle
from pannio.workshops.models import MemberStatus, ServiceCategory, WorkshopMember, WorkshopStatus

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
    description: str = ""
    phone: str | None = None
    address: str = "Köpenicker Str. 40"
    postcode: str = "10179"
    lat: float = 52.52
    lng: float = 13.405
    radius_km: int = 20
    services: list[ServiceCategory] = list(ServiceCategory)
    status: WorkshopStatus = WorkshopStatus.APPROVED
    available: bool = True
    # When the application was submitted and, unless it is pending, decided.
    submitted_hours_ago: float = 0
    # The last day of an owner's insurance, or of an employee's qualification.
    certificate_expires_on: date | None = None
    # Draws this account's names and address on its documents, which is slower than the default.
    has_named_documents: bool = False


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
            application = create_applicant(session, runtime.providers.storage, user, options, now)
            account.workshop_id = application.workshop_id
            account.application_id = application.id
    return account


def create_applicant(
    session: Session, storage: Storage, user: User, options: AccountOptions, now: datetime
) -> Application:
    """Make `user` an owner or an employee with `options.status`, and return their application."""
    submitted_at = now - timedelta(hours=options.submitted_hours_ago)
    member = create_membership(session, user, options, submitted_at)
    workshop = member.workshop
    holder = DocumentHolder()
    if options.has_named_documents:
        address = f"{workshop.address}, {workshop.postcode} {workshop.city}"
        holder = DocumentHolder(workshop.name, user.name, address)
    documents = list_sample_documents(member, holder, options.certificate_expires_on)
    application = create_application(session, storage, member, documents)
    if options.status is not WorkshopStatus.PENDING:
        decide_application(session, application, options.status, submitted_at)
    if member.is_owner:
        workshop.available = options.available
    return application


def create_membership(
    session: Session, user: User, options: AccountOptions, now: datetime
) -> WorkshopMember:
    if options.workshop_id is None:
        city = resolve_postcode(options.postcode).city
        details = BusinessDetails.model_validate(
            dict(options) | {"name": options.workshop_name, "city": city}
        )
        return create_pending_workshop(session, user.id, details, now)
    member = WorkshopMember(
        workshop_id=options.workshop_id, user=user, status=MemberStatus.PENDING, created_at=now
    )
    session.add(member)
    session.flush()
    return member
