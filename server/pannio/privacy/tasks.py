from functools import partial

from pannio.core.due_rows import process_due_rows
from pannio.core.runtime import PeriodicTask, Runtime
from pannio.privacy.models import DeletionRequest
from pannio.privacy.service import process_deletion_request


def anonymise_accounts(runtime: Runtime) -> None:
    process_request = partial(process_deletion_request, runtime.providers.storage)
    process_due_rows(runtime, DeletionRequest, DeletionRequest.due_at, process_request)


PERIODIC_TASKS = [PeriodicTask(anonymise_accounts, interval_seconds=10)]
