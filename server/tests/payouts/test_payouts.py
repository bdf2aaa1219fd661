import pytest
from sqlalchemy import update

from dev.fakes.payments import DECLINED_CARD_TOKEN
from pannio.workshops.models import Workshop, WorkshopStatus
from tests.support.client import read_json
from tests.support.disputes import add_statement, create_dispute, resolve_dispute
from tests.support.jobs import accept_offer, create_job, create_job_with_status, create_offer

ZERO_TOTALS = {"releasedCents": 0, "heldCents": 0, "disputedCents": 0}


def list_payouts(client, **params):
    return read_json(client.get("/payouts", params=params))["items"]


def get_totals(client):
    return read_json(client.get("/payouts/totals"))


@pytest.fixture
def mixed_payouts(create_driver, workshop_client, reviewer_client):
    """Jobs of €100: two held, one released, one disputed, one refunded, one refunded by €33.33."""
    for status in ["booked", "completed_pending", "completed"]:
        create_job_with_status(create_driver(), workshop_client, status)
    disputes = [create_dispute(create_driver(), workshop_client) for _ in range(3)]
    read_json(resolve_dispute(reviewer_client, disputes[0], "refund_full"))
    read_json(resolve_dispute(reviewer_client, disputes[1], "refund_partial", refundCents=3333))


@pytest.mark.usefixtures("mixed_payouts")
def test_totals_leave_out_refunded_amounts(workshop_client):
    assert get_totals(workshop_client) == {
        "releasedCents": 16667,
        "heldCents": 20000,
        "disputedCents": 10000,
    }


@pytest.mark.usefixtures("mixed_payouts")
def test_each_total_equals_the_sum_of_its_rows(workshop_client):
    row_sums = {
        f"{state}Cents": sum(
            payout["amountCents"] for payout in list_payouts(workshop_client, state=state)
        )
        for state in ["released", "held", "disputed"]
    }

    assert row_sums == get_totals(workshop_client)


@pytest.mark.parametrize(
    ("decision", "expected_row"),
    [
        ({"outcome": "release"}, ("released", 10000, 0)),
        ({"outcome": "refund_partial", "refundCents": 3000}, ("released", 7000, 3000)),
        ({"outcome": "refund_full"}, ("refunded", 0, 10000)),
    ],
)
def test_row_reflects_the_dispute_outcome(
    driver_client, workshop_client, reviewer_client, decision, expected_row
):
    resolve_dispute(reviewer_client, create_dispute(driver_client, workshop_client), **decision)

    [payout] = list_payouts(workshop_client)

    assert (payout["state"], payout["amountCents"], payout["refundedCents"]) == expected_row


def test_only_an_unanswered_dispute_needs_a_statement(driver_client, workshop_client):
    add_statement(workshop_client, create_dispute(driver_client, workshop_client)["jobId"])
    unanswered_dispute = create_dispute(driver_client, workshop_client)

    payouts = list_payouts(workshop_client)

    job_ids = [payout["jobId"] for payout in payouts if payout["needsStatement"]]
    assert job_ids == [unanswered_dispute["jobId"]]


def test_declined_payment_is_no_payout(driver_client, workshop_client):
    offer = create_offer(workshop_client, create_job(driver_client))

    accept_offer(driver_client, offer, card_token=DECLINED_CARD_TOKEN)

    assert (list_payouts(workshop_client), get_totals(workshop_client)) == ([], ZERO_TOTALS)


def test_pages_list_every_job_once_newest_first(create_driver, workshop_client):
    job_ids = [create_job_with_status(create_driver(), workshop_client, "booked") for _ in range(3)]

    first_page = read_json(workshop_client.get("/payouts", params={"limit": 2}))
    remaining_payouts = list_payouts(workshop_client, cursor=first_page["nextCursor"])

    assert [payout["jobId"] for payout in first_page["items"] + remaining_payouts] == job_ids[::-1]


def test_another_workshop_sees_none_of_the_payouts(driver_client, workshop_client, create_workshop):
    other_client = create_workshop()

    create_job_with_status(driver_client, workshop_client, "booked")

    assert (list_payouts(other_client), get_totals(other_client)) == ([], ZERO_TOTALS)


@pytest.mark.parametrize("path", ["/payouts", "/payouts/totals"])
def test_employee_cannot_see_payouts(path, employee_client):
    assert employee_client.get(path).status_code == 404


def test_suspended_owner_still_sees_payouts(driver_client, workshop_client, engine):
    job_id = create_job_with_status(driver_client, workshop_client, "completed")
    with engine.begin() as connection:
        connection.execute(update(Workshop).values(status=WorkshopStatus.SUSPENDED))

    assert [payout["jobId"] for payout in list_payouts(workshop_client)] == [job_id]
