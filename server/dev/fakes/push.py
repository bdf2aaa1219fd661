from dataclasses import asdict, fields

from sqlalchemy import Engine, select
from sqlalchemy.dialects.postgresql import insert

from dev.fakes.tables import pushes
from pannio.providers.push import PushMessage


class FakePushSender:
    def __init__(self, engine: Engine) -> None:
        self._engine = engine

    def send_push(self, message: PushMessage) -> None:
        with self._engine.begin() as connection:
            connection.execute(insert(pushes).values(asdict(message)).on_conflict_do_nothing())

    def list_pushes(self, device_token: str | None = None) -> list[PushMessage]:
        """Return the pushes sent to `device_token`, or to any device, newest first."""
        columns = [pushes.c[field.name] for field in fields(PushMessage)]
        statement = select(*columns).order_by(pushes.c.id.desc())
        if device_token is not None:
            statement = statement.where(pushes.c.device_token == device_token)
        with self._engine.connect() as connection:
            return [PushMessage(*row) for row in connection.execute(statement)]
