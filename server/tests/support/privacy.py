from sqlalchemy import text

from pannio.core.models import Base
from tests.support.client import read_json


def request_deletion(client):
    return read_json(client.post("/me/deletion-request"))


def find_tables_containing(engine, value):
    with engine.connect() as connection:
        return {
            name
            for name in Base.metadata.tables
            if connection.scalar(
                text(f"SELECT count(*) FROM {name} AS entry WHERE entry::text ILIKE :pattern"),
                {"pattern": f"%{value}%"},
            )
        }
