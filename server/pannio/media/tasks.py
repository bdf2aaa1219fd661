from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from pannio.core.due_rows import process_due_rows
from pannio.core.runtime import PeriodicTask, Runtime
from pannio.media.models import Media
from pannio.media.queries import is_media_attached
from pannio.media.service import delete_media

# Repeating the check finds uploads that were detached later, such as a replaced avatar.
ATTACHMENT_CHECK_INTERVAL = timedelta(days=30)


def delete_unattached_media(runtime: Runtime) -> None:
    def check_attachment(session: Session, media: Media, now: datetime) -> None:
        # Only FOR UPDATE waits for a transaction that is inserting a reference to the row.
        session.refresh(media, with_for_update=True)
        if is_media_attached(session, media.id):
            media.check_attachment_at = now + ATTACHMENT_CHECK_INTERVAL
        else:
            delete_media(session, runtime.providers.storage, media)

    process_due_rows(runtime, Media, Media.check_attachment_at, check_attachment)


PERIODIC_TASKS = [PeriodicTask(delete_unattached_media, interval_seconds=60)]
