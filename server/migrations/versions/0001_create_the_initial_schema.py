"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "failed_sign_ins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("phone_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_failed_sign_ins")),
    )
    op.create_index(
        op.f("ix_failed_sign_ins_phone_hash_created_at"),
        "failed_sign_ins",
        ["phone_hash", "created_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("phone_hash", sa.Text(), nullable=False),
        sa.Column("ip_address_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("is_delivered", sa.Boolean(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_ip_address_hash_created_at"),
        "sign_in_codes",
        ["ip_address_hash", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sign_in_codes_phone_hash_created_at"),
        "sign_in_codes",
        ["phone_hash", "created_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("client", "pro", "shop", name="role", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("en", "ar", "ur", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("base_lat", sa.Double(), nullable=True),
        sa.Column("base_lng", sa.Double(), nullable=True),
        sa.Column("notify_new_work", sa.Boolean(), nullable=False),
        sa.Column("notify_new_prices", sa.Boolean(), nullable=False),
        sa.Column("notify_status_changes", sa.Boolean(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index(
        op.f("ix_users_phone"),
        "users",
        ["phone"],
        unique=True,
        postgresql_where=sa.text("phone IS NOT NULL"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column(
            "trade",
            sa.Enum(
                "ac_hvac",
                "plumbing",
                "electrical",
                "painting",
                "tiling",
                "carpentry",
                "gypsum_fitout",
                "masonry",
                "waterproofing",
                "handyman",
                "labour",
                "building_materials",
                name="trade",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("photo_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("voice_key", sa.Text(), nullable=True),
        sa.Column("voice_duration_seconds", sa.Integer(), nullable=True),
        sa.Column("budget_min", sa.Numeric(precision=12, scale=4), nullable=True),
        sa.Column("budget_max", sa.Numeric(precision=12, scale=4), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column(
            "urgency",
            sa.Enum("normal", "urgent", name="urgency", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "hired",
                "completed",
                "cancelled",
                "expired",
                name="jobstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("hired_quote_id", sa.Uuid(), nullable=True),
        sa.Column("quote_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("exact_lat", sa.Double(), nullable=True),
        sa.Column("exact_lng", sa.Double(), nullable=True),
        sa.Column("address_text", sa.Text(), nullable=True),
        sa.Column("approx_lat", sa.Double(), nullable=False),
        sa.Column("approx_lng", sa.Double(), nullable=False),
        sa.Column("district", sa.Text(), nullable=False),
        sa.Column("geohash", sa.Text(), nullable=False),
        sa.CheckConstraint("budget_min <= budget_max", name=op.f("ck_jobs_budget_range")),
        sa.CheckConstraint("quote_count >= 0", name=op.f("ck_jobs_quote_count")),
        sa.ForeignKeyConstraint(["client_id"], ["users.id"], name=op.f("fk_jobs_client_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
        sa.UniqueConstraint(
            "client_id", "idempotency_key", name=op.f("uq_jobs_client_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_jobs_client_id_created_at_id"),
        "jobs",
        ["client_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_jobs_expires_at"),
        "jobs",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        "ix_jobs_feed",
        "jobs",
        ["trade", "created_at", "id", "approx_lat", "approx_lng"],
        unique=False,
        postgresql_include=["expires_at"],
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(op.f("ix_jobs_hired_quote_id"), "jobs", ["hired_quote_id"], unique=False)
    op.create_table(
        "material_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("photo_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("needed_by", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "accepted",
                "closed",
                "expired",
                name="requeststatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("accepted_reply_id", sa.Uuid(), nullable=True),
        sa.Column("reply_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("exact_lat", sa.Double(), nullable=True),
        sa.Column("exact_lng", sa.Double(), nullable=True),
        sa.Column("address_text", sa.Text(), nullable=True),
        sa.Column("approx_lat", sa.Double(), nullable=False),
        sa.Column("approx_lng", sa.Double(), nullable=False),
        sa.Column("district", sa.Text(), nullable=False),
        sa.Column("geohash", sa.Text(), nullable=False),
        sa.CheckConstraint("reply_count >= 0", name=op.f("ck_material_requests_reply_count")),
        sa.ForeignKeyConstraint(
            ["requester_id"], ["users.id"], name=op.f("fk_material_requests_requester_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_material_requests")),
        sa.UniqueConstraint(
            "requester_id",
            "idempotency_key",
            name=op.f("uq_material_requests_requester_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_material_requests_accepted_reply_id"),
        "material_requests",
        ["accepted_reply_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_material_requests_expires_at"),
        "material_requests",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        "ix_material_requests_inbox",
        "material_requests",
        ["created_at", "id", "approx_lat", "approx_lng"],
        unique=False,
        postgresql_include=["expires_at"],
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        op.f("ix_material_requests_requester_id_created_at_id"),
        "material_requests",
        ["requester_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "media",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "usage",
            sa.Enum(
                "unattached", "public", "licence", name="mediausage", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("duration_seconds", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_media_owner_id")),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_media")),
    )
    op.create_index(
        op.f("ix_media_expires_at"),
        "media",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_media_owner_id_created_at"), "media", ["owner_id", "created_at"], unique=False
    )
    op.create_table(
        "pro_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "technician", "company", "labour", name="prokind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "trades",
            postgresql.ARRAY(
                sa.Enum(
                    "ac_hvac",
                    "plumbing",
                    "electrical",
                    "painting",
                    "tiling",
                    "carpentry",
                    "gypsum_fitout",
                    "masonry",
                    "waterproofing",
                    "handyman",
                    "labour",
                    "building_materials",
                    name="trade",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column("radius_km", sa.Integer(), nullable=False),
        sa.Column("licence_no", sa.Text(), nullable=True),
        sa.Column("licence_photo_key", sa.Text(), nullable=True),
        sa.Column("verified", sa.Boolean(), nullable=False),
        sa.Column("rating_avg", sa.Double(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("jobs_done", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_pro_profiles_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_pro_profiles")),
    )
    op.create_table(
        "shop_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("shop_name", sa.Text(), nullable=True),
        sa.Column(
            "categories",
            postgresql.ARRAY(
                sa.Enum(
                    "cement_blocks",
                    "sand_aggregates",
                    "steel",
                    "timber",
                    "tiles",
                    "paint",
                    "gypsum",
                    "plumbing",
                    "electrical",
                    "waterproofing",
                    "tools",
                    name="shopcategory",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column("radius_km", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_shop_profiles_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_shop_profiles")),
    )
    op.create_table(
        "work_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pro_id", sa.Uuid(), nullable=False),
        sa.Column("media_key", sa.Text(), nullable=False),
        sa.Column("caption", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["pro_id"], ["users.id"], name=op.f("fk_work_photos_pro_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_work_photos")),
    )
    op.create_index(op.f("ix_work_photos_pro_id"), "work_photos", ["pro_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "job.created",
                "job.hired",
                "job.cancelled",
                "job.completed",
                "job.expired",
                "quote.created",
                "quote.withdrawn",
                "quote.declined",
                "review.created",
                "request.created",
                "request.closed",
                "request.expired",
                "reply.created",
                "reply.withdrawn",
                "reply.accepted",
                "reply.declined",
                name="eventtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=4), nullable=True),
        sa.Column("currency", sa.Text(), nullable=True),
        sa.Column("stars", sa.Integer(), nullable=True),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_notifications_job_id")),
        sa.ForeignKeyConstraint(
            ["request_id"], ["material_requests.id"], name=op.f("fk_notifications_request_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_job_id"), "notifications", ["job_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_request_id"), "notifications", ["request_id"], unique=False
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT is_read"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "quotes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("pro_id", sa.Uuid(), nullable=False),
        sa.Column("price", sa.Numeric(precision=12, scale=4), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("days", sa.Integer(), nullable=False),
        sa.Column("visit_date", sa.Date(), nullable=True),
        sa.Column("includes_materials", sa.Boolean(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("voice_key", sa.Text(), nullable=True),
        sa.Column("voice_duration_seconds", sa.Integer(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "sent",
                "withdrawn",
                "hired",
                "declined",
                name="quotestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.CheckConstraint("price > 0", name=op.f("ck_quotes_price")),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_quotes_job_id")),
        sa.ForeignKeyConstraint(["pro_id"], ["users.id"], name=op.f("fk_quotes_pro_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quotes")),
        sa.UniqueConstraint("job_id", "pro_id", name=op.f("uq_quotes_job_id_pro_id")),
    )
    op.create_index(
        "ix_quotes_hired",
        "quotes",
        ["job_id"],
        unique=True,
        postgresql_where=sa.text("status = 'hired'"),
    )
    op.create_index(
        op.f("ix_quotes_pro_id_created_at_id"),
        "quotes",
        ["pro_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("pro_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_reviews_stars")),
        sa.ForeignKeyConstraint(["client_id"], ["users.id"], name=op.f("fk_reviews_client_id")),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_reviews_job_id")),
        sa.ForeignKeyConstraint(["pro_id"], ["users.id"], name=op.f("fk_reviews_pro_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint("job_id", name=op.f("uq_reviews_job_id")),
    )
    op.create_index(op.f("ix_reviews_client_id"), "reviews", ["client_id"], unique=False)
    op.create_index(
        op.f("ix_reviews_pro_id_created_at_id"),
        "reviews",
        ["pro_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "shop_replies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("total_price", sa.Numeric(precision=12, scale=4), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("delivery_hours", sa.Integer(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "sent",
                "accepted",
                "declined",
                "withdrawn",
                name="replystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.CheckConstraint("total_price > 0", name=op.f("ck_shop_replies_total_price")),
        sa.ForeignKeyConstraint(
            ["request_id"], ["material_requests.id"], name=op.f("fk_shop_replies_request_id")
        ),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shop_profiles.user_id"], name=op.f("fk_shop_replies_shop_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shop_replies")),
        sa.UniqueConstraint(
            "request_id", "shop_id", name=op.f("uq_shop_replies_request_id_shop_id")
        ),
    )
    op.create_index(
        "ix_shop_replies_accepted",
        "shop_replies",
        ["request_id"],
        unique=True,
        postgresql_where=sa.text("status = 'accepted'"),
    )
    op.create_index(
        op.f("ix_shop_replies_shop_id_created_at_id"),
        "shop_replies",
        ["shop_id", "created_at", "id"],
        unique=False,
    )
    # These two references are circular, so they are added after both tables exist.
    op.create_foreign_key("fk_jobs_hired_quote_id", "jobs", "quotes", ["hired_quote_id"], ["id"])
    op.create_foreign_key(
        "fk_material_requests_accepted_reply_id",
        "material_requests",
        "shop_replies",
        ["accepted_reply_id"],
        ["id"],
    )


def downgrade() -> None:
    op.drop_constraint("fk_jobs_hired_quote_id", "jobs")
    op.drop_constraint("fk_material_requests_accepted_reply_id", "material_requests")
    op.drop_table("shop_replies")
    op.drop_table("reviews")
    op.drop_table("quotes")
    op.drop_table("notifications")
    op.drop_table("work_photos")
    op.drop_table("shop_profiles")
    op.drop_table("pro_profiles")
    op.drop_table("media")
    op.drop_table("material_requests")
    op.drop_table("jobs")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("failed_sign_ins")
