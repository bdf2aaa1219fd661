"""Sends mail from a route, for which the caller waits."""

import anyio
import structlog

from pannio.accounts.errors import MailUnavailableError
from pannio.core.runtime import Runtime
from pannio.providers.mail import Email, MailDeliveryError

logger = structlog.get_logger()
# A slow mail server must not occupy the threads that other routes run on.
mail_limiter = anyio.CapacityLimiter(20)


async def deliver_email(runtime: Runtime, email: Email) -> None:
    """Send `email` or raise `MailUnavailableError`. The caller holds no database connection."""
    try:
        await anyio.to_thread.run_sync(
            runtime.providers.mailer.send_email, email, limiter=mail_limiter
        )
    except MailDeliveryError as error:
        logger.error("email_delivery_failed", reason=str(error))
        raise MailUnavailableError("the mail server did not accept the message") from error
