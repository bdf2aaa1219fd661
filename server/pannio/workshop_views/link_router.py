"""What a shared link needs outside the app: its web page and the app association files."""

from typing import Annotated
from uuid import UUID

from babel.numbers import format_decimal
from fastapi import APIRouter, Header
from fastapi.responses import HTMLResponse

from pannio.core.dependencies import AppRuntime, CurrentTime, DatabaseSession
from pannio.core.errors import NotFoundError
from pannio.core.i18n import LOCALES, Language, render_text
from pannio.core.web_pages import APP_URL_SCHEME, render_web_page
from pannio.workshop_views.profile import get_approved_workshop

APP_LINK_PATHS = ["/workshop/*", "/sign-in"]

link_router = APIRouter(include_in_schema=False)


def negotiate_language(accept_language: str) -> Language:
    """Return the first supported language of the header, which browsers sort by weight."""
    tags = [entry.partition(";")[0].strip().lower() for entry in accept_language.split(",")]
    primary_tags = [tag.partition("-")[0] for tag in tags]
    return next((Language(tag) for tag in primary_tags if tag in LOCALES), Language.ENGLISH)


@link_router.get("/workshop/{workshop_id}")
def get_share_page(
    workshop_id: str,
    session: DatabaseSession,
    runtime: AppRuntime,
    now: CurrentTime,
    accept_language: Annotated[str, Header()] = Language.GERMAN,
) -> HTMLResponse:
    language = negotiate_language(accept_language)
    try:
        workshop = get_approved_workshop(session, UUID(workshop_id), now)
    except (ValueError, NotFoundError):
        return render_web_page(
            language,
            title=render_text("share_page.unavailable_title", language),
            message=render_text("share_page.unavailable_message", language),
            links=[],
            status_code=404,
            template_name="share_page.html",
            settings=runtime.settings,
        )
    return render_web_page(
        language,
        title=workshop.name,
        message=f"{workshop.address}, {workshop.postcode} {workshop.city}",
        links=[
            (
                render_text("share_page.open_app", language),
                f"{APP_URL_SCHEME}://workshop/{workshop.id}",
            )
        ],
        template_name="workshop_page.html",
        settings=runtime.settings,
        workshop=workshop,
        format_decimal=format_decimal,
    )


@link_router.get("/.well-known/apple-app-site-association")
async def get_apple_association(runtime: AppRuntime) -> dict[str, object]:
    if runtime.settings.ios_app_id is None:
        raise NotFoundError("IOS_APP_ID is not set")
    components = [{"/": path} for path in APP_LINK_PATHS]
    details = {"appIDs": [runtime.settings.ios_app_id], "components": components}
    return {"applinks": {"details": [details]}}


@link_router.get("/.well-known/assetlinks.json")
async def get_android_association(runtime: AppRuntime) -> list[dict[str, object]]:
    if runtime.settings.android_package is None:
        raise NotFoundError("ANDROID_PACKAGE is not set")
    target = {
        "namespace": "android_app",
        "package_name": runtime.settings.android_package,
        "sha256_cert_fingerprints": runtime.settings.android_certificate_fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
