"""Routes for the dev menu and the end-to-end tests."""

from typing import Annotated, cast
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from pydantic import Field

from dev.accounts import Account, AccountOptions, create_account
from dev.environment import FakeProviders
from dev.fakes.payments import LedgerEntry
from dev.logins import DEV_LOGINS, DevLogin
from pannio.core.dependencies import AppRuntime
from pannio.core.pagination import Page
from pannio.core.schemas import ApiModel
from pannio.periodic_tasks import run_all_tasks
from pannio.providers.mail import Email
from pannio.providers.push import PushMessage

router = APIRouter(prefix="/dev", include_in_schema=False)


class ClockRequest(ApiModel):
    advance_seconds: float = Field(ge=0)


async def get_fakes(runtime: AppRuntime) -> FakeProviders:
    return cast(FakeProviders, runtime.providers)


Fakes = Annotated[FakeProviders, Depends(get_fakes)]


@router.post("/accounts", status_code=201)
def create_dev_account(body: AccountOptions, runtime: AppRuntime) -> Account:
    return create_account(runtime, body)


@router.get("/logins")
def list_logins() -> Page[DevLogin]:
    return Page(items=DEV_LOGINS)


@router.get("/emails")
def list_emails(fakes: Fakes, to: str | None = None) -> Page[Email]:
    return Page(items=fakes.mailer.list_emails(to))


@router.get("/pushes")
def list_pushes(
    fakes: Fakes, device_token: Annotated[str | None, Query(alias="deviceToken")] = None
) -> Page[PushMessage]:
    return Page(items=fakes.push_sender.list_pushes(device_token))


@router.get("/payments")
def list_payments(
    fakes: Fakes, job_id: Annotated[UUID | None, Query(alias="jobId")] = None
) -> Page[LedgerEntry]:
    return Page(items=fakes.payment_service.list_ledger_entries(job_id))


@router.post("/clock", status_code=204)
def advance_clock(body: ClockRequest, fakes: Fakes, runtime: AppRuntime) -> None:
    fakes.clock.advance_time(body.advance_seconds)
    run_all_tasks(runtime)


@router.delete("/clock", status_code=204)
def reset_clock(fakes: Fakes) -> None:
    fakes.clock.reset_time()
