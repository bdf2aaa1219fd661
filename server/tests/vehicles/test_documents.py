import pytest

from pannio.vehicles import documents
from tests.support.client import read_json
from tests.support.media import upload_pdf
from tests.support.notifications import list_notifications
from tests.support.vehicles import create_document

# 40 days after the clock's start.
EXPIRY_DATE = "2027-02-21"


def build_document_path(document):
    return f"/vehicles/{document['vehicleId']}/documents/{document['id']}"


def list_documents(client):
    return read_json(client.get(f"/vehicles/{client.vehicle_id}/documents"))["items"]


def update_document(client, document, **changes):
    body = document | {"mediaId": document["media"]["id"]} | changes
    return client.put(build_document_path(document), json=body)


@pytest.fixture
def list_reminders_after(driver_client, run_worker_after):
    def list_reminders(days):
        run_worker_after(days=days)
        return list_notifications(driver_client)

    return list_reminders


def test_pdf_document_has_viewable_pages(driver_client):
    create_document(driver_client, mediaId=upload_pdf(driver_client)["id"])

    [document] = list_documents(driver_client)

    assert driver_client.get(document["media"]["pageUrls"][0]).is_success


def test_file_url_serves_the_document(driver_client):
    document = read_json(create_document(driver_client))

    assert driver_client.get(document["fileUrl"]).is_success


def test_documents_are_listed_by_expiry(driver_client):
    for expires_on in [None, "2027-12-31", "2027-01-31"]:
        create_document(driver_client, expiresOn=expires_on)

    expiry_dates = [document["expiresOn"] for document in list_documents(driver_client)]

    assert expiry_dates == ["2027-01-31", "2027-12-31", None]


def test_retry_creates_no_second_document(driver_client):
    document = read_json(create_document(driver_client))

    retried_document = read_json(create_document(driver_client, mediaId=document["media"]["id"]))

    assert retried_document["id"] == document["id"]


def test_update_replaces_file(driver_client):
    document = read_json(create_document(driver_client))
    media_id = upload_pdf(driver_client)["id"]

    update_document(driver_client, document, mediaId=media_id)

    assert list_documents(driver_client)[0]["media"]["id"] == media_id


def test_update_refuses_file_of_another_document(driver_client):
    document, other_document = (read_json(create_document(driver_client)) for _ in range(2))

    response = update_document(driver_client, document, mediaId=other_document["media"]["id"])

    assert response.status_code == 409


def test_deleted_document_leaves_list(driver_client):
    driver_client.delete(build_document_path(read_json(create_document(driver_client))))

    assert list_documents(driver_client) == []


def test_document_is_not_reachable_through_another_vehicle(driver_client, create_driver):
    other_driver = create_driver()
    document = read_json(create_document(driver_client)) | {"vehicleId": other_driver.vehicle_id}

    assert other_driver.delete(build_document_path(document)).status_code == 404


def test_document_count_is_limited(driver_client, monkeypatch):
    monkeypatch.setattr(documents, "MAX_DOCUMENTS_PER_VEHICLE", 1)
    read_json(create_document(driver_client))

    assert create_document(driver_client).json()["code"] == "document_limit_reached"


def test_no_reminder_arrives_31_days_before_expiry(driver_client, list_reminders_after):
    create_document(driver_client, expiresOn=EXPIRY_DATE)

    assert list_reminders_after(days=9) == []


def test_reminder_arrives_30_days_before_expiry(driver_client, list_reminders_after):
    create_document(driver_client, expiresOn=EXPIRY_DATE)

    [reminder] = list_reminders_after(days=10)

    assert reminder["body"] == "Insurance: valid until 21 Feb 2027."


def test_reminder_names_its_vehicle(driver_client, list_reminders_after):
    create_document(driver_client, expiresOn=EXPIRY_DATE)

    [reminder] = list_reminders_after(days=10)

    assert reminder["vehicleId"] == driver_client.vehicle_id


@pytest.mark.parametrize(("saved_date", "expected_count"), [(EXPIRY_DATE, 1), ("2027-02-25", 2)])
def test_each_expiry_date_gets_one_reminder(
    driver_client, list_reminders_after, saved_date, expected_count
):
    document = read_json(create_document(driver_client, expiresOn=EXPIRY_DATE))
    list_reminders_after(days=10)

    read_json(update_document(driver_client, document, expiresOn=saved_date))

    assert len(list_reminders_after(days=10)) == expected_count


def test_expired_document_gets_no_reminder(driver_client, list_reminders_after):
    create_document(driver_client, expiresOn="2026-12-31")

    assert list_reminders_after(days=0) == []
