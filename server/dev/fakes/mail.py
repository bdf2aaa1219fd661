from dataclasses import asdict

from sqlalchemy import Engine, insert, select

from dev.fakes.tables import emails
from pannio.providers.mail import Email


class FakeMailer:
    def __init__(self, engine: Engine) -> None:
        self._engine = engine

    def send_email(self, email: Email) -> None:
        with self._engine.begin() as connection:
            connection.execute(insert(emails).values(asdict(email)))

    def list_emails(self, to: str | None = None) -> list[Email]:
        """Return the emails sent to `to`, or to anyone, newest first."""
        statement = select(emails).order_by(emails.c.id.desc())
        if to is not None:
            statement = statement.where(emails.c.to == to.strip().lower())
        with self._engine.connect() as connection:
            return [Email(row.to, row.subject, row.text) for row in connection.execute(statement)]
