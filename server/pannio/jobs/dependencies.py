from typing import Annotated
from uuid import UUID

from fastapi import Depends

from pannio.accounts.dependencies import CurrentUser
from pannio.core.dependencies import CurrentTime, DatabaseSession
from pannio.jobs.access import JobAccess, get_job_access, lock_job_access


def get_visible_job(
    job_id: UUID, user: CurrentUser, session: DatabaseSession, now: CurrentTime
) -> JobAccess:
    return get_job_access(session, job_id, user, now)


def get_locked_job(
    job_id: UUID, user: CurrentUser, session: DatabaseSession, now: CurrentTime
) -> JobAccess:
    return lock_job_access(session, job_id, user, now)


VisibleJob = Annotated[JobAccess, Depends(get_visible_job)]
LockedJob = Annotated[JobAccess, Depends(get_locked_job)]
