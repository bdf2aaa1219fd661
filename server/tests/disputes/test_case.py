from datetime import datetime, timedelta

import pytest

from tests.support.chat import build_messages_path, create_message, list_messages
from tests.support.client import read_json
from tests.support.disputes import get_dispute, resolve_dispute
from tests.support.privacy import request_deletion


def test_reviewer_sees_message_count(driver_client, workshop_client, reviewer_client, job_id):
    messages_path = build_messages_path(job_id, workshop_client)
    create_message(driver_client, messages_path)

    message_count = get_dispute(reviewer_client, job_id)["messageCount"]

    assert message_count == len(list_messages(reviewer_client, messages_path))


@pytest.mark.parametrize("client_name", ["driver_client", "workshop_client"])
def test_reviewer_sees_deadline_of_either_sides_deletion(
    request, reviewer_client, job_id, clock, client_name
):
    request_deletion(request.getfixturevalue(client_name))

    auto_refund_at = datetime.fromisoformat(get_dispute(reviewer_client, job_id)["autoRefundAt"])

    assert auto_refund_at.date() == clock.now.date() + timedelta(days=29)


def test_queue_shows_deletion_deadline(driver_client, reviewer_client, dispute):
    request_deletion(driver_client)

    [item] = read_json(reviewer_client.get("/disputes"))["items"]

    assert item["autoRefundAt"] is not None


def test_other_side_does_not_learn_of_deletion(driver_client, workshop_client, job_id):
    request_deletion(driver_client)

    assert get_dispute(workshop_client, job_id)["autoRefundAt"] is None


def test_resolved_dispute_has_no_deadline(driver_client, reviewer_client, dispute):
    request_deletion(driver_client)

    assert read_json(resolve_dispute(reviewer_client, dispute))["autoRefundAt"] is None


def test_refund_on_day_29_is_marked_automatic(
    driver_client, workshop_client, job_id, run_worker_after
):
    request_deletion(driver_client)

    run_worker_after(days=29)

    assert get_dispute(workshop_client, job_id)["isAutoRefunded"]
