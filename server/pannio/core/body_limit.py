from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from pannio.core.error_handlers import build_error_response
from pannio.core.errors import PayloadTooLargeError

MAX_JSON_BODY_BYTES = 64 * 1024
# The largest video, plus its multipart framing.
MAX_UPLOAD_BODY_BYTES = 101 * 1024 * 1024
UPLOAD_PATH = "/media"


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        handler = self._select_handler(scope) if scope["type"] == "http" else self._app
        await handler(scope, receive, send)

    def _select_handler(self, scope: Scope) -> ASGIApp:
        max_bytes = MAX_UPLOAD_BODY_BYTES if scope["path"] == UPLOAD_PATH else MAX_JSON_BODY_BYTES
        # Starlette refuses a declared length in plain text, which the app cannot translate.
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            return build_error_response(PayloadTooLargeError(f"body exceeds max_bytes={max_bytes}"))
        return RequestBodyLimitMiddleware(self._app, max_bytes)
