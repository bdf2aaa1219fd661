from contextlib import contextmanager
from unittest.mock import patch

from psycopg import sql
from sqlalchemy import event, make_url

from dev.database import connect_to_server


def disable_synchronous_commit(database_url):
    """Commits then skip the wait for the disk, which matters only if PostgreSQL crashes."""
    statement = sql.SQL("ALTER DATABASE {} SET synchronous_commit = off")
    with connect_to_server(database_url) as connection:
        connection.execute(statement.format(sql.Identifier(make_url(database_url).database)))


@contextmanager
def record_statements(database):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(database.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(database.engine, "before_cursor_execute", record_statement)


@contextmanager
def record_connection_counts(database, target, function_name):
    """Yield a list that gets the number of connections in use at each call of the function."""
    connection_counts = []
    function = getattr(target, function_name)

    def record_count_and_call(*arguments):
        connection_counts.append(database.engine.pool.checkedout())
        return function(*arguments)

    with patch.object(target, function_name, record_count_and_call):
        yield connection_counts
