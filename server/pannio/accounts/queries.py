from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from pannio.accounts.models import Role, User
from pannio.core.row_locks import build_lock_statement

LOCK_USER = build_lock_statement(User, User.id == bindparam("id"))


def lock_user(session: Session, user_id: UUID) -> User:
    return session.scalars(LOCK_USER, {"id": user_id}).one()


def lock_user_by_email(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email).with_for_update(key_share=True))


def list_reviewer_ids(session: Session) -> list[UUID]:
    return list(
        session.scalars(
            select(User.id).where(User.role == Role.REVIEWER, User.deletion_requested_at.is_(None))
        )
    )
