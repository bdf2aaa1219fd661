"""Each test talks to a server that it starts on the loopback interface."""

import socket
import ssl
from contextlib import contextmanager
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from dev.processes import LOOPBACK_HOST, find_free_port
from pannio.providers.mail import Email, MailDeliveryError
from pannio.providers.smtp import SmtpMailer

REFUSED_ADDRESS = "unknown@example.com"
EMAIL = Email("ipek@example.com", "Giriş bağlantınız", "Zażółć gęślą jaźń")


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if REFUSED_ADDRESS in envelope.rcpt_tos:
            return f"550 {REFUSED_ADDRESS} has no mailbox"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def authenticate_client(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"pannio", b"secret"), handled=False)


@pytest.fixture
def unresponsive_socket():
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        yield listener


@contextmanager
def run_smtp_server(**options):
    controller = Controller(
        RecordingHandler(),
        LOOPBACK_HOST,
        find_free_port(),
        ready_timeout=30,
        authenticator=authenticate_client,
        auth_require_tls=False,
        **options,
    )
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def tls_server(certificate_authority, security):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert(LOOPBACK_HOST).configure_cert(context)
    option_name = {"starttls": "tls_context", "tls": "ssl_context"}[security]
    with run_smtp_server(**{option_name: context}) as server:
        yield server


def send_email(port, email=EMAIL, security="none", **options):
    sender = "Pannio <hello@pannio.example>"
    mailer = SmtpMailer(host=LOOPBACK_HOST, port=port, sender=sender, security=security, **options)
    mailer.send_email(email)


def test_non_ascii_subject_and_text_arrive_intact(smtp_server):
    send_email(smtp_server.port)

    [message] = smtp_server.handler.messages
    assert Email(message["To"], message["Subject"], message.get_content().strip()) == EMAIL


def test_international_domain_is_encoded(smtp_server):
    send_email(smtp_server.port, Email("info@müller.example", "Subject", "Text"))

    assert smtp_server.handler.messages[0]["To"] == "info@xn--mller-kva.example"


def test_line_break_in_subject_adds_no_header(smtp_server):
    send_email(smtp_server.port, Email(EMAIL.to, "Hello\r\nReply-To: other@example.com", "Text"))

    assert smtp_server.handler.messages[0]["Reply-To"] is None


def test_markup_is_sent_as_plain_text(smtp_server):
    send_email(smtp_server.port, Email(EMAIL.to, "Subject", "<html><b>Kfz</b></html>"))

    assert smtp_server.handler.messages[0].get_content_type() == "text/plain"


def test_correct_credentials_deliver_message(smtp_server):
    send_email(smtp_server.port, username="pannio", password="secret")

    assert len(smtp_server.handler.messages) == 1


def test_incorrect_credentials_raise_delivery_error(smtp_server):
    with pytest.raises(MailDeliveryError, match="SMTPAuthenticationError"):
        send_email(smtp_server.port, username="pannio", password="incorrect")


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_server_without_tls_raises_delivery_error(smtp_server, security):
    with pytest.raises(MailDeliveryError):
        send_email(smtp_server.port, security=security)


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_trusted_certificate_delivers_message(
    tls_server, certificate_authority, security, monkeypatch
):
    with certificate_authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)

        send_email(tls_server.port, security=security)

    assert len(tls_server.handler.messages) == 1


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_untrusted_certificate_raises_delivery_error(tls_server, security):
    with pytest.raises(MailDeliveryError, match="SSLCertVerificationError"):
        send_email(tls_server.port, security=security)


def test_refusal_does_not_quote_recipient(smtp_server):
    with pytest.raises(MailDeliveryError) as error_info:
        send_email(smtp_server.port, Email(REFUSED_ADDRESS, "Subject", "Text"))

    assert REFUSED_ADDRESS not in str(error_info.value)


def test_unresponsive_server_times_out(unresponsive_socket):
    with pytest.raises(MailDeliveryError):
        send_email(unresponsive_socket.getsockname()[1], timeout_seconds=0.05)
