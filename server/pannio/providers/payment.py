from typing import Protocol
from uuid import UUID


class PaymentDeclinedError(Exception):
    """The provider refused the authorisation and secured nothing.

    The app explains the reasons `insufficient_funds`, `expired_card` and `incorrect_cvc`, and
    shows a general message for any other.
    """

    def __init__(self, reason: str) -> None:
        super().__init__(f"authorisation declined with reason={reason}")
        self.reason = reason


class PaymentService(Protocol):
    """Moves money in EUR. Methods are called from several threads and processes.

    A repeated `idempotency_key` must have no further effect. An authorised amount must stay
    secured until it is released, refunded or cancelled, even if the card authorisation lapses.
    """

    def authorise(
        self,
        *,
        payment_id: UUID,
        job_id: UUID,
        amount_cents: int,
        card_token: str,
        idempotency_key: str,
    ) -> str:
        """Secure `amount_cents` and return the provider's reference.

        Raises `PaymentDeclinedError` on a refusal. Any other exception counts as an unknown result.
        """

    def cancel_authorisation(self, *, payment_id: UUID, idempotency_key: str) -> None:
        """Void the authorisation of `payment_id`, including one that only succeeds later."""

    def release(
        self, *, payment_id: UUID, workshop_id: UUID, amount_cents: int, idempotency_key: str
    ) -> None:
        """Pay `amount_cents` of the secured amount to `workshop_id`."""

    def refund(self, *, payment_id: UUID, amount_cents: int, idempotency_key: str) -> None:
        """Return `amount_cents` of the secured amount to the driver."""
