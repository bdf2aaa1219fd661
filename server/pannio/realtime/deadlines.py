"""Sends heartbeats and closes the sockets whose clients have stopped reading.

One task checks all sockets, which is cheaper than a timer for each heartbeat and each frame.
"""

import asyncio
import time

from pannio.core.events import HeartbeatEvent
from pannio.realtime.registry import HEARTBEAT_INTERVAL_SECONDS, CloseCode, SocketRegistry

DEADLINE_CHECK_INTERVAL_SECONDS = 1
HEARTBEAT_FRAME = HeartbeatEvent().model_dump_json()


async def run_deadline_checks(registry: SocketRegistry) -> None:
    while True:
        await asyncio.sleep(DEADLINE_CHECK_INTERVAL_SECONDS)
        check_deadlines(registry, time.monotonic())


def check_deadlines(registry: SocketRegistry, now: float) -> None:
    for subscription in registry.iterate_subscriptions():
        if subscription.send_due_at is not None and subscription.send_due_at <= now:
            subscription.request_close(CloseCode.LIMIT_EXCEEDED)
        elif subscription.heartbeat_due_at <= now:
            subscription.heartbeat_due_at += HEARTBEAT_INTERVAL_SECONDS
            subscription.enqueue_frame(HEARTBEAT_FRAME)
