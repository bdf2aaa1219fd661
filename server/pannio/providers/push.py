from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class PushMessage:
    """One notification for one device. `data` reaches the app when the user taps it."""

    idempotency_key: str
    device_token: str
    platform: str
    title: str
    body: str
    data: dict[str, str]


class InvalidDeviceTokenError(Exception):
    """The push service no longer knows the device token, which is then deleted."""


class PushSender(Protocol):
    """Called from many threads. Each call must time out within seconds.

    The app reads `data` from the payload key `body` on APNs, and from the data map on FCM.
    """

    def send_push(self, message: PushMessage) -> None:
        """Deliver `message`. Any exception but `InvalidDeviceTokenError` causes a retry."""
