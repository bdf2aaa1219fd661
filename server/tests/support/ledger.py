"""Compares the server's payments with the fake provider's ledger."""

from typing import NamedTuple

from sqlalchemy import select

from pannio.payments.models import Payment, PaymentStatus


class Balance(NamedTuple):
    held: int = 0
    released: int = 0
    refunded: int = 0


def get_provider_balances(runtime):
    balances = {
        entry.payment_id: Balance(entry.held_cents, entry.released_cents, entry.refunded_cents)
        for entry in runtime.providers.payment_service.list_ledger_entries()
    }
    return {payment_id: balance for payment_id, balance in balances.items() if any(balance)}


def get_server_balances(runtime):
    with runtime.database.create_session() as session:
        payments = session.scalars(select(Payment).where(Payment.held_at.is_not(None))).all()
    return {
        payment.id: Balance(
            payment.amount_cents if payment.status is PaymentStatus.HELD else 0,
            payment.released_cents,
            payment.refunded_cents,
        )
        for payment in payments
    }


def get_reconciled_balances(runtime):
    """Return the balance of each payment that moved money, after checking that both sides agree."""
    provider_balances = get_provider_balances(runtime)
    assert provider_balances == get_server_balances(runtime)
    return list(provider_balances.values())
