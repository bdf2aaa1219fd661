"""A marketplace in which each account has written its own marker to every field that it can."""

from dataclasses import dataclass

from tests.support import applications, disputes, jobs
from tests.support.accounts import request_email_link, submit_code
from tests.support.client import AccountClient, read_json
from tests.support.clock import START_TIME
from tests.support.media import build_pdf, build_photo, upload_file
from tests.support.notifications import register_device
from tests.support.teams import create_invitation
from tests.support.vehicles import create_document, create_service_record

# Each one is also a valid plate.
MARKERS = {"driver": "zqxa", "owner": "zqxb", "mechanic": "zqxc", "reviewer": "zqxd"}
# Distinctive enough to be searched for as text.
LATITUDES = {"driver": 52.5212345, "owner": 52.5154321, "mechanic": 52.5198765}


@dataclass
class Marketplace:
    driver: AccountClient
    owner: AccountClient
    mechanic: AccountClient
    reviewer: AccountClient
    competitor: AccountClient
    completed_job_id: str = ""


def upload_marked_photo(client):
    return read_json(upload_file(client, build_photo(), f"{client.marker}.jpg"))["id"]


def build_marked_pdf(client):
    return build_pdf() + f"\n%{client.marker}\n".encode()


def create_marked_account(create_client, party, **options):
    marker = MARKERS[party]
    client = create_client(name=marker, email=f"{marker}@example.com", **options)
    client.marker = marker
    read_json(client.patch("/me", json={"avatarMediaId": upload_marked_photo(client)}))
    read_json(upload_file(client, build_marked_pdf(client), "unattached.pdf"))
    upload_file(client, f"%PDF-{marker}".encode(), "truncated.pdf")
    register_device(client, marker)
    request_email_link(client, client.email).raise_for_status()
    submit_code(client, client.email, "incorrect")
    return client


def create_marketplace(create_client):
    reviewer = create_marked_account(create_client, "reviewer", role="reviewer")
    driver = create_marked_account(create_client, "driver", role="driver")
    business = dict.fromkeys(["workshop_name", "description", "address"], MARKERS["owner"])
    owner = create_marked_account(
        create_client, "owner", role="workshop", lat=LATITUDES["owner"], **business
    )
    mechanic = create_marked_account(
        create_client, "mechanic", role="workshop", workshop_id=owner.workshop_id
    )
    marketplace = Marketplace(driver, owner, mechanic, reviewer, create_client(role="workshop"))
    create_invitation(marketplace.competitor, mechanic.email)
    add_vehicle_records(driver)
    add_rejected_application(owner, reviewer)
    add_rejected_application(mechanic, reviewer)
    for client in (driver, owner):
        job_id = book_marked_job(driver, owner, f"{driver.marker}-{client.user_id}")
        read_json(client.post(f"/jobs/{job_id}/cancel", json={"reason": client.marker}))
    marketplace.completed_job_id = complete_marked_job(marketplace)
    return marketplace


def add_vehicle_records(driver):
    vehicle = dict.fromkeys(["make", "model", "plate"], driver.marker)
    vehicle |= {"year": 2018, "mileageKm": 96_400}
    read_json(driver.put(f"/vehicles/{driver.vehicle_id}", json=vehicle))
    document = read_json(upload_file(driver, build_marked_pdf(driver), "insurance.pdf"))
    read_json(create_document(driver, mediaId=document["id"]))
    read_json(create_service_record(driver, description=driver.marker))


def add_rejected_application(client, reviewer):
    certificate = applications.build_certificate(
        client, "other", build_marked_pdf(client), title=client.marker
    )
    application = read_json(applications.resubmit_application(client, certificate))
    read_json(applications.reject_application(reviewer, application["id"], reason=client.marker))


def book_marked_job(driver, sender, idempotency_key):
    job_id = jobs.create_job(
        driver,
        idempotencyKey=idempotency_key,
        description=driver.marker,
        mediaIds=[upload_marked_photo(driver)],
        lat=LATITUDES["driver"],
    )
    read_json(jobs.accept_offer(driver, jobs.create_offer(sender, job_id, note=sender.marker)))
    return job_id


def send_marked_messages(client, path):
    for content in (
        {"kind": "text", "body": client.marker},
        {"kind": "photo", "mediaId": upload_marked_photo(client)},
    ):
        body = content | {"idempotencyKey": f"{client.marker}-{content['kind']}"}
        read_json(client.post(path, json=body))


def complete_marked_job(marketplace):
    driver, mechanic = marketplace.driver, marketplace.mechanic
    job_id = book_marked_job(driver, mechanic, driver.marker)
    path = f"/jobs/{job_id}"
    for client in (driver, marketplace.owner, mechanic):
        send_marked_messages(client, f"{path}/workshops/{mechanic.workshop_id}/messages")
    read_json(mechanic.post(f"{path}/start-driving"))
    ping = {"lat": LATITUDES["mechanic"], "at": START_TIME.replace(second=1).isoformat()}
    read_json(mechanic.post(f"{path}/pings", json=jobs.BERLIN | ping))
    read_json(mechanic.post(f"{path}/start-work"))
    report = {"mediaIds": [upload_marked_photo(mechanic)], "note": mechanic.marker}
    read_json(mechanic.post(f"{path}/mark-done", json=report))
    dispute = read_json(
        disputes.open_dispute(driver, job_id, reason=driver.marker, driverStatement=driver.marker)
    )
    read_json(disputes.add_statement(mechanic, job_id, mechanic.marker))
    decision_reason = f"{driver.marker} {marketplace.owner.marker} {mechanic.marker}"
    read_json(disputes.resolve_dispute(marketplace.reviewer, dispute, reason=decision_reason))
    read_json(driver.post(f"{path}/review", json={"stars": 4, "text": driver.marker}))
    return job_id
