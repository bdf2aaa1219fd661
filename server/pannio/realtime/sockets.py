"""Serves one accepted socket."""

import asyncio
from contextlib import suppress
from typing import Any

from fastapi import WebSocket, WebSocketDisconnect

from pannio.core.events import HeartbeatEvent
from pannio.realtime.registry import Subscription

HEARTBEAT_INTERVAL_SECONDS = 25
HEARTBEAT_FRAME = HeartbeatEvent().model_dump_json()
SEND_TIMEOUT_SECONDS = 10


async def serve_socket(websocket: WebSocket, subscription: Subscription) -> None:
    """Return when the client disconnects or stops reading, or `subscription` is closed."""
    tasks = [
        asyncio.create_task(send_frames(websocket, subscription.frames)),
        asyncio.create_task(enqueue_heartbeats(subscription)),
        asyncio.create_task(discard_client_frames(websocket)),
    ]
    stop_conditions: list[asyncio.Future[Any]] = [*tasks, subscription.close_code]
    try:
        await asyncio.wait(stop_conditions, return_when=asyncio.FIRST_COMPLETED)
        is_connected = not any(task.done() for task in tasks)
    finally:
        for task in tasks:
            task.cancel()
    if is_connected:
        with suppress(TimeoutError, WebSocketDisconnect):
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await websocket.close(subscription.close_code.result())


async def send_frames(websocket: WebSocket, frames: asyncio.Queue[str]) -> None:
    with suppress(TimeoutError, WebSocketDisconnect):
        while True:
            frame = await frames.get()
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await websocket.send_text(frame)


async def enqueue_heartbeats(subscription: Subscription) -> None:
    while True:
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        subscription.enqueue_frame(HEARTBEAT_FRAME)


async def discard_client_frames(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
