from datetime import datetime

from sqlalchemy.orm import Session

from pannio.core.due_rows import process_due_rows
from pannio.core.local_time import get_local_date
from pannio.core.runtime import PeriodicTask, Runtime
from pannio.notifications.service import notify
from pannio.vehicles.models import VehicleDocument


def send_document_reminder(session: Session, document: VehicleDocument, now: datetime) -> None:
    document.remind_at = None
    if document.expires_on is None or document.expires_on < get_local_date(now):
        return
    notify(
        session,
        [document.vehicle.owner_id],
        "vehicle_document_expiring",
        now,
        params={"kind": document.kind, "expires_on": document.expires_on.isoformat()},
        vehicle_id=document.vehicle_id,
    )


def send_document_reminders(runtime: Runtime) -> None:
    process_due_rows(runtime, VehicleDocument, VehicleDocument.remind_at, send_document_reminder)


PERIODIC_TASKS = [PeriodicTask(send_document_reminders, interval_seconds=300)]
