"""Everything that a reviewer needs to decide one application."""

from datetime import datetime

from sqlalchemy.orm import Session

from pannio.approvals.decision_log import select_decisions
from pannio.approvals.duplicates import list_duplicates
from pannio.approvals.models import Application, ApplicationStatus, Decision, DecisionAction
from pannio.approvals.requirements import is_approvable
from pannio.approvals.responses import build_application_response
from pannio.approvals.reviewer_schemas import ApplicationCase, DecisionResponse
from pannio.approvals.schemas import BusinessDetails
from pannio.core.distance import compute_distance_km
from pannio.media.signing import MediaSigner
from pannio.postcodes.queries import resolve_postcode

MAX_PLAUSIBLE_PIN_DISTANCE_KM = 5
MAX_EARLIER_DECISIONS = 10
ROUTINE_ACTIONS = [DecisionAction.CERTIFICATE_VERIFIED, DecisionAction.CERTIFICATE_REOPENED]
FINAL_ACTIONS = [DecisionAction.APPLICATION_APPROVED, DecisionAction.APPLICATION_REJECTED]


def find_final_decision(session: Session, application: Application) -> DecisionResponse | None:
    decision = session.scalar(
        select_decisions(application.workshop_id).where(
            Decision.application_id == application.id, Decision.action.in_(FINAL_ACTIONS)
        )
    )
    return DecisionResponse.model_validate(decision) if decision else None


def list_earlier_decisions(session: Session, application: Application) -> list[DecisionResponse]:
    statement = (
        select_decisions(application.workshop_id)
        .where(
            Decision.member_id == application.member_id,
            Decision.created_at < application.submitted_at,
            Decision.action.not_in(ROUTINE_ACTIONS),
        )
        .order_by(Decision.created_at.desc())
        .limit(MAX_EARLIER_DECISIONS)
    )
    return [DecisionResponse.model_validate(decision) for decision in session.scalars(statement)]


def build_application_case(
    session: Session, application: Application, signer: MediaSigner, now: datetime
) -> ApplicationCase:
    postcode_centre = resolve_postcode(application.postcode)
    pin_distance_km = compute_distance_km(postcode_centre, application)
    previous_details = BusinessDetails.model_validate(application.previous_details)
    case = ApplicationCase(
        **dict(build_application_response(application, signer, now)),
        applicant_email=application.member.user.email,
        decision=find_final_decision(session, application),
        workshop_status=application.member.workshop.status,
        postcode_centre=postcode_centre,
        pin_distance_km=pin_distance_km,
        is_pin_plausible=pin_distance_km <= MAX_PLAUSIBLE_PIN_DISTANCE_KM,
        previous_pin_distance_km=compute_distance_km(previous_details, application),
        previous_details=previous_details,
        duplicates=list_duplicates(session, application.id),
        earlier_decisions=list_earlier_decisions(session, application),
        allowed_actions=[],
    )
    if application.status is ApplicationStatus.PENDING:
        case.allowed_actions = ["check_certificates", "reject"]
        if is_approvable(application, now):
            case.allowed_actions.append("approve")
    return case
