from unittest.mock import patch

import pytest
from sqlalchemy import text

from pannio.accounts.email_codes import EMAIL_RATE_LIMIT, MAX_VALID_CODES_PER_ADDRESS
from pannio.providers.mail import MailDeliveryError
from tests.support.accounts import read_latest_code, request_code, request_email_link, submit_code
from tests.support.database import record_connection_counts

EMAIL = "lena+car@example.com"


@pytest.fixture
def email_at_code_limit(create_remote_client, driver_client):
    for index in range(MAX_VALID_CODES_PER_ADDRESS + 2):
        request_email_link(create_remote_client(f"203.0.113.{index}"), driver_client.email)
    return driver_client.email


def test_link_carries_address_and_code_in_fragment(anonymous_client, mailer, settings):
    code = request_code(anonymous_client, mailer, EMAIL)

    fragment = f"email=lena%2Bcar%40example.com&code={code}"
    assert f"{settings.public_url}sign-in?language=de#{fragment}" in mailer.list_emails()[0].text


def test_email_uses_requested_language(anonymous_client, mailer):
    request_email_link(anonymous_client, EMAIL, language="tr")

    assert mailer.list_emails(EMAIL)[0].subject == "Pannio giriş bağlantınız"


def test_reply_does_not_reveal_account(anonymous_client, driver_client):
    known = request_email_link(anonymous_client, driver_client.email)
    unknown = request_email_link(anonymous_client, EMAIL)

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_code_is_not_stored_in_plain_text(anonymous_client, mailer, engine):
    code = request_code(anonymous_client, mailer, EMAIL)

    with engine.connect() as connection:
        assert code not in connection.scalar(text("SELECT email_codes::text FROM email_codes"))


@pytest.mark.parametrize("email", ["lena", "lena@example", "a@example.com\r\nBcc: b@example.com"])
def test_malformed_address_names_its_field(anonymous_client, email):
    assert request_email_link(anonymous_client, email).json()["fields"] == {"email": "invalid"}


def test_mail_server_failure_is_reported(anonymous_client, mailer):
    with patch.object(mailer, "send_email", side_effect=MailDeliveryError("connection refused")):
        response = request_email_link(anonymous_client, EMAIL)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


def test_sending_holds_no_database_connection(anonymous_client, database, mailer):
    with record_connection_counts(database, mailer, "send_email") as connection_counts:
        request_email_link(anonymous_client, EMAIL)

    assert connection_counts == [0]


def test_request_limit_applies_only_to_its_client(anonymous_client, stranger_client):
    for _ in range(EMAIL_RATE_LIMIT.max_hits):
        request_email_link(stranger_client, EMAIL)

    assert request_email_link(stranger_client, EMAIL).status_code == 429
    assert request_email_link(anonymous_client, EMAIL).is_success


def test_emails_to_one_address_are_limited_across_clients(email_at_code_limit, mailer):
    assert len(mailer.list_emails(email_at_code_limit)) == MAX_VALID_CODES_PER_ADDRESS


def test_driver_signs_in_after_strangers_reach_email_limit(
    anonymous_client, email_at_code_limit, mailer
):
    request_email_link(anonymous_client, email_at_code_limit).raise_for_status()

    code = read_latest_code(mailer, email_at_code_limit)

    assert submit_code(anonymous_client, email_at_code_limit, code).is_success


def test_sign_in_page_links_to_app_in_requested_language(anonymous_client):
    response = anonymous_client.get("/sign-in", params={"language": "pl"})

    assert 'href="pannio://sign-in">Otwórz Pannio</a>' in response.text
