"""Assembles the application from its feature packages."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from unsaid.access.router import router as access_router
from unsaid.accounts.router import router as accounts_router
from unsaid.analytics.router import router as analytics_router
from unsaid.api_keys.router import router as api_keys_router
from unsaid.auth.router import router as auth_router
from unsaid.boxes.public_router import router as public_boxes_router
from unsaid.boxes.router import router as boxes_router
from unsaid.core.config import Settings
from unsaid.core.context import Runtime, Services
from unsaid.core.error_handling import add_error_handling
from unsaid.core.errors import ErrorResponse
from unsaid.core.headers import DefaultHeadersMiddleware
from unsaid.core.server import MAX_BODY_BYTES
from unsaid.exports.router import router as exports_router
from unsaid.health import router as health_router
from unsaid.inbox.router import router as inbox_router
from unsaid.integrations.router import router as integrations_router
from unsaid.jobs.schedule import run_jobs
from unsaid.pages.error_pages import render_error_page
from unsaid.pages.router import router as pages_router
from unsaid.realtime.server import RealtimeServer
from unsaid.submissions.router import router as submissions_router

ROUTERS = (
    health_router,
    auth_router,
    accounts_router,
    api_keys_router,
    boxes_router,
    public_boxes_router,
    access_router,
    submissions_router,
    inbox_router,
    analytics_router,
    exports_router,
    integrations_router,
    pages_router,
)

# Imported modules live as long as the process. Scanning them again would stall the event loop
# during each full garbage collection.
gc.freeze()


def create_app(settings: Settings, services: Services) -> FastAPI:
    realtime = RealtimeServer(settings)
    runtime = Runtime(settings, services, realtime.events)

    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with runtime.run(), realtime.run(runtime), run_jobs(runtime):
            yield

    app = FastAPI(
        title="Unsaid API",
        version=version("unsaid"),
        lifespan=run_lifespan,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            "5XX": {"model": ErrorResponse, "description": "The server failed. Retry later."},
        },
        generate_unique_id_function=lambda route: route.name,
        # The documentation pages load scripts from a third party.
        docs_url=None,
        redoc_url=None,
        # OpenTelemetry would record query strings and exception messages.
        telemetry={"tracing": False, "logs": False},
    )
    app.state.runtime = runtime
    for router in ROUTERS:
        app.include_router(router)

    # Each middleware wraps the ones added before it.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    add_error_handling(app, render_error_page)
    app.add_middleware(DefaultHeadersMiddleware)
    app.add_middleware(realtime.wrap_app)
    return app
