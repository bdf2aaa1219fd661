from uuid import UUID

from sqlalchemy import literal_column, select
from sqlalchemy.orm import Session, joinedload

from pannio.core.errors import NotFoundError
from pannio.offers.models import Offer

# A literal lets a prepared statement's generic plan use the partial indexes.
IS_OPEN_OFFER = Offer.status == literal_column("'open'")


def get_offer(session: Session, offer_id: UUID) -> Offer:
    offer = session.get(Offer, offer_id, populate_existing=True)
    if offer is None:
        raise NotFoundError(f"offer_id={offer_id} does not exist")
    return offer


def list_open_offers(session: Session, job_id: UUID) -> list[Offer]:
    return list(session.scalars(select(Offer).where(Offer.job_id == job_id, IS_OPEN_OFFER)))


def list_offers(session: Session, job_id: UUID, workshop_id: UUID | None) -> list[Offer]:
    """Return the offers of `workshop_id`, or of all workshops, oldest first."""
    statement = (
        select(Offer)
        .where(Offer.job_id == job_id)
        .options(joinedload(Offer.workshop, innerjoin=True))
        .order_by(Offer.created_at)
    )
    if workshop_id is not None:
        statement = statement.where(Offer.workshop_id == workshop_id)
    return list(session.scalars(statement))
