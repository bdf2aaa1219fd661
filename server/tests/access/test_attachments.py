import pytest

from tests.support.operations.document import format_test_id, select_fields

MEDIA_FIELDS = select_fields(
    lambda field: "mediaid" in field.name.lower() and field.schema["type"] == "string"
)

pytestmark = pytest.mark.parametrize(("operation_id", "field"), MEDIA_FIELDS, ids=format_test_id)


@pytest.fixture
def sample_request(prepare_request, operation_id):
    request = prepare_request(operation_id)
    if operation_id == "send_message":
        # A text message ignores `mediaId`.
        request.values["body"]["kind"] = "photo"
    return request


def test_own_upload_is_attached(sample_request, field):
    own_photo = sample_request.scenario.get_photo(sample_request.caller)

    response = sample_request.send_variant(field, own_photo["id"])

    assert response.is_success


def test_upload_of_another_user_is_refused(sample_request, field):
    foreign_photo = sample_request.scenario.get_photo(sample_request.scenario.other_driver)

    response = sample_request.send_variant(field, foreign_photo["id"])

    assert response.status_code == 404
