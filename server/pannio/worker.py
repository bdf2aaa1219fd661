"""The only module that imports Celery."""

from celery import Celery

from pannio.core.database import Database
from pannio.core.runtime import Providers, Runtime
from pannio.core.settings import Settings
from pannio.periodic_tasks import PERIODIC_TASKS

CELERY_TASK_NAME = "pannio.run_periodic_task"
MIN_MESSAGE_TTL_SECONDS = 30


def create_worker(settings: Settings, providers: Providers) -> Celery:
    database = Database(settings.database_url, settings.database_pool_size)
    runtime = Runtime(settings, providers, database)
    tasks_by_name = {task.function.__name__: task for task in PERIODIC_TASKS}

    def run_periodic_task(name: str) -> None:
        tasks_by_name[name].function(runtime)

    worker = Celery("pannio", broker=settings.celery_broker_url)
    worker.task(run_periodic_task, name=CELERY_TASK_NAME, ignore_result=True)
    worker.conf.broker_connection_max_retries = None
    worker.conf.worker_hijack_root_logger = False
    worker.conf.beat_schedule = {
        name: {
            "task": CELERY_TASK_NAME,
            "args": [name],
            "schedule": task.interval_seconds,
            # Each run handles everything that is due, so a backlog of messages is useless.
            "options": {"expires": max(task.interval_seconds, MIN_MESSAGE_TTL_SECONDS)},
        }
        for name, task in tasks_by_name.items()
    }
    return worker
