import smtplib
import ssl
from dataclasses import dataclass, field
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal

from email_validator import EmailNotValidError, validate_email

from pannio.providers.mail import Email, MailDeliveryError


@dataclass(frozen=True, kw_only=True)
class SmtpMailer:
    """Opens one connection per message. `timeout_seconds` applies to each network operation."""

    host: str
    port: int
    sender: str
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: str | None = field(default=None, repr=False)
    timeout_seconds: float = 10

    def send_email(self, email: Email) -> None:
        try:
            message = self._build_message(email)
            with self._open_connection() as connection:
                if self.security == "starttls":
                    connection.starttls(context=ssl.create_default_context())
                if self.username:
                    connection.login(self.username, self.password or "")
                connection.send_message(message)
        except (OSError, EmailNotValidError) as error:
            # The cause can quote the recipient's address, which must not reach the logs.
            raise MailDeliveryError(
                f"delivery to host={self.host} port={self.port} raised {type(error).__name__}"
            ) from None

    def _open_connection(self) -> smtplib.SMTP:
        if self.security == "tls":
            # Without a context, smtplib does not verify the certificate.
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(
                self.host, self.port, timeout=self.timeout_seconds, context=context
            )
        return smtplib.SMTP(self.host, self.port, timeout=self.timeout_seconds)

    def _build_message(self, email: Email) -> EmailMessage:
        recipient = validate_email(email.to, allow_smtputf8=False, check_deliverability=False)
        message = EmailMessage()
        message["From"] = self.sender
        message["To"] = recipient.ascii_email
        message["Subject"] = " ".join(email.subject.split())
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(email.text, cte="quoted-printable")
        return message
