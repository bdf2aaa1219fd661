from unittest.mock import DEFAULT, Mock

import pytest

from pannio.notifications.email_delivery import deliver_emails
from pannio.providers.mail import MailDeliveryError
from tests.support.notifications import create_notification


@pytest.fixture
def mailer(mailer):
    return Mock(wraps=mailer)


@pytest.fixture
def failed_email(runtime, driver_client, mailer):
    create_notification(runtime, driver_client, send_email=True)
    mailer.send_email.side_effect = MailDeliveryError
    deliver_emails(runtime)


def test_email_is_in_the_language_of_its_recipient(
    runtime, create_driver, mailer, run_periodic_tasks
):
    client = create_driver(language="de", name="Lena Krüger")
    create_notification(runtime, client, "emergency_requested", send_email=True)

    run_periodic_tasks()

    [email] = mailer.list_emails(client.email)
    assert email.subject == "Panne in Ihrer Nähe"
    assert email.text.startswith("Guten Tag Lena Krüger,\n\nJemand braucht jetzt Hilfe.")


def test_email_is_sent_only_on_request(runtime, driver_client, mailer):
    create_notification(runtime, driver_client)

    deliver_emails(runtime)

    assert mailer.list_emails() == []


def test_failed_email_is_retried(runtime, clock, failed_email, mailer):
    mailer.send_email.side_effect = None
    clock.advance_time(days=2)

    deliver_emails(runtime)

    assert len(mailer.list_emails()) == 1


def test_failing_email_is_abandoned_after_three_days(runtime, clock, failed_email, mailer):
    clock.advance_time(days=3)
    deliver_emails(runtime)
    clock.advance_time(days=1)

    deliver_emails(runtime)

    assert mailer.send_email.call_count == 2


def test_failed_email_does_not_block_the_next(runtime, driver_client, workshop_client, mailer):
    create_notification(runtime, driver_client, send_email=True)
    create_notification(runtime, workshop_client, send_email=True)
    mailer.send_email.side_effect = [MailDeliveryError, DEFAULT]

    deliver_emails(runtime)

    assert [email.to for email in mailer.list_emails()] == [workshop_client.email]
