from fastapi import APIRouter

from pannio.accounts.dependencies import CurrentUser
from pannio.core.dependencies import CurrentTime, DatabaseSession
from pannio.privacy import service
from pannio.privacy.schemas import DeletionRequestResponse
from pannio.privacy.unfinished_jobs import lock_unfinished_jobs

router = APIRouter(tags=["privacy"])


@router.post("/me/deletion-request", status_code=201)
def request_deletion(
    user: CurrentUser, session: DatabaseSession, now: CurrentTime
) -> DeletionRequestResponse:
    """Cancel what has not started, and have the worker anonymise the account."""
    request = service.request_deletion(session, user.id, now)
    is_deferred = bool(lock_unfinished_jobs(session, user.id))
    session.commit()
    return DeletionRequestResponse(
        id=request.id,
        user_id=request.user_id,
        status=request.status,
        requested_at=request.requested_at,
        is_deferred=is_deferred,
    )
