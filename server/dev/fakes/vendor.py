"""Lets the production entry load the fake provider through the setting `PAYMENT_SERVICE`."""

import os

from sqlalchemy import create_engine

from dev.fakes.payments import FakePaymentService
from pannio.core.database import parse_database_url


def create_payment_service() -> FakePaymentService:
    return FakePaymentService(create_engine(parse_database_url(os.environ["LEDGER_DATABASE_URL"])))
