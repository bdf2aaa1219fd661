from typing import Any

from fastapi import FastAPI

from pannio.accounts.router import router as accounts_router
from pannio.approvals.router import router as approvals_router
from pannio.booking.router import router as booking_router
from pannio.chat.router import router as chat_router
from pannio.core.body_limit import BodyLimitMiddleware
from pannio.core.database import Database
from pannio.core.error_handlers import ErrorResponse, add_error_handlers
from pannio.core.logs import RequestLogMiddleware
from pannio.core.router import router as core_router
from pannio.core.runtime import Providers, Runtime
from pannio.core.settings import Settings
from pannio.disputes.router import router as disputes_router
from pannio.job_views.router import router as job_views_router
from pannio.media.router import router as media_router
from pannio.notifications.router import router as notifications_router
from pannio.payouts.router import router as payouts_router
from pannio.postcodes.router import router as postcodes_router
from pannio.privacy.router import router as privacy_router
from pannio.profiles.router import router as profiles_router
from pannio.realtime.router import router as realtime_router
from pannio.reviews.router import router as reviews_router
from pannio.teams.router import router as teams_router
from pannio.tracking.router import router as tracking_router
from pannio.vehicles.router import router as vehicles_router
from pannio.workshop_views.router import router as workshop_views_router

UVICORN_OPTIONS: dict[str, Any] = {
    # The access log would hold positions and signed URLs.
    "access_log": False,
    "log_config": None,
    # Longer than the payment timeout, so that a shutdown lets an acceptance finish.
    "timeout_graceful_shutdown": 25,
    "ws_max_size": 1024,
    # Heartbeats keep a connection open, so protocol pings only have to find dead clients.
    "ws_ping_interval": 60,
    # Compression doubles the memory of an idle socket, and events are small.
    "ws_per_message_deflate": False,
}

# Routes are matched in order, so dispatch and pings come first.
ROUTERS = [
    booking_router,
    tracking_router,
    core_router,
    accounts_router,
    profiles_router,
    media_router,
    postcodes_router,
    realtime_router,
    notifications_router,
    vehicles_router,
    teams_router,
    workshop_views_router,
    approvals_router,
    job_views_router,
    chat_router,
    disputes_router,
    reviews_router,
    payouts_router,
    privacy_router,
]


def create_unconfigured_app() -> FastAPI:
    """Return the routes without a runtime, which is enough to describe the API."""
    app = FastAPI(
        title="Pannio API",
        version="1.1.0",
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, providers: Providers) -> FastAPI:
    app = create_unconfigured_app()
    database = Database(settings.database_url, settings.database_pool_size)
    app.state.runtime = Runtime(settings, providers, database)
    return app
