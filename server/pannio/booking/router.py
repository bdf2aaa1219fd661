from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.orm import Session

from pannio.accounts.dependencies import (
    ClaimedLoginId,
    CurrentDriver,
    CurrentWorkshopUser,
    DetachedUser,
    require_role,
)
from pannio.accounts.logins import authenticate_and_lock_user
from pannio.accounts.models import Role
from pannio.booking import acceptance, cancellation, fulfilment, offering, requests
from pannio.booking.schemas import (
    AcceptOfferRequest,
    Availability,
    CancelJobRequest,
    CreateJobRequest,
    JobReference,
    MarkDoneRequest,
    RepeatJobRequest,
    UpdateJobRequest,
)
from pannio.core.dependencies import AppRuntime, CurrentTime, DatabaseSession
from pannio.jobs.dependencies import LockedJob
from pannio.jobs.models import Actor
from pannio.jobs.transitions import Action
from pannio.offers.schemas import OfferRequest, OfferResponse, build_offer_response
from pannio.payments.dependencies import RequiredPaymentService
from pannio.workshops.dependencies import CurrentMember

router = APIRouter(tags=["booking"])


@router.post("/jobs", status_code=201)
async def create_job(
    body: CreateJobRequest,
    login_id: ClaimedLoginId,
    _payment_service: RequiredPaymentService,
    runtime: AppRuntime,
) -> JobReference:
    def authenticate_and_create_job(session: Session) -> JobReference:
        now = runtime.providers.clock.get_current_time()
        driver = require_role(authenticate_and_lock_user(session, login_id, now), Role.DRIVER)
        return requests.create_request(session, driver, body, now)

    return await runtime.database.run_transaction(authenticate_and_create_job)


@router.patch("/jobs/{job_id}")
def update_job(
    body: UpdateJobRequest, access: LockedJob, session: DatabaseSession, now: CurrentTime
) -> JobReference:
    access.require_action(Action.EDIT_REQUEST, now)
    requests.update_request(session, access.job, body, now)
    session.commit()
    return JobReference.model_validate(access.job)


@router.post("/jobs/{job_id}/widen-radius")
def widen_radius(access: LockedJob, session: DatabaseSession, now: CurrentTime) -> JobReference:
    access.require_action(Action.WIDEN_RADIUS, now)
    requests.widen_radius(session, access.job, now)
    session.commit()
    return JobReference.model_validate(access.job)


@router.post("/jobs/{job_id}/repeat", status_code=201)
def repeat_job(
    job_id: UUID,
    body: RepeatJobRequest,
    driver: CurrentDriver,
    _payment_service: RequiredPaymentService,
    session: DatabaseSession,
    now: CurrentTime,
) -> JobReference:
    job = requests.repeat_request(session, driver, job_id, body.idempotency_key, now)
    session.commit()
    return job


@router.post("/jobs/{job_id}/cancel")
def cancel_job(
    access: LockedJob,
    session: DatabaseSession,
    now: CurrentTime,
    body: CancelJobRequest | None = None,
) -> JobReference:
    access.require_action(Action.CANCEL, now)
    cancellation.cancel_job(session, access.job, access.actor, now, body.reason if body else "")
    session.commit()
    return JobReference.model_validate(access.job)


@router.put("/me/workshop/availability")
def set_availability(
    body: Availability, member: CurrentMember, session: DatabaseSession, now: CurrentTime
) -> Availability:
    offering.set_availability(session, member, body.available, now)
    session.commit()
    return body


@router.post("/jobs/{job_id}/offers", status_code=201)
def submit_offer(
    body: OfferRequest,
    member: CurrentMember,
    access: LockedJob,
    session: DatabaseSession,
    now: CurrentTime,
) -> OfferResponse:
    access.require_action(Action.SEND_OFFER, now)
    offer = offering.submit_offer(session, access.job, member, body, now)
    response = build_offer_response(offer, Actor.WORKSHOP, now)
    session.commit()
    return response


@router.post("/offers/{offer_id}/withdraw")
def withdraw_offer(
    offer_id: UUID, user: CurrentWorkshopUser, session: DatabaseSession, now: CurrentTime
) -> OfferResponse:
    offer = offering.withdraw_offer(session, offer_id, user, now)
    response = build_offer_response(offer, Actor.WORKSHOP, now)
    session.commit()
    return response


@router.post("/offers/{offer_id}/accept")
async def accept_offer(
    offer_id: UUID,
    body: AcceptOfferRequest,
    user: DetachedUser,
    payment_service: RequiredPaymentService,
    runtime: AppRuntime,
) -> JobReference:
    driver = require_role(user, Role.DRIVER)
    job = await acceptance.accept_offer(runtime, payment_service, driver.id, offer_id, body)
    return JobReference.model_validate(job)


@router.post("/jobs/{job_id}/start-driving")
def start_driving(
    member: CurrentMember, access: LockedJob, session: DatabaseSession, now: CurrentTime
) -> JobReference:
    access.require_action(Action.START_DRIVING, now)
    fulfilment.start_driving(session, access.job, member, now)
    session.commit()
    return JobReference.model_validate(access.job)


@router.post("/jobs/{job_id}/start-work")
def start_work(
    member: CurrentMember, access: LockedJob, session: DatabaseSession, now: CurrentTime
) -> JobReference:
    access.require_action(Action.START_WORK, now)
    fulfilment.start_work(session, access.job, member, now)
    session.commit()
    return JobReference.model_validate(access.job)


@router.post("/jobs/{job_id}/mark-done")
def mark_done(
    body: MarkDoneRequest, access: LockedJob, session: DatabaseSession, now: CurrentTime
) -> JobReference:
    access.require_action(Action.MARK_DONE, now)
    fulfilment.mark_done(session, access.job, access.user.id, body, now)
    session.commit()
    return JobReference.model_validate(access.job)


@router.post("/jobs/{job_id}/confirm-completion")
def confirm_completion(
    access: LockedJob, session: DatabaseSession, now: CurrentTime
) -> JobReference:
    access.require_action(Action.CONFIRM_COMPLETION, now)
    fulfilment.confirm_completion(session, access.job, access.actor, now)
    session.commit()
    return JobReference.model_validate(access.job)
