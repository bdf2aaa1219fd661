"""Builds a sample's request, and sends it or variants of it against one unchanging state."""

import json
from contextlib import contextmanager
from urllib.parse import quote, urlencode

from tests.support.operations.document import OPERATIONS
from tests.support.operations.samples import SAMPLES


class SampleRequest:
    """`values` maps `path`, `query` and `body` to the valid values."""

    def __init__(self, client, database, scenario, operation_id):
        self._client = client
        self._database = database
        self._sample = SAMPLES[operation_id]
        self.operation = OPERATIONS[operation_id]
        self.scenario = scenario
        self.caller = getattr(scenario, self._sample.caller_name)
        self.values = self._resolve_values()
        # Otherwise a refusal could be due to the sample, and not to the caller or the variant.
        response = self.send_values(self.values, self.caller.headers)
        assert response.is_success, f"sample of {operation_id} is invalid: {response.text}"

    def send_values(self, values, headers):
        path = {name: quote_value(value) for name, value in values["path"].items()}
        query = urlencode(values["query"], doseq=True, errors="surrogatepass")
        url = f"{self.operation.path_template.format(**path)}?{query}"
        # The client's own JSON encoder refuses NaN and lone surrogates.
        content = None if values["body"] is None else json.dumps(values["body"])
        with roll_back_commits(self._database):
            return self._client.request(
                self.operation.method,
                url,
                headers=headers | ({"Content-Type": "application/json"} if content else {}),
                content=content,
                files=self._sample.files,
            )

    def send_variant(self, field, value):
        """Send the sample as its own caller, with `value` in `field`."""
        values = replace_value(self.values, field.keys, value)
        return self.send_values(values, self.caller.headers)

    def _resolve_values(self):
        sample = self._sample
        path = self.scenario.get_job_ids(sample.job_status) if sample.job_status else sample.path
        names = [field.name for field in self.operation.fields if field.keys[0] == "path"]
        values = {
            "path": {name: path.get(name) or getattr(self.scenario, name) for name in names},
            "query": sample.query,
            "body": sample.body,
        }
        return json.loads(json.dumps(values, default=lambda get_value: get_value(self.scenario)))


def quote_value(value):
    return quote(str(value), safe="", errors="surrogatepass")


def replace_value(container, keys, value):
    """Return a copy of `container` with `value` at `keys`. Missing containers are created."""
    if not keys:
        return value
    key, *inner_keys = keys
    if key == 0:
        first_item, *other_items = container or [None]
        return [replace_value(first_item, inner_keys, value), *other_items]
    container = container or {}
    return container | {key: replace_value(container.get(key), inner_keys, value)}


@contextmanager
def roll_back_commits(database):
    """Turn the application's transactions into savepoints of one that is never committed."""
    with database.engine.connect() as connection:
        connection.begin()
        database.create_session.configure(bind=connection, join_transaction_mode="create_savepoint")
        try:
            yield
        finally:
            database.create_session.configure(bind=database.engine)
