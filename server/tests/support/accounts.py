"""Requests of the sign-in flows."""

import re

from tests.support.client import read_json


def build_bearer_header(token):
    return {"Authorization": f"Bearer {token}"}


def submit_password(client, email, password):
    return client.post("/auth/login", json={"email": email, "password": password})


def create_second_login(anonymous_client, account):
    """Return the bearer header of another device of `account`."""
    response = submit_password(anonymous_client, account.email, account.password)
    return build_bearer_header(read_json(response)["token"])


def request_email_link(client, email, **fields):
    return client.post("/auth/email-link", json={"email": email, **fields})


def read_latest_code(mailer, email):
    return re.search(r"code=(\w+)", mailer.list_emails(email)[0].text)[1]


def request_code(client, mailer, email):
    request_email_link(client, email).raise_for_status()
    return read_latest_code(mailer, email)


def submit_code(client, email, code, **fields):
    return client.post("/auth/email-link/verify", json={"email": email, "code": code, **fields})
