from collections.abc import Callable
from dataclasses import dataclass

from pannio.core.database import Database
from pannio.core.settings import Settings
from pannio.providers.clock import Clock
from pannio.providers.mail import Mailer
from pannio.providers.payment import PaymentService
from pannio.providers.push import PushSender
from pannio.providers.storage import Storage


@dataclass(frozen=True)
class Providers:
    clock: Clock
    mailer: Mailer
    storage: Storage
    payment_service: PaymentService | None
    push_sender: PushSender | None


@dataclass(frozen=True)
class Runtime:
    """What one API or worker process shares between its requests or tasks."""

    settings: Settings
    providers: Providers
    database: Database


@dataclass(frozen=True)
class PeriodicTask:
    """`function` must be idempotent and safe to run in several processes at once."""

    function: Callable[[Runtime], None]
    interval_seconds: int
