import json
import unicodedata
from unittest.mock import patch

import pytest

from pannio.accounts.passwords import PASSWORD_RATE_LIMIT, password_context
from tests.support.accounts import build_bearer_header, create_second_login, submit_password
from tests.support.client import read_json
from tests.support.database import record_connection_counts


def exhaust_password_attempts(client, email):
    for _ in range(PASSWORD_RATE_LIMIT.max_hits):
        submit_password(client, email, "incorrect")


def set_password(client, password):
    return client.put("/me/password", json={"password": password})


def test_correct_password_returns_usable_token(anonymous_client, driver_client):
    login = read_json(
        submit_password(anonymous_client, driver_client.email, driver_client.password)
    )

    user = read_json(anonymous_client.get("/me", headers=build_bearer_header(login["token"])))
    assert user["id"] == driver_client.user_id


@pytest.mark.parametrize("typed_email", [" Ipek@Example.COM ", "İpek@example.com"])
def test_email_ignores_case_and_outer_spaces(anonymous_client, create_driver, typed_email):
    driver = create_driver(email="ipek@example.com")

    assert submit_password(anonymous_client, typed_email, driver.password).is_success


def test_incorrect_password_and_unknown_address_get_same_reply(anonymous_client, driver_client):
    known = submit_password(anonymous_client, driver_client.email, "incorrect")
    unknown = submit_password(anonymous_client, "nobody@example.com", "incorrect")

    assert known.json()["code"] == "invalid_credentials"
    assert (unknown.status_code, unknown.json()) == (known.status_code, known.json())


def test_unknown_address_costs_one_hash_verification(anonymous_client):
    with patch.object(password_context, "dummy_verify") as dummy_verify:
        submit_password(anonymous_client, "nobody@example.com", "incorrect")

    dummy_verify.assert_called_once()


def test_hashing_holds_no_database_connection(anonymous_client, driver_client, database):
    with record_connection_counts(database, password_context, "verify") as connection_counts:
        submit_password(anonymous_client, driver_client.email, "incorrect")

    assert connection_counts == [0]


@pytest.mark.parametrize("password", ["a\x00b", "\ud800", "x" * 5000])
def test_malformed_password_is_client_error(anonymous_client, driver_client, password):
    response = anonymous_client.post(
        "/auth/login",
        content=json.dumps({"email": driver_client.email, "password": password}),
        headers={"Content-Type": "application/json"},
    )

    assert response.is_client_error


def test_repeated_attempts_are_limited_with_retry_after(stranger_client, driver_client):
    exhaust_password_attempts(stranger_client, driver_client.email)

    response = submit_password(stranger_client, driver_client.email, driver_client.password)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


def test_stranger_cannot_lock_driver_out(anonymous_client, stranger_client, driver_client):
    exhaust_password_attempts(stranger_client, driver_client.email)

    assert submit_password(anonymous_client, driver_client.email, driver_client.password).is_success


def test_addresses_of_one_ipv6_prefix_share_limit(create_remote_client, driver_client):
    exhaust_password_attempts(create_remote_client("2001:db8::1"), driver_client.email)

    response = submit_password(create_remote_client("2001:db8::2"), driver_client.email, "guess")

    assert response.status_code == 429


@pytest.mark.parametrize(("typed_password", "expected_status"), [("ş" * 40, 200), ("ş" * 39, 401)])
def test_long_password_is_not_truncated(
    anonymous_client, driver_client, typed_password, expected_status
):
    set_password(driver_client, "ş" * 40)

    response = submit_password(anonymous_client, driver_client.email, typed_password)

    assert response.status_code == expected_status


def test_password_matches_in_decomposed_form(anonymous_client, driver_client):
    set_password(driver_client, "Zündschlüssel")

    typed_password = unicodedata.normalize("NFD", "Zündschlüssel")

    assert submit_password(anonymous_client, driver_client.email, typed_password).is_success


def test_short_password_is_refused(driver_client):
    assert set_password(driver_client, "1234567").json()["fields"] == {"password": "too_short"}


def test_new_password_revokes_only_other_logins(anonymous_client, driver_client):
    other_headers = create_second_login(anonymous_client, driver_client)

    set_password(driver_client, "a new password")

    assert anonymous_client.get("/me", headers=other_headers).status_code == 401
    assert driver_client.get("/me").is_success
