"""Creates and drops the databases of the dev entry, the tests and the benchmark."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import Engine, NullPool, create_engine, make_url, text
from sqlalchemy.schema import CreateSchema

from dev.fakes import tables
from pannio.core.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from pannio.core.migrations import upgrade_database
from pannio.core.models import Base

DEFAULT_DATABASE_URL = "postgresql:///pannio_dev"


def get_dev_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    url = make_url(database_url)
    maintenance_url = url.set(drivername="postgresql", database="postgres")
    try:
        return psycopg.connect(
            maintenance_url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(f"Cannot connect to PostgreSQL at DATABASE_URL={url}: {cause}") from None


def prepare_database(database_url: str, revision: str = "head") -> None:
    """Create the database if it is missing, migrate it, and add the fakes' tables."""
    database_name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))
    upgrade_database(database_url, revision)
    engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
    with engine.begin() as transaction:
        transaction.execute(CreateSchema("dev", if_not_exists=True))
        tables.metadata.create_all(transaction)


def drop_database(database_url: str) -> None:
    identifier = sql.Identifier(str(make_url(database_url).database))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))


def delete_all_rows(engine: Engine) -> None:
    # One statement, so that foreign keys are checked only after every table is empty.
    names = [*Base.metadata.tables, *tables.metadata.tables]
    deletes = ", ".join(f"t{index} AS (DELETE FROM {name})" for index, name in enumerate(names))
    with engine.begin() as connection:
        connection.execute(text("ALTER TABLE decisions DISABLE TRIGGER refuse_row_change"))
        connection.execute(text(f"WITH {deletes} SELECT 1"))
        connection.execute(text("ALTER TABLE decisions ENABLE TRIGGER refuse_row_change"))


@contextmanager
def create_temporary_database(revision: str = "head") -> Iterator[str]:
    """Yield the URL of a new database at `revision`, on the server of `DATABASE_URL`."""
    url = replace_database_name(get_dev_database_url(), f"pannio_test_{uuid4().hex[:12]}")
    prepare_database(url, revision)
    try:
        yield url
    finally:
        drop_database(url)
