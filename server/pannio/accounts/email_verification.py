"""Redeeming an email code, which signs in or creates the account."""

import hmac
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pannio.accounts.client_network import NETWORK_RATE_LIMIT
from pannio.accounts.email_codes import compute_keyed_hash, lock_valid_codes
from pannio.accounts.errors import AccountDetailsRequiredError
from pannio.accounts.models import EmailCode, EmailCodeAttempts, User
from pannio.accounts.queries import lock_user_by_email
from pannio.accounts.schemas import VerifyEmailCodeRequest
from pannio.core.rate_limits import enforce_rate_limit
from pannio.core.settings import Settings

MAX_ATTEMPTS_PER_CODE = 5


def redeem_email_code(
    session: Session,
    settings: Settings,
    request: VerifyEmailCodeRequest,
    client_network: str,
    now: datetime,
) -> User | None:
    """Return the address's user and invalidate all its codes.

    A refused code returns None instead of raising, because the caller must commit the attempt.
    """
    enforce_rate_limit(session, NETWORK_RATE_LIMIT, client_network, now)
    user = lock_user_by_email(session, request.email)
    valid_codes = lock_valid_codes(session, request.email, now)
    code_hash = compute_keyed_hash(settings, request.code)
    client_hash = compute_keyed_hash(settings, client_network)
    if not any(
        hmac.compare_digest(code.code_hash, code_hash)
        and has_attempts_left(session, code.id, client_hash)
        for code in valid_codes
    ):
        record_failed_attempt(session, valid_codes, client_hash)
        return None
    session.execute(delete(EmailCode).where(EmailCode.email == request.email))
    return user or create_user(session, request, now)


def has_attempts_left(session: Session, email_code_id: UUID, client_hash: str) -> bool:
    attempts = session.get(EmailCodeAttempts, (email_code_id, client_hash))
    return attempts is None or attempts.failure_count < MAX_ATTEMPTS_PER_CODE


def record_failed_attempt(session: Session, codes: list[EmailCode], client_hash: str) -> None:
    if not codes:
        return
    rows = [
        {"email_code_id": code.id, "client_hash": client_hash, "failure_count": 1} for code in codes
    ]
    session.execute(
        insert(EmailCodeAttempts)
        .values(rows)
        .on_conflict_do_update(
            index_elements=["email_code_id", "client_hash"],
            set_={"failure_count": EmailCodeAttempts.failure_count + 1},
        )
    )


def create_user(session: Session, request: VerifyEmailCodeRequest, now: datetime) -> User:
    if request.name is None or request.role is None:
        raise AccountDetailsRequiredError("name and role are required for a new account")
    user = User(
        role=request.role,
        email=request.email,
        name=request.name,
        language=request.language,
        created_at=now,
    )
    session.add(user)
    return user
