import pytest

from tests.support.chat import (
    create_message,
    list_chats,
    list_messages,
    mark_chat_read,
    send_message,
)
from tests.support.client import read_json
from tests.support.disputes import open_dispute
from tests.support.jobs import accept_offer, create_offer


@pytest.fixture
def booking(driver_client, workshop_client, competitor_client, job_id):
    create_offer(competitor_client, job_id)
    read_json(accept_offer(driver_client, create_offer(workshop_client, job_id)))


@pytest.fixture
def dispute(driver_client, workshop_client, job_id, booking):
    read_json(workshop_client.post(f"/jobs/{job_id}/start-driving"))
    read_json(open_dispute(driver_client, job_id))


def get_refusal_code(client, path):
    return send_message(client, path).json()["code"]


def test_driver_cannot_write_to_a_workshop_that_has_not_responded(driver_client, path):
    assert get_refusal_code(driver_client, path) == "not_found"


def test_driver_can_answer_a_question_before_any_offer(driver_client, workshop_client, path):
    create_message(workshop_client, path)

    assert send_message(driver_client, path).status_code == 201


def test_other_driver_cannot_read_the_chat(create_driver, path, booking):
    assert create_driver().get(path).status_code == 404


def test_unapproved_mechanic_cannot_read_the_chat(create_workshop, workshop_client, path):
    mechanic_client = create_workshop(workshop_id=workshop_client.workshop_id, status="pending")

    assert mechanic_client.get(path).status_code == 404


def test_booking_closes_only_the_losing_chats(
    driver_client, workshop_client, competitor_client, job_id, booking
):
    chats = list_chats(driver_client, job_id)

    assert {chat["workshop"]["id"]: chat["isReadOnly"] for chat in chats} == {
        workshop_client.workshop_id: False,
        competitor_client.workshop_id: True,
    }


def test_losing_workshop_cannot_write(competitor_client, competitor_path, booking):
    assert get_refusal_code(competitor_client, competitor_path) == "chat_read_only"


def test_driver_cannot_write_to_a_losing_workshop(driver_client, competitor_path, booking):
    assert get_refusal_code(driver_client, competitor_path) == "chat_read_only"


def test_losing_workshop_can_read_its_own_chat(competitor_client, competitor_path, booking):
    assert len(list_messages(competitor_client, competitor_path)) == 1


def test_chat_of_an_ended_job_is_read_only(driver_client, job_id, path, booking):
    read_json(driver_client.post(f"/jobs/{job_id}/cancel", json={}))

    assert get_refusal_code(driver_client, path) == "chat_read_only"


def test_chat_closes_at_the_request_deadline_without_the_worker(workshop_client, path, clock):
    clock.advance_time(minutes=60)

    assert get_refusal_code(workshop_client, path) == "chat_read_only"


def test_chat_stays_open_during_a_dispute(workshop_client, path, dispute):
    assert send_message(workshop_client, path).status_code == 201


def test_reviewer_cannot_read_an_undisputed_chat(reviewer_client, path, booking):
    assert reviewer_client.get(path).status_code == 404


def test_reviewer_reads_the_booked_chat_of_a_dispute(reviewer_client, driver_client, path, dispute):
    create_message(driver_client, path, "It still does not start.")

    assert list_messages(reviewer_client, path)[0]["body"] == "It still does not start."


def test_reviewer_cannot_read_a_losing_chat(reviewer_client, competitor_path, dispute):
    assert reviewer_client.get(competitor_path).status_code == 404


def test_reviewer_cannot_write(reviewer_client, path, dispute):
    assert get_refusal_code(reviewer_client, path) == "chat_read_only"


def test_reviewer_leaves_messages_unread(reviewer_client, workshop_client, path, dispute):
    create_message(workshop_client, path)

    mark_chat_read(reviewer_client, path)

    assert list_messages(workshop_client, path)[0]["readAt"] is None
