"""The settings and providers that the dev entry hands to `create_app` and `create_worker`."""

from dataclasses import dataclass
from pathlib import Path

from sqlalchemy import create_engine

from dev.fakes.clock import OffsetClock
from dev.fakes.mail import FakeMailer
from dev.fakes.payments import FakePaymentService
from dev.fakes.push import FakePushSender
from pannio.core.database import parse_database_url
from pannio.core.runtime import Providers
from pannio.core.settings import Settings
from pannio.providers.storage import DiskStorage

DEFAULT_API_PORT = 8000
DATA_DIRECTORY = Path(__file__).parent / ".data"


@dataclass(frozen=True)
class FakeProviders(Providers):
    clock: OffsetClock
    mailer: FakeMailer
    payment_service: FakePaymentService
    push_sender: FakePushSender


def build_dev_settings(database_url: str, port: int = DEFAULT_API_PORT) -> Settings:
    url = parse_database_url(database_url)
    # The broker's tables go into the `dev` schema, where Alembic does not compare them.
    broker_url = url.update_query_dict({"options": "-csearch_path=dev"})
    return Settings(
        database_url=database_url,
        celery_broker_url=f"sqla+{broker_url.render_as_string(hide_password=False)}",
        secret_key="pannio-development-key-0123456789-not-a-secret",
        public_url=f"http://localhost:{port}",
        media_directory=DATA_DIRECTORY / str(url.database) / "media",
        smtp_host="localhost",
        mail_from="Pannio <hello@pannio.example>",
        privacy_policy_url="https://pannio.example/privacy",
        legal_notice_url="https://pannio.example/legal-notice",
    )


def build_fake_providers(settings: Settings) -> FakeProviders:
    engine = create_engine(
        parse_database_url(settings.database_url), pool_size=2, pool_pre_ping=True
    )
    return FakeProviders(
        clock=OffsetClock(engine),
        mailer=FakeMailer(engine),
        storage=DiskStorage(settings.media_directory),
        payment_service=FakePaymentService(engine),
        push_sender=FakePushSender(engine),
    )
