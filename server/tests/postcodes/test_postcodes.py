import pytest

from tests.support.client import read_json


@pytest.mark.parametrize(
    ("text", "expected_city"),
    [
        ("01067", "Dresden"),
        (" 10115 ", "Berlin"),
        ("D-10115", "Berlin"),
        ("de 10115", "Berlin"),
        ("06711", "Zeitz"),
        ("24222", "Schwentinental"),
        ("99090", "Erfurt"),
        ("99820", "Hörselberg-Hainich"),
    ],
)
def test_postcode_resolves_to_its_city(driver_client, text, expected_city):
    assert read_json(driver_client.get(f"/postcodes/{text}"))["city"] == expected_city


@pytest.mark.parametrize("text", ["00000", "1067", "Berlin"])
def test_unknown_postcode_is_not_guessed(driver_client, text):
    assert driver_client.get(f"/postcodes/{text}").json()["code"] == "unknown_postcode"
