"""The page that a browser shows when a link does not open the app."""

import secrets
from collections.abc import Sequence

from fastapi.responses import HTMLResponse
from jinja2 import PackageLoader

from pannio.core.i18n import LOCALES, Language, template_environment

APP_URL_SCHEME = "pannio"

page_environment = template_environment.overlay(
    loader=PackageLoader("pannio.core"), autoescape=True
)


def render_web_page(
    language: Language,
    *,
    title: str,
    message: str,
    links: Sequence[tuple[str, str]],
    status_code: int = 200,
    template_name: str = "page.html",
    **context: object,
) -> HTMLResponse:
    """`links` are pairs of label and URL. A link into the app gets the page's URL fragment."""
    nonce = secrets.token_urlsafe()
    html = page_environment.get_template(template_name).render(
        context,
        locale=LOCALES[language],
        language=language,
        title=title,
        message=message,
        links=links,
        nonce=nonce,
        app_url_scheme=APP_URL_SCHEME,
    )
    headers = {
        "Content-Security-Policy": f"default-src 'nonce-{nonce}'; frame-ancestors 'none'",
        "Referrer-Policy": "no-referrer",
    }
    return HTMLResponse(html, status_code, headers)
