"""Random sequences of every job action and clock step, with the money checked after each one."""

from collections import Counter
from datetime import timedelta

import hypothesis
from hypothesis import strategies
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)

from dev.fakes.payments import APPROVED_CARD_TOKEN, DECLINED_CARD_TOKEN
from pannio.payments.tasks import deliver_payment_operations
from pannio.periodic_tasks import run_all_tasks
from tests.support.client import read_json
from tests.support.jobs import (
    SERVICE_FIELDS,
    accept_offer,
    create_job,
    create_job_with_status,
    get_job,
    submit_offer,
)
from tests.support.ledger import get_reconciled_balances
from tests.support.media import upload_photo

SEED = 20270109
HOLDING_STATUSES = {"booked", "en_route", "in_progress", "completed_pending", "disputed"}
INITIAL_STATUSES = ["booked", "en_route", "in_progress", "completed_pending"]
CLOCK_STEPS = [timedelta(minutes=20), timedelta(hours=1), timedelta(hours=72), timedelta(days=8)]
# One body serves every action, since each route ignores the fields of the others.
ACTION_BODY = {"reason": "other", "driverStatement": "Not repaired.", "idempotencyKey": "repeat"}
ACTIONS = [
    ("driver", "widen-radius"),
    ("driver", "cancel"),
    ("driver", "repeat"),
    ("driver", "dispute"),
    ("driver", "confirm-completion"),
    ("workshop", "start-driving"),
    ("workshop", "start-work"),
    ("workshop", "mark-done"),
    ("workshop", "cancel"),
]


class JobMachine(RuleBasedStateMachine):
    def __init__(self, runtime, create_client, status_counts):
        super().__init__()
        self.runtime = runtime
        self.clock = runtime.providers.clock
        self.create_client = create_client
        self.status_counts = status_counts
        self.driver = create_client(role="driver")
        self.workshop = create_client(role="workshop_member")
        self.action_body = ACTION_BODY | {"mediaIds": [upload_photo(self.workshop)["id"]]}
        self.paid_cents = 0

    @initialize(initial_state=strategies.sampled_from(["emergency", "service", *INITIAL_STATUSES]))
    def create_job(self, initial_state):
        if initial_state in INITIAL_STATUSES:
            self.job_id = create_job_with_status(self.driver, self.workshop, initial_state)
            self.paid_cents = 10_000
            return
        window_end = (self.clock.now + timedelta(days=7)).isoformat()
        fields = SERVICE_FIELDS | {"windowEnd": window_end} if initial_state == "service" else {}
        self.job_id = create_job(self.driver, **fields)
        self.send_offer(labour_cents=6_000)

    def get_job(self):
        return get_job(self.driver, self.job_id)

    @rule(labour_cents=strategies.integers(1, 100_000))
    def send_offer(self, labour_cents):
        is_service = self.get_job()["type"] == "service"
        slot_start = self.clock.now + timedelta(days=1) if is_service else None
        submit_offer(self.workshop, self.job_id, slot_start, labourCents=labour_cents)

    @rule(
        index=strategies.sampled_from([-1, 0]),
        card_token=strategies.sampled_from([APPROVED_CARD_TOKEN, DECLINED_CARD_TOKEN]),
    )
    def accept_offer(self, index, card_token):
        offer = self.get_job()["offers"][index]
        if accept_offer(self.driver, offer, card_token).is_success:
            self.paid_cents += offer["totalCents"]

    @rule()
    def withdraw_offer(self):
        self.workshop.post(f"/offers/{self.get_job()['offers'][-1]['id']}/withdraw")

    @rule(actions=strategies.lists(strategies.sampled_from(ACTIONS), min_size=1, max_size=4))
    def apply_actions(self, actions):
        for client_name, action in actions:
            getattr(self, client_name).post(f"/jobs/{self.job_id}/{action}", json=self.action_body)

    @rule(
        outcome=strategies.sampled_from(["refund_partial", "release", "refund_full"]),
        refund_cents=strategies.integers(0, 12_000),
    )
    def resolve_dispute(self, outcome, refund_cents):
        if self.get_job()["disputedAt"] is None:
            return
        dispute = read_json(self.driver.get(f"/jobs/{self.job_id}/dispute"))
        body = {"outcome": outcome, "reason": "Decided from the photos."}
        if outcome == "refund_partial":
            body["refundCents"] = refund_cents
        self.create_client(role="reviewer").post(f"/disputes/{dispute['id']}/resolve", json=body)

    @rule()
    def suspend_workshop(self):
        path = f"/workshops/{self.workshop.workshop_id}/suspend"
        self.create_client(role="reviewer").post(path, json={"reason": "Insurance lapsed."})

    @rule(step=strategies.sampled_from(CLOCK_STEPS), runs_worker=strategies.booleans())
    def advance_clock(self, step, runs_worker):
        self.clock.now += step
        if runs_worker:
            run_all_tasks(self.runtime)

    @invariant()
    def check_balances(self):
        deliver_payment_operations(self.runtime)
        get_reconciled_balances(self.runtime)
        entries = self.runtime.providers.payment_service.list_ledger_entries(self.job_id)
        held_cents = sum(entry.held_cents for entry in entries)
        settled_cents = sum(entry.released_cents + entry.refunded_cents for entry in entries)
        status = self.get_job()["status"]
        self.status_counts[status] += 1

        assert self.paid_cents == held_cents + settled_cents
        assert held_cents == (self.paid_cents if status in HOLDING_STATUSES else 0)


def test_paid_amount_always_equals_held_plus_released_plus_refunded(runtime, create_client):
    status_counts = Counter()

    @hypothesis.seed(SEED)
    def create_machine():
        return JobMachine(runtime, create_client, status_counts)

    run_state_machine_as_test(
        create_machine,
        settings=hypothesis.settings(
            max_examples=40,
            stateful_step_count=10,
            deadline=None,
            database=None,
            derandomize=False,
            suppress_health_check=list(hypothesis.HealthCheck),
        ),
    )

    assert {"completed", "cancelled", "disputed"} <= set(status_counts)
