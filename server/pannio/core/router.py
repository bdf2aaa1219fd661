from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from pannio.core.dependencies import AppRuntime, DatabaseSession
from pannio.core.schemas import ApiModel

router = APIRouter(tags=["core"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


class ConfigResponse(ApiModel):
    privacy_policy_url: str
    legal_notice_url: str


@router.get("/health")
def get_health(session: DatabaseSession) -> HealthResponse:
    """Answer 200 while the database is reachable, and 503 otherwise."""
    session.execute(select(1))
    return HealthResponse(status="ok")


@router.get("/config")
async def get_config(runtime: AppRuntime) -> ConfigResponse:
    return ConfigResponse(
        privacy_policy_url=str(runtime.settings.privacy_policy_url),
        legal_notice_url=str(runtime.settings.legal_notice_url),
    )
