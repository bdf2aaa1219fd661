from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from dev import logins
from dev.accounts import DEFAULT_VEHICLE
from dev.document_pages import PageContent, draw_form_page
from dev.seed.context import SeedContext, SeededAccount
from pannio.core.local_time import get_local_date

OTHER_DRIVERS = [
    ("Paul Richter", "Škoda", "Octavia", 2019, "B PR 318", 88_200),
    ("Ayşe Demir", "Opel", "Corsa", 2021, "B AD 7702", 34_900),
    ("Marek Wójcik", "BMW", "320d", 2016, "P MW 45", 171_300),
    ("Hannah Busch", "Ford", "Focus", 2017, "B HB 960", 109_750),
]
# Kind, issuer, heading, days until it expires.
DOCUMENTS = [
    ("registration", "Zulassungsstelle Musterstadt", "Zulassungsbescheinigung", None),
    ("insurance", "Musterland Versicherung AG", "Kfz-Versicherung", 350),
    ("inspection", "Prüfstelle Musterstadt", "Hauptuntersuchung", 22),
]
# Age in days, mileage, description, amount.
SERVICE_RECORDS = [(320, 84_000, "Wiper blades", 2_490), (160, 90_100, "Headlight bulb", 1_850)]


def seed_login_driver(context: SeedContext) -> SeededAccount:
    driver = context.create_account("driver", email=logins.DRIVER.email)
    today = get_local_date(context.clock.get_current_time())
    for kind, issuer, heading, valid_days in DOCUMENTS:
        driver.api.post(
            f"/vehicles/{driver.vehicle_id}/documents",
            kind=kind,
            mediaId=driver.api.upload_file(f"{kind}.jpg", render_vehicle_document(issuer, heading)),
            expiresOn=(today + timedelta(days=valid_days)).isoformat() if valid_days else None,
        )
    for age_days, mileage_km, description, amount_cents in SERVICE_RECORDS:
        driver.api.post(
            f"/vehicles/{driver.vehicle_id}/service-records",
            idempotencyKey=str(uuid4()),
            date=(today - timedelta(days=age_days)).isoformat(),
            mileageKm=mileage_km,
            description=description,
            amountCents=amount_cents,
        )
    return driver


def seed_other_drivers(context: SeedContext) -> list[SeededAccount]:
    drivers = []
    for name, make, model, year, plate, mileage_km in OTHER_DRIVERS:
        driver = context.create_account("driver", name=name, has_vehicle=False)
        driver.api.post(
            "/vehicles", make=make, model=model, year=year, plate=plate, mileageKm=mileage_km
        )
        drivers.append(driver)
    return drivers


def render_vehicle_document(issuer: str, heading: str) -> bytes:
    content = PageContent(
        issuer=issuer,
        heading=heading,
        subheading="Personenkraftwagen",
        fields={
            "Amtliches Kennzeichen": DEFAULT_VEHICLE.plate,
            "Hersteller und Typ": f"{DEFAULT_VEHICLE.make} {DEFAULT_VEHICLE.model}",
            "Erstzulassung": str(DEFAULT_VEHICLE.year),
        },
        paragraph="Bitte bewahren Sie dieses Dokument sorgfältig auf.",
        accent_colour="#1C6B4F",
    )
    buffer = BytesIO()
    draw_form_page(content).save(buffer, "JPEG")
    return buffer.getvalue()
