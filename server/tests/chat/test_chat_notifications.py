import pytest

from tests.support.chat import create_message, mark_chat_read
from tests.support.notifications import get_unread_count, list_notification_kinds, register_device


def test_mark_read_also_reads_the_inbox_entry(driver_client, chat_path, question):
    mark_chat_read(driver_client, chat_path)

    assert get_unread_count(driver_client) == 0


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
