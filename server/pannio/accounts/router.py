"""The routes that return a user are in `pannio.profiles`, because its avatar is an upload."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from pannio.accounts import passwords
from pannio.accounts.client_network import ClientNetwork
from pannio.accounts.dependencies import CurrentLogin, DetachedLogin
from pannio.accounts.email_codes import send_email_code
from pannio.accounts.logins import revoke_logins
from pannio.accounts.models import Login
from pannio.accounts.schemas import EmailLinkRequest, SetPasswordRequest
from pannio.core.dependencies import AppRuntime, CurrentTime, DatabaseSession
from pannio.core.i18n import Language, render_text
from pannio.core.web_pages import APP_URL_SCHEME, render_web_page

router = APIRouter(tags=["accounts"])


@router.post("/auth/email-link", status_code=204)
async def send_email_link(
    body: EmailLinkRequest, client_network: ClientNetwork, runtime: AppRuntime, now: CurrentTime
) -> None:
    await send_email_code(runtime, body, client_network, now)


@router.get("/sign-in", include_in_schema=False)
async def get_sign_in_page(language: Language = Language.GERMAN) -> HTMLResponse:
    return render_web_page(
        language,
        title=render_text("sign_in.page_title", language),
        message=render_text("sign_in.page_message", language),
        links=[(render_text("sign_in.open_app", language), f"{APP_URL_SCHEME}://sign-in")],
    )


@router.post("/auth/logout", status_code=204)
def revoke_login(login: CurrentLogin, session: DatabaseSession) -> None:
    revoke_logins(session, Login.id == login.id)
    session.commit()


@router.put("/me/password", status_code=204)
async def set_password(
    body: SetPasswordRequest, login: DetachedLogin, runtime: AppRuntime, now: CurrentTime
) -> None:
    """Set or replace the password, and revoke the user's other logins."""
    await passwords.set_password(runtime.database, login, body.password, now)
