import pytest

from tests.support.client import read_json
from tests.support.jobs import build_position, create_job
from tests.support.teams import get_membership


def update_settings(client, **body):
    return client.patch("/me/workshop", json=body)


def test_description_changes_at_once(workshop_client):
    read_json(update_settings(workshop_client, description=" Two vans on the road.\n"))

    assert get_membership(workshop_client)["workshop"]["description"] == "Two vans on the road."


@pytest.mark.parametrize(
    "phone",
    [
        "030 1234567",
        "(030) 123 45-67",
        "030/1234567",
        "0049 30 1234567",
        "+49 (0)30 1234567",
        "+49 030 1234567",
        "\u202a+49\u00a030\u00a01234567\u202c",
    ],
)
def test_phone_is_normalised(workshop_client, phone):
    assert read_json(update_settings(workshop_client, phone=phone))["phone"] == "+49301234567"


def test_foreign_phone_keeps_its_calling_code(workshop_client):
    workshop = read_json(update_settings(workshop_client, phone="+48 601 234 567"))

    assert workshop["phone"] == "+48601234567"


@pytest.mark.parametrize("phone", ["1234567", "030", "030 CALL ME", "030 1234567;ext=1"])
def test_invalid_phone_is_refused(workshop_client, phone):
    assert update_settings(workshop_client, phone=phone).json()["fields"] == {"phone": "invalid"}


@pytest.mark.parametrize("phone", [" ", None])
def test_blank_phone_removes_the_number(workshop_client, phone):
    read_json(update_settings(workshop_client, phone="030 1234567"))

    assert read_json(update_settings(workshop_client, phone=phone))["phone"] is None


def test_omitted_field_keeps_its_value(workshop_client):
    read_json(update_settings(workshop_client, phone="030 1234567"))

    assert read_json(update_settings(workshop_client, radiusKm=30))["phone"] == "+49301234567"


@pytest.mark.parametrize(("radius_km", "expected_code"), [(0, "too_small"), (51, "too_large")])
def test_radius_outside_limits_is_refused(workshop_client, radius_km, expected_code):
    response = update_settings(workshop_client, radiusKm=radius_km)

    assert response.json()["fields"] == {"radiusKm": expected_code}


def test_wider_radius_delivers_open_requests(create_workshop, driver_client):
    workshop_client = create_workshop(radius_km=5, **build_position(10))
    job_id = create_job(driver_client)

    read_json(update_settings(workshop_client, radiusKm=12))

    assert workshop_client.get(f"/jobs/{job_id}").status_code == 200


def test_reviewed_field_does_not_change_at_once(workshop_client):
    workshop = read_json(update_settings(workshop_client, name="Another name"))

    assert workshop["name"] == "Kfz-Service Spreetal"


def test_employee_cannot_change_settings(employee_client):
    assert update_settings(employee_client, radiusKm=30).status_code == 404
