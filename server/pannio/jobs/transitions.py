"""The transition table: who may do what to a job in which status."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from pannio.jobs.deadlines import has_timed_out
from pannio.jobs.errors import ActionNotAllowedError
from pannio.jobs.models import Actor, Job, JobType
from pannio.jobs.models import JobStatus as Status

WIDENED_RADIUS_KM = 40


class Action(StrEnum):
    EDIT_REQUEST = "edit_request"
    WIDEN_RADIUS = "widen_radius"
    SEND_OFFER = "send_offer"
    ACCEPT_OFFER = "accept_offer"
    EXPIRE = "expire"
    CANCEL = "cancel"
    REPEAT = "repeat"
    START_DRIVING = "start_driving"
    START_WORK = "start_work"
    MARK_DONE = "mark_done"
    CONFIRM_COMPLETION = "confirm_completion"
    OPEN_DISPUTE = "open_dispute"
    RELEASE_PAYMENT = "release_payment"
    REFUND_PAYMENT = "refund_payment"


@dataclass(frozen=True)
class Transition:
    """Without a `target`, the action leaves the status as it is."""

    source: Status
    action: Action
    actor: Actor
    target: Status | None = None
    condition: Callable[[Job, datetime], bool] | None = None


def is_service_job(job: Job, _now: datetime) -> bool:
    return job.type is JobType.SERVICE


def has_initial_radius(job: Job, _now: datetime) -> bool:
    return job.radius_km < WIDENED_RADIUS_KM


def is_repeatable(job: Job, now: datetime) -> bool:
    is_window_open = job.window_end is None or job.window_end > now
    return job.cancelled_by is not Actor.DRIVER and job.vehicle_id is not None and is_window_open


def is_overdue_emergency(job: Job, now: datetime) -> bool:
    is_overdue = job.appointment_at is not None and job.appointment_at <= now
    return job.type is JobType.EMERGENCY and is_overdue and is_repeatable(job, now)


TRANSITIONS = [
    Transition(Status.REQUESTED, Action.EDIT_REQUEST, Actor.DRIVER),
    Transition(Status.REQUESTED, Action.WIDEN_RADIUS, Actor.DRIVER, condition=has_initial_radius),
    Transition(Status.REQUESTED, Action.SEND_OFFER, Actor.WORKSHOP),
    Transition(Status.REQUESTED, Action.ACCEPT_OFFER, Actor.DRIVER, Status.BOOKED),
    Transition(Status.REQUESTED, Action.CANCEL, Actor.DRIVER, Status.CANCELLED),
    Transition(Status.REQUESTED, Action.CANCEL, Actor.SYSTEM, Status.CANCELLED),
    Transition(Status.REQUESTED, Action.EXPIRE, Actor.SYSTEM, Status.EXPIRED),
    Transition(Status.BOOKED, Action.START_DRIVING, Actor.WORKSHOP, Status.EN_ROUTE),
    Transition(
        Status.BOOKED, Action.START_WORK, Actor.WORKSHOP, Status.IN_PROGRESS, is_service_job
    ),
    Transition(Status.BOOKED, Action.CANCEL, Actor.DRIVER, Status.CANCELLED),
    Transition(Status.BOOKED, Action.CANCEL, Actor.WORKSHOP, Status.CANCELLED),
    Transition(Status.BOOKED, Action.CANCEL, Actor.SYSTEM, Status.CANCELLED),
    Transition(Status.BOOKED, Action.REPEAT, Actor.DRIVER, condition=is_overdue_emergency),
    Transition(Status.EN_ROUTE, Action.START_WORK, Actor.WORKSHOP, Status.IN_PROGRESS),
    Transition(Status.EN_ROUTE, Action.CANCEL, Actor.WORKSHOP, Status.CANCELLED),
    Transition(Status.EN_ROUTE, Action.CANCEL, Actor.SYSTEM, Status.CANCELLED),
    Transition(Status.EN_ROUTE, Action.OPEN_DISPUTE, Actor.DRIVER, Status.DISPUTED),
    Transition(Status.EN_ROUTE, Action.OPEN_DISPUTE, Actor.SYSTEM, Status.DISPUTED),
    Transition(Status.IN_PROGRESS, Action.MARK_DONE, Actor.WORKSHOP, Status.COMPLETED_PENDING),
    Transition(Status.IN_PROGRESS, Action.CANCEL, Actor.WORKSHOP, Status.CANCELLED),
    Transition(Status.IN_PROGRESS, Action.CANCEL, Actor.SYSTEM, Status.CANCELLED),
    Transition(Status.IN_PROGRESS, Action.OPEN_DISPUTE, Actor.DRIVER, Status.DISPUTED),
    Transition(Status.IN_PROGRESS, Action.OPEN_DISPUTE, Actor.SYSTEM, Status.DISPUTED),
    Transition(Status.COMPLETED_PENDING, Action.CONFIRM_COMPLETION, Actor.DRIVER, Status.COMPLETED),
    Transition(Status.COMPLETED_PENDING, Action.CONFIRM_COMPLETION, Actor.SYSTEM, Status.COMPLETED),
    Transition(Status.COMPLETED_PENDING, Action.OPEN_DISPUTE, Actor.DRIVER, Status.DISPUTED),
    Transition(Status.DISPUTED, Action.RELEASE_PAYMENT, Actor.REVIEWER, Status.COMPLETED),
    Transition(Status.DISPUTED, Action.REFUND_PAYMENT, Actor.REVIEWER, Status.CANCELLED),
    Transition(Status.DISPUTED, Action.REFUND_PAYMENT, Actor.SYSTEM, Status.CANCELLED),
    Transition(Status.CANCELLED, Action.REPEAT, Actor.DRIVER, condition=is_repeatable),
    Transition(Status.EXPIRED, Action.REPEAT, Actor.DRIVER, condition=is_repeatable),
]


def list_transitions(job: Job, actor: Actor, now: datetime) -> list[Transition]:
    # After a deadline only the worker may act, so that a late worker changes no outcome.
    if actor is not Actor.SYSTEM and has_timed_out(job, now):
        return []
    return [
        transition
        for transition in TRANSITIONS
        if transition.source is job.status
        and transition.actor is actor
        and (transition.condition is None or transition.condition(job, now))
    ]


def require_transition(job: Job, action: Action, actor: Actor, now: datetime) -> Transition:
    for transition in list_transitions(job, actor, now):
        if transition.action is action:
            return transition
    raise ActionNotAllowedError(
        f"actor={actor} may not apply action={action} to job_id={job.id} with status={job.status}"
    )
