"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "email_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_codes")),
    )
    op.create_index(op.f("ix_email_codes_email"), "email_codes", ["email"], unique=False)
    op.create_index(op.f("ix_email_codes_expires_at"), "email_codes", ["expires_at"], unique=False)
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("hit_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_index(
        op.f("ix_rate_limit_counters_expires_at"),
        "rate_limit_counters",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "driver", "workshop_member", "reviewer", name="role", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("de", "en", "tr", "pl", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_role"), "users", ["role"], unique=False)
    op.create_table(
        "deletion_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("received", "done", name="deletionstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'done') = (due_at IS NULL)", name=op.f("ck_deletion_requests_due_at")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deletion_requests_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deletion_requests")),
        sa.UniqueConstraint("user_id", name=op.f("uq_deletion_requests_user_id")),
    )
    op.create_index(
        op.f("ix_deletion_requests_due_at"),
        "deletion_requests",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.create_table(
        "email_code_attempts",
        sa.Column("email_code_id", sa.Uuid(), nullable=False),
        sa.Column("client_hash", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["email_code_id"],
            ["email_codes.id"],
            name=op.f("fk_email_code_attempts_email_code_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "email_code_id", "client_hash", name=op.f("pk_email_code_attempts")
        ),
    )
    op.create_table(
        "logins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_logins_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_logins")),
    )
    op.create_index(op.f("ix_logins_expires_at"), "logins", ["expires_at"], unique=False)
    op.create_index(op.f("ix_logins_user_id"), "logins", ["user_id"], unique=False)
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("photo", "video", "pdf", name="mediakind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=True),
        sa.Column("duration_seconds", sa.Double(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("check_attachment_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_media_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(
        op.f("ix_media_check_attachment_at"),
        "media",
        ["check_attachment_at"],
        unique=False,
        postgresql_where=sa.text("check_attachment_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_media_content_hash"), "media", ["content_hash"], unique=False)
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("params", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("workshop_id", sa.Uuid(), nullable=True),
        sa.Column("application_id", sa.Uuid(), nullable=True),
        sa.Column("vehicle_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("push_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("push_attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("email_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("email_attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_email_due_at"),
        "notifications",
        ["email_due_at"],
        unique=False,
        postgresql_where=sa.text("email_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_job_id_workshop_id"),
        "notifications",
        ["job_id", "workshop_id"],
        unique=False,
        postgresql_where=sa.text("workshop_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_push_due_at"),
        "notifications",
        ["push_due_at"],
        unique=False,
        postgresql_where=sa.text("push_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "vehicles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("make", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("plate", sa.Text(), nullable=False),
        sa.Column("mileage_km", sa.Integer(), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("mileage_km >= 0", name=op.f("ck_vehicles_mileage_km")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_vehicles_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vehicles")),
    )
    op.create_index(op.f("ix_vehicles_owner_id"), "vehicles", ["owner_id"], unique=False)
    op.create_index(
        "uq_vehicles_default",
        "vehicles",
        ["owner_id"],
        unique=True,
        postgresql_where=sa.text("is_default"),
    )
    op.create_table(
        "workshops",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("postcode", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("radius_km", sa.Integer(), nullable=False),
        sa.Column("services", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "suspended",
                "closed",
                name="workshopstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("available", sa.Boolean(), nullable=False),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("approval_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rating_sum", sa.Integer(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("radius_km BETWEEN 1 AND 50", name=op.f("ck_workshops_radius_km")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_workshops_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workshops")),
        sa.UniqueConstraint("owner_id", name=op.f("uq_workshops_owner_id")),
    )
    op.create_index(
        op.f("ix_workshops_approval_expires_at"),
        "workshops",
        ["approval_expires_at"],
        unique=False,
        postgresql_where=sa.text("approval_expires_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_workshops_created_at_id"), "workshops", ["created_at", "id"], unique=False
    )
    op.create_index(
        "ix_workshops_position",
        "workshops",
        [sa.literal_column("point(lng, lat)")],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("status = 'approved' AND available"),
    )
    op.create_index(
        op.f("ix_workshops_status_created_at_id"),
        "workshops",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "avatars",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_avatars_media_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_avatars_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_avatars")),
    )
    op.create_index(op.f("ix_avatars_media_id"), "avatars", ["media_id"], unique=False)
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workshop_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["workshop_id"], ["workshops.id"], name=op.f("fk_invitations_workshop_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("workshop_id", "email", name=op.f("uq_invitations_workshop_id_email")),
    )
    op.create_index(op.f("ix_invitations_email"), "invitations", ["email"], unique=False)
    op.create_index(op.f("ix_invitations_expires_at"), "invitations", ["expires_at"], unique=False)
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("emergency", "service", name="jobtype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("category", sa.Text(), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("window_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("window_end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("vehicle_id", sa.Uuid(), nullable=True),
        sa.Column("vehicle_make", sa.Text(), nullable=False),
        sa.Column("vehicle_model", sa.Text(), nullable=False),
        sa.Column("vehicle_year", sa.Integer(), nullable=False),
        sa.Column("vehicle_plate", sa.Text(), nullable=False),
        sa.Column("vehicle_mileage_km", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("is_position_approximate", sa.Boolean(), nullable=False),
        sa.Column("radius_km", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "booked",
                "en_route",
                "in_progress",
                "completed_pending",
                "completed",
                "disputed",
                "cancelled",
                "expired",
                name="jobstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("disputed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("accepted_offer_id", sa.Uuid(), nullable=True),
        sa.Column("workshop_id", sa.Uuid(), nullable=True),
        sa.Column("total_cents", sa.Integer(), nullable=True),
        sa.Column("appointment_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("mechanic_id", sa.Uuid(), nullable=True),
        sa.Column("completion_note", sa.Text(), nullable=True),
        sa.Column(
            "cancelled_by",
            sa.Enum(
                "driver",
                "workshop",
                "reviewer",
                "system",
                name="actor",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("redispatch_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("remind_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("auto_cancel_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("escalate_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("auto_confirm_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_jobs_driver_id")),
        sa.ForeignKeyConstraint(["mechanic_id"], ["users.id"], name=op.f("fk_jobs_mechanic_id")),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicles.id"], name=op.f("fk_jobs_vehicle_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["workshop_id"], ["workshops.id"], name=op.f("fk_jobs_workshop_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
        sa.UniqueConstraint(
            "driver_id", "idempotency_key", name=op.f("uq_jobs_driver_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_jobs_auto_cancel_at"),
        "jobs",
        ["auto_cancel_at"],
        unique=False,
        postgresql_where=sa.text("auto_cancel_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_jobs_auto_confirm_at"),
        "jobs",
        ["auto_confirm_at"],
        unique=False,
        postgresql_where=sa.text("auto_confirm_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_jobs_driver_id_created_at_id"),
        "jobs",
        ["driver_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_jobs_escalate_at"),
        "jobs",
        ["escalate_at"],
        unique=False,
        postgresql_where=sa.text("escalate_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_jobs_expires_at"),
        "jobs",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_jobs_mechanic_id"), "jobs", ["mechanic_id"], unique=False)
    op.create_index(
        op.f("ix_jobs_redispatch_at"),
        "jobs",
        ["redispatch_at"],
        unique=False,
        postgresql_where=sa.text("redispatch_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_jobs_remind_at"),
        "jobs",
        ["remind_at"],
        unique=False,
        postgresql_where=sa.text("remind_at IS NOT NULL"),
    )
    op.create_index(
        "ix_jobs_request_position",
        "jobs",
        [sa.literal_column("point(lng, lat)")],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
    op.create_index(
        "ix_jobs_unfinished_driver_id",
        "jobs",
        ["driver_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        "ix_jobs_unfinished_mechanic_id",
        "jobs",
        ["mechanic_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        "ix_jobs_unfinished_workshop_id",
        "jobs",
        ["workshop_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(op.f("ix_jobs_vehicle_id"), "jobs", ["vehicle_id"], unique=False)
    op.create_index(
        op.f("ix_jobs_workshop_id_appointment_at_id"),
        "jobs",
        ["workshop_id", "appointment_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_jobs_workshop_id_created_at_id"),
        "jobs",
        ["workshop_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_jobs_workshop_id_status"), "jobs", ["workshop_id", "status"], unique=False
    )
    op.create_index(
        "uq_jobs_ongoing_emergency",
        "jobs",
        ["driver_id"],
        unique=True,
        postgresql_where=sa.text(
            "type = 'emergency' AND status IN ('requested', 'booked', 'en_route', 'in_progress')"
        ),
    )
    op.create_table(
        "push_tokens",
        sa.Column("device_token", sa.Text(), nullable=False),
        sa.Column("login_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=40),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["login_id"], ["logins.id"], name=op.f("fk_push_tokens_login_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("device_token", name=op.f("pk_push_tokens")),
    )
    op.create_index(op.f("ix_push_tokens_login_id"), "push_tokens", ["login_id"], unique=False)
    op.create_table(
        "service_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("category", sa.Text(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("mileage_km", sa.Integer(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_service_records_vehicle_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_records")),
        sa.UniqueConstraint("job_id", name=op.f("uq_service_records_job_id")),
        sa.UniqueConstraint(
            "vehicle_id",
            "idempotency_key",
            name=op.f("uq_service_records_vehicle_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_service_records_vehicle_id_date_id"),
        "service_records",
        ["vehicle_id", "date", "id"],
        unique=False,
    )
    op.create_table(
        "vehicle_documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "registration",
                "insurance",
                "inspection",
                "invoice",
                "other",
                name="documentkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("expires_on", sa.Date(), nullable=True),
        sa.Column("remind_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["media_id"],
            ["media.id"],
            name=op.f("fk_vehicle_documents_media_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"],
            ["vehicles.id"],
            name=op.f("fk_vehicle_documents_vehicle_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vehicle_documents")),
        sa.UniqueConstraint(
            "vehicle_id", "media_id", name=op.f("uq_vehicle_documents_vehicle_id_media_id")
        ),
    )
    op.create_index(
        op.f("ix_vehicle_documents_media_id"), "vehicle_documents", ["media_id"], unique=False
    )
    op.create_index(
        op.f("ix_vehicle_documents_remind_at"),
        "vehicle_documents",
        ["remind_at"],
        unique=False,
        postgresql_where=sa.text("remind_at IS NOT NULL"),
    )
    op.create_table(
        "workshop_members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workshop_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "suspended",
                "removed",
                name="memberstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("approval_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_workshop_members_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["workshop_id"], ["workshops.id"], name=op.f("fk_workshop_members_workshop_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workshop_members")),
    )
    op.create_index(
        op.f("ix_workshop_members_approval_expires_at"),
        "workshop_members",
        ["approval_expires_at"],
        unique=False,
        postgresql_where=sa.text("approval_expires_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_workshop_members_user_id"),
        "workshop_members",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'removed'"),
    )
    op.create_index(
        op.f("ix_workshop_members_user_id_created_at"),
        "workshop_members",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_workshop_members_workshop_id"), "workshop_members", ["workshop_id"], unique=False
    )
    op.create_table(
        "applications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workshop_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "initial",
                "change",
                "mechanic",
                name="applicationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_resubmission", sa.Boolean(), nullable=False),
        sa.Column("applicant_name", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("postcode", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("radius_km", sa.Integer(), nullable=False),
        sa.Column("services", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("previous_details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=True),
        sa.Column("address_key", sa.Text(), nullable=True),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "withdrawn",
                name="applicationstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "reason_code",
            sa.Enum(
                "expired",
                "illegible",
                "name_differs",
                "wrong_document",
                "address_differs",
                "other",
                name="rejectionreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "(status = 'pending') = (decided_at IS NULL)", name=op.f("ck_applications_decided_at")
        ),
        sa.CheckConstraint(
            "(status = 'rejected') = (reason_code IS NOT NULL)",
            name=op.f("ck_applications_reason_code"),
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["workshop_members.id"], name=op.f("fk_applications_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["workshop_id"], ["workshops.id"], name=op.f("fk_applications_workshop_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_applications")),
    )
    op.create_index(
        op.f("ix_applications_address_key"), "applications", ["address_key"], unique=False
    )
    op.create_index(
        op.f("ix_applications_kind_submitted_at_id"),
        "applications",
        ["kind", "submitted_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_applications_member_id"),
        "applications",
        ["member_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_applications_member_id_submitted_at"),
        "applications",
        ["member_id", "submitted_at"],
        unique=False,
    )
    op.create_index(op.f("ix_applications_name_key"), "applications", ["name_key"], unique=False)
    op.create_index(
        "ix_applications_pending_search",
        "applications",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_applications_search_vector"),
        "applications",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_applications_submitted_at_id"),
        "applications",
        ["submitted_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_applications_workshop_id"), "applications", ["workshop_id"], unique=False
    )
    op.create_table(
        "disputes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column(
            "opened_by",
            sa.Enum(
                "driver",
                "workshop",
                "reviewer",
                "system",
                name="actor",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("driver_statement", sa.Text(), nullable=True),
        sa.Column("workshop_statement", sa.Text(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "outcome",
            sa.Enum(
                "release",
                "refund_full",
                "refund_partial",
                name="disputeoutcome",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("refund_cents", sa.Integer(), nullable=True),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("decision_reason", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "num_nulls(resolved_at, outcome, refund_cents) IN (0, 3)",
            name=op.f("ck_disputes_decision"),
        ),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_disputes_job_id")),
        sa.ForeignKeyConstraint(
            ["reviewer_id"], ["users.id"], name=op.f("fk_disputes_reviewer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_disputes")),
        sa.UniqueConstraint("job_id", name=op.f("uq_disputes_job_id")),
    )
    op.create_index(
        op.f("ix_disputes_opened_at_id"),
        "disputes",
        ["opened_at", "id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(
        op.f("ix_disputes_resolved_at_id"),
        "disputes",
        ["resolved_at", "id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_disputes_reviewer_id"), "disputes", ["reviewer_id"], unique=False)
    op.create_table(
        "job_attachments",
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "request", "completion", name="attachmentpurpose", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_job_attachments_job_id")),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_job_attachments_media_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("job_id", "purpose", "sort_index", name=op.f("pk_job_attachments")),
    )
    op.create_index(
        op.f("ix_job_attachments_media_id"), "job_attachments", ["media_id"], unique=False
    )
    op.create_table(
        "job_recipients",
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("workshop_id", sa.Uuid(), nullable=False),
        sa.Column("is_open", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_job_recipients_job_id")),
        sa.ForeignKeyConstraint(
            ["workshop_id"], ["workshops.id"], name=op.f("fk_job_recipients_workshop_id")
        ),
        sa.PrimaryKeyConstraint("job_id", "workshop_id", name=op.f("pk_job_recipients")),
    )
    op.create_index(
        op.f("ix_job_recipients_workshop_id"),
        "job_recipients",
        ["workshop_id"],
        unique=False,
        postgresql_where=sa.text("is_open"),
    )
    op.create_table(
        "job_status_changes",
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "booked",
                "en_route",
                "in_progress",
                "completed_pending",
                "completed",
                "disputed",
                "cancelled",
                "expired",
                name="jobstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_job_status_changes_job_id")),
        sa.PrimaryKeyConstraint("job_id", "status", name=op.f("pk_job_status_changes")),
    )
    op.create_table(
        "location_pings",
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("first_ping_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("distance_km", sa.Double(), nullable=False),
        sa.Column("total_distance_km", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_location_pings_job_id")),
        sa.PrimaryKeyConstraint("job_id", name=op.f("pk_location_pings")),
    )
    op.create_index(
        op.f("ix_location_pings_first_ping_at"), "location_pings", ["first_ping_at"], unique=False
    )
    op.create_table(
        "offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("workshop_id", sa.Uuid(), nullable=False),
        sa.Column("parts_cents", sa.Integer(), nullable=False),
        sa.Column("labour_cents", sa.Integer(), nullable=False),
        sa.Column("eta_min", sa.Integer(), nullable=True),
        sa.Column("slot_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "accepted",
                "withdrawn",
                "superseded",
                "expired",
                name="offerstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(eta_min IS NULL) <> (slot_start IS NULL)", name=op.f("ck_offers_eta_or_slot")
        ),
        sa.CheckConstraint(
            "parts_cents >= 0 AND labour_cents >= 0 AND parts_cents + labour_cents > 0",
            name=op.f("ck_offers_amounts"),
        ),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_offers_job_id")),
        sa.ForeignKeyConstraint(
            ["workshop_id"], ["workshops.id"], name=op.f("fk_offers_workshop_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offers")),
    )
    op.create_index(
        op.f("ix_offers_expires_at"),
        "offers",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(op.f("ix_offers_job_id"), "offers", ["job_id"], unique=False)
    op.create_index(
        "uq_offers_open",
        "offers",
        ["workshop_id", "job_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("workshop_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_reviews_stars")),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_reviews_job_id")),
        sa.ForeignKeyConstraint(
            ["workshop_id"], ["workshops.id"], name=op.f("fk_reviews_workshop_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint("job_id", name=op.f("uq_reviews_job_id")),
    )
    op.create_index(
        op.f("ix_reviews_workshop_id_created_at_id"),
        "reviews",
        ["workshop_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "certificates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "business_registration",
                "liability_insurance",
                "trade_register",
                "qualification",
                "other",
                name="certificatekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("issued_on", sa.Date(), nullable=False),
        sa.Column("expires_on", sa.Date(), nullable=True),
        sa.Column(
            "verdict",
            sa.Enum(
                "pending", "verified", "rejected", name="verdict", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "reason_code",
            sa.Enum(
                "expired",
                "illegible",
                "name_differs",
                "wrong_document",
                "address_differs",
                "other",
                name="rejectionreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("is_carried_over", sa.Boolean(), nullable=False),
        sa.Column("is_new", sa.Boolean(), nullable=False),
        sa.Column("is_current", sa.Boolean(), nullable=False),
        sa.Column("remind_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(verdict = 'rejected') = (reason_code IS NOT NULL)",
            name=op.f("ck_certificates_reason_code"),
        ),
        sa.CheckConstraint(
            "verdict = 'verified' OR NOT is_current", name=op.f("ck_certificates_is_current")
        ),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_certificates_application_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_certificates_media_id")),
        sa.ForeignKeyConstraint(
            ["member_id"], ["workshop_members.id"], name=op.f("fk_certificates_member_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_certificates")),
        sa.UniqueConstraint(
            "application_id", "sort_index", name=op.f("uq_certificates_application_id_sort_index")
        ),
    )
    op.create_index(op.f("ix_certificates_media_id"), "certificates", ["media_id"], unique=False)
    op.create_index(op.f("ix_certificates_member_id"), "certificates", ["member_id"], unique=False)
    op.create_index(
        op.f("ix_certificates_member_id_kind"),
        "certificates",
        ["member_id", "kind"],
        unique=True,
        postgresql_where=sa.text("is_current AND kind <> 'other'"),
    )
    op.create_index(
        op.f("ix_certificates_remind_at"),
        "certificates",
        ["remind_at"],
        unique=False,
        postgresql_where=sa.text("remind_at IS NOT NULL"),
    )
    op.create_table(
        "decisions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workshop_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=True),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "certificate_verified",
                "certificate_rejected",
                "certificate_reopened",
                "application_approved",
                "application_rejected",
                "workshop_suspended",
                "workshop_reinstated",
                "mechanic_suspended",
                name="decisionaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "application_kind",
            sa.Enum(
                "initial",
                "change",
                "mechanic",
                name="applicationkind",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "certificate_kind",
            sa.Enum(
                "business_registration",
                "liability_insurance",
                "trade_register",
                "qualification",
                "other",
                name="certificatekind",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "reason_code",
            sa.Enum(
                "expired",
                "illegible",
                "name_differs",
                "wrong_document",
                "address_differs",
                "other",
                name="rejectionreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_decisions_application_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["workshop_members.id"], name=op.f("fk_decisions_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["reviewer_id"], ["users.id"], name=op.f("fk_decisions_reviewer_id")
        ),
        sa.ForeignKeyConstraint(
            ["workshop_id"], ["workshops.id"], name=op.f("fk_decisions_workshop_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_decisions")),
    )
    op.create_index(
        op.f("ix_decisions_application_id"), "decisions", ["application_id"], unique=False
    )
    op.create_index(op.f("ix_decisions_member_id"), "decisions", ["member_id"], unique=False)
    op.create_index(op.f("ix_decisions_reviewer_id"), "decisions", ["reviewer_id"], unique=False)
    op.create_index(
        op.f("ix_decisions_workshop_id_created_at_id"),
        "decisions",
        ["workshop_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("workshop_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("is_from_driver", sa.Boolean(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "text", "photo", "video", "offer", name="messagekind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column("offer_id", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_messages_job_id")),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_messages_media_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["offer_id"], ["offers.id"], name=op.f("fk_messages_offer_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.ForeignKeyConstraint(
            ["workshop_id"], ["workshops.id"], name=op.f("fk_messages_workshop_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "sender_id", "idempotency_key", name=op.f("uq_messages_sender_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_messages_job_id_workshop_id_sent_at_id"),
        "messages",
        ["job_id", "workshop_id", "sent_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_messages_media_id"), "messages", ["media_id"], unique=False)
    op.create_index(
        "ix_messages_unread",
        "messages",
        ["job_id", "workshop_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("workshop_id", sa.Uuid(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("released_cents", sa.Integer(), nullable=False),
        sa.Column("refunded_cents", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("provider_ref", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "authorised",
                "failed",
                "held",
                "released",
                "refunded",
                "partially_refunded",
                name="paymentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("timeout_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("held_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "released_cents >= 0 AND refunded_cents >= 0 AND released_cents + refunded_cents IN (0, amount_cents)",
            name=op.f("ck_payments_settled_in_full"),
        ),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_payments_job_id")),
        sa.ForeignKeyConstraint(["offer_id"], ["offers.id"], name=op.f("fk_payments_offer_id")),
        sa.ForeignKeyConstraint(
            ["workshop_id"], ["workshops.id"], name=op.f("fk_payments_workshop_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(op.f("ix_payments_job_id"), "payments", ["job_id"], unique=False)
    op.create_index(
        op.f("ix_payments_timeout_at"),
        "payments",
        ["timeout_at"],
        unique=False,
        postgresql_where=sa.text("timeout_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_payments_workshop_id_created_at_id"),
        "payments",
        ["workshop_id", "created_at", "id"],
        unique=False,
        postgresql_include=["job_id", "status", "amount_cents", "refunded_cents", "held_at"],
    )
    op.create_index(
        "uq_payments_active",
        "payments",
        ["job_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('pending', 'held')"),
    )
    op.create_table(
        "payment_operations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "release",
                "refund",
                "cancel_authorisation",
                name="operationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_payment_operations_payment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_operations")),
        sa.UniqueConstraint(
            "payment_id", "kind", name=op.f("uq_payment_operations_payment_id_kind")
        ),
    )
    op.create_index(
        op.f("ix_payment_operations_due_at"),
        "payment_operations",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
