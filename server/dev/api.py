from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dev.environment import build_fake_providers
from dev.router import router
from pannio.api import create_app
from pannio.core.settings import Settings

BEARER_SUBPROTOCOL = "bearer"


class BearerSubprotocolMiddleware:
    """Converts the subprotocols `["bearer", token]` to the header that a browser cannot send."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        subprotocols = scope.get("subprotocols", [])
        if len(subprotocols) != 2 or subprotocols[0] != BEARER_SUBPROTOCOL:
            await self._app(scope, receive, send)
            return

        async def send_with_subprotocol(message: Message) -> None:
            if message["type"] == "websocket.accept":
                message["subprotocol"] = BEARER_SUBPROTOCOL
            await send(message)

        headers = [*scope["headers"], (b"authorization", f"Bearer {subprotocols[1]}".encode())]
        await self._app({**scope, "headers": headers}, receive, send_with_subprotocol)


def create_dev_app(settings: Settings) -> FastAPI:
    app = create_app(settings, build_fake_providers(settings))
    app.include_router(router)
    app.add_middleware(BearerSubprotocolMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
