"""Rows and totals come from the same two SQL expressions, so they cannot disagree."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, exists, func, select
from sqlalchemy.orm import Session, load_only

from pannio.core.pagination import Page, PageParams, fetch_page
from pannio.disputes.models import Dispute
from pannio.jobs.models import Job, JobStatus
from pannio.payments.models import Payment, PaymentStatus
from pannio.payouts.schemas import Payout, PayoutState, PayoutTotals

PAYOUT_CENTS = Payment.amount_cents - Payment.refunded_cents
# Evaluated for held payments only, where a join would read the job of every payment.
JOB_STATUS = select(Job.status).where(Job.id == Payment.job_id).correlate(Payment).scalar_subquery()
PAYOUT_STATE = case(
    (Payment.status == PaymentStatus.REFUNDED, PayoutState.REFUNDED.value),
    (Payment.status != PaymentStatus.HELD, PayoutState.RELEASED.value),
    (JOB_STATUS.in_([JobStatus.DISPUTED]), PayoutState.DISPUTED.value),
    else_=PayoutState.HELD.value,
).label("state")
NEEDS_STATEMENT = exists().where(
    Dispute.job_id == Job.id, Dispute.resolved_at.is_(None), Dispute.workshop_statement.is_(None)
)


def build_payout_filter(workshop_id: UUID) -> ColumnElement[bool]:
    """Match the payments that booked a job, which leaves out failed and pending attempts."""
    return and_(Payment.workshop_id == workshop_id, Payment.held_at.is_not(None))


def list_payouts(
    session: Session, workshop_id: UUID, state: PayoutState | None, page: PageParams
) -> Page[Payout]:
    # With these columns only, the search for a rare state stays inside the covering index.
    statement = (
        select(Payment)
        .options(load_only(Payment.created_at))
        .where(build_payout_filter(workshop_id))
    )
    if state is not None:
        statement = statement.where(PAYOUT_STATE.in_([state.value]))
    payments, cursor = fetch_page(session, statement, Payment.created_at, page, descending=True)
    rows = session.execute(
        select(
            Payment.id,
            Payment.job_id,
            Job.type.label("job_type"),
            Job.category,
            PAYOUT_STATE,
            PAYOUT_CENTS.label("amount_cents"),
            Payment.refunded_cents,
            NEEDS_STATEMENT.label("needs_statement"),
            Payment.created_at.label("booked_at"),
        )
        .join(Payment.job)
        .where(Payment.id.in_([payment.id for payment in payments]))
        .order_by(Payment.created_at.desc(), Payment.id.desc())
    )
    return Page(items=[Payout.model_validate(row) for row in rows], next_cursor=cursor)


def compute_payout_totals(session: Session, workshop_id: UUID) -> PayoutTotals:
    statement = (
        select(PAYOUT_STATE, func.sum(PAYOUT_CENTS))
        .where(build_payout_filter(workshop_id))
        .group_by(PAYOUT_STATE)
    )
    totals = dict(session.execute(statement).all())
    return PayoutTotals(
        released_cents=totals.get(PayoutState.RELEASED, 0),
        held_cents=totals.get(PayoutState.HELD, 0),
        disputed_cents=totals.get(PayoutState.DISPUTED, 0),
    )
