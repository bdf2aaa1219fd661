from dataclasses import replace

from dev.database import replace_database_name
from pannio.core.database import Database


def test_health_is_ok_while_database_is_reachable(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


def test_health_is_unavailable_without_database(app, anonymous_client, runtime, database_url):
    missing_database_url = replace_database_name(database_url, "pannio_missing")
    app.state.runtime = replace(runtime, database=Database(missing_database_url, pool_size=1))

    assert anonymous_client.get("/health").status_code == 503
