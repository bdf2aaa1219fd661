import pytest

from pannio.vehicles.service import MAX_VEHICLES_PER_DRIVER
from tests.support.client import read_json
from tests.support.vehicles import CORSA, create_vehicle


def list_default_vehicle_ids(client):
    vehicles = read_json(client.get("/vehicles"))["items"]
    return [vehicle["id"] for vehicle in vehicles if vehicle["isDefault"]]


def test_first_vehicle_becomes_default(create_driver):
    vehicle = read_json(create_vehicle(create_driver(has_vehicle=False)))

    assert vehicle["isDefault"] is True


def test_second_vehicle_keeps_existing_default(driver_client):
    read_json(create_vehicle(driver_client))

    assert list_default_vehicle_ids(driver_client) == [driver_client.vehicle_id]


def test_new_default_replaces_previous_default(driver_client):
    vehicle = read_json(create_vehicle(driver_client, isDefault=True))

    assert list_default_vehicle_ids(driver_client) == [vehicle["id"]]


def test_updating_default_vehicle_keeps_it_default(driver_client):
    driver_client.put(f"/vehicles/{driver_client.vehicle_id}", json=CORSA | {"isDefault": True})

    assert list_default_vehicle_ids(driver_client) == [driver_client.vehicle_id]


def test_deleting_default_promotes_remaining_vehicle(driver_client):
    vehicle = read_json(create_vehicle(driver_client))

    driver_client.delete(f"/vehicles/{driver_client.vehicle_id}")

    assert list_default_vehicle_ids(driver_client) == [vehicle["id"]]


def test_update_stores_new_values(driver_client):
    driver_client.put(f"/vehicles/{driver_client.vehicle_id}", json=CORSA)

    assert read_json(driver_client.get("/vehicles"))["items"][0]["model"] == "Corsa"


@pytest.mark.parametrize(
    ("plate", "expected_plate"),
    [
        ("b-km 2042", "B KM 2042"),
        ("TÖL AB 12E", "TÖL AB 12E"),
        (" wa  12345 ", "WA 12345"),
        ("34 abc 123", "34 ABC 123"),
    ],
)
def test_plate_is_normalised(driver_client, plate, expected_plate):
    assert read_json(create_vehicle(driver_client, plate=plate))["plate"] == expected_plate


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"year": 1949}, {"year": "too_small"}),
        ({"year": 2029}, {"year": "too_large"}),
        ({"mileageKm": -1}, {"mileageKm": "too_small"}),
        ({"make": "  "}, {"make": "too_short"}),
        ({"make": "V\x00W"}, {"make": "invalid"}),
        ({"plate": "<b>"}, {"plate": "invalid"}),
        ({"plate": "b-km 2041"}, {"plate": "duplicate_plate"}),
    ],
)
def test_invalid_value_names_its_field(driver_client, overrides, expected_fields):
    assert create_vehicle(driver_client, **overrides).json()["fields"] == expected_fields


@pytest.mark.parametrize("year", [1950, 2028])
def test_year_ranges_from_1950_to_next_year(driver_client, year):
    assert create_vehicle(driver_client, year=year).is_success


def test_vehicle_count_is_limited(driver_client):
    for index in range(MAX_VEHICLES_PER_DRIVER - 1):
        read_json(create_vehicle(driver_client, plate=f"B X {index}"))

    assert create_vehicle(driver_client).json()["code"] == "vehicle_limit_reached"
