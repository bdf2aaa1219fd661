from tests.support.chat import create_message, list_chats, mark_chat_read
from tests.support.client import read_json
from tests.support.jobs import accept_offer, create_offer
from tests.support.sockets import drain_events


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


def test_mark_read_is_announced_to_the_sender(
    runtime, driver_client, workshop_client, job_id, chat_path, question
):
    with workshop_client.connect_socket() as socket:
        drain_events(runtime, workshop_client, socket)

        mark_chat_read(driver_client, chat_path)

        assert drain_events(runtime, workshop_client, socket) == [
            {"type": "message", "jobId": job_id, "workshopId": workshop_client.workshop_id}
        ]
