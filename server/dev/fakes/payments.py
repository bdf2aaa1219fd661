import time
from uuid import UUID

from sqlalchemy import Engine, select, update
from sqlalchemy.dialects.postgresql import insert

from dev.fakes.tables import ledger_entries, settlements
from pannio.core.schemas import ApiModel
from pannio.providers.payment import PaymentDeclinedError

APPROVED_CARD_TOKEN = "card_approved"
DECLINED_CARD_TOKEN = "card_declined"
SLOW_CARD_TOKEN = "card_slow"
SLOW_CARD_DELAY_SECONDS = 25


class LedgerEntry(ApiModel):
    payment_id: UUID
    job_id: UUID | None
    held_cents: int
    released_cents: int
    refunded_cents: int
    is_cancelled: bool


class FakePaymentService:
    """Keeps its own ledger, and refuses to settle more than it holds."""

    def __init__(self, engine: Engine) -> None:
        self._engine = engine

    def authorise(
        self,
        *,
        payment_id: UUID,
        job_id: UUID,
        amount_cents: int,
        card_token: str,
        idempotency_key: str,
    ) -> str:
        if card_token == DECLINED_CARD_TOKEN:
            raise PaymentDeclinedError("insufficient_funds")
        if card_token == SLOW_CARD_TOKEN:
            time.sleep(SLOW_CARD_DELAY_SECONDS)
        # An existing entry is a repeated call or an earlier cancellation. Neither holds more.
        with self._engine.begin() as connection:
            connection.execute(
                insert(ledger_entries)
                .values(payment_id=payment_id, job_id=job_id, held_cents=amount_cents)
                .on_conflict_do_update(index_elements=["payment_id"], set_={"job_id": job_id})
            )
        return f"fake_{payment_id.hex}"

    def cancel_authorisation(self, *, payment_id: UUID, idempotency_key: str) -> None:
        values = {"held_cents": 0, "is_cancelled": True}
        with self._engine.begin() as connection:
            connection.execute(
                insert(ledger_entries)
                .values(payment_id=payment_id, **values)
                .on_conflict_do_update(index_elements=["payment_id"], set_=values)
            )

    def release(
        self, *, payment_id: UUID, workshop_id: UUID, amount_cents: int, idempotency_key: str
    ) -> None:
        self._settle_amount(payment_id, "released_cents", amount_cents, idempotency_key)

    def refund(self, *, payment_id: UUID, amount_cents: int, idempotency_key: str) -> None:
        self._settle_amount(payment_id, "refunded_cents", amount_cents, idempotency_key)

    def list_ledger_entries(self, job_id: UUID | None = None) -> list[LedgerEntry]:
        statement = select(ledger_entries)
        if job_id is not None:
            statement = statement.where(ledger_entries.c.job_id == job_id)
        with self._engine.connect() as connection:
            return [LedgerEntry.model_validate(row) for row in connection.execute(statement)]

    def _settle_amount(
        self, payment_id: UUID, column_name: str, amount_cents: int, idempotency_key: str
    ) -> None:
        entry = ledger_entries.c
        with self._engine.begin() as connection:
            inserted_key = connection.scalar(
                insert(settlements)
                .values(idempotency_key=idempotency_key)
                .on_conflict_do_nothing()
                .returning(settlements.c.idempotency_key)
            )
            if inserted_key is None:
                return
            result = connection.execute(
                update(ledger_entries)
                .where(entry.payment_id == payment_id, entry.held_cents >= amount_cents)
                .values(
                    {
                        "held_cents": entry.held_cents - amount_cents,
                        column_name: entry[column_name] + amount_cents,
                    }
                )
            )
            if result.rowcount == 0:
                raise ValueError(
                    f"payment_id={payment_id} holds less than amount_cents={amount_cents}"
                )
