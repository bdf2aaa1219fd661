from pannio.core.errors import ApiError, ConflictError, ServiceUnavailableError


class PaymentsUnavailableError(ServiceUnavailableError):
    code = "payments_unavailable"


class PaymentInProgressError(ConflictError):
    code = "payment_in_progress"


class AmountMismatchError(ConflictError):
    code = "amount_mismatch"


class PaymentFailedError(ApiError):
    status_code = 402
    code = "payment_failed"


class CardDeclinedError(PaymentFailedError):
    code = "card_declined"


class PaymentTimeoutError(PaymentFailedError):
    code = "payment_timeout"
