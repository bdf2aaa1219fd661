import pytest

from dev.database import create_temporary_database


@pytest.fixture(scope="module")
def database_url():
    with create_temporary_database() as url:
        yield url
