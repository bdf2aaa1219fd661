"""Serves one accepted socket."""

import asyncio
import time
from contextlib import suppress
from typing import Any

from fastapi import WebSocket, WebSocketDisconnect

from pannio.realtime.registry import Subscription

SEND_TIMEOUT_SECONDS = 10


async def serve_socket(websocket: WebSocket, subscription: Subscription) -> None:
    """Return when the client disconnects or `subscription` is closed."""
    tasks = [
        asyncio.create_task(send_frames(websocket, subscription)),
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


async def send_frames(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            frame = await subscription.frames.get()
            subscription.send_due_at = time.monotonic() + SEND_TIMEOUT_SECONDS
            await websocket.send_text(frame)
            subscription.send_due_at = None


async def discard_client_frames(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
