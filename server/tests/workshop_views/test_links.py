import pytest

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


def get_share_page(client, workshop_id, accept_language="en"):
    return client.get(f"/workshop/{workshop_id}", headers={"Accept-Language": accept_language})


def test_share_page_links_to_app(anonymous_client, workshop_client):
    response = get_share_page(anonymous_client, workshop_client.workshop_id)

    assert f'href="pannio://workshop/{workshop_client.workshop_id}"' in response.text


def test_share_page_links_to_configured_store(anonymous_client, workshop_client, settings):
    settings.play_store_url = "https://store.example/pannio"

    response = get_share_page(anonymous_client, workshop_client.workshop_id)

    assert 'href="https://store.example/pannio"' in response.text


def test_share_page_escapes_markup_in_name(anonymous_client, create_workshop):
    workshop_client = create_workshop(workshop_name='"><b>Kfz</b>')

    html = get_share_page(anonymous_client, workshop_client.workshop_id).text

    assert "<h1>&#34;&gt;&lt;b&gt;Kfz&lt;/b&gt;</h1>" in html
    assert "<b>" not in html


@pytest.mark.parametrize(
    ("accept_language", "expected_text"),
    [
        ("de-AT,de;q=0.9,en;q=0.8", "In Pannio öffnen"),
        ("fr-FR, PL;q=0.7", "Otwórz w Pannio"),
        ("fr", "Open in Pannio"),
    ],
)
def test_share_page_uses_visitor_language(
    anonymous_client, workshop_client, accept_language, expected_text
):
    response = get_share_page(anonymous_client, workshop_client.workshop_id, accept_language)

    assert expected_text in response.text


@pytest.mark.parametrize("status", ["pending", "rejected", "suspended"])
def test_share_page_hides_unapproved_workshop(anonymous_client, create_workshop, status):
    workshop_client = create_workshop(status=status, workshop_name="Autohaus Lindner")

    response = get_share_page(anonymous_client, workshop_client.workshop_id)

    assert response.status_code == 404
    assert "Autohaus Lindner" not in response.text


@pytest.mark.parametrize("workshop_id", ["00000000-0000-0000-0000-000000000000", "not-a-uuid"])
def test_share_page_explains_unknown_id(anonymous_client, workshop_id):
    assert "Workshop not available" in get_share_page(anonymous_client, workshop_id).text


def test_apple_association_lists_app_and_paths(anonymous_client, settings):
    settings.ios_app_id = "ABCDE12345.app.pannio"

    assert anonymous_client.get(APPLE_PATH).json()["applinks"]["details"] == [
        {
            "appIDs": ["ABCDE12345.app.pannio"],
            "components": [{"/": "/workshop/*"}, {"/": "/sign-in"}],
        }
    ]


def test_android_association_lists_package_and_fingerprints(anonymous_client, settings):
    settings.android_package = "app.pannio"
    settings.android_certificate_fingerprints = ["AB:CD"]

    [statement] = anonymous_client.get(ANDROID_PATH).json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.pannio",
        "sha256_cert_fingerprints": ["AB:CD"],
    }


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
def test_association_file_is_absent_without_settings(anonymous_client, path):
    assert anonymous_client.get(path).status_code == 404
