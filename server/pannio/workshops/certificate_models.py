from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pannio.core.local_time import get_local_date
from pannio.core.models import Entity, build_deadline_index
from pannio.media.models import Media
from pannio.workshops.models import WorkshopMember


class CertificateKind(StrEnum):
    BUSINESS_REGISTRATION = "business_registration"
    LIABILITY_INSURANCE = "liability_insurance"
    TRADE_REGISTER = "trade_register"
    QUALIFICATION = "qualification"
    OTHER = "other"


class Verdict(StrEnum):
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"


class RejectionReason(StrEnum):
    EXPIRED = "expired"
    ILLEGIBLE = "illegible"
    NAME_DIFFERS = "name_differs"
    WRONG_DOCUMENT = "wrong_document"
    ADDRESS_DIFFERS = "address_differs"
    OTHER = "other"


class Certificate(Entity):
    """A document as one application states it. Submitting it again creates another row."""

    __tablename__ = "certificates"
    __table_args__ = (
        UniqueConstraint("application_id", "sort_index"),
        CheckConstraint("(verdict = 'rejected') = (reason_code IS NOT NULL)", name="reason_code"),
        CheckConstraint("verdict = 'verified' OR NOT is_current", name="is_current"),
        Index(
            None,
            "member_id",
            "kind",
            unique=True,
            postgresql_where=text("is_current AND kind <> 'other'"),
        ),
        build_deadline_index("remind_at"),
    )

    application_id: Mapped[UUID] = mapped_column(ForeignKey("applications.id", ondelete="CASCADE"))
    # The business's certificates belong to the owner's membership.
    member_id: Mapped[UUID] = mapped_column(ForeignKey("workshop_members.id"), index=True)
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id"), index=True)
    sort_index: Mapped[int]
    kind: Mapped[CertificateKind]
    title: Mapped[str]
    issued_on: Mapped[date]
    expires_on: Mapped[date | None]
    verdict: Mapped[Verdict] = mapped_column(default=Verdict.PENDING)
    reason_code: Mapped[RejectionReason | None]
    reason: Mapped[str] = mapped_column(default="")
    # The verdict comes from an earlier application.
    is_carried_over: Mapped[bool] = mapped_column(default=False)
    # No earlier application of the member contains this file with these details.
    is_new: Mapped[bool] = mapped_column(default=True)
    # The certificate is a verified one of the member's latest approved application.
    is_current: Mapped[bool] = mapped_column(default=False)
    remind_at: Mapped[datetime | None]

    member: Mapped[WorkshopMember] = relationship()
    media: Mapped[Media] = relationship(lazy="joined", innerjoin=True)

    def has_expired(self, now: datetime) -> bool:
        """A certificate is valid until the end of `expires_on` in Berlin."""
        return self.expires_on is not None and self.expires_on < get_local_date(now)
