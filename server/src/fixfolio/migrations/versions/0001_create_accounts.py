"""Create users, sessions, verification codes and rate limit counters."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, unique=True),
        sa.Column("display_name", sa.Text, nullable=False, server_default=""),
        sa.Column("phone", sa.Text),
        sa.Column("role", sa.String(32)),
        sa.Column("business_id", sa.Uuid, index=True),
        sa.Column("warranty_reminders_enabled", sa.Boolean, nullable=False, server_default="t"),
        sa.Column("message_notifications_enabled", sa.Boolean, nullable=False, server_default="t"),
        sa.Column("email_notifications_enabled", sa.Boolean, nullable=False, server_default="t"),
        sa.Column("created_at", TIMESTAMP, nullable=False, server_default=sa.func.now()),
        sa.Column("suspended_at", TIMESTAMP),
        sa.Column("deletion_requested_at", TIMESTAMP),
        sa.Column("erased_at", TIMESTAMP),
    )
    op.create_index(
        "ix_users_pending_erasure",
        "users",
        ["deletion_requested_at"],
        postgresql_where="deletion_requested_at IS NOT NULL AND erased_at IS NULL",
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column("last_used_at", TIMESTAMP, nullable=False, server_default=sa.func.now()),
    )
    op.create_table(
        "verification_codes",
        sa.Column("scope_hash", sa.Text, primary_key=True),
        sa.Column("code_hash", sa.Text, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text, primary_key=True),
        sa.Column("event_count", sa.Integer, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("rate_limit_counters")
    op.drop_table("verification_codes")
    op.drop_table("user_sessions")
    op.drop_table("users")
