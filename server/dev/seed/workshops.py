import tomllib
from datetime import timedelta
from pathlib import Path
from typing import Any

from dev import logins
from dev.documents import DocumentHolder, SampleDocument, render_document
from dev.seed.context import SeedContext, SeededAccount
from pannio.core.local_time import get_local_date
from pannio.postcodes.queries import resolve_postcode
from pannio.workshops.certificate_models import CertificateKind

WORKSHOP_OPTIONS = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
SIMULATED_EMAIL_DOMAIN = "simulated.example.com"
APPROVAL_AGE_HOURS = 200 * 24
# About 400 m, as a real pin would be from the centre of its postcode.
PIN_OFFSET_DEGREES = 0.003
# Reserved by the Bundesnetzagentur for fiction.
FICTIONAL_PHONE_PREFIX = "030 23125"


def create_workshop(context: SeedContext, **options: Any) -> SeededAccount:
    centre = resolve_postcode(options["postcode"])
    defaults = {
        "lat": centre.lat + PIN_OFFSET_DEGREES,
        "lng": centre.lng + PIN_OFFSET_DEGREES,
        "submitted_hours_ago": APPROVAL_AGE_HOURS,
        "has_named_documents": True,
    }
    return context.create_account("workshop_member", **defaults | options)


def seed_simulated_workshops(context: SeedContext) -> list[SeededAccount]:
    return [
        create_workshop(
            context,
            email=f"workshop-{index}@{SIMULATED_EMAIL_DOMAIN}",
            phone=f"{FICTIONAL_PHONE_PREFIX}{101 + index}",
            **options,
        )
        for index, options in enumerate(WORKSHOP_OPTIONS["simulated"])
    ]


def seed_login_workshop(context: SeedContext) -> SeededAccount:
    owner = create_workshop(
        context,
        email=logins.OWNER.email,
        postcode="10179",
        phone=f"{FICTIONAL_PHONE_PREFIX}100",
        description="Family workshop for all makes, with two vans on the road.",
    )
    employee = {"workshop_id": owner.workshop_id, "has_named_documents": True}
    context.create_account(
        "workshop_member",
        email=logins.MECHANIC.email,
        name="Emre Aydın",
        submitted_hours_ago=APPROVAL_AGE_HOURS / 2,
        **employee,
    )
    context.create_account(
        "workshop_member",
        email="nina.vogel@example.com",
        name="Nina Vogel",
        status="pending",
        submitted_hours_ago=5,
        **employee,
    )
    return owner


def seed_unapproved_workshops(context: SeedContext) -> None:
    for options in WORKSHOP_OPTIONS["awaiting_review"]:
        create_workshop(context, status="pending", **options)
    create_workshop(
        context,
        email=logins.PENDING_APPLICANT.email,
        status="pending",
        workshop_name="Autohaus Lindner",
        name="Julia Lindner",
        address="Sonnenallee 88",
        postcode="12045",
        services=["brakes", "tyres"],
        submitted_hours_ago=52,
    )
    create_workshop(
        context,
        email=logins.REJECTED_APPLICANT.email,
        status="rejected",
        workshop_name="Schrauberei Moabit",
        name="Felix Neumann",
        address="Huttenstr. 9",
        postcode="10553",
        submitted_hours_ago=30,
    )
    create_workshop(
        context,
        email="marco.seidel@example.com",
        status="suspended",
        workshop_name="Blitz Autohilfe",
        name="Marco Seidel",
        address="Buckower Damm 200",
        postcode="12349",
    )


def submit_insurance_renewal(context: SeedContext, owner: SeededAccount) -> None:
    """Put a `change` application into the reviewers' queue."""
    approved = owner.api.get("/me/approval")["applications"][0]
    address = f"{approved['address']}, {approved['postcode']} {approved['city']}"
    today = get_local_date(context.clock.get_current_time())
    expires_on = today + timedelta(days=3 * 365)
    holder = DocumentHolder(business_name=approved["name"], address=address)
    policy = SampleDocument(CertificateKind.LIABILITY_INSURANCE, holder, today, expires_on)
    renewal = {
        "kind": policy.kind,
        "mediaId": owner.api.upload_file(*render_document(policy)),
        "issuedOn": today.isoformat(),
        "expiresOn": expires_on.isoformat(),
    }
    certificates = [
        renewal if item["kind"] == policy.kind else item | {"mediaId": item["media"]["id"]}
        for item in approved["certificates"]
    ]
    owner.api.post("/applications", **approved | {"kind": "change", "certificates": certificates})
