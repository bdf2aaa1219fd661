"""Erases a person or a workshop. The rows that payment records refer to stay, without content."""

from datetime import datetime

from sqlalchemy import and_, delete, select, update
from sqlalchemy.orm import Session

from pannio.accounts.logins import revoke_logins
from pannio.accounts.models import EmailCode, Login, User
from pannio.approvals.models import Application, Decision
from pannio.approvals.withdrawal import delete_applications
from pannio.chat.models import Message
from pannio.jobs.models import Job
from pannio.media.models import Media
from pannio.media.service import delete_media
from pannio.notifications.models import Notification
from pannio.privacy.job_erasure import erase_driver_jobs, erase_job_reports, erase_messages
from pannio.providers.storage import Storage
from pannio.teams.models import Invitation
from pannio.vehicles.models import Vehicle
from pannio.workshops.models import Workshop, WorkshopMember


def anonymise_user(session: Session, storage: Storage, user: User, now: datetime) -> None:
    erase_driver_jobs(session, user.id, now)
    erase_job_reports(session, Job.mechanic_id == user.id, now)
    erase_messages(session, Message.sender_id == user.id, now)
    delete_applications(session, user.id)
    revoke_logins(session, Login.user_id == user.id)
    session.execute(delete(Vehicle).where(Vehicle.owner_id == user.id))
    session.execute(delete(Notification).where(Notification.user_id == user.id))
    session.execute(delete(Invitation).where(Invitation.email == user.email))
    session.execute(delete(EmailCode).where(EmailCode.email == user.email))
    # The reserved domain receives no mail and fails the validation of every sign-in request.
    user.email = f"{user.id}@deleted.invalid"
    user.name = user.verified_name = ""
    user.password_hash = None
    # Last, because a rollback cannot restore files.
    for media in session.scalars(select(Media).where(Media.owner_id == user.id)).all():
        delete_media(session, storage, media)


def anonymise_workshop(session: Session, workshop: Workshop, now: datetime) -> None:
    member_user_ids = select(WorkshopMember.user_id).filter_by(workshop_id=workshop.id)
    is_from_team = and_(Message.sender_id.in_(member_user_ids), Message.workshop_id == workshop.id)
    erase_messages(session, is_from_team, now)
    erase_job_reports(session, Job.workshop_id == workshop.id, now)
    session.execute(update(Decision).filter_by(workshop_id=workshop.id).values(reason=""))
    # An employee's application holds a copy of the workshop's details too.
    session.execute(delete(Application).filter_by(workshop_id=workshop.id))
    workshop.name = workshop.description = ""
    workshop.address = workshop.postcode = workshop.city = ""
    workshop.phone = None
    workshop.lat = workshop.lng = 0
