"""Sample certificates from fictitious German issuers."""

from dataclasses import dataclass, replace
from datetime import date
from io import BytesIO

from PIL import Image

from dev.document_pages import PAGE_DPI, PageContent, draw_diploma_page, draw_form_page
from pannio.workshops.certificate_models import CertificateKind

CHAMBER_NAME = "Handwerkskammer Musterstadt"


@dataclass(frozen=True)
class DocumentHolder:
    business_name: str = "Kfz-Service Spreetal"
    person_name: str = "Jonas Weber"
    address: str = "Köpenicker Str. 40, 10179 Berlin"


@dataclass(frozen=True)
class SampleDocument:
    kind: CertificateKind
    holder: DocumentHolder
    issued_on: date
    expires_on: date | None = None

    @property
    def validity(self) -> str:
        end = f" bis {self.expires_on:%d.%m.%Y}" if self.expires_on else ", unbefristet"
        return f"{self.issued_on:%d.%m.%Y}{end}"


def draw_business_registration(document: SampleDocument) -> list[Image.Image]:
    content = PageContent(
        issuer="Gewerbeamt Musterstadt",
        heading="Gewerbeanmeldung",
        subheading="nach § 14 der Gewerbeordnung",
        fields={
            "Name des Geschäfts": document.holder.business_name,
            "Betriebsstätte": document.holder.address,
            "Inhaberin oder Inhaber": document.holder.person_name,
            "Angemeldete Tätigkeit": "Kfz-Reparatur, Reifenservice und Pannenhilfe",
            "Beginn der Tätigkeit": f"{document.issued_on:%d.%m.%Y}",
            "Grund der Anmeldung": "Neugründung",
        },
        paragraph="Der Empfang der Anzeige wird gemäß § 15 Abs. 1 GewO bescheinigt. Änderungen "
        "der Tätigkeit und die Verlegung des Betriebs sind erneut anzuzeigen.",
        accent_colour="#3C4657",
    )
    return [draw_form_page(content)]


def draw_liability_insurance(document: SampleDocument) -> list[Image.Image]:
    policy = PageContent(
        issuer="Musterland Versicherung AG",
        heading="Versicherungsschein",
        subheading="Betriebshaftpflicht für Kfz-Handel und -Handwerk, Seite 1 von 2",
        fields={
            "Versicherungsnehmer": document.holder.business_name,
            "Versicherungsdauer": document.validity,
            "Versicherungsort": document.holder.address,
            "Versicherungsschein-Nr.": "BH 0000-123-456",
            "Versichertes Risiko": "Kfz-Werkstatt mit mobiler Pannenhilfe",
        },
        paragraph="Versicherungsschutz besteht im Rahmen der Allgemeinen Bedingungen für die "
        "Haftpflichtversicherung, auch für Arbeiten außerhalb der Betriebsstätte.",
        accent_colour="#14508C",
    )
    cover = replace(
        policy,
        heading="Deckungssummen",
        subheading="je Versicherungsfall, Seite 2 von 2",
        fields={
            "Personen- und Sachschäden": "5.000.000 €",
            "Vermögensschäden": "500.000 €",
            "Schäden an Kundenfahrzeugen": "250.000 €",
            "Selbstbeteiligung": "500 €",
        },
    )
    return [draw_form_page(policy), draw_form_page(cover)]


def draw_trade_register_entry(document: SampleDocument) -> list[Image.Image]:
    content = PageContent(
        issuer=CHAMBER_NAME,
        heading="Handwerkskarte",
        subheading="Bescheinigung über die Eintragung in die Handwerksrolle",
        fields={
            "Betrieb": document.holder.business_name,
            "Eingetragenes Handwerk": "Kraftfahrzeugtechniker",
            "Betriebssitz": document.holder.address,
            "Betriebsleitung": document.holder.person_name,
            "Eintragung": document.validity,
        },
        paragraph="Diese Karte ist bei Löschung der Eintragung an die Kammer zurückzugeben.",
        accent_colour="#1C6B4F",
    )
    return [draw_form_page(content)]


def draw_qualification(document: SampleDocument) -> list[Image.Image]:
    content = PageContent(
        issuer=CHAMBER_NAME,
        heading="Meisterbrief",
        subheading="im Kraftfahrzeugtechniker-Handwerk",
        fields={"verliehen an": document.holder.person_name, "gültig ab": document.validity},
        paragraph="Die Meisterprüfung wurde vor dem Prüfungsausschuss mit Erfolg abgelegt. Sie "
        "berechtigt dazu, den Meistertitel in diesem Handwerk zu führen.",
        accent_colour="#8A6414",
    )
    return [draw_diploma_page(content)]


TEMPLATES = {
    CertificateKind.BUSINESS_REGISTRATION: ("gewerbeanmeldung.jpg", draw_business_registration),
    CertificateKind.LIABILITY_INSURANCE: ("versicherungsschein.pdf", draw_liability_insurance),
    CertificateKind.TRADE_REGISTER: ("handwerkskarte.jpg", draw_trade_register_entry),
    CertificateKind.QUALIFICATION: ("meisterbrief.jpg", draw_qualification),
}


def render_document(document: SampleDocument) -> tuple[str, bytes]:
    """Return the file name and the content: a JPEG, or a PDF if there are several pages."""
    file_name, draw_pages = TEMPLATES[document.kind]
    first_page, *other_pages = draw_pages(document)
    buffer = BytesIO()
    if other_pages:
        first_page.save(buffer, "PDF", append_images=other_pages, resolution=PAGE_DPI)
    else:
        first_page.save(buffer, "JPEG", quality=85)
    return file_name, buffer.getvalue()
