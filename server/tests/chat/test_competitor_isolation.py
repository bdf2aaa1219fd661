"""Two workshops compete for one job, and neither learns the other's text or price."""

import re

import pytest

from tests.support.chat import build_messages_path, create_message, send_message
from tests.support.client import read_json
from tests.support.jobs import accept_offer, create_offer
from tests.support.notifications import register_device
from tests.support.sockets import drain_events

SECRET_TEXT = "confidential"
SECRET_CENTS = 98_765
# Word boundaries keep random ids and timestamps from matching.
SECRET_PATTERN = re.compile(rf"{SECRET_TEXT}|\b987\.?65\b")


@pytest.fixture(params=["competitor_wins", "competitor_loses"])
def run_competition(request, driver_client, workshop_client, competitor_client, job_id, chat_path):
    """Return a function that books the job and collects `read_output()` before and after."""

    def collect_observations(read_output):
        create_message(workshop_client, chat_path, SECRET_TEXT)
        secret_offer = create_offer(workshop_client, job_id, partsCents=0, labourCents=SECRET_CENTS)
        create_message(driver_client, chat_path, SECRET_TEXT)
        competing_offer = create_offer(competitor_client, job_id)
        create_message(driver_client, build_messages_path(job_id, competitor_client))
        observations = read_output()
        offer = competing_offer if request.param == "competitor_wins" else secret_offer
        read_json(accept_offer(driver_client, offer))
        return observations + read_output()

    return collect_observations


@pytest.fixture
def read_job_routes(job_id, chat_path, competitor_path):
    paths = [
        f"/jobs/{job_id}",
        f"/jobs/{job_id}/chats",
        chat_path,
        competitor_path,
        "/requests",
        "/jobs?group=active",
        "/jobs?group=past",
        "/notifications",
    ]
    return lambda client: [client.get(route_path).text for route_path in paths]


def find_secrets(observations):
    return set(SECRET_PATTERN.findall(repr(observations)))


def test_author_reads_its_own_text_and_price(workshop_client, run_competition, read_job_routes):
    responses = run_competition(lambda: read_job_routes(workshop_client))

    assert find_secrets(responses) >= {SECRET_TEXT, str(SECRET_CENTS)}


def test_http_reveals_nothing_to_the_competitor(
    competitor_client, run_competition, read_job_routes
):
    responses = run_competition(lambda: read_job_routes(competitor_client))

    assert find_secrets(responses) == set()


def test_socket_reveals_nothing_to_the_competitor(runtime, competitor_client, run_competition):
    with competitor_client.connect_socket() as socket:
        events = run_competition(lambda: drain_events(runtime, competitor_client, socket))

    workshop_ids = {event["workshopId"] for event in events if "workshopId" in event}
    assert workshop_ids == {competitor_client.workshop_id}
    assert find_secrets(events) == set()


def test_push_reveals_nothing_to_the_competitor(
    competitor_client, run_competition, push_sender, run_periodic_tasks
):
    device_token = register_device(competitor_client)

    def receive_pushes():
        run_periodic_tasks()
        return push_sender.list_pushes(device_token)

    pushes = run_competition(receive_pushes)

    assert pushes
    assert find_secrets(pushes) == set()


def test_competitor_cannot_write_to_the_other_chat(competitor_client, chat_path):
    assert send_message(competitor_client, chat_path).status_code == 404
