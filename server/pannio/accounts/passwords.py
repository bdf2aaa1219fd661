"""Sign-in by password. Hashing is slow by design, so it runs between transactions."""

from datetime import datetime, timedelta

import anyio
from passlib.context import CryptContext
from sqlalchemy import and_, select
from sqlalchemy.orm import Session

from pannio.accounts.client_network import NETWORK_RATE_LIMIT
from pannio.accounts.errors import InvalidCredentialsError
from pannio.accounts.logins import lock_signed_in_user, revoke_logins
from pannio.accounts.models import Login, User
from pannio.accounts.queries import lock_user_by_email
from pannio.accounts.schemas import LoginRequest
from pannio.core.database import Database
from pannio.core.rate_limits import RateLimit, enforce_rate_limit

# Counted per address and client network, so that a stranger's attempts lock nobody else out.
PASSWORD_RATE_LIMIT = RateLimit("verify_password", max_hits=20, window=timedelta(minutes=15))
SET_PASSWORD_RATE_LIMIT = RateLimit("set_password", max_hits=10, window=timedelta(minutes=15))
MISMATCH_MESSAGE = "email and password do not match"

# Plain bcrypt ignores everything after 72 bytes.
password_context = CryptContext(schemes=["bcrypt_sha256"])
# With its own limiter, a burst of sign-ins takes none of the threads that serve routes.
hashing_limiter = anyio.CapacityLimiter(4)


async def verify_password(
    database: Database, request: LoginRequest, client_network: str, now: datetime
) -> str:
    """Return the stored hash that `request.password` matches."""

    def start_attempt(session: Session) -> str | None:
        enforce_rate_limit(session, NETWORK_RATE_LIMIT, client_network, now)
        enforce_rate_limit(session, PASSWORD_RATE_LIMIT, f"{request.email}:{client_network}", now)
        return session.scalar(select(User.password_hash).where(User.email == request.email))

    password_hash = await database.run_transaction(start_attempt)
    # Given no hash, passlib verifies a dummy one, so the duration reveals no account.
    is_correct = await anyio.to_thread.run_sync(
        password_context.verify, request.password, password_hash, limiter=hashing_limiter
    )
    if password_hash is None or not is_correct:
        raise InvalidCredentialsError(MISMATCH_MESSAGE)
    return password_hash


def lock_password_owner(session: Session, email: str, password_hash: str) -> User:
    """Refuse the sign-in if `password_hash` was replaced or erased during its verification."""
    user = lock_user_by_email(session, email)
    if user is None or user.password_hash != password_hash:
        raise InvalidCredentialsError(MISMATCH_MESSAGE)
    return user


async def set_password(database: Database, login: Login, password: str, now: datetime) -> None:
    await database.run_transaction(enforce_rate_limit, SET_PASSWORD_RATE_LIMIT, login.user_id, now)
    password_hash = await anyio.to_thread.run_sync(
        password_context.hash, password, limiter=hashing_limiter
    )
    await database.run_transaction(store_password_hash, login, password_hash)


def store_password_hash(session: Session, login: Login, password_hash: str) -> None:
    user = lock_signed_in_user(session, login)
    user.password_hash = password_hash
    revoke_logins(session, and_(Login.user_id == user.id, Login.id != login.id))
