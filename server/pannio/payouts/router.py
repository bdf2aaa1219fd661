from fastapi import APIRouter

from pannio.core.dependencies import DatabaseSession
from pannio.core.pagination import Page, RequestedPage
from pannio.payouts import queries
from pannio.payouts.schemas import Payout, PayoutState, PayoutTotals
from pannio.workshops.dependencies import CurrentOwner

router = APIRouter(tags=["payouts"])


@router.get("/payouts")
def list_payouts(
    owner: CurrentOwner,
    page: RequestedPage,
    session: DatabaseSession,
    state: PayoutState | None = None,
) -> Page[Payout]:
    return queries.list_payouts(session, owner.workshop_id, state, page)


@router.get("/payouts/totals")
def get_payout_totals(owner: CurrentOwner, session: DatabaseSession) -> PayoutTotals:
    return queries.compute_payout_totals(session, owner.workshop_id)
