"""Builds the settings, the providers and the API from environment variables."""

from fastapi import FastAPI
from pydantic import ValidationError

from pannio.api import create_app
from pannio.core.logs import configure_logging
from pannio.core.runtime import Providers
from pannio.core.settings import Settings
from pannio.providers.clock import SystemClock
from pannio.providers.smtp import SmtpMailer
from pannio.providers.storage import DiskStorage


def load_settings() -> Settings:
    """Return the settings, or exit with one line for each variable that is missing or invalid."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [f"{str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors()]
        raise SystemExit("\n".join(lines)) from None


def build_providers(settings: Settings) -> Providers:
    return Providers(
        clock=SystemClock(),
        mailer=SmtpMailer(
            host=settings.smtp_host,
            port=settings.smtp_port,
            sender=settings.mail_from,
            security=settings.smtp_security,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        ),
        storage=DiskStorage(settings.media_directory),
        payment_service=settings.payment_service() if settings.payment_service else None,
        push_sender=settings.push_sender() if settings.push_sender else None,
    )


def create_production_app() -> FastAPI:
    configure_logging()
    settings = load_settings()
    return create_app(settings, build_providers(settings))
