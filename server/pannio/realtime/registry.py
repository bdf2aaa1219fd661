"""The open sockets of one API process. Only the event loop's thread uses this module."""

import asyncio
import time
from collections.abc import Collection, Iterable, Iterator
from contextlib import contextmanager
from enum import IntEnum
from uuid import UUID

HEARTBEAT_INTERVAL_SECONDS = 25
MAX_QUEUED_FRAMES = 256
MAX_SOCKETS_PER_USER = 20


class CloseCode(IntEnum):
    LIMIT_EXCEEDED = 1008
    EVENTS_INTERRUPTED = 1012
    LOGIN_ENDED = 4401


class Subscription:
    def __init__(self, login_id: UUID) -> None:
        self.login_id = login_id
        self.frames: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_FRAMES)
        self.close_code: asyncio.Future[CloseCode] = asyncio.Future()
        # Values of `time.monotonic`. `send_due_at` is None unless a frame is being sent.
        self.heartbeat_due_at = time.monotonic() + HEARTBEAT_INTERVAL_SECONDS
        self.send_due_at: float | None = None

    def enqueue_frame(self, frame: str) -> None:
        try:
            self.frames.put_nowait(frame)
        except asyncio.QueueFull:
            self.request_close(CloseCode.LIMIT_EXCEEDED)

    def request_close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)


class SocketRegistry:
    def __init__(self) -> None:
        # Set while the LISTEN connection is up. A socket opened at another time would miss events.
        self.listening = asyncio.Event()
        self._subscriptions_by_user_id: dict[UUID, list[Subscription]] = {}

    @contextmanager
    def open_subscription(self, user_id: UUID, login_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(login_id)
        subscriptions = self._subscriptions_by_user_id.setdefault(user_id, [])
        subscriptions.append(subscription)
        for excess_subscription in subscriptions[:-MAX_SOCKETS_PER_USER]:
            excess_subscription.request_close(CloseCode.LIMIT_EXCEEDED)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_user_id[user_id]

    def broadcast_frame(self, user_ids: Iterable[UUID], frame: str) -> None:
        for user_id in user_ids:
            for subscription in self._subscriptions_by_user_id.get(user_id, ()):
                subscription.enqueue_frame(frame)

    def list_login_ids(self) -> set[UUID]:
        return {subscription.login_id for subscription in self.iterate_subscriptions()}

    def close_sockets(self, login_ids: Collection[UUID], code: CloseCode) -> None:
        for subscription in self.iterate_subscriptions():
            if subscription.login_id in login_ids:
                subscription.request_close(code)

    def iterate_subscriptions(self) -> Iterator[Subscription]:
        for subscriptions in self._subscriptions_by_user_id.values():
            yield from subscriptions
