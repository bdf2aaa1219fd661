"""Each table needs a retention decision here, and rows in `create_marketplace` that test it."""

from pannio.core.models import Base
from tests.support.privacy import find_tables_containing

# The rows are deleted with the account that they belong to.
DELETED_TABLES = {
    "applications",
    "avatars",
    "certificates",
    "email_code_attempts",
    "email_codes",
    "invitations",
    "job_attachments",
    "location_pings",
    "logins",
    "media",
    "messages",
    "notifications",
    "push_tokens",
    "service_records",
    "vehicle_documents",
    "vehicles",
}
# The rows stay as evidence of payments and decisions, without names, texts or positions.
ANONYMISED_TABLES = {"decisions", "disputes", "jobs", "offers", "reviews", "users", "workshops"}
# The rows hold only ids, hashes, amounts, statuses and times.
UNCHANGED_TABLES = {
    "deletion_requests",
    "job_recipients",
    "job_status_changes",
    "payment_operations",
    "payments",
    "pending_uploads",
    "rate_limit_counters",
    "workshop_members",
}


def find_non_empty_tables(engine):
    return find_tables_containing(engine, "")


def test_every_table_has_retention_decision():
    assert set(Base.metadata.tables) == DELETED_TABLES | ANONYMISED_TABLES | UNCHANGED_TABLES


def test_marketplace_has_rows_in_every_table(marketplace, engine):
    assert set(Base.metadata.tables) - find_non_empty_tables(engine) == {"deletion_requests"}


def test_deleting_all_accounts_leaves_only_retained_tables(marketplace, delete_account, engine):
    for party in ("driver", "mechanic", "owner", "competitor", "reviewer"):
        delete_account(getattr(marketplace, party))

    assert find_non_empty_tables(engine) == ANONYMISED_TABLES | UNCHANGED_TABLES
