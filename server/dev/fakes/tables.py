from sqlalchemy import Boolean, Column, Double, Integer, MetaData, Table, Text, Uuid
from sqlalchemy.dialects.postgresql import JSONB

metadata = MetaData(schema="dev")

clock_offsets = Table("clock_offsets", metadata, Column("seconds", Double, nullable=False))

emails = Table(
    "emails",
    metadata,
    Column("id", Integer, primary_key=True),
    Column("to", Text, nullable=False),
    Column("subject", Text, nullable=False),
    Column("text", Text, nullable=False),
)

pushes = Table(
    "pushes",
    metadata,
    Column("id", Integer, primary_key=True),
    Column("idempotency_key", Text, nullable=False, unique=True),
    Column("device_token", Text, nullable=False),
    Column("platform", Text, nullable=False),
    Column("title", Text, nullable=False),
    Column("body", Text, nullable=False),
    Column("data", JSONB, nullable=False),
)

ledger_entries = Table(
    "ledger_entries",
    metadata,
    Column("payment_id", Uuid, primary_key=True),
    Column("job_id", Uuid, index=True),
    Column("held_cents", Integer, nullable=False, default=0),
    Column("released_cents", Integer, nullable=False, default=0),
    Column("refunded_cents", Integer, nullable=False, default=0),
    Column("is_cancelled", Boolean, nullable=False, default=False),
)

settlements = Table("settlements", metadata, Column("idempotency_key", Text, primary_key=True))
