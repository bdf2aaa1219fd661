import pytest
from sqlalchemy import func, select
from starlette.websockets import WebSocketDisconnect

from pannio.accounts.models import EmailCode, Login
from tests.support.accounts import build_bearer_header, create_second_login, request_email_link


def test_logout_revokes_token(driver_client):
    driver_client.post("/auth/logout")

    assert driver_client.get("/me").json()["code"] == "unauthenticated"


def test_logout_keeps_other_logins(anonymous_client, driver_client):
    other_headers = create_second_login(anonymous_client, driver_client)

    driver_client.post("/auth/logout")

    assert anonymous_client.get("/me", headers=other_headers).is_success


def test_new_password_closes_socket_of_other_login(anonymous_client, driver_client):
    other_headers = create_second_login(anonymous_client, driver_client)

    with anonymous_client.websocket_connect("/ws", headers=other_headers) as socket:
        driver_client.put("/me/password", json={"password": "a new password"})

        with pytest.raises(WebSocketDisconnect):
            socket.receive_json()


def test_tampered_token_is_refused(anonymous_client, driver_client):
    unsigned_token = driver_client.token.rpartition(".")[0]

    response = anonymous_client.get("/me", headers=build_bearer_header(f"{unsigned_token}.AAAA"))

    assert response.status_code == 401


@pytest.mark.parametrize(
    ("role", "elapsed_hours", "expected_status"),
    [
        ("driver", 364 * 24, 200),
        ("driver", 365 * 24, 401),
        ("reviewer", 11, 200),
        ("reviewer", 12, 401),
    ],
)
def test_login_expires_by_role(create_client, clock, role, elapsed_hours, expected_status):
    client = create_client(role=role)

    clock.advance_time(hours=elapsed_hours)

    assert client.get("/me").status_code == expected_status


@pytest.mark.parametrize("model", [Login, EmailCode])
def test_worker_deletes_expired_rows(reviewer_client, engine, model, run_worker_after):
    request_email_link(reviewer_client, reviewer_client.email).raise_for_status()

    run_worker_after(hours=12)

    with engine.connect() as connection:
        assert connection.scalar(select(func.count()).select_from(model)) == 0
