"""Add verified names, pending uploads and the triggers of the decision log."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    add_verified_names()
    create_pending_uploads()
    create_decision_log_triggers()


def add_verified_names() -> None:
    op.add_column("users", sa.Column("verified_name", sa.Text(), server_default="", nullable=False))
    # A deleted workshop's former employees have jobs, but no application to take the name from.
    op.execute("UPDATE users SET verified_name = name WHERE id IN (SELECT mechanic_id FROM jobs)")
    # A carried-over verdict was not compared with the name of its own application.
    op.execute("""
        UPDATE users SET verified_name = verification.applicant_name
        FROM (
            SELECT DISTINCT ON (member.user_id) member.user_id, application.applicant_name
            FROM certificates AS in_force
            JOIN applications AS approval ON approval.id = in_force.application_id
            JOIN workshop_members AS member ON member.id = in_force.member_id
            JOIN certificates AS checked
                ON (checked.member_id, checked.media_id, checked.kind)
                    = (in_force.member_id, in_force.media_id, in_force.kind)
            JOIN applications AS application ON application.id = checked.application_id
            WHERE in_force.is_current AND in_force.kind = 'qualification'
                AND checked.verdict = 'verified' AND NOT checked.is_carried_over
                AND application.submitted_at <= approval.submitted_at
            ORDER BY member.user_id, application.submitted_at DESC
        ) AS verification
        WHERE users.id = verification.user_id
    """)


def create_pending_uploads() -> None:
    op.create_table(
        "pending_uploads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_uploads")),
    )
    op.create_index(op.f("ix_pending_uploads_expires_at"), "pending_uploads", ["expires_at"])


def create_decision_log_triggers() -> None:
    """Refuse every change but the erasure that the member's or the owner's deletion needs."""
    op.execute("""
        CREATE FUNCTION refuse_decision_change() RETURNS trigger LANGUAGE plpgsql AS $$
        DECLARE
            erasable_columns CONSTANT text[] := '{reason,application_id}';
        BEGIN
            IF TG_OP = 'UPDATE'
                AND to_jsonb(NEW) - erasable_columns = to_jsonb(OLD) - erasable_columns
                AND NEW.reason IN (OLD.reason, '')
                AND (NEW.application_id IS NULL OR NEW.application_id = OLD.application_id)
                AND EXISTS (
                    SELECT FROM workshop_members AS member
                    JOIN workshops ON workshops.id = member.workshop_id
                    JOIN deletion_requests AS request
                        ON request.user_id IN (member.user_id, workshops.owner_id)
                    WHERE member.id = OLD.member_id
                )
            THEN
                RETURN NEW;
            END IF;
            RAISE restrict_violation USING MESSAGE = 'table decisions is append-only';
        END
        $$
    """)
    op.execute("""
        CREATE TRIGGER refuse_row_change BEFORE UPDATE OR DELETE ON decisions
        FOR EACH ROW EXECUTE FUNCTION refuse_decision_change()
    """)
    op.execute("""
        CREATE TRIGGER refuse_truncation BEFORE TRUNCATE ON decisions
        EXECUTE FUNCTION refuse_decision_change()
    """)
