from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, joinedload

from pannio.accounts.queries import list_reviewer_ids
from pannio.approvals.models import Application, Decision, DecisionAction
from pannio.approvals.schemas import SuspensionResponse
from pannio.core.events import NotificationEvent, publish_event
from pannio.workshops.certificate_models import CertificateKind, RejectionReason
from pannio.workshops.models import MemberStatus, WorkshopMember, WorkshopStatus

SUSPENSION_ACTIONS = [DecisionAction.WORKSHOP_SUSPENDED, DecisionAction.MECHANIC_SUSPENDED]
# Makes open screens refetch. No inbox entry belongs to it.
APPLICATION_UPDATED_EVENT = NotificationEvent(kind="application_updated", job_id=None)


def record_decision(
    session: Session,
    action: DecisionAction,
    member: WorkshopMember,
    reviewer_id: UUID | None,
    now: datetime,
    *,
    application: Application | None = None,
    certificate_kind: CertificateKind | None = None,
    reason_code: RejectionReason | None = None,
    reason: str = "",
) -> None:
    """Append a log entry about `member`, and update their and the reviewers' open screens."""
    session.add(
        Decision(
            workshop_id=member.workshop_id,
            member_id=member.id,
            application_id=application.id if application else None,
            application_kind=application.kind if application else None,
            reviewer_id=reviewer_id,
            action=action,
            certificate_kind=certificate_kind,
            reason_code=reason_code,
            reason=reason,
            created_at=now,
        )
    )
    publish_event(session, [member.user_id, *list_reviewer_ids(session)], APPLICATION_UPDATED_EVENT)


def select_decisions(workshop_id: UUID) -> Select[Decision]:
    return (
        select(Decision)
        .where(Decision.workshop_id == workshop_id)
        .options(
            joinedload(Decision.reviewer),
            joinedload(Decision.member).options(
                joinedload(WorkshopMember.user), joinedload(WorkshopMember.workshop)
            ),
        )
    )


def find_suspension(session: Session, member: WorkshopMember) -> SuspensionResponse | None:
    """Return the workshop's suspension for its owner, and an employee's own for the employee."""
    is_workshop_suspended = member.is_owner and member.workshop.status is WorkshopStatus.SUSPENDED
    if not is_workshop_suspended and member.status is not MemberStatus.SUSPENDED:
        return None
    decision = session.scalar(
        select(Decision)
        .where(Decision.member_id == member.id, Decision.action.in_(SUSPENSION_ACTIONS))
        .order_by(Decision.created_at.desc())
        .limit(1)
    )
    return SuspensionResponse.model_validate(decision) if decision else None
