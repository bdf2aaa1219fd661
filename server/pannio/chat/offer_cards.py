from uuid import UUID

from sqlalchemy.orm import Session

from pannio.chat.models import Message, MessageKind
from pannio.offers.models import Offer


def add_offer_card(session: Session, offer: Offer, sender_id: UUID) -> None:
    """Show `offer` in its chat. It has its own notification, so it never counts as unread."""
    session.add(
        Message(
            job_id=offer.job_id,
            workshop_id=offer.workshop_id,
            sender_id=sender_id,
            is_from_driver=False,
            kind=MessageKind.OFFER,
            offer=offer,
            sent_at=offer.created_at,
            read_at=offer.created_at,
        )
    )
