"""The production entry point, which `unsaid serve` runs in each worker."""

import sys
from typing import TypeVar

from fastapi import FastAPI
from pydantic import ValidationError
from pydantic_settings import BaseSettings

from unsaid.app import create_app
from unsaid.core.apple import AppleClient
from unsaid.core.context import Services
from unsaid.core.logging import configure_logging
from unsaid.core.mail import SmtpMailer
from unsaid.core.production_config import ProductionSettings

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with a list of every missing or unsafe setting."""
    try:
        return settings_class()
    except ValidationError as validation_error:
        lines = ["These settings are missing or unsafe:"]
        for error in validation_error.errors():
            name = "__".join(str(part) for part in error["loc"]).upper()
            lines.append(f"  {name}: {error['msg'].removeprefix('Value error, ')}")
        sys.exit("\n".join(lines))


def create_production_app() -> FastAPI:
    configure_logging()
    settings = load_settings(ProductionSettings)
    mailer = SmtpMailer(
        host=settings.smtp_host,
        port=settings.smtp_port,
        security=settings.smtp_security,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value(),
        sender=settings.mail_from,
        timeout_seconds=settings.smtp_timeout_seconds,
    )
    apple = AppleClient(
        settings,
        base_url=settings.apple_url,
        key_id=settings.apple_key_id,
        private_key=settings.apple_private_key.get_secret_value(),
    )
    return create_app(settings, Services(mailer=mailer, apple=apple))
