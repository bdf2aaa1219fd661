"""A dispute as each role may see it, and the reviewers' queue."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session, joinedload

from pannio.chat.models import Message
from pannio.core.pagination import PageParams, fetch_page
from pannio.disputes.models import Dispute, DisputeStatus
from pannio.disputes.queries import get_auto_refund_times
from pannio.disputes.schemas import DisputeDetail, DisputePage, DisputeSummary
from pannio.disputes.statements import get_statement, is_dispute_party
from pannio.jobs.access import JobAccess
from pannio.jobs.models import Actor, Job

IS_OPEN_DISPUTE = Dispute.resolved_at.is_(None)


def build_dispute_detail(session: Session, dispute: Dispute, access: JobAccess) -> DisputeDetail:
    job = access.job
    detail = DisputeDetail.model_validate(dispute)
    detail.can_add_statement = (
        dispute.status is DisputeStatus.OPEN
        and is_dispute_party(access)
        and get_statement(dispute, access.actor) is None
    )
    if access.actor is Actor.REVIEWER:
        detail.auto_refund_at = get_auto_refund_times(session, [job.id]).get(job.id)
        detail.message_count = session.scalar(
            select(func.count()).where(
                Message.job_id == job.id, Message.workshop_id == job.workshop_id
            )
        )
    return detail


def list_disputes(session: Session, status: DisputeStatus, page: PageParams) -> DisputePage:
    """Return open disputes oldest first, or resolved ones with the latest decision first."""
    is_open = status is DisputeStatus.OPEN
    statement = (
        select(Dispute)
        .where(IS_OPEN_DISPUTE if is_open else ~IS_OPEN_DISPUTE)
        .options(joinedload(Dispute.job, innerjoin=True).joinedload(Job.workshop))
    )
    sort_column = Dispute.opened_at if is_open else Dispute.resolved_at
    disputes, next_cursor = fetch_page(
        session, statement, sort_column, page, descending=not is_open
    )
    items = [DisputeSummary.model_validate(dispute) for dispute in disputes]
    auto_refund_times = get_auto_refund_times(session, [item.job_id for item in items])
    for item in items:
        item.auto_refund_at = auto_refund_times.get(item.job_id)
    open_count = session.execute(select(func.count()).where(IS_OPEN_DISPUTE)).scalar_one()
    return DisputePage(items=items, next_cursor=next_cursor, open_count=open_count)
