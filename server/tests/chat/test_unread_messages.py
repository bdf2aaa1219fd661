import pytest

from tests.support.chat import create_message, list_chats, mark_chat_read
from tests.support.client import read_json
from tests.support.jobs import accept_offer, create_offer
from tests.support.notifications import get_unread_count, list_notification_kinds, register_device
from tests.support.sockets import drain_events


@pytest.fixture
def question(workshop_client, chat_path):
    return create_message(workshop_client, chat_path, "Is it a diesel?")


def list_unread_counts(client, job_id):
    return [chat["unreadCount"] for chat in list_chats(client, job_id)]


def test_chats_are_ordered_by_their_last_message(
    driver_client, competitor_client, job_id, chat_path, competitor_path, question
):
    create_message(competitor_client, competitor_path, "Which tyre size?")
    create_message(driver_client, chat_path, "Petrol.")

    chats = list_chats(driver_client, job_id)

    assert [chat["lastMessage"]["body"] for chat in chats] == ["Petrol.", "Which tyre size?"]


def test_own_message_does_not_count_as_unread(workshop_client, job_id, question):
    assert list_unread_counts(workshop_client, job_id) == [0]


def test_job_list_counts_unread_questions(driver_client, question):
    assert read_json(driver_client.get("/jobs"))["items"][0]["unreadMessageCount"] == 1


def test_job_list_stops_counting_a_losing_chat(driver_client, competitor_client, job_id, question):
    read_json(accept_offer(driver_client, create_offer(competitor_client, job_id)))

    assert read_json(driver_client.get("/jobs"))["items"][0]["unreadMessageCount"] == 0


def test_mark_read_clears_only_that_chat(
    driver_client, competitor_client, job_id, chat_path, competitor_path, question
):
    create_message(competitor_client, competitor_path)

    mark_chat_read(driver_client, chat_path)

    assert list_unread_counts(driver_client, job_id) == [1, 0]


def test_sender_cannot_mark_its_own_message_read(
    driver_client, workshop_client, job_id, chat_path, question
):
    mark_chat_read(workshop_client, chat_path)

    assert list_unread_counts(driver_client, job_id) == [1]


def test_mark_read_also_reads_the_inbox_entry(driver_client, chat_path, question):
    mark_chat_read(driver_client, chat_path)

    assert get_unread_count(driver_client) == 0


def test_mark_read_is_announced_to_the_sender(
    runtime, driver_client, workshop_client, job_id, chat_path, question
):
    with workshop_client.connect_socket() as socket:
        drain_events(runtime, workshop_client, socket)

        mark_chat_read(driver_client, chat_path)

        assert drain_events(runtime, workshop_client, socket) == [
            {"type": "message", "jobId": job_id, "workshopId": workshop_client.workshop_id}
        ]


def test_chat_keeps_one_inbox_entry(driver_client, workshop_client, chat_path, clock, question):
    clock.advance_time(minutes=10)

    create_message(workshop_client, chat_path)

    assert list_notification_kinds(driver_client) == ["chat_message"]


@pytest.mark.parametrize(("delay_minutes", "expected_count"), [(1, 1), (2, 2)])
def test_unread_chat_is_pushed_at_most_every_two_minutes(
    driver_client,
    workshop_client,
    chat_path,
    question,
    clock,
    push_sender,
    run_periodic_tasks,
    delay_minutes,
    expected_count,
):
    device_token = register_device(driver_client)
    run_periodic_tasks()
    clock.advance_time(minutes=delay_minutes)

    create_message(workshop_client, chat_path)
    run_periodic_tasks()

    assert len(push_sender.list_pushes(device_token)) == expected_count


def test_push_holds_no_chat_content(driver_client, question, push_sender, run_periodic_tasks):
    device_token = register_device(driver_client)

    run_periodic_tasks()

    [push] = push_sender.list_pushes(device_token)
    assert "diesel" not in repr(push)
