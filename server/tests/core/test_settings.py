import pytest

from pannio.production import build_providers, load_settings

ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///pannio",
    "CELERY_BROKER_URL": "redis://localhost",
    "SECRET_KEY": "Zk3v9QmT7rLx2WbN8cYd5HsJ4pGa6UeF",
    "PUBLIC_URL": "https://api.pannio.example",
    "MEDIA_DIRECTORY": "media",
    "SMTP_HOST": "localhost",
    "MAIL_FROM": "hello@pannio.example",
    "PRIVACY_POLICY_URL": "https://pannio.example/privacy",
    "LEGAL_NOTICE_URL": "https://pannio.example/legal-notice",
}


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_missing_setting_stops_start_up_with_its_name(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"^{name}: "):
        load_settings()


@pytest.mark.parametrize("secret_key", ["too-short", "changeme" * 8])
def test_weak_secret_stops_start_up(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(SystemExit, match=r"^SECRET_KEY: "):
        load_settings()


def test_unimportable_payment_service_stops_start_up(monkeypatch):
    monkeypatch.setenv("PAYMENT_SERVICE", "missing_module:create_service")

    with pytest.raises(SystemExit, match=r"^PAYMENT_SERVICE: "):
        load_settings()


def test_no_vendor_is_configured_by_default():
    providers = build_providers(load_settings())

    assert (providers.payment_service, providers.push_sender) == (None, None)
