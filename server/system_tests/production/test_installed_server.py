import json
import signal
import subprocess
import sys
import venv

import pytest
from sqlalchemy import create_engine

from dev.fakes.payments import APPROVED_CARD_TOKEN, FakePaymentService
from dev.processes import SERVER_DIRECTORY, WAIT_TIMEOUT_SECONDS, ApiProcess, wait_until
from dev.sample_work import mark_job_done
from pannio.core.database import parse_database_url
from system_tests.production.deployment import run_deployment
from tests.support.media import build_photo

POSITION = {"lat": 52.51234, "lng": 13.41234}
CERTIFICATE_KINDS = ["business_registration", "liability_insurance", "qualification"]


def build_wheel(directory):
    subprocess.run(
        [sys.executable, "-m", "build", "--wheel", "--outdir", directory, SERVER_DIRECTORY],
        check=True,
    )
    return next(directory.glob("*.whl"))


def build_git_url(_directory):
    return f"git+{SERVER_DIRECTORY.parent.as_uri()}#subdirectory=server"


@pytest.fixture(scope="module", params=[build_wheel, build_git_url])
def environment_directory(request, tmp_path_factory):
    directory = tmp_path_factory.mktemp("environment")
    venv.create(directory, with_pip=True)
    lock_path = SERVER_DIRECTORY / "requirements.lock"
    command = [
        directory / "bin/pip",
        "install",
        "--quiet",
        "--no-compile",
        "--constraint",
        lock_path,
    ]
    subprocess.run([*command, request.param(directory)], check=True)
    return directory


@pytest.fixture(scope="module")
def deployment(environment_directory, tmp_path_factory, database_url):
    executable = environment_directory / "bin/pannio"
    with run_deployment(executable, tmp_path_factory.mktemp("host"), database_url) as deployment:
        yield deployment


@pytest.fixture(scope="module")
def reviewer(deployment):
    deployment.run_command("create-reviewer", " Reviewer@Example.com ", "Miriam Roth")
    return deployment.verify_email_code("reviewer@example.com")


@pytest.fixture(scope="module")
def approved_workshop(deployment, reviewer):
    workshop = deployment.create_account("workshop@example.com", "workshop_member")
    dates = {"issuedOn": "2020-01-01", "expiresOn": "2099-12-31"}
    application = workshop.post(
        "/applications",
        kind="initial",
        name="Kfz-Service Spreetal",
        address="Köpenicker Str. 40",
        postcode="10179",
        radiusKm=20,
        services=["tyres"],
        certificates=[
            {"kind": kind, "mediaId": workshop.upload_file("scan.jpg", build_photo()), **dates}
            for kind in CERTIFICATE_KINDS
        ],
        **POSITION,
    )
    for certificate in application["certificates"]:
        reviewer.post(f"/certificates/{certificate['id']}/verify")
    reviewer.post(f"/applications/{application['id']}/approve")
    return workshop


@pytest.fixture(scope="module")
def completed_job_id(deployment, approved_workshop):
    driver = deployment.create_account("driver@example.com", "driver")
    driver.post("/vehicles", make="VW", model="Golf", year=2018, plate="B KM 2041", mileageKm=1)
    driver.get("/workshops", **POSITION)
    job_id = driver.post("/jobs", idempotencyKey="tap", type="emergency", **POSITION)["id"]
    offer = approved_workshop.post(
        f"/jobs/{job_id}/offers", partsCents=4000, labourCents=6000, etaMin=15
    )
    driver.post(f"/offers/{offer['id']}/accept", cardToken=APPROVED_CARD_TOKEN, amountCents=10_000)
    approved_workshop.post(f"/jobs/{job_id}/start-driving")
    approved_workshop.post(f"/jobs/{job_id}/start-work")
    mark_job_done(approved_workshop, job_id, "battery")
    driver.post(f"/jobs/{job_id}/confirm-completion")
    return job_id


def test_installation_holds_no_fake(environment_directory):
    [record_path] = environment_directory.glob("lib/*/site-packages/pannio-*.dist-info/RECORD")

    paths = [line.split(",")[0] for line in record_path.read_text().splitlines()]

    assert [path for path in paths if path.startswith(("dev/", "tests/")) or "fake" in path] == []


def test_created_reviewer_signs_in_with_emailed_code(reviewer):
    assert reviewer.get("/me")["role"] == "reviewer"


def test_reviewer_approves_workshop(approved_workshop):
    assert approved_workshop.get("/me/workshop")["workshop"]["status"] == "approved"


def test_worker_releases_payment_through_configured_service(completed_job_id, database_url):
    provider = FakePaymentService(create_engine(parse_database_url(database_url)))

    released_cents = wait_until(
        lambda: provider.list_ledger_entries(completed_job_id)[0].released_cents
    )

    assert released_cents == 10_000


def test_api_logs_one_json_object_with_an_id_per_request(deployment, completed_job_id):
    records = [json.loads(line) for line in deployment.api.log_path.read_text().splitlines()]

    assert len({record["request_id"] for record in records}) == len(records) > 0


def test_logs_hold_no_token_code_card_or_position(deployment, completed_job_id):
    logs = deployment.api.log_path.read_text() + deployment.worker.log_path.read_text()
    codes = deployment.mailbox.codes_by_address.values()
    secrets = [*deployment.issued_tokens, *codes, APPROVED_CARD_TOKEN, *map(str, POSITION.values())]

    assert [secret for secret in secrets if secret in logs] == []


def test_shutdown_lets_request_in_flight_finish(deployment, tmp_path):
    def stream_body():
        yield b'{"email": '
        # The health check is accepted after this request, so this one is in flight by then.
        assert api.is_healthy()
        api.process.send_signal(signal.SIGTERM)
        wait_until(lambda: not api.is_healthy())
        yield b'"late@example.com"}'

    command = [deployment.executable, "api"]
    with ApiProcess(command, deployment.environment, tmp_path / "api.log") as api:
        response = deployment.client.post(
            f"{api.url}/auth/email-link",
            content=stream_body(),
            headers={"Content-Type": "application/json"},
        )
        api.process.wait(WAIT_TIMEOUT_SECONDS)

    assert response.status_code == 204
