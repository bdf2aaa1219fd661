"""Issuing email codes. It never reads the users table, so it cannot reveal an account."""

import hmac
import secrets
from datetime import datetime, timedelta
from urllib.parse import urlencode

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from pannio.accounts.client_network import NETWORK_RATE_LIMIT
from pannio.accounts.errors import MailUnavailableError
from pannio.accounts.mail_delivery import deliver_email
from pannio.accounts.models import EmailCode
from pannio.accounts.schemas import EmailLinkRequest
from pannio.core.i18n import Language, render_text
from pannio.core.rate_limits import RateLimit, enforce_rate_limit
from pannio.core.runtime import Runtime
from pannio.core.settings import Settings
from pannio.providers.mail import Email

# Crockford's base 32, which gives a code 40 bits.
CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 8
CODE_TTL = timedelta(minutes=15)
# Counted per address and client network, so that a stranger's requests lock nobody else out.
EMAIL_RATE_LIMIT = RateLimit("send_email_code", max_hits=10, window=CODE_TTL)
# Above this, a request succeeds without mail: each of the codes in the mailbox still signs in.
MAX_VALID_CODES_PER_ADDRESS = 20


def compute_keyed_hash(settings: Settings, value: str) -> str:
    secret_key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(secret_key, f"email_code:{value}".encode(), "sha256").hex()


def lock_valid_codes(session: Session, email: str, now: datetime) -> list[EmailCode]:
    statement = (
        select(EmailCode)
        .where(EmailCode.email == email, EmailCode.expires_at > now)
        .order_by(EmailCode.id)
        .with_for_update()
    )
    return list(session.scalars(statement))


def create_email_code(session: Session, settings: Settings, email: str, now: datetime) -> str:
    """Return a new code for `email`. Its earlier codes stay valid."""
    code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
    code_hash = compute_keyed_hash(settings, code)
    session.add(EmailCode(email=email, code_hash=code_hash, expires_at=now + CODE_TTL))
    return code


def delete_email_code(session: Session, settings: Settings, email: str, code: str) -> None:
    code_hash = compute_keyed_hash(settings, code)
    session.execute(delete(EmailCode).filter_by(email=email, code_hash=code_hash))


def build_sign_in_email(settings: Settings, email: str, code: str, language: Language) -> Email:
    # Browsers do not send the fragment, so the code reaches no access log.
    fragment = urlencode({"email": email, "code": code})
    link = f"{str(settings.public_url).rstrip('/')}/sign-in?language={language}#{fragment}"
    return Email(
        to=email,
        subject=render_text("sign_in.email_subject", language),
        text=render_text("sign_in.email_text", language, link=link, code=code),
    )


async def send_email_code(
    runtime: Runtime, request: EmailLinkRequest, client_network: str, now: datetime
) -> None:
    settings = runtime.settings

    def issue_code(session: Session) -> str | None:
        enforce_rate_limit(session, NETWORK_RATE_LIMIT, client_network, now)
        enforce_rate_limit(session, EMAIL_RATE_LIMIT, f"{request.email}:{client_network}", now)
        if len(lock_valid_codes(session, request.email, now)) >= MAX_VALID_CODES_PER_ADDRESS:
            return None
        return create_email_code(session, settings, request.email, now)

    code = await runtime.database.run_transaction(issue_code)
    if code is None:
        return
    email = build_sign_in_email(settings, request.email, code, request.language)
    try:
        await deliver_email(runtime, email)
    except MailUnavailableError:
        await runtime.database.run_transaction(delete_email_code, settings, request.email, code)
        raise
