from datetime import datetime

from pannio.booking.schemas import CreateJobRequest
from pannio.core.distance import Located, Position
from pannio.core.errors import ValidationFailedError
from pannio.jobs.models import EmergencyCategory, JobType
from pannio.offers.service import MAX_SLOT_LEAD_TIME
from pannio.postcodes.queries import resolve_postcode
from pannio.workshops.models import ServiceCategory


def validate_request(request: CreateJobRequest, now: datetime) -> None:
    if request.type is JobType.EMERGENCY:
        fields = find_invalid_emergency_fields(request)
    else:
        fields = find_invalid_service_fields(request, now)
    if fields:
        raise ValidationFailedError(
            f"request of type={request.type} has invalid fields={fields}", fields=fields
        )


def find_invalid_emergency_fields(request: CreateJobRequest) -> dict[str, str]:
    fields = {}
    if request.category not in [None, *EmergencyCategory]:
        fields["category"] = "invalid"
    if request.window_start or request.window_end:
        fields["windowStart"] = "invalid"
    return fields


def find_invalid_service_fields(request: CreateJobRequest, now: datetime) -> dict[str, str]:
    fields = {}
    if request.category not in list(ServiceCategory):
        fields["category"] = "required" if request.category is None else "invalid"
    if request.window_start is None:
        fields["windowStart"] = "required"
    elif request.window_end is None:
        fields["windowEnd"] = "required"
    elif request.window_end <= request.window_start:
        fields["windowEnd"] = "before_start"
    elif request.window_end <= now:
        fields["windowEnd"] = "in_past"
    elif request.window_end > now + MAX_SLOT_LEAD_TIME:
        fields["windowEnd"] = "too_far_ahead"
    return fields


def resolve_position(request: CreateJobRequest) -> Located:
    if request.lat is not None and request.lng is not None:
        return Position(request.lat, request.lng)
    if request.postcode is not None:
        return resolve_postcode(request.postcode)
    raise ValidationFailedError(
        "either lat and lng or postcode is required", fields={"postcode": "required"}
    )
