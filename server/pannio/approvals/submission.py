from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from pannio.accounts.queries import list_reviewer_ids, lock_user
from pannio.approvals.decision_log import APPLICATION_UPDATED_EVENT
from pannio.approvals.errors import (
    ApplicationNotAllowedError,
    ApplicationPendingError,
    ApplicationUnchangedError,
)
from pannio.approvals.models import Application, ApplicationKind, ApplicationStatus
from pannio.approvals.queries import find_pending_application, list_latest_applications
from pannio.approvals.request_schemas import ApplicationRequest
from pannio.approvals.requirements import get_next_application_kind
from pannio.approvals.schemas import BusinessDetails
from pannio.approvals.snapshots import build_application, carry_over_verdicts, get_content_key
from pannio.approvals.validation import resolve_details, validate_certificates
from pannio.core.events import publish_event
from pannio.core.local_time import get_local_date
from pannio.core.rate_limits import RateLimit, enforce_rate_limit
from pannio.media.models import MediaKind
from pannio.media.queries import get_owned_media
from pannio.notifications.service import notify
from pannio.workshops.certificate_queries import list_member_certificates
from pannio.workshops.models import MemberStatus, Workshop, WorkshopMember, WorkshopStatus
from pannio.workshops.queries import find_membership, lock_workshop

SUBMISSION_RATE_LIMIT = RateLimit("submit_application", max_hits=20, window=timedelta(days=1))


def submit_application(
    session: Session, user_id: UUID, request: ApplicationRequest, now: datetime
) -> Application:
    member = lock_applicant(session, user_id, request.kind)
    enforce_rate_limit(session, SUBMISSION_RATE_LIMIT, user_id, now)
    details = resolve_details(request, member)
    validate_certificates(request, details.services, get_local_date(now))
    media_ids = [certificate.media_id for certificate in request.certificates]
    get_owned_media(session, media_ids, user_id, [MediaKind.PHOTO, MediaKind.PDF])

    member = member or create_pending_workshop(session, user_id, details, now)
    application = build_application(member, request.kind, details, request.certificates, now)
    require_difference(session, application)
    carry_over_verdicts(session, application)
    application.is_resubmission = any(
        previous_application.status is ApplicationStatus.REJECTED
        for previous_application in list_latest_applications(session, member.id, limit=1)
    )
    if member.status is MemberStatus.REJECTED:
        return_to_pending(member, details)
    session.add(application)
    session.flush()
    kind = f"{application.kind}_application_submitted"
    notify(session, list_reviewer_ids(session), kind, now, application_id=application.id)
    if application.kind is ApplicationKind.MECHANIC:
        # The owner's team list shows which mechanics are in review.
        publish_event(session, [member.workshop.owner_id], APPLICATION_UPDATED_EVENT)
    return application


def lock_applicant(session: Session, user_id: UUID, kind: ApplicationKind) -> WorkshopMember | None:
    """Lock the user and their workshop, and return the membership if they may submit `kind`."""
    user = lock_user(session, user_id)
    member = find_membership(session, user_id)
    if member:
        workshop = lock_workshop(session, member.workshop_id)
        session.refresh(member)
        if member.status is MemberStatus.REMOVED or workshop.status is WorkshopStatus.CLOSED:
            raise ApplicationNotAllowedError(f"the membership of user_id={user_id} has ended")
        if find_pending_application(session, member.id):
            raise ApplicationPendingError(f"member_id={member.id} has a pending application")
    if user.deletion_requested_at or kind is not get_next_application_kind(member):
        raise ApplicationNotAllowedError(f"user_id={user_id} cannot submit kind={kind}")
    return member


def create_pending_workshop(
    session: Session, owner_id: UUID, details: BusinessDetails, now: datetime
) -> WorkshopMember:
    """Create the workshop and return its owner's membership."""
    workshop = Workshop(
        **details.model_dump(mode="json", by_alias=False),
        owner_id=owner_id,
        status=WorkshopStatus.PENDING,
        created_at=now,
    )
    owner = WorkshopMember(
        workshop=workshop, user_id=owner_id, status=MemberStatus.PENDING, created_at=now
    )
    session.add(owner)
    session.flush()
    return owner


def require_difference(session: Session, application: Application) -> None:
    """Refuse an application that repeats the approved details, certificates and name."""
    member = application.member
    current_keys = set(map(get_content_key, list_member_certificates(session, member.id)))
    live_details = BusinessDetails.model_validate(member.workshop)
    if (
        current_keys == set(map(get_content_key, application.certificates))
        and live_details == BusinessDetails.model_validate(application)
        and member.user.verified_name == application.applicant_name
    ):
        raise ApplicationUnchangedError(f"member_id={member.id} submitted only approved values")


def return_to_pending(member: WorkshopMember, details: BusinessDetails) -> None:
    member.status = MemberStatus.PENDING
    if member.is_owner:
        # The workshop has no approved values to keep, so it takes the corrected ones at once.
        member.workshop.status = WorkshopStatus.PENDING
        for field, value in details.model_dump(mode="json", by_alias=False).items():
            setattr(member.workshop, field, value)
