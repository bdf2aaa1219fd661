from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pannio.accounts.models import User
from pannio.core.models import Entity
from pannio.workshops.certificate_models import Certificate, CertificateKind, RejectionReason
from pannio.workshops.models import WorkshopMember


class ApplicationKind(StrEnum):
    INITIAL = "initial"
    CHANGE = "change"
    MECHANIC = "mechanic"


class ApplicationStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    # The mechanic was removed, or the workshop closed, before a decision.
    WITHDRAWN = "withdrawn"


class DecisionAction(StrEnum):
    CERTIFICATE_VERIFIED = "certificate_verified"
    CERTIFICATE_REJECTED = "certificate_rejected"
    CERTIFICATE_REOPENED = "certificate_reopened"
    APPLICATION_APPROVED = "application_approved"
    APPLICATION_REJECTED = "application_rejected"
    WORKSHOP_SUSPENDED = "workshop_suspended"
    WORKSHOP_REINSTATED = "workshop_reinstated"
    MECHANIC_SUSPENDED = "mechanic_suspended"


class Application(Entity):
    """An immutable snapshot of what was submitted. Only the decision's columns are updated."""

    __tablename__ = "applications"
    __table_args__ = (
        CheckConstraint("(status = 'pending') = (decided_at IS NULL)", name="decided_at"),
        CheckConstraint("(status = 'rejected') = (reason_code IS NOT NULL)", name="reason_code"),
        Index(None, "member_id", unique=True, postgresql_where=text("status = 'pending'")),
        Index(None, "member_id", "submitted_at"),
        Index(None, "submitted_at", "id", postgresql_where=text("status = 'pending'")),
        Index(None, "kind", "submitted_at", "id", postgresql_where=text("status = 'pending'")),
        Index(None, "search_vector", postgresql_using="gin"),
        Index(
            "ix_applications_pending_search",
            "search_vector",
            postgresql_using="gin",
            postgresql_where=text("status = 'pending'"),
        ),
    )

    workshop_id: Mapped[UUID] = mapped_column(ForeignKey("workshops.id"), index=True)
    # The subject: the owner's membership for the workshop, or an employee's own.
    member_id: Mapped[UUID] = mapped_column(ForeignKey("workshop_members.id"))
    kind: Mapped[ApplicationKind]
    submitted_at: Mapped[datetime]
    is_resubmission: Mapped[bool] = mapped_column(default=False)

    applicant_name: Mapped[str]
    name: Mapped[str]
    description: Mapped[str]
    phone: Mapped[str | None]
    address: Mapped[str]
    postcode: Mapped[str]
    city: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    radius_km: Mapped[int]
    services: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # The workshop's `BusinessDetails` just before the submission.
    previous_details: Mapped[dict[str, Any]] = mapped_column(JSONB)

    # The keys of the duplicate check. A mechanic's application has none.
    name_key: Mapped[str | None] = mapped_column(index=True)
    address_key: Mapped[str | None] = mapped_column(index=True)
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)

    status: Mapped[ApplicationStatus] = mapped_column(default=ApplicationStatus.PENDING)
    decided_at: Mapped[datetime | None]
    reason_code: Mapped[RejectionReason | None]
    reason: Mapped[str] = mapped_column(default="")

    member: Mapped[WorkshopMember] = relationship()
    certificates: Mapped[list[Certificate]] = relationship(order_by=Certificate.sort_index)


class Decision(Entity):
    """An entry of the log of who decided what, when and why.

    Triggers refuse every change, except that an anonymisation clears `reason` and `application_id`.
    """

    __tablename__ = "decisions"
    __table_args__ = (Index(None, "workshop_id", "created_at", "id"),)

    workshop_id: Mapped[UUID] = mapped_column(ForeignKey("workshops.id"))
    member_id: Mapped[UUID] = mapped_column(ForeignKey("workshop_members.id"), index=True)
    application_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("applications.id", ondelete="SET NULL"), index=True
    )
    # Null for an automatic suspension.
    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    action: Mapped[DecisionAction]
    application_kind: Mapped[ApplicationKind | None]
    certificate_kind: Mapped[CertificateKind | None]
    reason_code: Mapped[RejectionReason | None]
    reason: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime]

    member: Mapped[WorkshopMember] = relationship()
    reviewer: Mapped[User | None] = relationship()

    @property
    def reviewer_name(self) -> str | None:
        return self.reviewer.name if self.reviewer else None

    @property
    def mechanic_name(self) -> str | None:
        return None if self.member.is_owner else self.member.user.name
