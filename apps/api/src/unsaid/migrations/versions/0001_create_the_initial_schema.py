"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_table(
        "owners",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("apple_subject", sa.Text(), nullable=True),
        sa.Column("wrapped_apple_refresh_token", sa.LargeBinary(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum("free", "pro", "enterprise", name="plan", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("plan_renews_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("daily_summary_enabled", sa.Boolean(), nullable=False),
        sa.Column("next_summary_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("summarized_sequence", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_owners")),
        sa.UniqueConstraint("apple_subject", name=op.f("uq_owners_apple_subject")),
        sa.UniqueConstraint("email", name=op.f("uq_owners_email")),
    )
    op.create_index(op.f("ix_owners_next_summary_at"), "owners", ["next_summary_at"], unique=False)
    op.create_table(
        "sign_in_tokens",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_sign_in_tokens")),
    )
    op.create_table(
        "spent_access_tokens",
        sa.Column("jti", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("jti", name=op.f("pk_spent_access_tokens")),
    )
    op.create_table(
        "api_keys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["owners.id"], name=op.f("fk_api_keys_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_api_keys")),
        sa.UniqueConstraint("key_hash", name=op.f("uq_api_keys_key_hash")),
    )
    op.create_index(op.f("ix_api_keys_owner_id"), "api_keys", ["owner_id"], unique=False)
    op.create_table(
        "boxes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("wrapped_key", sa.LargeBinary(), nullable=False),
        sa.Column("question", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("categories", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum("draft", "active", "inactive", name="boxstatus", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("blocked_words", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "identity_mode",
            sa.Enum(
                "anonymous", "optional_name", name="identitymode", native_enum=False, length=20
            ),
            nullable=False,
        ),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column(
            "email_mode",
            sa.Enum("off", "any", "domains", name="emailmode", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("allowed_domains", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("max_submissions", sa.Integer(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("brand_color", sa.Text(), nullable=True),
        sa.Column("logo_id", sa.Uuid(), nullable=True),
        sa.Column("logo_content", sa.LargeBinary(), nullable=True),
        sa.Column("submission_count", sa.Integer(), nullable=False),
        sa.Column("counted_month", sa.Text(), nullable=True),
        sa.Column("month_submission_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["owners.id"], name=op.f("fk_boxes_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_boxes")),
    )
    op.create_index(op.f("ix_boxes_logo_id"), "boxes", ["logo_id"], unique=False)
    op.create_index(op.f("ix_boxes_owner_id"), "boxes", ["owner_id"], unique=False)
    op.create_table(
        "owner_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["owners.id"], name=op.f("fk_owner_sessions_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_owner_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_owner_sessions_token_hash")),
    )
    op.create_index(
        op.f("ix_owner_sessions_expires_at"), "owner_sessions", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_owner_sessions_owner_id"), "owner_sessions", ["owner_id"], unique=False
    )
    op.create_table(
        "usage_months",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Text(), nullable=False),
        sa.Column("submission_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["owners.id"], name=op.f("fk_usage_months_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "month", name=op.f("pk_usage_months")),
    )
    op.create_table(
        "share_channels",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("box_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "qr_code",
                "whatsapp",
                "email",
                "copied_link",
                "custom",
                name="channelkind",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("open_count", sa.BigInteger(), nullable=False),
        sa.Column("submit_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["box_id"], ["boxes.id"], name=op.f("fk_share_channels_box_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_share_channels")),
        sa.UniqueConstraint("box_id", "token", name=op.f("uq_share_channels_box_id_token")),
    )
    op.create_table(
        "slug_reservations",
        sa.Column("slug_hash", sa.LargeBinary(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("box_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["box_id"], ["boxes.id"], name=op.f("fk_slug_reservations_box_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["owners.id"],
            name=op.f("fk_slug_reservations_owner_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("slug_hash", name=op.f("pk_slug_reservations")),
    )
    op.create_index(
        op.f("ix_slug_reservations_box_id"), "slug_reservations", ["box_id"], unique=False
    )
    op.create_index(
        op.f("ix_slug_reservations_owner_id"), "slug_reservations", ["owner_id"], unique=False
    )
    op.create_table(
        "suggestions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("box_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("reply_token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("category", sa.Text(), nullable=True),
        sa.Column("body_cipher", sa.LargeBinary(), nullable=False),
        sa.Column("display_name_cipher", sa.LargeBinary(), nullable=True),
        sa.Column("verified", sa.Boolean(), nullable=False),
        sa.Column("verified_domain", sa.Text(), nullable=True),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("starred", sa.Boolean(), nullable=False),
        sa.Column(
            "moderation",
            sa.Enum(
                "visible", "flagged", "hidden", name="moderation", native_enum=False, length=20
            ),
            nullable=False,
        ),
        sa.Column(
            "resolution_status",
            sa.Enum(
                "open",
                "planned",
                "done",
                "declined",
                name="resolutionstatus",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("replied", sa.Boolean(), nullable=False),
        sa.Column("awaiting_reply", sa.Boolean(), nullable=False),
        sa.Column("has_follow_up", sa.Boolean(), nullable=False),
        sa.Column("activity_sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["box_id"], ["boxes.id"], name=op.f("fk_suggestions_box_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_suggestions")),
        sa.UniqueConstraint("reply_token_hash", name=op.f("uq_suggestions_reply_token_hash")),
    )
    op.create_index(
        op.f("ix_suggestions_box_id_moderation_activity_sequence"),
        "suggestions",
        ["box_id", "moderation", "activity_sequence"],
        unique=False,
    )
    op.create_index(
        "ix_suggestions_inbox_all",
        "suggestions",
        ["owner_id", "moderation", "activity_sequence", "created_at"],
        unique=False,
    )
    op.create_index(
        "ix_suggestions_inbox_awaiting_reply",
        "suggestions",
        ["owner_id", "moderation", "awaiting_reply", "activity_sequence", "created_at"],
        unique=False,
    )
    op.create_index(
        "ix_suggestions_inbox_category",
        "suggestions",
        ["owner_id", "moderation", "category", "activity_sequence", "created_at"],
        unique=False,
    )
    op.create_index(
        "ix_suggestions_inbox_dates",
        "suggestions",
        ["owner_id", "created_at", "activity_sequence"],
        unique=False,
        postgresql_using="gist",
    )
    op.create_index(
        "ix_suggestions_inbox_read",
        "suggestions",
        ["owner_id", "moderation", "read", "activity_sequence", "created_at"],
        unique=False,
    )
    op.create_index(
        "ix_suggestions_inbox_replied",
        "suggestions",
        ["owner_id", "moderation", "replied", "activity_sequence", "created_at"],
        unique=False,
    )
    op.create_index(
        "ix_suggestions_inbox_starred",
        "suggestions",
        ["owner_id", "moderation", "starred", "activity_sequence", "created_at"],
        unique=False,
    )
    op.create_index(
        "ix_suggestions_inbox_status",
        "suggestions",
        ["owner_id", "moderation", "resolution_status", "activity_sequence", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_suggestions_owner_id_created_at_id"),
        "suggestions",
        ["owner_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_suggestions_unread",
        "suggestions",
        ["box_id", "moderation", "activity_sequence"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_table(
        "verification_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("box_id", sa.Uuid(), nullable=False),
        sa.Column("email_hash", sa.LargeBinary(), nullable=True),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("domain", sa.Text(), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["box_id"],
            ["boxes.id"],
            name=op.f("fk_verification_attempts_box_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_verification_attempts")),
    )
    op.create_index(
        op.f("ix_verification_attempts_box_id_email_hash"),
        "verification_attempts",
        ["box_id", "email_hash"],
        unique=False,
    )
    op.create_table(
        "verification_receipts",
        sa.Column("jti", sa.Uuid(), nullable=False),
        sa.Column("box_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("domain", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["box_id"],
            ["boxes.id"],
            name=op.f("fk_verification_receipts_box_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("jti", name=op.f("pk_verification_receipts")),
    )
    op.create_index(
        op.f("ix_verification_receipts_box_id"), "verification_receipts", ["box_id"], unique=False
    )
    op.create_index(
        op.f("ix_verification_receipts_code_hash"),
        "verification_receipts",
        ["code_hash"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("suggestion_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "author",
            sa.Enum("owner", "submitter", name="messageauthor", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("body_cipher", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["suggestion_id"],
            ["suggestions.id"],
            name=op.f("fk_messages_suggestion_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
    )
    op.create_index(
        op.f("ix_messages_suggestion_id_sequence"),
        "messages",
        ["suggestion_id", "sequence"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_messages_suggestion_id_sequence"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_verification_receipts_code_hash"), table_name="verification_receipts")
    op.drop_index(op.f("ix_verification_receipts_box_id"), table_name="verification_receipts")
    op.drop_table("verification_receipts")
    op.drop_index(
        op.f("ix_verification_attempts_box_id_email_hash"), table_name="verification_attempts"
    )
    op.drop_table("verification_attempts")
    op.drop_index(
        "ix_suggestions_unread", table_name="suggestions", postgresql_where=sa.text("NOT read")
    )
    op.drop_index(op.f("ix_suggestions_owner_id_created_at_id"), table_name="suggestions")
    op.drop_index("ix_suggestions_inbox_status", table_name="suggestions")
    op.drop_index("ix_suggestions_inbox_starred", table_name="suggestions")
    op.drop_index("ix_suggestions_inbox_replied", table_name="suggestions")
    op.drop_index("ix_suggestions_inbox_read", table_name="suggestions")
    op.drop_index("ix_suggestions_inbox_dates", table_name="suggestions", postgresql_using="gist")
    op.drop_index("ix_suggestions_inbox_category", table_name="suggestions")
    op.drop_index("ix_suggestions_inbox_awaiting_reply", table_name="suggestions")
    op.drop_index("ix_suggestions_inbox_all", table_name="suggestions")
    op.drop_index(
        op.f("ix_suggestions_box_id_moderation_activity_sequence"), table_name="suggestions"
    )
    op.drop_table("suggestions")
    op.drop_index(op.f("ix_slug_reservations_owner_id"), table_name="slug_reservations")
    op.drop_index(op.f("ix_slug_reservations_box_id"), table_name="slug_reservations")
    op.drop_table("slug_reservations")
    op.drop_table("share_channels")
    op.drop_table("usage_months")
    op.drop_index(op.f("ix_owner_sessions_owner_id"), table_name="owner_sessions")
    op.drop_index(op.f("ix_owner_sessions_expires_at"), table_name="owner_sessions")
    op.drop_table("owner_sessions")
    op.drop_index(op.f("ix_boxes_owner_id"), table_name="boxes")
    op.drop_index(op.f("ix_boxes_logo_id"), table_name="boxes")
    op.drop_table("boxes")
    op.drop_index(op.f("ix_api_keys_owner_id"), table_name="api_keys")
    op.drop_table("api_keys")
    op.drop_table("spent_access_tokens")
    op.drop_table("sign_in_tokens")
    op.drop_index(op.f("ix_owners_next_summary_at"), table_name="owners")
    op.drop_table("owners")
