from fastapi import APIRouter
from sqlalchemy.orm import Session

from pannio.accounts.client_network import ClientNetwork
from pannio.accounts.dependencies import CurrentLogin, CurrentUser
from pannio.accounts.email_verification import redeem_email_code
from pannio.accounts.errors import InvalidEmailCodeError
from pannio.accounts.logins import create_login, lock_signed_in_user
from pannio.accounts.passwords import lock_password_owner, verify_password
from pannio.accounts.schemas import LoginRequest, VerifyEmailCodeRequest
from pannio.core.dependencies import AppRuntime, CurrentTime, DatabaseSession
from pannio.media.signing import RequestMediaSigner
from pannio.profiles import service
from pannio.profiles.schemas import LoginResponse, UpdateProfileRequest, UserResponse

router = APIRouter(tags=["profiles"])


@router.post("/auth/login")
async def create_password_login(
    body: LoginRequest,
    client_network: ClientNetwork,
    signer: RequestMediaSigner,
    runtime: AppRuntime,
    now: CurrentTime,
) -> LoginResponse:
    password_hash = await verify_password(runtime.database, body, client_network, now)

    def complete_login(session: Session) -> LoginResponse:
        user = lock_password_owner(session, body.email, password_hash)
        token = create_login(session, runtime.settings, user, now)
        return LoginResponse(token=token, user=service.build_user_response(session, user, signer))

    return await runtime.database.run_transaction(complete_login)


@router.post("/auth/email-link/verify")
def verify_email_code(
    body: VerifyEmailCodeRequest,
    client_network: ClientNetwork,
    signer: RequestMediaSigner,
    session: DatabaseSession,
    runtime: AppRuntime,
    now: CurrentTime,
) -> LoginResponse:
    user = redeem_email_code(session, runtime.settings, body, client_network, now)
    if user is None:
        session.commit()
        raise InvalidEmailCodeError("code is incorrect, expired, used or out of attempts")
    token = create_login(session, runtime.settings, user, now)
    session.commit()
    return LoginResponse(token=token, user=service.build_user_response(session, user, signer))


@router.get("/me")
def get_profile(
    user: CurrentUser, signer: RequestMediaSigner, session: DatabaseSession
) -> UserResponse:
    return service.build_user_response(session, user, signer)


@router.patch("/me")
def update_profile(
    body: UpdateProfileRequest,
    login: CurrentLogin,
    signer: RequestMediaSigner,
    session: DatabaseSession,
) -> UserResponse:
    user = lock_signed_in_user(session, login)
    service.update_profile(session, user, body)
    session.commit()
    return service.build_user_response(session, user, signer)
