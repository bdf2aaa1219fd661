import pytest

from tests.support.applications import suspend_workshop
from tests.support.chat import (
    create_message,
    list_chats,
    list_messages,
    mark_chat_read,
    send_message,
)
from tests.support.client import read_json
from tests.support.disputes import open_dispute
from tests.support.jobs import accept_offer, cancel_job, create_offer


@pytest.fixture
def booking(driver_client, workshop_client, competitor_client, job_id):
    create_offer(competitor_client, job_id)
    read_json(accept_offer(driver_client, create_offer(workshop_client, job_id)))


@pytest.fixture
def dispute(driver_client, workshop_client, job_id, booking):
    read_json(workshop_client.post(f"/jobs/{job_id}/start-driving"))
    read_json(open_dispute(driver_client, job_id))


def get_refusal_code(client, chat_path):
    return send_message(client, chat_path).json()["code"]


def test_driver_cannot_write_to_a_workshop_that_has_not_responded(driver_client, chat_path):
    assert get_refusal_code(driver_client, chat_path) == "not_found"


def test_driver_can_answer_a_question_before_any_offer(driver_client, workshop_client, chat_path):
    create_message(workshop_client, chat_path)

    assert send_message(driver_client, chat_path).status_code == 201


def test_unapproved_mechanic_cannot_read_the_chat(chat_path, create_employee):
    mechanic_client = create_employee(status="pending")

    assert mechanic_client.get(chat_path).status_code == 404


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


def test_driver_cannot_write_to_a_suspended_workshop(
    driver_client, workshop_client, reviewer_client, chat_path, open_offer
):
    read_json(suspend_workshop(reviewer_client, workshop_client.workshop_id))

    assert get_refusal_code(driver_client, chat_path) == "chat_read_only"


def test_chat_of_a_started_job_survives_a_suspension(
    workshop_client, reviewer_client, chat_path, dispute
):
    read_json(suspend_workshop(reviewer_client, workshop_client.workshop_id))

    assert send_message(workshop_client, chat_path).status_code == 201


def test_losing_workshop_can_read_its_own_chat(competitor_client, competitor_path, booking):
    assert len(list_messages(competitor_client, competitor_path)) == 1


def test_chat_of_an_ended_job_is_read_only(driver_client, job_id, chat_path, booking):
    read_json(cancel_job(driver_client, job_id))

    assert get_refusal_code(driver_client, chat_path) == "chat_read_only"


def test_chat_closes_at_the_request_deadline_without_the_worker(workshop_client, chat_path, clock):
    clock.advance_time(minutes=60)

    assert get_refusal_code(workshop_client, chat_path) == "chat_read_only"


def test_chat_stays_open_during_a_dispute(workshop_client, chat_path, dispute):
    assert send_message(workshop_client, chat_path).status_code == 201


def test_reviewer_reads_the_booked_chat_of_a_dispute(
    reviewer_client, driver_client, chat_path, dispute
):
    create_message(driver_client, chat_path, "It still does not start.")

    assert list_messages(reviewer_client, chat_path)[0]["body"] == "It still does not start."


def test_reviewer_cannot_read_a_losing_chat(reviewer_client, competitor_path, dispute):
    assert reviewer_client.get(competitor_path).status_code == 404


def test_reviewer_cannot_write(reviewer_client, chat_path, dispute):
    assert get_refusal_code(reviewer_client, chat_path) == "chat_read_only"


def test_reviewer_leaves_messages_unread(reviewer_client, workshop_client, chat_path, dispute):
    create_message(workshop_client, chat_path)

    mark_chat_read(reviewer_client, chat_path)

    assert list_messages(workshop_client, chat_path)[0]["readAt"] is None
