from pannio.accounts import tasks as accounts_tasks
from pannio.approvals import tasks as approvals_tasks
from pannio.booking import tasks as booking_tasks
from pannio.core.rate_limits import delete_expired_rate_limit_counters
from pannio.core.runtime import PeriodicTask, Runtime
from pannio.disputes import tasks as disputes_tasks
from pannio.media import tasks as media_tasks
from pannio.notifications import tasks as notifications_tasks
from pannio.payments import tasks as payments_tasks
from pannio.privacy import tasks as privacy_tasks
from pannio.teams import tasks as teams_tasks
from pannio.tracking import tasks as tracking_tasks
from pannio.vehicles import tasks as vehicles_tasks

# Delivery comes last, so that one pass in this order also delivers what the earlier tasks queued.
PERIODIC_TASKS = [
    PeriodicTask(delete_expired_rate_limit_counters, interval_seconds=3600),
    *accounts_tasks.PERIODIC_TASKS,
    *approvals_tasks.PERIODIC_TASKS,
    *booking_tasks.PERIODIC_TASKS,
    *disputes_tasks.PERIODIC_TASKS,
    *tracking_tasks.PERIODIC_TASKS,
    *teams_tasks.PERIODIC_TASKS,
    *vehicles_tasks.PERIODIC_TASKS,
    *privacy_tasks.PERIODIC_TASKS,
    *media_tasks.PERIODIC_TASKS,
    *payments_tasks.PERIODIC_TASKS,
    *notifications_tasks.PERIODIC_TASKS,
]


def run_all_tasks(runtime: Runtime) -> None:
    for task in PERIODIC_TASKS:
        task.function(runtime)
