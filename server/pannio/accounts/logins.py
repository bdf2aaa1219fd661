from datetime import datetime, timedelta
from functools import cache
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, and_, bindparam, delete, select
from sqlalchemy.orm import Session

from pannio.accounts.models import Login, Role, User, UserStatus
from pannio.accounts.queries import lock_user
from pannio.core.errors import UnauthenticatedError
from pannio.core.events import publish_login_revocation
from pannio.core.row_locks import build_lock_statement
from pannio.core.settings import Settings

TOKEN_ALGORITHM = "HS256"
INVALID_LOGIN_MESSAGE = "bearer token is revoked or expired"
# A breakdown app is opened rarely, and must not ask for a sign-in at the roadside.
LOGIN_TTL = timedelta(days=365)
REVIEWER_LOGIN_TTL = timedelta(hours=12)

IS_VALID_LOGIN = and_(Login.id == bindparam("login_id"), Login.expires_at > bindparam("now"))
SELECT_LOGIN = select(Login).where(IS_VALID_LOGIN)
LOCK_LOGIN_USER = (
    build_lock_statement(User, IS_VALID_LOGIN)
    .join(Login)
    .with_only_columns(User.id, User.role, User.deletion_requested_at)
)


def load_signing_key(settings: Settings) -> jwt.Key:
    return parse_signing_key(settings.secret_key.get_secret_value())


@cache
def parse_signing_key(secret_key: str) -> jwt.Key:
    return jwt.Key.load(secret_key, TOKEN_ALGORITHM)


def create_login(session: Session, settings: Settings, user: User, now: datetime) -> str:
    """Insert a login for `user` and return its bearer token."""
    ttl = REVIEWER_LOGIN_TTL if user.role is Role.REVIEWER else LOGIN_TTL
    login = Login(user=user, created_at=now, expires_at=now + ttl)
    session.add(login)
    session.flush()
    return jwt.encode({"jti": str(login.id)}, load_signing_key(settings), TOKEN_ALGORITHM)


def decode_login_id(settings: Settings, token: str) -> UUID:
    """Verify the signature only. `IS_VALID_LOGIN` decides whether the login still counts."""
    try:
        claims = jwt.decode(token, load_signing_key(settings), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("bearer token is invalid") from error
    return UUID(claims["jti"])


def authenticate_token(session: Session, settings: Settings, token: str, now: datetime) -> Login:
    return get_valid_login(session, decode_login_id(settings, token), now)


def get_valid_login(session: Session, login_id: UUID, now: datetime) -> Login:
    login = session.scalar(SELECT_LOGIN, {"login_id": login_id, "now": now})
    if login is None:
        raise UnauthenticatedError(INVALID_LOGIN_MESSAGE)
    return login


def authenticate_and_lock_user(session: Session, login_id: UUID, now: datetime) -> UserStatus:
    """Like `get_valid_login` and `lock_user`, in one statement."""
    row = session.connection().execute(LOCK_LOGIN_USER, {"login_id": login_id, "now": now}).first()
    if row is None:
        raise UnauthenticatedError(INVALID_LOGIN_MESSAGE)
    return UserStatus(*row)


def lock_signed_in_user(session: Session, login: Login) -> User:
    """Lock the user, unless a new password or an anonymisation has revoked `login` meanwhile."""
    user = lock_user(session, login.user_id)
    if session.scalar(select(Login.id).where(Login.id == login.id)) is None:
        raise UnauthenticatedError(f"login_id={login.id} is revoked")
    return user


def revoke_logins(session: Session, login_filter: ColumnElement[bool]) -> None:
    """Delete the matching logins with their push tokens, and close their sockets on commit."""
    login_ids = session.scalars(delete(Login).where(login_filter).returning(Login.id)).all()
    publish_login_revocation(session, login_ids)
