from functools import partial

import pytest

from pannio.chat.service import MESSAGE_RATE_LIMIT
from tests.support.chat import create_message, list_messages, send_message
from tests.support.client import read_json
from tests.support.concurrency import run_concurrently
from tests.support.database import record_statements
from tests.support.jobs import accept_offer, cancel_job, create_offer
from tests.support.media import upload_pdf, upload_photo, upload_video
from tests.support.rate_limits import exhaust_rate_limit, get_retry_after_seconds


def test_driver_reads_the_text_unchanged(driver_client, workshop_client, chat_path):
    body = "<b>Çok iyi</b> {{ 1 + 1 }}\n🚗"

    create_message(workshop_client, chat_path, f"  {body}\n")

    assert list_messages(driver_client, chat_path)[0]["body"] == body


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"body": " \n"}, {"body": "required"}),
        ({"body": "a" * 2001}, {"body": "too_long"}),
        ({"body": "a\x00"}, {"body": "invalid"}),
        ({"kind": "photo"}, {"mediaId": "required"}),
        ({"kind": "offer"}, {"kind": "invalid"}),
    ],
)
def test_invalid_message_is_refused(workshop_client, chat_path, overrides, expected_fields):
    response = send_message(workshop_client, chat_path, **overrides)

    assert response.json()["fields"] == expected_fields


@pytest.mark.parametrize("upload_media", [upload_photo, upload_video])
def test_recipient_can_download_attached_media(
    driver_client, workshop_client, chat_path, upload_media
):
    media = upload_media(workshop_client)

    create_message(workshop_client, chat_path, kind=media["kind"], mediaId=media["id"])

    [message] = list_messages(driver_client, chat_path)
    assert driver_client.get(message["mediaUrl"]).status_code == 200


def test_pdf_cannot_be_sent_as_a_photo(workshop_client, chat_path):
    media_id = upload_pdf(workshop_client)["id"]

    assert (
        send_message(workshop_client, chat_path, kind="photo", mediaId=media_id).status_code == 404
    )


def test_concurrent_retries_store_one_message(workshop_client, chat_path):
    send_retry = partial(create_message, workshop_client, chat_path, idempotencyKey="key")

    responses = run_concurrently(*[send_retry] * 8)

    [message] = list_messages(workshop_client, chat_path)
    assert {response["id"] for response in responses} == {message["id"]}


def test_retry_succeeds_after_the_chat_has_closed(
    driver_client, workshop_client, job_id, chat_path
):
    message = create_message(workshop_client, chat_path, idempotencyKey="key")
    read_json(cancel_job(driver_client, job_id))

    assert create_message(workshop_client, chat_path, idempotencyKey="key") == message


def test_idempotency_key_of_another_chat_is_refused(
    driver_client, workshop_client, competitor_client, chat_path, competitor_path
):
    create_message(workshop_client, chat_path)
    create_message(competitor_client, competitor_path)
    create_message(driver_client, chat_path, idempotencyKey="key")

    response = send_message(driver_client, competitor_path, idempotencyKey="key")

    assert response.json()["code"] == "conflict"


def test_idempotency_key_is_hidden_from_the_recipient(driver_client, workshop_client, chat_path):
    create_message(workshop_client, chat_path)

    assert list_messages(driver_client, chat_path)[0]["idempotencyKey"] is None


def test_id_of_driver_is_hidden_before_booking(
    driver_client, workshop_client, chat_path, open_offer
):
    create_message(driver_client, chat_path)

    sender_ids = [message["senderId"] for message in list_messages(workshop_client, chat_path)]

    assert sender_ids == [None, workshop_client.user_id]


def test_booked_workshop_sees_id_of_driver(driver_client, workshop_client, chat_path, open_offer):
    create_message(driver_client, chat_path)

    read_json(accept_offer(driver_client, open_offer))

    assert list_messages(workshop_client, chat_path)[0]["senderId"] == driver_client.user_id


def test_offer_card_names_its_job_and_offer(driver_client, job_id, chat_path, open_offer):
    [card] = list_messages(driver_client, chat_path)

    assert (card["jobId"], card["offerId"]) == (job_id, open_offer["id"])


def test_paging_backwards_is_stable_under_new_messages(workshop_client, chat_path):
    for body in ["first", "second", "third"]:
        create_message(workshop_client, chat_path, body)
    cursor = read_json(workshop_client.get(chat_path, params={"limit": 1}))["nextCursor"]
    create_message(workshop_client, chat_path, "fourth")

    page = read_json(workshop_client.get(chat_path, params={"cursor": cursor}))

    assert [message["body"] for message in page["items"]] == ["second", "first"]


def test_offer_cards_show_the_current_status(
    driver_client, workshop_client, job_id, chat_path, clock
):
    create_offer(workshop_client, job_id)
    create_offer(workshop_client, job_id, partsCents=8000)

    clock.advance_time(minutes=20)

    statuses = [message["offer"]["status"] for message in list_messages(driver_client, chat_path)]
    assert statuses == ["expired", "superseded"]


def test_query_count_is_independent_of_page_size(
    database, driver_client, workshop_client, job_id, chat_path
):
    for index in range(3):
        create_offer(workshop_client, job_id, partsCents=index)
        create_message(
            workshop_client, chat_path, kind="photo", mediaId=upload_photo(workshop_client)["id"]
        )

    def count_queries(limit):
        with record_statements(database) as statements:
            read_json(driver_client.get(chat_path, params={"limit": limit}))
        return len(statements)

    assert count_queries(limit=6) == count_queries(limit=1)


def test_messages_are_rate_limited(runtime, workshop_client, chat_path):
    exhaust_rate_limit(runtime, MESSAGE_RATE_LIMIT, workshop_client.user_id)

    assert get_retry_after_seconds(send_message(workshop_client, chat_path)) == 60
