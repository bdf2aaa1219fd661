from functools import partial

import pytest

from pannio.accounts.email_verification import MAX_ATTEMPTS_PER_CODE
from pannio.accounts.schemas import normalise_code
from tests.support.accounts import request_code, submit_code
from tests.support.client import read_json
from tests.support.concurrency import run_concurrently

EMAIL = "ewa@example.com"
DETAILS = {"name": "Ewa Nowak", "role": "workshop_member", "language": "pl"}
# No code contains the letter U.
INCORRECT_CODE = "UUUUUUUU"


@pytest.fixture
def code(anonymous_client, mailer):
    return request_code(anonymous_client, mailer, EMAIL)


def submit_sign_up(client, code, **overrides):
    return submit_code(client, EMAIL, code, **DETAILS | overrides)


def submit_incorrect_codes(client, attempt_count):
    for _ in range(attempt_count):
        submit_sign_up(client, INCORRECT_CODE)


def test_code_creates_account_without_password(anonymous_client, code):
    user = read_json(submit_sign_up(anonymous_client, code))["user"]

    assert user.items() >= (DETAILS | {"email": EMAIL, "hasPassword": False}).items()


def test_sign_up_details_do_not_change_existing_account(anonymous_client, code, create_driver):
    driver = create_driver(email=EMAIL)

    user = read_json(submit_sign_up(anonymous_client, code))["user"]

    assert (user["id"], user["role"], user["name"]) == (driver.user_id, "driver", "Lena Krüger")


def test_new_address_requires_details(anonymous_client, code):
    assert submit_code(anonymous_client, EMAIL, code).json()["code"] == "account_details_required"


def test_code_stays_valid_until_details_arrive(anonymous_client, code):
    submit_code(anonymous_client, EMAIL, code)

    assert submit_sign_up(anonymous_client, code).is_success


def test_incorrect_code_does_not_reveal_account(anonymous_client, code, mailer, driver_client):
    request_code(anonymous_client, mailer, driver_client.email)

    known = submit_code(anonymous_client, driver_client.email, INCORRECT_CODE)
    unknown = submit_code(anonymous_client, EMAIL, INCORRECT_CODE)

    assert (known.status_code, known.json()) == (unknown.status_code, unknown.json())


def test_reviewer_role_cannot_be_chosen(anonymous_client, code):
    response = submit_sign_up(anonymous_client, code, role="reviewer")

    assert response.json()["fields"] == {"role": "invalid"}


def test_code_of_another_address_is_refused(anonymous_client, code, driver_client):
    response = submit_code(anonymous_client, driver_client.email, code)

    assert response.json()["code"] == "invalid_email_code"


def test_code_ignores_case_and_separators(anonymous_client, code):
    assert submit_sign_up(anonymous_client, f" {code[:4]}-{code[4:]} ".lower()).is_success


def test_letters_that_resemble_digits_are_read_as_digits():
    assert normalise_code("oOiIlLAB") == "001111AB"


def test_concurrent_submissions_redeem_code_once(anonymous_client, code):
    responses = run_concurrently(*[partial(submit_sign_up, anonymous_client, code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


def test_sign_in_invalidates_other_codes(anonymous_client, code, mailer):
    read_json(submit_sign_up(anonymous_client, request_code(anonymous_client, mailer, EMAIL)))

    assert submit_sign_up(anonymous_client, code).status_code == 401


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 200), (15, 401)])
def test_code_expires(anonymous_client, code, clock, elapsed_minutes, expected_status):
    clock.advance_time(minutes=elapsed_minutes)

    assert submit_sign_up(anonymous_client, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(anonymous_client, code, failure_count, expected_status):
    submit_incorrect_codes(anonymous_client, failure_count)

    assert submit_sign_up(anonymous_client, code).status_code == expected_status


def test_new_code_has_its_own_attempts(anonymous_client, code, mailer):
    submit_incorrect_codes(anonymous_client, MAX_ATTEMPTS_PER_CODE)

    new_code = request_code(anonymous_client, mailer, EMAIL)

    assert submit_sign_up(anonymous_client, new_code).is_success


def test_stranger_cannot_exhaust_attempts(anonymous_client, stranger_client, code):
    submit_incorrect_codes(stranger_client, MAX_ATTEMPTS_PER_CODE)

    assert submit_sign_up(anonymous_client, code).is_success


def test_request_of_stranger_keeps_code_valid(anonymous_client, stranger_client, code, mailer):
    request_code(stranger_client, mailer, EMAIL)

    assert submit_sign_up(anonymous_client, code).is_success
