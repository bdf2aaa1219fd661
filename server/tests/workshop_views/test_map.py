import pytest

from pannio.workshop_views import nearby
from tests.support.client import read_json
from tests.support.jobs import BERLIN, build_position, list_map_workshop_ids


def list_map_workshops(client):
    return read_json(client.get("/workshops", params=BERLIN))["items"]


def test_map_gives_great_circle_distance(driver_client, create_workshop):
    create_workshop(**build_position(km_north=39.9))

    [workshop] = list_map_workshops(driver_client)

    assert workshop["distanceKm"] == pytest.approx(39.9, abs=0.001)


def test_map_orders_by_kilometres_rather_than_degrees(driver_client, create_workshop):
    north_11_km = create_workshop(lat=BERLIN["lat"] + 0.1)
    east_10_km = create_workshop(lng=BERLIN["lng"] + 0.15)

    assert list_map_workshop_ids(driver_client) == [east_10_km.workshop_id, north_11_km.workshop_id]


def test_map_omits_corner_of_bounding_box(driver_client, create_workshop):
    create_workshop(lat=BERLIN["lat"] + 0.3, lng=BERLIN["lng"] + 0.5)

    assert list_map_workshop_ids(driver_client) == []


def test_map_limit_compares_kilometres_and_not_degrees(driver_client, create_workshop, monkeypatch):
    monkeypatch.setattr(nearby, "MAX_MAP_WORKSHOPS", 1)
    create_workshop(lat=BERLIN["lat"] + 0.10, lng=BERLIN["lng"])
    nearest = create_workshop(lat=BERLIN["lat"], lng=BERLIN["lng"] + 0.15)

    assert list_map_workshop_ids(driver_client) == [nearest.workshop_id]


def test_map_limit_keeps_nearest_workshops(driver_client, create_workshop, monkeypatch):
    monkeypatch.setattr(nearby, "MAX_MAP_WORKSHOPS", 1)
    create_workshop(**build_position(km_north=2))
    nearest = create_workshop(**build_position(km_north=1))

    assert list_map_workshop_ids(driver_client) == [nearest.workshop_id]


def test_map_omits_unavailable_workshop(driver_client, create_workshop):
    create_workshop(available=False)

    assert list_map_workshop_ids(driver_client) == []


def test_workshop_without_reviews_has_no_average(driver_client, workshop_client):
    [workshop] = list_map_workshops(driver_client)

    assert (workshop["ratingAvg"], workshop["ratingCount"]) == (None, 0)


@pytest.mark.parametrize("lat", ["nan", "inf", "91", ""])
def test_map_refuses_invalid_latitude(driver_client, lat):
    assert driver_client.get("/workshops", params=BERLIN | {"lat": lat}).status_code == 422
