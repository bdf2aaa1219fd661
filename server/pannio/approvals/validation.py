"""The checks on a submission that depend on its kind, the date or the chosen services."""

from collections.abc import Collection
from datetime import date

from pannio.approvals.errors import CertificatesMissingError
from pannio.approvals.models import ApplicationKind
from pannio.approvals.request_schemas import ApplicationRequest, CertificateRequest
from pannio.approvals.requirements import (
    KINDS_WITH_REQUIRED_EXPIRY,
    list_accepted_kinds,
    list_required_kinds,
)
from pannio.approvals.schemas import BusinessDetails
from pannio.core.errors import ValidationFailedError
from pannio.postcodes.queries import resolve_postcode
from pannio.workshops.certificate_models import CertificateKind
from pannio.workshops.models import WorkshopMember

# A change to any other field of a workshop needs no review.
REVIEWED_FIELDS = ("name", "address", "postcode", "lat", "lng", "services")
REQUIRED_FIELDS = {
    ApplicationKind.INITIAL: {*REVIEWED_FIELDS, "radius_km"},
    ApplicationKind.CHANGE: set(REVIEWED_FIELDS),
    ApplicationKind.MECHANIC: set(),
}


def require_fields(request: ApplicationRequest) -> None:
    values = request.model_dump(include=REQUIRED_FIELDS[request.kind])
    if fields := {name: "required" for name, value in values.items() if value is None}:
        raise ValidationFailedError(
            f"kind={request.kind} requires fields={','.join(fields)}", fields=fields
        )


def resolve_details(request: ApplicationRequest, member: WorkshopMember | None) -> BusinessDetails:
    """Return the details to review. What `request.kind` cannot change keeps its live value."""
    require_fields(request)
    values = request.model_dump(by_alias=False)
    if member and request.kind is not ApplicationKind.INITIAL:
        live_details = BusinessDetails.model_validate(member.workshop)
        if request.kind is ApplicationKind.MECHANIC:
            return live_details
        values = dict(live_details) | {field: values[field] for field in REVIEWED_FIELDS}
    postcode = resolve_postcode(values["postcode"])
    return BusinessDetails.model_validate(
        values | {"postcode": postcode.postcode, "city": postcode.city}
    )


def collect_field_errors(certificate: CertificateRequest, today: date) -> dict[str, str]:
    errors = {}
    if certificate.kind is CertificateKind.OTHER and not certificate.title:
        errors["title"] = "required"
    if certificate.issued_on > today:
        errors["issuedOn"] = "in_future"
    if certificate.expires_on is None and certificate.kind in KINDS_WITH_REQUIRED_EXPIRY:
        errors["expiresOn"] = "required"
    if certificate.expires_on and certificate.expires_on < today:
        errors["expiresOn"] = "certificate_expired"
    return errors


def validate_certificates(
    request: ApplicationRequest, services: Collection[str], today: date
) -> None:
    kinds = [certificate.kind for certificate in request.certificates]
    fields: dict[str, str] = {}
    for index, certificate in enumerate(request.certificates):
        errors = collect_field_errors(certificate, today)
        is_repeated = certificate.kind in set(kinds[:index]) - {CertificateKind.OTHER}
        if is_repeated or certificate.kind not in list_accepted_kinds(request.kind):
            errors["kind"] = "invalid"
        fields |= {f"certificates.{index}.{name}": code for name, code in errors.items()}
    if fields:
        raise ValidationFailedError(f"invalid fields={','.join(fields)}", fields=fields)

    required_kinds = list_required_kinds(request.kind, services)
    if missing_kinds := [kind for kind in required_kinds if kind not in kinds]:
        raise CertificatesMissingError(
            f"certificates lacks kinds={','.join(missing_kinds)}",
            fields={f"certificates.{kind}": "required" for kind in missing_kinds},
        )
