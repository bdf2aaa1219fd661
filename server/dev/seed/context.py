from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from httpx2 import Client

from dev.accounts import AccountOptions, create_account
from dev.api_client import ApiClient
from pannio.core.runtime import Runtime


class BackdatedClock:
    def __init__(self) -> None:
        self.age = timedelta()

    def get_current_time(self) -> datetime:
        return datetime.now(UTC) - self.age

    def set_age(self, **duration: float) -> None:
        self.age = timedelta(**duration)

    def advance_time(self, **duration: float) -> None:
        self.age -= timedelta(**duration)


@dataclass(frozen=True)
class SeededAccount:
    api: ApiClient
    workshop_id: UUID | None
    vehicle_id: UUID | None


@dataclass(frozen=True)
class SeedContext:
    runtime: Runtime
    client: Client
    clock: BackdatedClock

    def create_account(self, role: str, **options: Any) -> SeededAccount:
        account = create_account(self.runtime, AccountOptions(role=role, **options))
        api = ApiClient(self.client, account.token)
        return SeededAccount(api, account.workshop_id, account.vehicle_id)
