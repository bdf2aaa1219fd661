from sqlalchemy import delete

from pannio.accounts.logins import revoke_logins
from pannio.accounts.models import EmailCode, Login
from pannio.core.runtime import PeriodicTask, Runtime


def delete_expired_credentials(runtime: Runtime) -> None:
    now = runtime.providers.clock.get_current_time()
    with runtime.database.create_session.begin() as session:
        session.execute(delete(EmailCode).where(EmailCode.expires_at <= now))
        revoke_logins(session, Login.expires_at <= now)


PERIODIC_TASKS = [PeriodicTask(delete_expired_credentials, interval_seconds=60)]
