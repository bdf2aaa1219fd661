from collections.abc import Callable
from pathlib import Path
from typing import Literal

from pydantic import Field, HttpUrl, ImportString, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from pannio.providers.payment import PaymentService
from pannio.providers.push import PushSender

MIN_DISTINCT_SECRET_CHARACTERS = 12


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name, in upper case."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str
    database_pool_size: int = Field(default=16, ge=1)
    celery_broker_url: str
    secret_key: SecretStr = Field(min_length=32)
    public_url: HttpUrl
    media_directory: Path

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str

    payment_service: ImportString[Callable[[], PaymentService]] | None = None
    payment_timeout_seconds: float = Field(default=20, gt=0, le=20)
    push_sender: ImportString[Callable[[], PushSender]] | None = None

    privacy_policy_url: HttpUrl
    legal_notice_url: HttpUrl

    ios_app_id: str | None = None
    android_package: str | None = None
    android_certificate_fingerprints: list[str] = []
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret(cls, secret_key: SecretStr) -> SecretStr:
        if len(set(secret_key.get_secret_value())) < MIN_DISTINCT_SECRET_CHARACTERS:
            raise ValueError("expected a random value, such as from `openssl rand -base64 48`")
        return secret_key
