from typing import Any

from httpx2 import Client


class ApiClient:
    """Calls the public API as one user. Each method returns the JSON body or raises."""

    def __init__(self, client: Client, token: str) -> None:
        self._client = client
        self._headers = {"Authorization": f"Bearer {token}"}

    def get(self, path: str, **params: Any) -> Any:
        return self._send_request("GET", path, params=params)

    def post(self, path: str, **body: Any) -> Any:
        return self._send_request("POST", path, json=body)

    def upload_file(self, file_name: str, content: bytes) -> str:
        """Return the id of the upload."""
        return str(self._send_request("POST", "/media", files={"file": (file_name, content)})["id"])

    def _send_request(self, method: str, path: str, **options: Any) -> Any:
        response = self._client.request(method, path, headers=self._headers, **options)
        response.raise_for_status()
        return response.json() if response.content else None
