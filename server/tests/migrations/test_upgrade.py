from pathlib import Path

import pytest
from sqlalchemy import MetaData, NullPool, create_engine, select

from dev.accounts import TEST_PASSWORD
from dev.database import create_temporary_database
from pannio.accounts.models import User
from pannio.core.database import Database, parse_database_url
from pannio.core.migrations import upgrade_database
from tests.support.accounts import build_bearer_header, submit_password
from tests.support.client import list_item_ids, read_json
from tests.support.jobs import get_job
from tests.support.privacy import find_tables_containing, request_deletion

RELEASED_ROWS_PATH = Path(__file__).with_name("release_1_0_0.sql")


@pytest.fixture
def database_url():
    """A database as release 1.0.0 stored it."""
    with create_temporary_database(revision="0001") as url:
        with create_engine(parse_database_url(url), poolclass=NullPool).begin() as connection:
            connection.exec_driver_sql(RELEASED_ROWS_PATH.read_text(encoding="utf-8"))
        yield url


@pytest.fixture
def engine(database_url):
    return create_engine(parse_database_url(database_url), poolclass=NullPool)


@pytest.fixture
def database(database_url):
    """The upgraded database, which `runtime` uses in place of an empty one."""
    upgrade_database(database_url)
    database = Database(database_url, pool_size=1)
    yield database
    database.engine.dispose()


def sign_in_client(client, email):
    login = read_json(submit_password(client, email, TEST_PASSWORD))
    client.headers.update(build_bearer_header(login["token"]))


def read_rows(engine, tables):
    with engine.connect() as connection:
        return {
            table.name: connection.execute(select(table).order_by(*table.primary_key)).all()
            for table in tables
        }


def test_upgrade_keeps_every_stored_value(database_url, engine):
    released_schema = MetaData()
    released_schema.reflect(engine, only=lambda name, _: name != "alembic_version")
    expected_rows = read_rows(engine, released_schema.sorted_tables)

    upgrade_database(database_url)

    assert read_rows(engine, released_schema.sorted_tables) == expected_rows


def test_upgrade_stores_the_names_that_reviewers_compared(database):
    statement = select(User.email, User.verified_name).where(User.verified_name != "")

    with database.engine.connect() as connection:
        assert dict(connection.execute(statement).all()) == {
            "owner@example.com": "Jonas Weber",
            "employee@example.com": "Piotr Lindner",
            "former@example.com": "Ewa Kowalska",
        }


def test_driver_opens_stored_jobs(anonymous_client):
    sign_in_client(anonymous_client, "driver@example.com")

    jobs = [
        get_job(anonymous_client, job_id) for job_id in list_item_ids(anonymous_client, "/jobs")
    ]

    assert [(job["status"], job["payment"]["status"]) for job in jobs] == [
        ("en_route", "held"),
        ("completed", "released"),
        ("completed", "partially_refunded"),
    ]


def test_stored_account_can_be_anonymised(anonymous_client, run_periodic_tasks, engine):
    sign_in_client(anonymous_client, "rejected@example.com")
    request_deletion(anonymous_client)

    run_periodic_tasks()

    assert find_tables_containing(engine, "Emre Demir") == set()
