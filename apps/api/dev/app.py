"""The real application, with fake external services and the /dev routes."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev import seed
from dev.apple import FakeApple
from dev.config import DevEnvironment, build_dev_settings
from dev.mailbox import InMemoryMailer
from dev.router import create_dev_router
from unsaid.app import create_app
from unsaid.core.context import Services


def create_dev_app(environment: DevEnvironment) -> FastAPI:
    settings = build_dev_settings(environment.database_url, environment.api_url)
    mailer = InMemoryMailer()
    apple = FakeApple(settings)
    apple_client = apple.create_client(f"{environment.api_url}/dev/apple")

    app = create_app(settings, Services(mailer=mailer, apple=apple_client))
    for router in (create_dev_router(mailer, apple), seed.router):
        app.include_router(router, prefix="/dev", include_in_schema=False)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=environment.preview_urls,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
