from pannio.core.runtime import PeriodicTask
from pannio.notifications.email_delivery import deliver_emails
from pannio.notifications.inbox import delete_old_notifications
from pannio.notifications.push_delivery import deliver_pushes

PERIODIC_TASKS = [
    PeriodicTask(deliver_pushes, interval_seconds=2),
    PeriodicTask(deliver_emails, interval_seconds=2),
    PeriodicTask(delete_old_notifications, interval_seconds=3600),
]
