from datetime import datetime

from sqlalchemy.orm import Session

from pannio.core.due_rows import process_due_rows
from pannio.core.runtime import PeriodicTask, Runtime
from pannio.media.models import Media, PendingUpload
from pannio.media.queries import is_media_attached
from pannio.media.service import UNATTACHED_MEDIA_TTL, delete_media


def delete_unattached_media(runtime: Runtime) -> None:
    def check_attachment(session: Session, media: Media, now: datetime) -> None:
        # Only FOR UPDATE waits for a transaction that is inserting a reference to the row.
        session.refresh(media, with_for_update=True)
        if is_media_attached(session, media.id):
            # Repeating the check finds uploads that are detached later, such as a replaced avatar.
            media.check_attachment_at = now + UNATTACHED_MEDIA_TTL
        else:
            delete_media(session, runtime.providers.storage, media)

    process_due_rows(runtime, Media, Media.check_attachment_at, check_attachment)


def delete_abandoned_uploads(runtime: Runtime) -> None:
    def delete_upload(session: Session, upload: PendingUpload, _now: datetime) -> None:
        delete_media(session, runtime.providers.storage, upload)

    process_due_rows(runtime, PendingUpload, PendingUpload.expires_at, delete_upload)


PERIODIC_TASKS = [
    PeriodicTask(delete_unattached_media, interval_seconds=60),
    PeriodicTask(delete_abandoned_uploads, interval_seconds=600),
]
