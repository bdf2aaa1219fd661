from functools import partialmethod

from dev.accounts import AccountOptions, create_account


class AccountClient:
    """Sends requests as one account. Ids are strings, as they are in JSON."""

    def __init__(self, client, account):
        self._client = client
        self.token = account.token
        self.headers = {"Authorization": f"Bearer {account.token}"}
        self.email = account.email
        self.password = account.password
        self.user_id = str(account.user.id)
        self.vehicle_id = account.vehicle_id and str(account.vehicle_id)
        self.workshop_id = account.workshop_id and str(account.workshop_id)
        self.application_id = account.application_id and str(account.application_id)

    def send_request(self, method, path, **options):
        return self._client.request(method, path, headers=self.headers, **options)

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")

    def connect_socket(self):
        return self._client.websocket_connect("/ws", headers=dict(self.headers))


def create_account_client(client, runtime, **options):
    return AccountClient(client, create_account(runtime, AccountOptions(**options)))


def read_json(response):
    """Return the body of a response that is expected to be successful."""
    assert response.is_success, f"status={response.status_code} body={response.text}"
    return response.json()


def list_item_ids(client, path, **params):
    return [item["id"] for item in read_json(client.get(path, params=params))["items"]]
