from typing import Annotated

from fastapi import Depends, Request

from pannio.core.dependencies import get_runtime
from pannio.payments.errors import PaymentsUnavailableError
from pannio.providers.payment import PaymentService


async def get_payment_service(request: Request) -> PaymentService:
    runtime = await get_runtime(request)
    if runtime.providers.payment_service is None:
        raise PaymentsUnavailableError("the setting PAYMENT_SERVICE names no implementation")
    return runtime.providers.payment_service


RequiredPaymentService = Annotated[PaymentService, Depends(get_payment_service)]
