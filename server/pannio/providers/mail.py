from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Email:
    to: str
    subject: str
    text: str


class MailDeliveryError(Exception):
    """The mail server was unreachable or refused the message."""


class Mailer(Protocol):
    def send_email(self, email: Email) -> None:
        """Hand `email` to the mail server, or raise `MailDeliveryError`."""
