from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from pannio.accounts.models import Role, User


def lock_user(session: Session, user_id: UUID) -> User:
    """Lock and reread the user's row. The lock order is user, workshop, job."""
    return session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


def lock_user_by_email(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email).with_for_update(key_share=True))


def list_reviewer_ids(session: Session) -> list[UUID]:
    return list(
        session.scalars(
            select(User.id).where(User.role == Role.REVIEWER, User.deletion_requested_at.is_(None))
        )
    )
