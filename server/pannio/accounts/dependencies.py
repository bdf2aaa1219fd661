"""Authentication and role checks, declared in a route's signature."""

from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pannio.accounts.logins import authenticate_token, decode_login_id
from pannio.accounts.models import Login, Role, User, UserStatus
from pannio.core.dependencies import AppRuntime, CurrentTime, DatabaseSession, get_runtime
from pannio.core.errors import ForbiddenError

AnyUser = TypeVar("AnyUser", User, UserStatus)

BearerHeader = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


def get_current_login(
    bearer: BearerHeader, session: DatabaseSession, runtime: AppRuntime, now: CurrentTime
) -> Login:
    return authenticate_token(session, runtime.settings, bearer.credentials, now)


CurrentLogin = Annotated[Login, Depends(get_current_login)]


def require_role(user: AnyUser, expected_role: Role) -> AnyUser:
    if user.role is not expected_role:
        raise ForbiddenError(f"user_id={user.id} has role={user.role}, expected {expected_role}")
    return user


async def get_current_user(login: CurrentLogin) -> User:
    return login.user


async def get_current_driver(login: CurrentLogin) -> User:
    return require_role(login.user, Role.DRIVER)


async def get_current_workshop_user(login: CurrentLogin) -> User:
    return require_role(login.user, Role.WORKSHOP_MEMBER)


async def get_current_reviewer(login: CurrentLogin) -> User:
    return require_role(login.user, Role.REVIEWER)


async def get_detached_login(bearer: BearerHeader, runtime: AppRuntime, now: CurrentTime) -> Login:
    return await runtime.database.run_transaction(
        authenticate_token, runtime.settings, bearer.credentials, now
    )


DetachedLogin = Annotated[Login, Depends(get_detached_login)]


async def get_detached_user(login: DetachedLogin) -> User:
    return login.user


async def get_claimed_login_id(bearer: BearerHeader, request: Request) -> UUID:
    runtime = await get_runtime(request)
    return decode_login_id(runtime.settings, bearer.credentials)


CurrentUser = Annotated[User, Depends(get_current_user)]
CurrentDriver = Annotated[User, Depends(get_current_driver)]
CurrentWorkshopUser = Annotated[User, Depends(get_current_workshop_user)]
CurrentReviewer = Annotated[User, Depends(get_current_reviewer)]
# For routes that use `Database.run_transaction`. They must not also take a `DatabaseSession`.
DetachedUser = Annotated[User, Depends(get_detached_user)]
# Only the token's signature is verified. The route must check `IS_VALID_LOGIN` in its own
# transaction, which leaves the request one thread switch.
ClaimedLoginId = Annotated[UUID, Depends(get_claimed_login_id)]
