from sqlalchemy import delete

from pannio.core.runtime import PeriodicTask, Runtime
from pannio.teams.models import Invitation


def delete_expired_invitations(runtime: Runtime) -> None:
    now = runtime.providers.clock.get_current_time()
    with runtime.database.create_session.begin() as session:
        session.execute(delete(Invitation).where(Invitation.expires_at <= now))


PERIODIC_TASKS = [PeriodicTask(delete_expired_invitations, interval_seconds=3600)]
